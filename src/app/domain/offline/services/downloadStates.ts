import type { AreaProgress } from './downloadArea'

export interface DownloadState {
  /** Null while it waits for its turn or for a connection. */
  progress: AreaProgress | null
  /** The server asked to be left alone until then. */
  waitUntil: number | null
  error: { text: string; canSkip: boolean } | null
}

type States = Readonly<Record<string, DownloadState>>

let states: States = {}
const stateListeners = new Set<() => void>()
const areaListeners = new Set<(projectId: string) => void>()

const listenTo =
  <Listener>(listeners: Set<Listener>) =>
  (listener: Listener): (() => void) => {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  }

/** A duplicated project's areas keep their ids. */
export const downloadKey = (area: { projectId: string; id: string }): string =>
  `${area.projectId}/${area.id}`

/** By `downloadKey`, for the areas that are being worked on. Fits `useSyncExternalStore`. */
export const downloadStates = {
  get: (): States => states,
  subscribe: listenTo(stateListeners)
}

export const setDownloadState = (
  key: string,
  state: Partial<DownloadState> | null
): void => {
  const { [key]: previous, ...others } = states
  states = state
    ? {
        ...others,
        [key]: {
          progress: null,
          waitUntil: null,
          error: null,
          ...previous,
          ...state
        }
      }
    : others
  stateListeners.forEach(listener => listener())
}

/** An area was added, paused, deleted or finished, wholly or for one layer. */
export const onAreasChange = listenTo(areaListeners)

export const announceAreas = (projectId: string): void =>
  areaListeners.forEach(listener => listener(projectId))
