import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import type { OverviewRequest } from '/engine/jobs/types/drawing'
import { labeller, weightOf } from '/geo/drawing/drawnValues'
import type { FieldValue } from '/geo/fields'
import { wkbOffset } from '/geo/gpkg/blob'
import { FEATURE_TABLE, GEOMETRY_COLUMN, ID_COLUMN } from '/geo/gpkg/layout'

import type { Drawable } from './Drawable'
import { columnSql, RowReader } from './RowReader'
import { ShapeReader } from './ShapeReader'

const FIRST_FIELD_COLUMN = 2
const ROWS_PER_REPORT = 16_384

/** Reads the shapes and the needed values of every feature that passes the filter, in one scan. */
export const readDrawable = (
  sqlite: Sqlite3Static,
  db: Database,
  { crs, featureCount, needs, fields, filterSql }: OverviewRequest,
  onRows: (count: number) => void
): Drawable => {
  const reader = new ShapeReader(crs, { featureCount })
  const columns = fields.map((): FieldValue[] => [])
  const rows = new RowReader(
    sqlite,
    db,
    `SELECT ${[ID_COLUMN, GEOMETRY_COLUMN, ...fields.map(columnSql)].join()} FROM ${FEATURE_TABLE}
     WHERE (${filterSql ?? 1}\n) ORDER BY ${ID_COLUMN}`
  )
  for (let row = 1; rows.step(); row++) {
    if (row % ROWS_PER_REPORT === 0) onRows(row)
    const blob = rows.bytes(1)
    if (blob.length === 0) continue
    const offset = blob.byteOffset + wkbOffset(blob)
    if (!reader.addWkb(rows.number(0), rows.view, offset)) continue
    for (let field = 0; field < fields.length; field++) {
      columns[field]!.push(
        rows.value(FIRST_FIELD_COLUMN + field, fields[field]!)
      )
    }
  }
  rows.close()

  const columnOf = (fieldId?: string | null): FieldValue[] | undefined =>
    columns[fields.findIndex(({ id }) => id === fieldId)]
  const labels = columnOf(needs.label?.fieldId)
  const format = labeller(needs, fields)
  return {
    shapes: reader.shapes,
    needs,
    values: needs.fieldIds.flatMap(fieldId => {
      const column = columnOf(fieldId)
      return column
        ? [{ fieldId, valueAt: (feature: number) => column[feature]! }]
        : []
    }),
    weights: columnOf(needs.weightField)?.map(weightOf) ?? null,
    labelOf: labels ? feature => format(labels[feature]) : null
  }
}
