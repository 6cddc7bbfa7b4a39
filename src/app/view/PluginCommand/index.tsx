import type { ReactElement } from 'react'

import { mayUse } from '/app/domain/plugins/services/permissions'
import { goBack } from '/app/view/navigation'
import { editModelEndpoint } from '/app/view/Plugins/ModelDialog'
import { useModelEndpoint, usePluginList } from '/app/view/Plugins/queries'
import type { ScreenProps } from '/app/view/routes'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Screen } from '/ui/Screen'

import { Approval } from './Approval'
import { ParamField } from './ParamField'
import { type CommandProps, useCommand } from './useCommand'

const CommandForm = (props: CommandProps): ReactElement => {
  const { plugin, command } = props
  const { layers, input, enter, isTried, task, question, remark, run } =
    useCommand(props)
  const lacksModel = useModelEndpoint() === null && mayUse(plugin, 'model')
  const header = { title: command.title, subtitle: plugin.name }
  if (question) return <Approval {...header} {...question} />

  return (
    <Screen
      {...header}
      onBack={goBack}
      footer={
        <Button
          grow
          label={t('plugins.run')}
          disabled={task.running || !layers}
          onPress={run}
        />
      }
    >
      {lacksModel && (
        <Notice tone="warning" message={t('plugins.model.missing')}>
          <Button
            variant="text"
            label={t('plugins.model.setUp')}
            onPress={() => editModelEndpoint(null)}
          />
        </Notice>
      )}
      {layers &&
        command.params.map(param => (
          <ParamField
            key={param.id}
            {...{ param, layers, isTried }}
            value={input[param.id] ?? null}
            onChange={value => enter(param.id, value)}
          />
        ))}
      {task.running && (
        <Progress label={t('plugins.running')} onCancel={task.cancel} />
      )}
      {task.error !== null && <Notice tone="error" message={task.error} />}
      {remark && <Notice {...remark} />}
    </Screen>
  )
}

export const PluginCommandScreen = ({
  projectId,
  pluginId,
  commandId
}: ScreenProps['pluginCommand']): ReactElement => {
  const plugin = usePluginList().data?.find(({ id }) => id === pluginId)
  const command = plugin?.commands.find(({ id }) => id === commandId)

  return plugin && command ? (
    <CommandForm {...{ projectId, plugin, command }} />
  ) : (
    <Screen title={t('plugins.title')} onBack={goBack}>
      <Progress />
    </Screen>
  )
}
