import type { StorageWatch } from './types'

/** A phone app is the one owner of a folder that lasts. */
export const storageStatus: StorageWatch = {
  current: () => 'ready',
  subscribe: () => () => undefined
}
