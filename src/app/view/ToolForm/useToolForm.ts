import { useCallback, useState } from 'react'

import type { ParamValues } from '/app/domain/tools/models/Param'
import type { Tool } from '/app/domain/tools/models/Tool'
import type { ToolRun } from '/app/domain/tools/models/ToolRun'
import {
  withStartingValues,
  withValue
} from '/app/domain/tools/services/paramChoices'
import { readInputs } from '/app/domain/tools/services/readInputs'
import { runTool } from '/app/domain/tools/services/runTool'
import { type Task, useSettings, useTask } from '/app/view/data'
import { useLeaveGuard, useOpenProject } from '/app/view/Map/stage'
import type { Message } from '/errors/UserError'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'

interface ToolForm {
  values: ParamValues
  /** Empty until the user has tried to run. */
  problems: Record<string, Message>
  location: ToolRun['location']
  /** The address that the layers would go to; null if none is set up. */
  pythonUrl: string | null
  task: Task
  /** How the last run ended, until a value changes. */
  outcome: ToolRun | null
  change: (name: string, value: unknown) => void
  setLocation: (location: ToolRun['location']) => void
  dismissOutcome: () => void
  start: () => void
}

export const useToolForm = (tool: Tool, earlier?: ToolRun): ToolForm => {
  const { project, layers } = useOpenProject()
  const task = useTask()
  const [given, setGiven] = useState(earlier?.params ?? {})
  const [location, setLocation] = useState(earlier?.location ?? 'device')
  const [outcome, setOutcome] = useState(earlier ?? null)
  const [hasTried, setHasTried] = useState(false)
  const python = useSettings().connections.find(({ kind }) => kind === 'python')

  const values = withStartingValues(tool, given, layers)
  const { problems } = readInputs(tool, values, layers)

  const askToStop = useCallback(
    () =>
      confirm({
        title: t('tools.form.stopTitle'),
        message: t('tools.form.stopMessage'),
        action: t('tools.form.stop'),
        cancel: t('tools.form.keepRunning')
      }),
    []
  )
  useLeaveGuard(task.running ? askToStop : null)

  const start = async (): Promise<void> => {
    setHasTried(true)
    if (Object.keys(problems).length > 0) return
    // The output goes on top, where it would otherwise become the starting layer.
    setGiven(values)
    setOutcome(null)
    const request = { toolId: tool.id, params: values, location }
    const run = await task.run(controls =>
      runTool(project.id, request, controls)
    )
    setOutcome(run ?? null)
  }

  return {
    values,
    problems: hasTried ? problems : {},
    location,
    pythonUrl: python?.url ?? null,
    task,
    outcome,
    change: (name, value) => {
      setOutcome(null)
      setGiven(now => withValue(tool, { ...values, ...now }, name, value))
    },
    setLocation: chosen => {
      setOutcome(null)
      setLocation(chosen)
    },
    dismissOutcome: () => setOutcome(null),
    start: () => void start()
  }
}
