import { UserError } from '/errors/UserError'
import type { Tile } from '/geo/tiles/grid'
import { delay } from '/libs/async/delay'

import { tileStore } from './tileStore'
import type { FetchBytes, RemoteTiles } from './types'

const SLOW_MS = 700

interface ReadState {
  isOffline: boolean
  signal?: AbortSignal
}

/** A fresh copy needs no request. A stale one is shown when the server is slow, fails or cannot be asked. */
export const cachedBytes = async (
  key: string,
  fetchBytes: FetchBytes,
  { isOffline, signal }: ReadState
): Promise<Uint8Array | null> => {
  const stored = await tileStore.read(key).catch(() => undefined)
  if (stored && (isOffline || stored.freshUntil > Date.now()))
    return stored.bytes
  if (isOffline) throw new UserError('offline.reason.unreachable')

  const fetched = fetchBytes(signal).then(({ bytes, freshMs }) => {
    tileStore.write(key, { bytes, freshUntil: Date.now() + freshMs })
    return bytes
  })
  if (!stored) return fetched
  return Promise.race([
    fetched.catch(() => stored.bytes),
    delay(SLOW_MS).then(() => stored.bytes)
  ])
}

export const cachedTile = (
  remote: RemoteTiles,
  tile: Tile,
  state: ReadState
): Promise<Uint8Array | null> =>
  cachedBytes(
    `${remote.id}/${tile.z}/${tile.x}/${tile.y}`,
    signal => remote.fetchTile(tile, signal),
    state
  )
