import { useEffect, useEffectEvent, useRef, useState } from 'react'

import type { ImportPlan } from '/app/domain/importing/models/ImportPlan'
import {
  discardStaged,
  unpackArchives
} from '/app/domain/importing/services/archives'
import {
  askingForCrs,
  planImport,
  previewWith
} from '/app/domain/importing/services/plan'
import { needsReview } from '/app/domain/importing/services/questions'
import {
  type ImportOutcome,
  runImport
} from '/app/domain/importing/services/runImport'
import type { Layer } from '/app/domain/layers/models/Layer'
import { type Task, type TaskControls, useTask } from '/app/view/data/useTask'
import { useLeaveGuard, useOpenProject } from '/app/view/Map/stage'
import type { ReadOptions } from '/engine/jobs/types/importing'
import type { Message } from '/errors/UserError'
import { engine } from '/libs/engine'
import { filePicker } from '/libs/filePicker'
import type { NamedFile } from '/libs/files/types'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'
import { toastError } from '/ui/Toast'

import {
  groupHandlers,
  layerHandlers,
  offerFiles,
  openProjectFiles
} from './fileHandlers'
import { useShowAdded } from './useShowAdded'

export interface FileImport {
  task: Task
  /** Reads a preview again, while the form stays in view. */
  previewTask: Task
  /** The picker is copying what was chosen. */
  isCopying: boolean
  /** Set while the user has something to choose or correct. */
  plan: ImportPlan | null
  /** Set after an import that left warnings to read. */
  outcome: ImportOutcome | null
  pick: () => void
  pickFolder: (() => void) | null
  setPlan: (plan: ImportPlan) => void
  preview: (fileName: string, options: ReadOptions) => void
  add: () => void
  finish: () => void
}

const askToStop = (): Promise<boolean> =>
  confirm({
    title: t('files.addData.stopTitle'),
    message: t('files.addData.stopMessage'),
    action: t('files.addData.stop')
  })

export const useFileImport = (picked: NamedFile[] | undefined): FileImport => {
  const projectId = useOpenProject().project.id
  const { zoomTo, leaveFor } = useShowAdded()
  const task = useTask()
  const previewTask = useTask()
  const [isCopying, setIsCopying] = useState(false)
  const [plan, setPlan] = useState<ImportPlan | null>(null)
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null)
  const staged = useRef<NamedFile[]>([])
  const handled = useRef<Layer[]>([])
  const skipped = useRef<Message[]>([])

  const conclude = ({ layers, isInView, ...read }: ImportOutcome): void => {
    const warnings = [...skipped.current, ...read.warnings]
    const all = [...handled.current, ...layers]
    setPlan(null)
    if (!isInView) zoomTo(all)
    if (warnings.length > 0) setOutcome({ layers: all, warnings })
    else leaveFor(all)
  }

  const importPlan = async (
    ready: ImportPlan,
    controls: TaskControls
  ): Promise<void> => {
    try {
      conclude(await runImport(projectId, ready, controls))
    } catch (error) {
      const asking = askingForCrs(ready, error)
      if (!asking) throw error
      setPlan(asking)
    }
  }

  const open = async (
    offered: NamedFile[],
    controls: TaskControls
  ): Promise<void> => {
    setPlan(null)
    void discardStaged(staged.current)
    handled.current = []
    skipped.current = []
    staged.current = await openProjectFiles(offered)
    const unpacked = await unpackArchives(staged.current, controls)
    staged.current.push(...unpacked)
    let left = unpacked
    for (const addGroups of groupHandlers) {
      const {
        layers,
        rest,
        warnings = []
      } = await addGroups(projectId, left, controls)
      handled.current.push(...layers)
      skipped.current.push(...warnings)
      left = rest
    }
    const vectors = await offerFiles(
      layerHandlers,
      left,
      async ({ add }, file) =>
        handled.current.push(await add(projectId, file, controls))
    )
    if (vectors.length === 0) return conclude({ layers: [], warnings: [] })

    const planned = await planImport(vectors, controls)
    if (needsReview(planned)) setPlan(planned)
    else await importPlan(planned, controls)
  }

  const start = (offered: NamedFile[] = []): void => {
    if (offered.length > 0) void task.run(controls => open(offered, controls))
  }
  const startWithPicked = useEffectEvent(() => start(picked))
  useEffect(() => {
    engine.warmUp()
    startWithPicked()
    return () => void discardStaged(staged.current)
  }, [])
  const { pick, pickFolder } = filePicker
  const choose = (picker: NonNullable<typeof pickFolder>): void =>
    void picker({ onChosen: () => setIsCopying(true) })
      .then(start, toastError)
      .finally(() => setIsCopying(false))
  useLeaveGuard(task.running ? askToStop : null)

  return {
    task,
    previewTask,
    isCopying,
    plan,
    outcome,
    setPlan,
    pick: () => choose(pick),
    pickFolder: pickFolder && (() => choose(pickFolder)),
    preview: (fileName, options) =>
      void previewTask.run(async controls => {
        if (plan) setPlan(await previewWith(plan, fileName, options, controls))
      }),
    add: () => {
      if (plan) void task.run(controls => importPlan(plan, controls))
    },
    finish: () => leaveFor(outcome?.layers ?? [])
  }
}
