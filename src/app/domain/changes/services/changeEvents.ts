/** Announced after the commit, so that screens read again. */
export type Change =
  /** The project list, or a project's own values. */
  | { topic: 'projects'; projectId: string }
  /** The layer list, or a layer's own values. */
  | { topic: 'layers'; projectId: string }
  /** Slides, tours, saved queries or tool runs. */
  | { topic: 'items'; projectId: string }
  /** A layer's features or fields, and with them its counts, extent and revision. */
  | { topic: 'features'; projectId: string; layerId: string }
  | { topic: 'drafts'; projectId: string; layerId: string }

type Listener = (change: Change) => void

const listeners = new Set<Listener>()
const held = new Map<string, Change>()
let holds = 0

export const onChange = (listener: Listener): (() => void) => {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

export const announceChange = (change: Change): void => {
  if (holds > 0) return void held.set(JSON.stringify(change), change)
  for (const listener of listeners) listener(change)
}

/** For a run of like changes, such as adding many layers: each is announced once, at the end. */
export const announceAfter = async <Result>(
  work: () => Promise<Result>
): Promise<Result> => {
  holds++
  try {
    return await work()
  } finally {
    holds--
    const changes = [...held.values()]
    held.clear()
    changes.forEach(announceChange)
  }
}
