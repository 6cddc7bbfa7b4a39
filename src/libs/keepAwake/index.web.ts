import type { KeepAwake } from './types'

// A browser refuses on a hidden page or a low battery, and the work goes on without the lock.
const requestLock = async (): Promise<WakeLockSentinel | null> => {
  try {
    return await navigator.wakeLock.request('screen')
  } catch {
    return null
  }
}

export const keepAwake: KeepAwake = {
  hold: () => {
    let lock = requestLock()
    // Hiding the page drops the lock.
    const renew = (): void => {
      if (!document.hidden) lock = requestLock()
    }
    document.addEventListener('visibilitychange', renew)
    return () => {
      document.removeEventListener('visibilitychange', renew)
      void lock.then(sentinel => sentinel?.release())
    }
  }
}
