import { UserError } from '/errors/UserError'
import { parseJson } from '/geo/files/parseJson'
import type { Box } from '/geo/types'

import { boxOf, flippedRow, type TileRange } from './grid'
import type { TileArchive } from './TileArchive'
import { contentOf, formatOf, vectorLayersOf } from './tileBytes'
import { tileMetadataSchema, tileSizeFor } from './tileMetadata'
import { MAX_TILE_ZOOM } from './TileSet'

export type MbtilesQuery = <Row>(sql: string) => Promise<Row[]>

interface EndTile {
  z: number
  bytes: Uint8Array
}

const hasTable = async (query: MbtilesQuery, name: string): Promise<boolean> =>
  (await query(`SELECT 1 FROM sqlite_master WHERE name = '${name}'`)).length > 0

export const isMbtiles = (query: MbtilesQuery): Promise<boolean> =>
  hasTable(query, 'tiles')

const readMetadata = async (
  query: MbtilesQuery
): Promise<Record<string, unknown>> => {
  if (!(await hasTable(query, 'metadata'))) return {}
  const rows = await query<{ name: string; value: string }>(
    'SELECT name, CAST(value AS TEXT) AS value FROM metadata LIMIT 200'
  )
  const values = Object.fromEntries(rows.map(row => [row.name, row.value]))
  return { ...parseJson(values.json ?? ''), ...values }
}

const boundsAt = async (query: MbtilesQuery, z: number): Promise<Box> => {
  const [range] = await query<TileRange>(
    `SELECT min(tile_column) AS minX, max(tile_column) AS maxX, min(tile_row) AS minY, max(tile_row) AS maxY
     FROM tiles WHERE zoom_level = ${z}`
  )
  const { minX, maxX, minY, maxY } = range!
  return boxOf({
    z,
    minX,
    maxX,
    minY: flippedRow({ z, y: maxY }),
    maxY: flippedRow({ z, y: minY })
  })
}

/** Reads two tiles through the index, whatever the file's size. Metadata is often wrong, so the tiles decide. */
export const describeMbtiles = async (
  query: MbtilesQuery
): Promise<TileArchive> => {
  const endTile = async (order: 'ASC' | 'DESC'): Promise<EndTile | undefined> =>
    (
      await query<EndTile>(
        `SELECT CAST(zoom_level AS INTEGER) AS z, CAST(tile_data AS BLOB) AS bytes FROM tiles
         WHERE zoom_level BETWEEN 0 AND ${MAX_TILE_ZOOM} AND length(tile_data) > 0 ORDER BY zoom_level ${order} LIMIT 1`
      )
    )[0]
  const first = await endTile('ASC')
  const last = await endTile('DESC')
  if (!first || !last) throw new UserError('offline.reason.emptyArchive')
  const format = formatOf(first.bytes)
  if (!format) throw new UserError('offline.reason.tileFormat')

  const metadata = tileMetadataSchema.parse(await readMetadata(query))
  const content = contentOf(format)
  const namesInTiles = (): string[] => [
    ...new Set([first, last].flatMap(tile => vectorLayersOf(tile.bytes)))
  ]
  return {
    name: metadata.name,
    format,
    tiles: {
      content,
      template: null,
      tileSize: tileSizeFor(content),
      minZoom: first.z,
      maxZoom: last.z,
      bounds: metadata.bounds ?? (await boundsAt(query, first.z)),
      attribution: metadata.attribution,
      vectorLayers:
        content === 'vector' && metadata.vector_layers.length === 0
          ? namesInTiles()
          : metadata.vector_layers
    }
  }
}
