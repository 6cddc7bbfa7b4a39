import { useState } from 'react'

import { isFeatureLayer, type Layer } from '/app/domain/layers/models/Layer'
import type { Input } from '/app/domain/plugins/models/Plugin'
import type { Proposal, RunResult } from '/app/domain/plugins/models/Proposal'
import { inputOf, isBlank } from '/app/domain/plugins/services/commandInput'
import {
  type Invocation,
  runCommand
} from '/app/domain/plugins/services/runCommand'
import { addedText } from '/app/view/AddData/useShowAdded'
import { type Task, useLayers, useTask } from '/app/view/data'
import { stepSavedEdit } from '/app/view/History/savedEdits'
import { openScreen, showOnMap } from '/app/view/navigation'
import { Cancelled } from '/errors/UserError'
import { cancellable } from '/libs/async/cancellable'
import { t } from '/locales/translate'
import { toast } from '/ui/Toast'

export type CommandProps = Omit<Invocation, 'input'>

export interface Question {
  proposal: Proposal
  answer: (isAllowed: boolean) => void
}

interface CommandState {
  layers: Layer[] | undefined
  input: Input
  enter: (paramId: string, value: Input[string]) => void
  /** Blank parameters are marked from the first try on. */
  isTried: boolean
  task: Task
  question: Question | null
  remark: { title?: string; message: string } | null
  run: () => void
}

export const useCommand = (props: CommandProps): CommandState => {
  const { projectId, plugin, command } = props
  const layers = useLayers(projectId).data?.filter(isFeatureLayer)
  const [entered, setEntered] = useState(new Map<string, Input[string]>())
  const [isTried, setTried] = useState(false)
  const [question, setQuestion] = useState<Question | null>(null)
  const [remark, setRemark] = useState<CommandState['remark']>(null)
  const task = useTask()
  const input = inputOf(command, entered, layers ?? [])

  const approve = async (
    proposal: Proposal,
    signal: AbortSignal
  ): Promise<void> => {
    const isAllowed = await cancellable(
      new Promise<boolean>(answer => setQuestion({ proposal, answer })),
      signal
    ).finally(() => setQuestion(null))
    if (isAllowed) return
    setRemark({ message: t('plugins.denied') })
    throw new Cancelled()
  }

  const show = (result: RunResult): void => {
    if (result.kind === 'message')
      setRemark({
        title: t('plugins.answer', { name: plugin.name }),
        message: result.text
      })
    else if (result.kind === 'sql')
      openScreen('sql', { projectId, sql: result.sql })
    else if (result.kind === 'added') {
      showOnMap(projectId, { name: 'layers', props: {} })
      toast(addedText([result.layer]))
    } else
      toast(t('plugins.edits.applied', { count: result.count }), {
        action: {
          label: t('common.undo'),
          onPress: () => stepSavedEdit(result.layer, 'undo')
        }
      })
  }

  const run = (): void => {
    setTried(true)
    if (Object.values(input).some(isBlank)) return
    setRemark(null)
    void task.run(({ signal }) =>
      runCommand(
        { ...props, input },
        { signal, approve: proposal => approve(proposal, signal) }
      ).then(show)
    )
  }

  return {
    layers,
    input,
    enter: (id, value) => setEntered(now => new Map(now).set(id, value)),
    isTried,
    task,
    question,
    remark,
    run
  }
}
