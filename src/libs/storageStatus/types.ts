/** `otherTab` turns into `ready` when the tab that owns the data closes. */
export type StorageStatus = 'starting' | 'ready' | 'otherTab' | 'notLasting'

export interface StorageWatch {
  current: () => StorageStatus
  subscribe: (listener: () => void) => () => void
}
