import fs from 'node:fs'
import path from 'node:path'

import { withoutExtension } from '/engine/formats/fileNames'
import { UserError } from '/errors/UserError'
import { describeMbtiles, isMbtiles } from '/geo/tiles/mbtiles'
import { describePmtiles, openPmtiles } from '/geo/tiles/pmtiles'
import {
  ARCHIVE_SIGNATURE_BYTES,
  archiveTypeOf,
  type TileArchive
} from '/geo/tiles/TileArchive'
import { errorText } from '/locales/translate'

import type { FileInfo } from './info'
import { readSqliteFile } from './sqliteFile'

type Counted = TileArchive & { count: number | null }

const readRange = (fd: number, offset: number, length: number): Uint8Array => {
  const bytes = new Uint8Array(length)
  return bytes.subarray(0, fs.readSync(fd, bytes, 0, length, offset))
}

const readPmtiles = async (fd: number): Promise<Counted> => {
  const archive = openPmtiles(async (offset, length) =>
    readRange(fd, offset, length)
  )
  return {
    ...(await describePmtiles(archive, fs.fstatSync(fd).size)),
    // The format writes 0 for a count that it does not know.
    count: (await archive.getHeader()).numAddressedTiles || null
  }
}

const readMbtiles = (file: string): Promise<Counted | null> =>
  readSqliteFile(file, async query => {
    if (
      !/\.mbtiles$/i.test(file) &&
      !(await isMbtiles(query).catch(() => false))
    )
      return null
    const archive = await describeMbtiles(query)
    const [row] = await query<{ count: number }>(
      'SELECT count(*) AS count FROM tiles'
    )
    return { ...archive, count: Number(row?.count) }
  })

/** An MBTiles or PMTiles file is one layer, whose count is of tiles. */
export const describeTileArchive = async (
  file: string
): Promise<FileInfo | null> => {
  if (!fs.statSync(file, { throwIfNoEntry: false })?.isFile()) return null
  const source = path.basename(file)
  const fd = fs.openSync(file, 'r')
  try {
    const type = archiveTypeOf(readRange(fd, 0, ARCHIVE_SIGNATURE_BYTES))
    const archive =
      type && (await (type === 'pmtiles' ? readPmtiles(fd) : readMbtiles(file)))
    if (!archive) return null
    const { content, bounds, minZoom, maxZoom, vectorLayers } = archive.tiles
    const tiles = { format: archive.format, minZoom, maxZoom, vectorLayers }
    return {
      layers: [
        {
          name: withoutExtension(source),
          kind: content,
          count: archive.count,
          extent: bounds,
          tiles
        }
      ],
      warnings: []
    }
  } catch (error) {
    const cause =
      error instanceof UserError
        ? error
        : new UserError('offline.reason.damagedArchive')
    throw new UserError('files.inSource', { source, reason: errorText(cause) })
  } finally {
    fs.closeSync(fd)
  }
}
