import type { ReactElement, ReactNode } from 'react'

import { type LayerMerge, OUTCOMES } from '/app/domain/exchange/models/Merge'
import { messageText, t } from '/locales/translate'
import { Badge } from '/ui/Badge'
import { Notice } from '/ui/Notice'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import { OUTCOME_TONES } from './outcomeTones'

interface LayerChangesProps {
  layer: LayerMerge
  /** Its conflicts. */
  children: ReactNode
}

export const LayerChanges = ({
  layer,
  children
}: LayerChangesProps): ReactElement => {
  const outcomes = OUTCOMES.filter(outcome => layer.counts[outcome] > 0)
  const notes = layer.notes.map(messageText)
  const isHistoryOnly =
    outcomes.length + notes.length + layer.conflicts.length === 0

  return (
    <Stack role="group" aria-label={layer.name}>
      <Stack gap="s">
        <Text role="heading" variant="strong">
          {layer.name}
        </Text>
        {outcomes.length > 0 && (
          <Row wrap>
            {outcomes.map(outcome => (
              <Badge
                key={outcome}
                tone={OUTCOME_TONES[outcome]}
                label={t(`exchange.outcomes.${outcome}`, {
                  count: layer.counts[outcome]
                })}
              />
            ))}
          </Row>
        )}
        {layer.isSkipped ? (
          <Notice tone="warning" message={notes.join('\n')} />
        ) : (
          (notes.length > 0 || isHistoryOnly) && (
            <Text variant="small">
              {isHistoryOnly
                ? t('exchange.notes.historyOnly')
                : notes.join('\n')}
            </Text>
          )
        )}
      </Stack>
      {children}
      {layer.unlisted > 0 && (
        <Notice
          tone="warning"
          message={t('exchange.merge.unlisted', { count: layer.unlisted })}
        />
      )}
    </Stack>
  )
}
