import { useEffect, useEffectEvent, useRef, useState } from 'react'

import type { ReceivedPackage } from '/app/domain/exchange/models/Manifest'
import {
  type Choice,
  type Choices,
  countUndecided,
  hasNews,
  type PreparedMerge,
  type Side
} from '/app/domain/exchange/models/Merge'
import {
  abandonMerge,
  commitMerge,
  discardPackage,
  isStale,
  prepareMerge,
  undoMerge
} from '/app/domain/exchange/services'
import { type Task, type TaskControls, useTask } from '/app/view/data'
import { useLeaveGuard, useOpenProject, usePanels } from '/app/view/Map/stage'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'
import { toast, toastError } from '/ui/Toast'

interface MergeState {
  prepared: PreparedMerge | null
  task: Task
  choices: Choices
  undecided: number
  pick: (conflictId: string, choice: Choice) => void
  pickAll: (side: Side) => void
  prepare: () => void
  commit: () => void
  close: () => void
}

const askToLeave = (): Promise<boolean> =>
  confirm({
    title: t('exchange.merge.leaveTitle'),
    message: t('exchange.merge.leaveMessage'),
    action: t('exchange.merge.leave')
  })

const stay = (): boolean => false

const announceMerged = (projectId: string): void =>
  toast(t('exchange.merge.done'), {
    action: {
      label: t('common.undo'),
      onPress: () =>
        void undoMerge(projectId).then(
          () => toast(t('exchange.undo.done')),
          toastError
        )
    }
  })

export const useMerge = (received: ReceivedPackage): MergeState => {
  const projectId = useOpenProject().project.id
  const panels = usePanels()
  const task = useTask()
  const [prepared, setPrepared] = useState<PreparedMerge | null>(null)
  const [choices, setChoices] = useState<Choices>({ picks: {} })
  /** Clearing up waits for the work that still reads the package. */
  const latest = useRef<Promise<PreparedMerge | undefined>>(
    Promise.resolve(undefined)
  )

  const run = (
    work: (controls: TaskControls) => Promise<PreparedMerge | undefined>
  ): void => {
    if (!task.running) latest.current = task.run(work)
  }

  const makePreview = async (
    controls: TaskControls
  ): Promise<PreparedMerge> => {
    const merge = await prepareMerge(projectId, received, controls)
    // With nothing to decide, this only brings in photos and files that are missing here.
    if (!merge.layers.some(layer => hasNews(layer) && !layer.isSkipped))
      await commitMerge(merge, { picks: {} })
    setPrepared(merge)
    return merge
  }

  /** After a save made during the preview, it shows a new preview, with the picks kept. */
  const commit = async (
    merge: PreparedMerge,
    controls: TaskControls
  ): Promise<PreparedMerge | undefined> => {
    try {
      await commitMerge(merge, choices)
    } catch (error) {
      setPrepared(null)
      if (!isStale(error)) throw error
      setChoices({ picks: choices.picks })
      toast(t('exchange.errors.stale'), { tone: 'warning' })
      return makePreview(controls)
    }
    announceMerged(projectId)
    panels.closeAll()
    return undefined
  }

  const start = useEffectEvent(() => run(makePreview))
  useEffect(() => {
    start()
    return () =>
      void latest.current
        .then(merge => merge && abandonMerge(merge))
        .then(() => discardPackage(received))
  }, [received])

  const isCommitting = task.running && prepared !== null
  useLeaveGuard(
    isCommitting
      ? stay
      : Object.keys(choices.picks).length > 0
        ? askToLeave
        : null
  )

  return {
    prepared,
    task,
    choices,
    undecided: prepared ? countUndecided(prepared, choices) : 0,
    pick: (conflictId, side) =>
      setChoices({
        ...choices,
        picks: { ...choices.picks, [conflictId]: side }
      }),
    pickAll: rest => setChoices({ ...choices, rest }),
    prepare: () => run(makePreview),
    commit: () => prepared && run(controls => commit(prepared, controls)),
    close: panels.closeAll
  }
}
