import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'

import { choiceFor, hasNews } from '/app/domain/exchange/models/Merge'
import { useOpenProject } from '/app/view/Map/stage'
import type { PanelProps } from '/app/view/routes'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Chip } from '/ui/Chip'
import { EmptyState } from '/ui/EmptyState'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Sheet } from '/ui/Sheet'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import { byline } from './byline'
import { ConflictChoice } from './ConflictChoice'
import { LayerChanges } from './LayerChanges'
import { useMerge } from './useMerge'
import { useMergeMap } from './useMergeMap'

export const MergePanel = ({ received }: PanelProps['merge']): ReactElement => {
  const { layers } = useOpenProject()
  const {
    prepared,
    task,
    choices,
    undecided,
    pick,
    pickAll,
    prepare,
    commit,
    close
  } = useMerge(received)
  const showConflict = useMergeMap(prepared)
  const news = prepared?.layers.filter(hasNews) ?? []
  const canMerge = news.some(({ isSkipped }) => !isSkipped)
  const conflictCount = news.reduce(
    (sum, { conflicts, unlisted }) => sum + conflicts.length + unlisted,
    0
  )

  const mergeButton = (
    <Button
      grow
      label={
        undecided > 0
          ? t('exchange.merge.undecided', { count: undecided })
          : t('exchange.merge.action')
      }
      disabled={undecided > 0}
      busy={task.running}
      onPress={commit}
    />
  )

  return (
    <Sheet
      title={t('exchange.merge.title')}
      subtitle={byline({
        author: received.manifest.author,
        time: received.manifest.createdAt
      })}
      footer={
        prepared &&
        (canMerge ? (
          mergeButton
        ) : (
          <Button grow label={t('common.done')} onPress={close} />
        ))
      }
    >
      {!prepared && task.running && (
        <Progress
          label={t('exchange.merge.comparing')}
          fraction={task.progress}
          onCancel={close}
        />
      )}
      {task.error !== null && (
        <Notice tone="error" message={task.error}>
          <Button variant="text" label={t('common.retry')} onPress={prepare} />
        </Notice>
      )}
      {prepared && news.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('exchange.merge.nothingTitle')}
          message={t('exchange.merge.nothingMessage')}
        />
      )}
      {prepared &&
        news.map(merged => {
          const layer = layers.find(({ id }) => id === merged.layerId)
          return (
            <LayerChanges key={merged.layerId} layer={merged}>
              {merged.conflicts.map(conflict => (
                <ConflictChoice
                  key={conflict.id}
                  {...{ conflict, prepared, layer }}
                  chosen={choiceFor(conflict.id, choices)}
                  onChoose={side => {
                    pick(conflict.id, side)
                    if (side !== 'both')
                      showConflict(conflict, side, layer?.table?.crs)
                  }}
                />
              ))}
            </LayerChanges>
          )
        })}
      {conflictCount > 1 && (
        <Stack gap="s" role="radiogroup" aria-label={t('exchange.merge.rest')}>
          <Text variant="label">{t('exchange.merge.rest')}</Text>
          <Row wrap>
            {(['mine', 'theirs'] as const).map(side => (
              <Chip
                key={side}
                role="radio"
                label={t(`exchange.merge.all.${side}`)}
                selected={choices.rest === side}
                onPress={() => pickAll(side)}
              />
            ))}
          </Row>
        </Stack>
      )}
      {conflictCount > 0 && (
        <Text variant="small" color="textSecondary">
          {t('exchange.merge.otherStays')}
        </Text>
      )}
    </Sheet>
  )
}
