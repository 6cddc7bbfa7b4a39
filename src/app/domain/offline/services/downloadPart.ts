import type { AreaPart, SavedArea } from '/app/domain/offline/models/SavedArea'
import type { FetchTile } from '/app/domain/sources/services/fetchTiles'
import { queryRow } from '/app/domain/storage/services/sql'
import { countTiles, flippedRow, nthTile, type Tile } from '/geo/tiles/grid'
import { formatOf } from '/geo/tiles/tileBytes'
import { databases } from '/libs/database'
import type { Database, Statement } from '/libs/database/types'
import { files } from '/libs/files'
import { stagingPath } from '/libs/files/stagingPath'

import { archivePath, downloadPath } from './areaFiles'
import { rangesOf } from './planArea'

const TILES_PER_COMMIT = 12
const PARALLEL_REQUESTS = 4

const setMetadata = (name: string, value: string | number): Statement => ({
  sql: 'INSERT OR IGNORE INTO metadata VALUES (?, ?)',
  params: [name, String(value)]
})

/** A download is an MBTiles file from the start, whose `user_version` counts the tiles dealt with. */
const openDownload = async (
  area: SavedArea,
  { sourceId, name, tiles }: AreaPart
): Promise<Database> => {
  const db = await databases.open(downloadPath(area, sourceId), {
    create: true
  })
  await db.transaction(tx =>
    tx.batch([
      {
        sql: 'CREATE TABLE IF NOT EXISTS metadata (name TEXT PRIMARY KEY, value TEXT)'
      },
      {
        sql: `CREATE TABLE IF NOT EXISTS tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB,
              UNIQUE (zoom_level, tile_column, tile_row))`
      },
      setMetadata('name', name),
      setMetadata('attribution', tiles.attribution),
      setMetadata('bounds', area.box.join(',')),
      setMetadata('minzoom', tiles.minZoom),
      setMetadata('maxzoom', tiles.maxZoom)
    ])
  )
  return db
}

const tilesDone = async (db: Database): Promise<number> =>
  (await queryRow<{ user_version: number }>(db, 'PRAGMA user_version'))
    .user_version

/** How far an unfinished part has come. */
export const downloadedTiles = async (
  area: SavedArea,
  { sourceId }: AreaPart
): Promise<number> => {
  const path = downloadPath(area, sourceId)
  return (await databases.exists(path))
    ? tilesDone(await databases.open(path))
    : 0
}

const FORMAT_NAMES = { png: 'png', jpeg: 'jpg', webp: 'webp', mvt: 'pbf' }

const fetchBatch = async (
  tiles: Tile[],
  fetchTile: FetchTile
): Promise<Statement[]> => {
  const statements: Statement[] = []
  const fetchRest = async (): Promise<void> => {
    for (let tile = tiles.shift(); tile; tile = tiles.shift()) {
      const { bytes } = await fetchTile(tile)
      if (!bytes) continue
      statements.push(
        {
          sql: 'REPLACE INTO tiles VALUES (?, ?, ?, ?)',
          params: [tile.z, tile.x, flippedRow(tile), bytes]
        },
        setMetadata('format', FORMAT_NAMES[formatOf(bytes) ?? 'png'])
      )
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_REQUESTS }, fetchRest))
  return statements
}

/** Goes on from the last commit. The archive appears under its name only when it is whole. */
export const downloadPart = async (
  area: SavedArea,
  part: AreaPart,
  fetchTile: FetchTile,
  onProgress: (tilesDone: number) => void
): Promise<void> => {
  const ranges = rangesOf(part, area.box)
  const total = countTiles(ranges)
  const db = await openDownload(area, part)

  for (let done = await tilesDone(db); done < total;) {
    onProgress(done)
    const batch = Array.from(
      { length: Math.min(TILES_PER_COMMIT, total - done) },
      (_, step) => nthTile(ranges, done + step)
    )
    done += batch.length
    const statements = await fetchBatch(batch, fetchTile)
    await db.transaction(tx =>
      tx.batch([...statements, { sql: `PRAGMA user_version = ${done}` }])
    )
  }
  onProgress(total)

  const path = downloadPath(area, part.sourceId)
  const staged = stagingPath('area.mbtiles')
  await databases.exportFile(path, staged)
  await files.move(staged, archivePath(area, part.sourceId))
  await databases.remove(path)
}
