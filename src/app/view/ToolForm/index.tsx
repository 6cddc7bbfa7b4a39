import Play from 'lucide-react-native/icons/play'
import type { ReactElement } from 'react'

import { toolById } from '/app/domain/tools/services/catalog'
import { useShowAdded } from '/app/view/AddData/useShowAdded'
import { useOpenProject } from '/app/view/Map/stage'
import type { ToolPanels } from '/app/view/routes/tools'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Sheet } from '/ui/Sheet'
import { Stack } from '/ui/Stack'

import { ParamField } from './ParamField'
import { RunLocation } from './RunLocation'
import { RunResult } from './RunResult'
import { usePlacePicking } from './usePlacePicking'
import { useToolForm } from './useToolForm'

export const ToolPanel = ({
  toolId,
  run
}: ToolPanels['tool']): ReactElement => {
  const tool = toolById(toolId)
  const form = useToolForm(tool, run)
  const { task, outcome, values } = form
  const picking = usePlacePicking(tool, values, form.change)
  const { zoomTo, leaveFor } = useShowAdded()
  const output = useOpenProject().layers.find(
    ({ id }) => id === outcome?.outputLayerId
  )

  if (output) {
    const show = (): void => {
      zoomTo([output])
      leaveFor([output])
    }
    return (
      <Sheet
        title={t(tool.name)}
        footer={
          <>
            <Button
              grow
              variant="secondary"
              label={t('tools.result.again')}
              onPress={form.dismissOutcome}
            />
            <Button grow label={t('tools.result.show')} onPress={show} />
          </>
        }
      >
        <RunResult tool={tool} layer={output} />
      </Sheet>
    )
  }

  const error = task.error ?? outcome?.error
  // How it ended stays beside the button, where a small screen does not scroll it away.
  const footer = (
    <Stack grow gap="s">
      {error && (
        <Notice tone="error" title={t('tools.status.failed')} message={error} />
      )}
      {outcome?.status === 'cancelled' && (
        <Notice message={t('tools.form.cancelled')} />
      )}
      {task.running ? (
        <Progress
          label={t('tools.status.running')}
          fraction={task.progress}
          onCancel={task.cancel}
        />
      ) : (
        <Button icon={Play} label={t('tools.form.run')} onPress={form.start} />
      )}
    </Stack>
  )
  const needsMap = Object.values(tool.params).some(
    ({ kind }) => kind === 'place'
  )

  return (
    <Sheet
      title={t(tool.name)}
      size={needsMap ? 'half' : 'full'}
      footer={footer}
    >
      {Object.entries(tool.params).map(([name, param]) => (
        <ParamField
          key={name}
          name={name}
          param={param}
          values={values}
          problem={form.problems[name]}
          picking={picking}
          onChange={value => form.change(name, value)}
        />
      ))}
      <RunLocation
        location={form.location}
        pythonUrl={form.pythonUrl}
        onChange={form.setLocation}
      />
    </Sheet>
  )
}
