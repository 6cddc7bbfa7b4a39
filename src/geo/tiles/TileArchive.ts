import type { TileFormat } from './tileBytes'
import { hasText } from './tileBytes'
import type { TileSet } from './TileSet'

export interface TileArchive {
  /** Empty where the file gives none. */
  name: string
  format: TileFormat
  tiles: TileSet
}

export const ARCHIVE_SIGNATURE_BYTES = 72

/** From a file's first bytes. Any SQLite file that is not a GeoPackage may be MBTiles. */
export const archiveTypeOf = (
  start: Uint8Array
): 'pmtiles' | 'mbtiles' | null => {
  if (hasText(start, 'PMTiles')) return 'pmtiles'
  return hasText(start, 'SQLite format 3') && !hasText(start, 'GP', 68)
    ? 'mbtiles'
    : null
}
