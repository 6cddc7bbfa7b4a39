import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'

import { sizeText } from '/app/domain/offline/services/sizeText'
import { goBack } from '/app/view/navigation'
import type { ScreenProps } from '/app/view/routes'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Screen } from '/ui/Screen'
import { Section } from '/ui/Section'
import { Stack } from '/ui/Stack'
import { Switch } from '/ui/Switch'
import { Text } from '/ui/Text'

import { useHtmlExport } from './useHtmlExport'

export const ExportHtmlScreen = ({
  projectId
}: ScreenProps['exportHtml']): ReactElement => {
  const { plan, includedIds, error, task, outcome, include, start } =
    useHtmlExport(projectId)

  const footer = (
    <Stack grow gap="s">
      {error && <Notice tone="error" message={error} />}
      {outcome && (
        <Notice
          tone="success"
          message={t('stories.html.done', {
            name: outcome.name,
            size: sizeText(outcome.size)
          })}
        />
      )}
      {task.running ? (
        <Progress
          label={t('stories.html.preparing')}
          fraction={task.progress}
          onCancel={task.cancel}
        />
      ) : (
        <Button
          icon={Share}
          disabled={!plan}
          label={t('stories.html.export')}
          onPress={start}
        />
      )}
    </Stack>
  )

  return (
    <Screen title={t('stories.html.title')} onBack={goBack} footer={footer}>
      <Text color="textSecondary">{t('stories.html.about')}</Text>
      {(['needNetwork', 'notDrawn'] as const).map(
        reason =>
          !!plan?.[reason].length && (
            <Notice
              key={reason}
              tone="warning"
              title={t(`stories.html.${reason}Title`)}
              message={plan[reason].map(({ name }) => name).join(', ')}
            />
          )
      )}
      {!!plan?.packable.length && (
        <Section title={t('stories.html.layers')}>
          <Stack gap="none">
            {plan.packable.map(({ id, name }) => (
              <Switch
                key={id}
                label={name}
                disabled={task.running}
                value={includedIds.includes(id)}
                onChange={isIncluded => include(id, isIncluded)}
              />
            ))}
          </Stack>
        </Section>
      )}
    </Screen>
  )
}
