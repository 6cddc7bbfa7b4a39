import { inflated } from '/geo/tiles/tileBytes'

import { cachedTile } from './cachedTile'
import { serveToMap } from './tileProtocol'
import { tileStore } from './tileStore'
import type { TileCache } from './types'

/** Aborted while offline, which also ends the requests that are under way. */
let online = new AbortController()

export const tileCache: TileCache = {
  configure: async settings => {
    if (settings.isOffline) online.abort()
    else if (online.signal.aborted) online = new AbortController()
    await tileStore.setLimit(settings.limitBytes)
  },
  serve: async remote => {
    const served = new AbortController()
    const { template, release } = await serveToMap(async (tile, signal) => {
      const bytes = await cachedTile(remote, tile, {
        isOffline: online.signal.aborted,
        signal: AbortSignal.any([signal, online.signal, served.signal])
      })
      return bytes && inflated(bytes)
    })
    return {
      template,
      scheme: 'xyz',
      release: () => {
        served.abort()
        release()
      }
    }
  },
  usedBytes: tileStore.usedBytes,
  clear: tileStore.clear
}
