import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import { rawSqlite } from '/engine/formats/rawSqlite'
import type { OverviewRequest } from '/engine/jobs/types/drawing'
import { labeller, weightOf } from '/geo/drawing/drawnValues'
import type { FieldDefinition, FieldValue } from '/geo/fields'
import { wkbOffset } from '/geo/gpkg/blob'
import { FEATURE_TABLE, GEOMETRY_COLUMN, ID_COLUMN } from '/geo/gpkg/layout'

import type { Drawable } from './Drawable'
import { ShapeReader } from './ShapeReader'

const FIRST_FIELD_COLUMN = 2
const ROWS_PER_REPORT = 16_384

/** Reads the shapes and the needed values of every feature that passes the filter, in one scan. */
export const readDrawable = (
  sqlite: Sqlite3Static,
  db: Database,
  { crs, needs, fields, filterSql }: OverviewRequest,
  onRows: (count: number) => void
): Drawable => {
  const { capi, wasm } = sqlite
  const raw = rawSqlite(sqlite)
  const reader = new ShapeReader(crs)
  const columns = fields.map((): FieldValue[] => [])
  const text = new TextDecoder()
  let heap = wasm.heap8u()
  let view = new DataView(heap.buffer)

  const bytesOf = (value: number): Uint8Array => {
    const length = raw.sqlite3_value_bytes(value)
    const start = raw.sqlite3_value_blob(value)
    // SQLite's memory is replaced when it grows.
    if (heap.length === 0) {
      heap = wasm.heap8u()
      view = new DataView(heap.buffer)
    }
    return heap.subarray(start, start + length)
  }

  const valueOf = ({ type }: FieldDefinition, value: number): FieldValue => {
    const kind = raw.sqlite3_value_type(value)
    if (kind === capi.SQLITE_NULL) return null
    if (kind === capi.SQLITE_TEXT) return text.decode(bytesOf(value))
    const number = raw.sqlite3_value_double(value)
    if (type === 'boolean') return number !== 0
    return kind === capi.SQLITE_INTEGER && !Number.isSafeInteger(number)
      ? String(raw.sqlite3_value_int64(value))
      : number
  }

  const selected = fields.map(({ id, type }) =>
    type === 'binary' ? `nullif(lower(hex(${id})), '')` : id
  )
  const query = db.prepare(
    `SELECT ${[ID_COLUMN, GEOMETRY_COLUMN, ...selected].join()} FROM ${FEATURE_TABLE}
     WHERE (${filterSql ?? 1}\n) ORDER BY ${ID_COLUMN}`
  )
  try {
    const statement = query.pointer!
    for (let row = 1; raw.sqlite3_step(statement) === capi.SQLITE_ROW; row++) {
      if (row % ROWS_PER_REPORT === 0) onRows(row)
      const id = raw.sqlite3_value_double(
        raw.sqlite3_column_value(statement, 0)
      )
      const blob = bytesOf(raw.sqlite3_column_value(statement, 1))
      if (blob.length === 0) continue
      if (!reader.addWkb(id, view, blob.byteOffset + wkbOffset(blob))) continue
      for (let field = 0; field < fields.length; field++) {
        const value = raw.sqlite3_column_value(
          statement,
          FIRST_FIELD_COLUMN + field
        )
        columns[field]!.push(valueOf(fields[field]!, value))
      }
    }
    sqlite.oo1.DB.checkRc(db, raw.sqlite3_reset(statement))
  } finally {
    query.finalize()
  }

  const columnOf = (fieldId?: string | null): FieldValue[] | undefined =>
    columns[fields.findIndex(({ id }) => id === fieldId)]
  const labels = columnOf(needs.label?.fieldId)
  const format = labeller(needs, fields)
  return {
    shapes: reader.shapes,
    needs,
    values: needs.fieldIds.flatMap(fieldId => {
      const column = columnOf(fieldId)
      return column ? [{ fieldId, column }] : []
    }),
    weights: columnOf(needs.weightField)?.map(weightOf) ?? null,
    labelOf: labels ? feature => format(labels[feature]) : null
  }
}
