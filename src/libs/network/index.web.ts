import type { Network } from './types'

export const network: Network = {
  isConnected: () => navigator.onLine,
  subscribe: onChange => {
    const listening = new AbortController()
    addEventListener('online', onChange, listening)
    addEventListener('offline', onChange, listening)
    return () => listening.abort()
  }
}
