import { flippedRow, type Tile } from '/geo/tiles/grid'
import { inflated } from '/geo/tiles/tileBytes'
import { openNativeDriver } from '/libs/database/nativeDriver'
import { nativePath } from '/libs/files/nativePath'
import { serveTiles } from '/libs/tileCache/servedTiles'

import type { MbtilesFiles } from './types'

const read: MbtilesFiles['read'] = async (path, work, signal) => {
  const driver = openNativeDriver(path)
  try {
    return await work(
      <Row>(sql: string) => driver.scan(sql, [], { signal }) as Promise<Row[]>
    )
  } finally {
    await driver.close()
  }
}

const readTile = async (
  path: string,
  tile: Tile
): Promise<Uint8Array | null> => {
  const [row] = await read(path, query =>
    query<{ bytes: unknown }>(
      `SELECT tile_data AS bytes FROM tiles
       WHERE zoom_level = ${tile.z | 0} AND tile_column = ${tile.x | 0} AND tile_row = ${flippedRow(tile)}`
    )
  )
  return row?.bytes instanceof Uint8Array ? inflated(row.bytes) : null
}

const served = new Set<string>()

export const mbtiles: MbtilesFiles = {
  read,
  template: async path => {
    // The form that MapLibre Native makes for itself. Given only the file, it would trust its metadata.
    const template = `mbtiles://${encodeURI(nativePath(path))}?file={x}/{y}/{z}`
    // The 3D view asks the app for them instead.
    if (!served.has(template))
      serveTiles(template, tile => readTile(path, tile))
    served.add(template)
    return template
  }
}
