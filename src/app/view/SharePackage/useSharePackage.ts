import { useState } from 'react'

import {
  largeFilesSize,
  type LastMerge,
  listMilestones,
  type Milestone,
  type PackageContent,
  readLastMerge,
  undoMerge,
  type WrittenPackage
} from '/app/domain/exchange/services'
import { sharePackage } from '/app/domain/exchange/services/sharePackage'
import { listLayers } from '/app/domain/layers/services'
import type { ProjectSummary } from '/app/domain/projects/models/Project'
import { readProjectSummary } from '/app/domain/projects/services'
import { type Task, useProjectQuery, useTask } from '/app/view/data'
import { openScreen } from '/app/view/navigation'
import { filePicker } from '/libs/filePicker'
import { errorText, t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'
import { toast, toastError } from '/ui/Toast'

interface Facts {
  project: ProjectSummary
  milestones: Milestone[]
  fileBytes: number
  /** The layers whose server's address goes along. */
  remoteNames: string[]
  lastMerge: LastMerge | null
}

export interface Options {
  kind: PackageContent['kind']
  withFiles: boolean
  /** Counted back from the latest milestone. */
  since: number
}

interface ShareState {
  facts: Facts | undefined
  error: string | null
  options: Options
  change: (options: Partial<Options>) => void
  task: Task
  sent: WrittenPackage | null
  send: () => void
  pickPackage: () => void
  undo: () => void
}

const readFacts = async (projectId: string): Promise<Facts> => ({
  project: await readProjectSummary(projectId),
  milestones: await listMilestones(projectId),
  fileBytes: await largeFilesSize(projectId),
  remoteNames: (await listLayers(projectId))
    .filter(({ source }) => /^https?:/i.test(source.uri))
    .map(({ name }) => name),
  lastMerge: await readLastMerge(projectId)
})

const pickPackage = async (): Promise<void> => {
  const [file] = await filePicker.pick({ multiple: false })
  if (file) openScreen('openPackage', { file })
}

export const useSharePackage = (projectId: string): ShareState => {
  const facts = useProjectQuery('across', projectId, ['package'], () =>
    readFacts(projectId)
  )
  const task = useTask()
  const [chosen, setOptions] = useState<Partial<Options>>({})
  const options: Options = {
    kind: 'project',
    // A package is also the backup.
    withFiles: true,
    since: 0,
    ...chosen
  }
  const [sent, setSent] = useState<WrittenPackage | null>(null)

  const send = (): void =>
    void task.run(async controls => {
      const since =
        options.kind === 'changes' && facts.data?.milestones[options.since]
      setSent(null)
      const content: PackageContent = since
        ? { kind: 'changes', since }
        : { kind: 'project', withFiles: options.withFiles }
      const written = await sharePackage(projectId, content, controls)
      setSent(written)
      if (written) setOptions(now => ({ ...now, since: 0 }))
      await facts.refetch()
    })

  const undo = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('exchange.undo.title'),
      message: t('exchange.undo.message'),
      action: t('exchange.undo.action')
    })
    if (!agreed) return
    await task.run(async () => {
      await undoMerge(projectId)
      toast(t('exchange.undo.done'))
    })
  }

  return {
    facts: facts.data,
    error: task.error ?? (facts.error && errorText(facts.error)),
    options,
    change: changes => setOptions({ ...options, ...changes }),
    task,
    sent,
    send,
    pickPackage: () => void pickPackage().catch(toastError),
    undo: () => void undo()
  }
}
