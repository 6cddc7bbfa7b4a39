import type { Layer } from '/app/domain/layers/models/Layer'
import type { Style } from '/app/domain/styling/models/Style'

const SAME_GESTURE_MS = 600
const DEPTH = 100

interface StyleHistory {
  /** Takes the style as it was before a change. */
  record: (before: Style, control: string) => void
  undo: (current: Style) => Style | undefined
  redo: (current: Style) => Style | undefined
  canUndo: () => boolean
  canRedo: () => boolean
}

const createHistory = (): StyleHistory => {
  const past: Style[] = []
  const future: Style[] = []
  let last = { control: '', at: 0 }

  const travel =
    (from: Style[], to: Style[]) =>
    (current: Style): Style | undefined => {
      last = { control: '', at: 0 }
      if (from.length > 0) to.push(current)
      return from.pop()
    }

  return {
    record: (before, control) => {
      const at = Date.now()
      if (control !== last.control || at - last.at > SAME_GESTURE_MS)
        past.push(before)
      if (past.length > DEPTH) past.shift()
      future.length = 0
      last = { control, at }
    },
    undo: travel(past, future),
    redo: travel(future, past),
    canUndo: () => past.length > 0,
    canRedo: () => future.length > 0
  }
}

const histories = new Map<string, StyleHistory>()

/** It outlives the Style sheet, so that a change can be undone after a look at the whole map. */
export const historyOf = ({
  projectId,
  id
}: Pick<Layer, 'projectId' | 'id'>): StyleHistory => {
  const key = `${projectId}/${id}`
  const history = histories.get(key) ?? createHistory()
  histories.set(key, history)
  return history
}
