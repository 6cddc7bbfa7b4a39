import { inflated } from '/geo/tiles/tileBytes'

import { cachedTile } from './cachedTile'
import { serveToMap } from './tileProtocol'
import { tileStore } from './tileStore'
import type { TileCache } from './types'

let isOffline = false

export const tileCache: TileCache = {
  configure: async settings => {
    isOffline = settings.isOffline
    await tileStore.setLimit(settings.limitBytes)
  },
  serve: async remote => ({
    scheme: 'xyz',
    ...(await serveToMap(async (tile, signal) => {
      const bytes = await cachedTile(remote, tile, { isOffline, signal })
      return bytes && inflated(bytes)
    }))
  }),
  usedBytes: tileStore.usedBytes,
  clear: tileStore.clear
}
