/** Announced after the commit, so that screens read again. */
export type Change =
  /** The project list, or a project's own values. */
  | { topic: 'projects'; projectId: string }
  /** The layer list, or a layer's own values. */
  | { topic: 'layers'; projectId: string }
  /** A layer's features or fields, and with them its counts, extent and revision. */
  | { topic: 'features'; projectId: string; layerId: string }
  | { topic: 'drafts'; projectId: string; layerId: string }

type Listener = (change: Change) => void

const listeners = new Set<Listener>()

export const onChange = (listener: Listener): (() => void) => {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

export const announceChange = (change: Change): void => {
  for (const listener of listeners) listener(change)
}
