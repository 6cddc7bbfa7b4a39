import type { Tile } from '/geo/tiles/grid'
import type { SecretHeader } from '/libs/http/types'

export interface FetchedTile {
  /** Null where the server has no tile. */
  bytes: Uint8Array | null
  /** How long it may be shown without asking again. */
  freshMs: number
}

export type FetchBytes = (signal?: AbortSignal) => Promise<FetchedTile>

/** The phone's map makes its own requests, from `template`; the browser's map calls `fetchTile`. */
export interface RemoteTiles {
  id: string
  /** With `{z}`, `{x}` and `{y}`, or `{bbox-epsg-3857}`; or a PMTiles address after `pmtiles://`. */
  template: string
  /** The server counts rows from the bottom. */
  isTms: boolean
  secret: SecretHeader | null
  fetchTile: (tile: Tile, signal?: AbortSignal) => Promise<FetchedTile>
}

export interface ServedTiles {
  /** For the map's `tiles` source. */
  template: string
  scheme: 'xyz' | 'tms'
  release: () => void
}

/** Keeps the remote tiles that were used last. Losing it loses nothing of the user's. */
export interface TileCache {
  /** While offline, the map gets cached tiles and makes no request. */
  configure: (settings: {
    limitBytes: number
    isOffline: boolean
  }) => Promise<void>
  serve: (remote: RemoteTiles) => Promise<ServedTiles>
  /** For tiles that the app fetches itself, such as those of a 3D tile set. */
  read: (
    key: string,
    fetchBytes: FetchBytes,
    signal: AbortSignal
  ) => Promise<Uint8Array | null>
  usedBytes: () => Promise<number>
  clear: () => Promise<void>
}
