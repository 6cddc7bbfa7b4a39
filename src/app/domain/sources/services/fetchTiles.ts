import { UserError } from '/errors/UserError'
import { tileAddress } from '/geo/tiles/grid'
import { openPmtiles, type RangeReader } from '/geo/tiles/pmtiles'
import { contentOf, formatOf } from '/geo/tiles/tileBytes'
import type { TileSet } from '/geo/tiles/TileSet'
import { http } from '/libs/http'
import type { SecretHeader } from '/libs/http/types'
import type { RemoteTiles } from '/libs/tileCache/types'

import { bodyOf } from './serverFaults'

export type FetchTile = RemoteTiles['fetchTile']

const DEFAULT_FRESH_MS = 24 * 3600_000
const NO_TILE_STATUSES = [204, 404]

export const freshMs = (cacheControl: string | null): number => {
  if (/no-cache|no-store/.test(cacheControl ?? '')) return 0
  const seconds = /(?:^|[ ,])max-age=(\d+)/.exec(cacheControl ?? '')?.[1]
  return seconds ? Number(seconds) * 1000 : DEFAULT_FRESH_MS
}

/** A sign-in page, as a hotel's network answers with, must never be kept as a tile. */
const checkTile = (
  bytes: Uint8Array,
  content: TileSet['content']
): Uint8Array | null => {
  if (bytes.length === 0) return null
  const format = formatOf(bytes)
  if (!format) throw new UserError('offline.reason.notTile')
  if (contentOf(format) !== content)
    throw new UserError(`offline.reason.${contentOf(format)}Instead`)
  return bytes
}

export const remoteRanges =
  (
    address: string,
    secret: SecretHeader | null,
    everyRead?: AbortSignal
  ): RangeReader =>
  async (offset, length, signal = everyRead) => {
    const response = await http.get(address, {
      secret,
      signal,
      range: { offset, length }
    })
    const bytes = bodyOf(response)
    if (response.status !== 206 && (offset > 0 || bytes.length > length))
      throw new UserError('offline.reason.noRanges')
    return bytes
  }

export const tileFetcher = (
  { uri, tiles: { template, content } }: { uri: string; tiles: TileSet },
  secret: SecretHeader | null
): FetchTile => {
  if (template === null) {
    const archive = openPmtiles(remoteRanges(uri, secret))
    return async ({ z, x, y }, signal) => {
      const tile = await archive.getZxy(z, x, y, signal)
      return {
        bytes: tile ? checkTile(new Uint8Array(tile.data), content) : null,
        freshMs: DEFAULT_FRESH_MS
      }
    }
  }
  return async (tile, signal) => {
    const response = await http.get(tileAddress(template, tile), {
      secret,
      signal
    })
    if (NO_TILE_STATUSES.includes(response.status))
      return { bytes: null, freshMs: 0 }
    return {
      bytes: checkTile(bodyOf(response), content),
      freshMs: freshMs(response.header('cache-control'))
    }
  }
}
