import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  stat
} from '@dr.pogodin/react-native-fs'
import {
  NetworkManager,
  OfflineManager,
  TransformRequestManager
} from '@maplibre/maplibre-react-native'
import { Platform } from 'react-native'

import { cachedReader, readCached, setReadsOffline } from './cachedReads'
import { serveTiles } from './servedTiles'
import { tileStore } from './tileStore'
import type { TileCache } from './types'

const OFFLINE_RULE = 'offline'
/** Of the limit. The map's own cache gets what rasters and the 3D view do not use. */
const OWN_SHARE = 0.25

/** MapLibre Native keeps its own LRU in this database, and shows a stale tile while it asks for a new one. */
const cacheFile = (): string =>
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support/org.gismap.app/.mapbox/cache.db`
    : `${DocumentDirectoryPath}/mbgl-offline.db`

const setOffline = (isOffline: boolean): void => {
  if (Platform.OS === 'android') return NetworkManager.setConnected(!isOffline)
  if (!isOffline)
    return TransformRequestManager.removeUrlTransform(OFFLINE_RULE)
  // iOS has no such switch. A request with an unknown scheme fails at once, after the cache has answered.
  TransformRequestManager.addUrlTransform({
    id: OFFLINE_RULE,
    find: '^https?:',
    replace: 'offline:'
  })
}

/** A rule's pattern is unanchored, and one server may hold sources with different secrets. */
const addressPattern = (fixedPart: string): string =>
  `^${fixedPart.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`

export const tileCache: TileCache = {
  configure: async ({ limitBytes, isOffline }) => {
    setOffline(isOffline)
    setReadsOffline(isOffline)
    await tileStore.setLimit(limitBytes * OWN_SHARE)
    await OfflineManager.setMaximumAmbientCacheSize(
      limitBytes - (await tileStore.usedBytes())
    )
  },
  serve: async remote => {
    const { template, isTms, secret } = remote
    const { origin, pathname } = new URL(
      template.replace(/^pmtiles:\/\//, '').replace(/{.*/, '')
    )
    const rule =
      secret?.origin === origin &&
      TransformRequestManager.addHeader({
        match: addressPattern(origin + pathname),
        name: secret.name,
        value: secret.value
      })
    const served = new AbortController()
    const withdraw = serveTiles(template, cachedReader(remote, served.signal))
    return {
      template,
      scheme: isTms ? 'tms' : 'xyz',
      release: () => {
        served.abort()
        withdraw()
        if (rule) TransformRequestManager.removeHeader(rule)
      }
    }
  },
  read: readCached,
  usedBytes: async () =>
    (await tileStore.usedBytes()) +
    ((await exists(cacheFile())) ? (await stat(cacheFile())).size : 0),
  clear: async () => {
    await tileStore.clear()
    await OfflineManager.clearAmbientCache()
  }
}
