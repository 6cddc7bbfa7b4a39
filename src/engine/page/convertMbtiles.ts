import type { Job } from '/engine/jobs/jobList'
import { ArchiveWriter } from '/engine/tiles/ArchiveWriter'
import { flippedRow } from '/geo/tiles/grid'
import { inflated } from '/geo/tiles/tileBytes'

/** The page has no SQLite to read MBTiles with. */
export const convertMbtiles: Job<'convertMbtiles'> = async (
  [file],
  { maxZoom },
  host
) => {
  const { db } = await file!.openDatabase()
  const archive = new ArchiveWriter(await host.createFile())
  db.exec({
    sql: `SELECT CAST(zoom_level AS INTEGER), CAST(tile_column AS INTEGER), CAST(tile_row AS INTEGER), CAST(tile_data AS BLOB)
          FROM tiles WHERE zoom_level BETWEEN 0 AND ? AND length(tile_data) > 0
          AND min(tile_column, tile_row) >= 0 AND max(tile_column, tile_row) < 1 << zoom_level`,
    bind: [maxZoom],
    rowMode: 'array',
    callback: row => {
      const [z, x, y, tile] = row as [number, number, number, Uint8Array]
      archive.add(z, x, flippedRow({ z, y }), inflated(tile))
    }
  })
  return archive.finish(maxZoom)
}
