import { cachedReader, readCached, setReadsOffline } from './cachedReads'
import { serveToMap } from './tileProtocol'
import { tileStore } from './tileStore'
import type { TileCache } from './types'

export const tileCache: TileCache = {
  configure: async ({ isOffline, limitBytes }) => {
    setReadsOffline(isOffline)
    await tileStore.setLimit(limitBytes)
  },
  serve: async remote => {
    const served = new AbortController()
    const { template, release } = await serveToMap(
      cachedReader(remote, served.signal)
    )
    return {
      template,
      scheme: 'xyz',
      release: () => {
        served.abort()
        release()
      }
    }
  },
  read: readCached,
  usedBytes: tileStore.usedBytes,
  clear: tileStore.clear
}
