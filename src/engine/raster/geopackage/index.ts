import type { Database } from '@sqlite.org/sqlite-wasm'

import { crsOfSrsId } from '/engine/formats/geopackage/describeTables'
import { cachedBlock } from '/engine/raster/blockCache'
import type { Files, Level, RasterFormat } from '/engine/raster/types'
import { UserError } from '/errors/UserError'
import { quoteName } from '/geo/gpkg/quoteName'
import { DATA_KEY } from '/geo/raster/files'

import { decodeTile } from './decodeTile'

/** A zoom level that has tiles, with the box of the whole grid and that of the content. */
type Matrix = Record<
  | 'zoom'
  | 'across'
  | 'down'
  | 'blockWidth'
  | 'blockHeight'
  | 'pixelWidth'
  | 'pixelHeight'
  | 'gridLeft'
  | 'gridTop'
  | 'left'
  | 'top'
  | 'right'
  | 'bottom'
  | 'srsId',
  number
>

const openDatabase = async (files: Files): Promise<Database> => {
  const file = await files.requestFile({ key: DATA_KEY })
  const { db } = await file!.openDatabase()
  db.exec('PRAGMA trusted_schema = OFF; PRAGMA cell_size_check = ON')
  return db
}

const readMatrices = (db: Database, table: string): Matrix[] =>
  db.selectObjects(
    `SELECT zoom_level AS zoom, matrix_width AS across, matrix_height AS down,
       tile_width AS blockWidth, tile_height AS blockHeight,
       pixel_x_size AS pixelWidth, pixel_y_size AS pixelHeight,
       s.min_x AS gridLeft, s.max_y AS gridTop, s.srs_id AS srsId,
       max(s.min_x, coalesce(c.min_x, s.min_x)) AS "left", min(s.max_y, coalesce(c.max_y, s.max_y)) AS top,
       min(s.max_x, coalesce(c.max_x, s.max_x)) AS "right", max(s.min_y, coalesce(c.min_y, s.min_y)) AS bottom
     FROM gpkg_tile_matrix m JOIN gpkg_tile_matrix_set s USING (table_name) JOIN gpkg_contents c USING (table_name)
     WHERE table_name = ? AND EXISTS (SELECT 1 FROM ${quoteName(table)} t WHERE t.zoom_level = m.zoom_level)
     ORDER BY zoom_level DESC`,
    [table]
  ) as Matrix[]

export const geoPackageTiles: RasterFormat = {
  listParts: async (_, files) =>
    (await openDatabase(files)).selectValues(
      `SELECT table_name FROM gpkg_contents JOIN sqlite_master ON name = table_name
       WHERE data_type = 'tiles' AND type = 'table' ORDER BY gpkg_contents.rowid`
    ) as string[],

  open: async ({ id }, files, table) => {
    const db = await openDatabase(files)
    const matrices = readMatrices(db, table)
    const [finest] = matrices
    if (!finest) throw new UserError('rasters.error.noTiles', { table })
    const { pixelWidth, pixelHeight, gridLeft, gridTop } = finest
    const firstColumn = Math.round((finest.left - gridLeft) / pixelWidth)
    const firstRow = Math.round((gridTop - finest.top) / pixelHeight)

    const levelOf = (matrix: Matrix): Level => {
      const { zoom, blockWidth, blockHeight } = matrix
      const across = pixelWidth / matrix.pixelWidth
      const down = pixelHeight / matrix.pixelHeight
      const blockBytes = 4 * blockWidth * blockHeight
      const readTile = async (at: number[]): Promise<Uint8Array | null> => {
        const bytes = db.selectValue(
          `SELECT tile_data FROM ${quoteName(table)} WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?`,
          at
        )
        const rgba =
          bytes instanceof Uint8Array ? await decodeTile(bytes) : null
        if (rgba && rgba.length !== blockBytes)
          throw new Error('A tile has the wrong size')
        return rgba
      }
      return {
        scale: [across, down],
        shift: [firstColumn * across, firstRow * down],
        width: matrix.across * blockWidth,
        height: matrix.down * blockHeight,
        blockWidth,
        blockHeight,
        blockBytes,
        readBlock: async (column, row, start) => {
          const at = [zoom, column, row]
          const values = await cachedBlock(
            [id, table, ...at].join('/'),
            { blockBytes },
            () => readTile(at)
          )
          return (
            values && { values, start, columnStep: 4, rowStep: 4 * blockWidth }
          )
        }
      }
    }

    return {
      levels: matrices.map(levelOf),
      describe: async () => {
        const crs = await crsOfSrsId(db, finest.srsId)
        if (crs === 'missing') throw new UserError('rasters.error.noCrs')
        if ('unknown' in crs)
          throw new UserError('files.crs.unknown', { crs: crs.unknown ?? '' })
        const left = gridLeft + firstColumn * pixelWidth
        const top = gridTop - firstRow * pixelHeight
        return {
          width: Math.round((finest.right - left) / pixelWidth),
          height: Math.round((top - finest.bottom) / pixelHeight),
          crs,
          transform: [left, pixelWidth, 0, top, 0, -pixelHeight],
          bandCount: 4,
          bandNames: [],
          dataType: 'uint8',
          nodata: null,
          scaling: [],
          colorBands: [0, 1, 2],
          alphaBand: 3,
          palette: null
        }
      }
    }
  }
}
