import { LayerRows } from '/engine/exporting/LayerRows'
import { GEOMETRY_COLUMN, ID_COLUMN } from '/geo/gpkg/layout'

import { packedSize, type Piece } from './packPart'

const SAMPLE_BYTES = 3e6
/** Neighbours compress better than rows from here and there, so the sample is runs of rows. */
const RUNS = 100
const LEAST_STRIDE = 6
const NUMBER_BYTES = 8

const storedBytes = ({ db, from, columns, count }: LayerRows): number => {
  const varying = columns.filter(({ type }) => /string|json/.test(type))
  const lengths = [GEOMETRY_COLUMN, ...varying.map(({ sql }) => sql)].map(
    column => `total(octet_length(${column}))`
  )
  const totals = db.selectArray(`SELECT ${lengths.join()} ${from}`) as number[]
  const numbers = 1 + columns.length - varying.length
  return totals.reduce(
    (sum, total) => sum + total,
    count * numbers * NUMBER_BYTES
  )
}

/**
 * About how large the rows would be when packed, from a sample spread over all of them.
 * Null where packing them all takes hardly longer.
 */
export const estimateFeatures = (
  rows: LayerRows,
  piecesOf: (rows: LayerRows) => Iterable<Piece>
): number | null => {
  const whole = storedBytes(rows)
  const stride = Math.floor(whole / SAMPLE_BYTES)
  if (stride < LEAST_STRIDE) return null

  const { sqlite, db, layer, progress } = rows
  const run = Math.ceil(rows.count / stride / RUNS)
  const whereSql = `(${ID_COLUMN} / ${run}) % ${stride} = 0 AND (${layer.whereSql ?? '1'}\n)`
  const sample = new LayerRows(sqlite, db, { ...layer, whereSql }, progress)
  // By bytes, not rows, so that one huge shape in the sample is not counted many times.
  const share = storedBytes(sample) / whole
  return share * stride < 0.5 ? null : packedSize(piecesOf(sample)) / share
}
