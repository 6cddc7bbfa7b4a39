import { UserError } from '/errors/UserError'

import type { StorageStatus, StorageWatch } from './types'

const LOCK_NAME = 'data-owner'
/** Long enough for the page that was just reloaded to let go. */
const PATIENCE_MS = 700

const listeners = new Set<() => void>()
let status: StorageStatus = 'starting'
let claim: Promise<void> | undefined

const setStatus = (next: StorageStatus): void => {
  status = next
  for (const listener of listeners) listener()
}

const claimStorage = async (): Promise<void> => {
  try {
    await navigator.storage.getDirectory()
  } catch {
    setStatus('notLasting')
    throw new UserError('platform.notLasting.message')
  }
  const timer = setTimeout(() => setStatus('otherTab'), PATIENCE_MS)
  await new Promise<void>(granted => {
    void navigator.locks.request(LOCK_NAME, () => {
      granted()
      // Held until the tab closes.
      return new Promise(() => undefined)
    })
  })
  clearTimeout(timer)
  setStatus('ready')
}

/** Resolves once this tab is the only one that may touch the data. */
export const ownStorage = (): Promise<void> => (claim ??= claimStorage())

export const storageStatus: StorageWatch = {
  current: () => status,
  subscribe: listener => {
    listeners.add(listener)
    // The status tells of a failure.
    ownStorage().catch(() => undefined)
    return () => void listeners.delete(listener)
  }
}
