import { inflated } from '/geo/tiles/tileBytes'

import { cachedBytes, cachedTile } from './cachedTile'
import type { TileReader } from './servedTiles'
import type { RemoteTiles, TileCache } from './types'

/** Aborted while offline, which also ends the requests that are under way. */
let online = new AbortController()

export const setReadsOffline = (isOffline: boolean): void => {
  if (isOffline) online.abort()
  else if (online.signal.aborted) online = new AbortController()
}

/** Hermes has no `AbortSignal.any`. */
const whileOnline = async <Result>(
  signals: AbortSignal[],
  read: (state: { isOffline: boolean; signal: AbortSignal }) => Promise<Result>
): Promise<Result> => {
  const all = [...signals, online.signal]
  const request = new AbortController()
  const abort = (): void => request.abort()
  for (const signal of all) signal.addEventListener('abort', abort)
  if (all.some(signal => signal.aborted)) abort()
  return read({
    isOffline: online.signal.aborted,
    signal: request.signal
  }).finally(() =>
    all.forEach(signal => signal.removeEventListener('abort', abort))
  )
}

export const cachedReader =
  (remote: RemoteTiles, served: AbortSignal): TileReader =>
  (tile, signal) =>
    whileOnline([signal, served], async state => {
      const bytes = await cachedTile(remote, tile, state)
      return bytes && inflated(bytes)
    })

export const readCached: TileCache['read'] = (key, fetchBytes, signal) =>
  whileOnline([signal], state => cachedBytes(key, fetchBytes, state))
