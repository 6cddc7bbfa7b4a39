import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import { decodeUtf8, decodeWestern, isUtf8 } from '/engine/formats/codePages'
import type { Table } from '/engine/formats/geopackage/describeTables'
import { rawSqlite } from '/engine/formats/rawSqlite'
import type { FeatureSink } from '/engine/formats/types'
import { wkbOffset } from '/geo/gpkg/blob'
import { quoteName } from '/geo/gpkg/quoteName'

const [INTEGER, FLOAT, TEXT, BLOB] = [1, 2, 3, 4]
const ROW = 100

/** In key order. Values are taken from SQLite's memory, with no string or array made for them. */
export const readRows = (
  sqlite: Sqlite3Static,
  db: Database,
  { name, geometry, columns, key }: Table,
  rowCount: number | undefined,
  sink: FeatureSink
): void => {
  const raw = rawSqlite(sqlite)
  const types = columns.map(({ type }) => type)
  for (const column of columns) sink.addField(column.name, column.type)

  let heap = sqlite.wasm.heap8u()
  /** Where a value's bytes are. Fetching them may grow SQLite's memory, which detaches `heap`. */
  const locate = (value: number): number => {
    const pointer = raw.sqlite3_value_blob(value)
    if (heap.length === 0) heap = sqlite.wasm.heap8u()
    return pointer
  }

  const readCell = (field: number, value: number): void => {
    const kind = raw.sqlite3_value_type(value)
    const type = types[field]
    if (kind === FLOAT) sink.setFloat(field, raw.sqlite3_value_double(value))
    else if (kind === INTEGER) {
      const number = raw.sqlite3_value_double(value)
      if (type === 'boolean' && (number === 0 || number === 1)) {
        sink.setValue(field, number === 1)
      } else if (Number.isSafeInteger(number)) sink.setValue(field, number)
      else sink.setValue(field, raw.sqlite3_value_int64(value))
    } else if (kind === TEXT || kind === BLOB) {
      // This comes first because it turns a UTF-16 database's text into UTF-8.
      const length = raw.sqlite3_value_bytes(value)
      const start = locate(value)
      const end = start + length
      if (kind === BLOB) sink.setValue(field, heap.subarray(start, end))
      else if (!isUtf8(heap, start, end)) {
        sink.setValue(field, decodeWestern(heap.subarray(start, end)))
      } else if (type === 'string') sink.setUtf8(field, heap, start, end)
      else sink.setValue(field, decodeUtf8(heap.subarray(start, end)))
    }
  }

  const readGeometry = (value: number): void => {
    const length = raw.sqlite3_value_bytes(value)
    if (length === 0) return
    const start = locate(value)
    const end = start + length
    sink.wkb.append(heap, start + wkbOffset(heap, start, length), end)
  }

  // Qualified, since SQLite would take an unknown name in double quotes for text.
  const selected = [geometry, ...columns].map(column =>
    column ? `t.${quoteName(column.name)}` : 'NULL'
  )
  const query = db.prepare(
    `SELECT ${selected.join()} FROM ${quoteName(name)} AS t
     ${key ? `ORDER BY t.${quoteName(key)}` : ''}`
  )
  try {
    const statement = query.pointer!
    for (let row = 0; raw.sqlite3_step(statement) === ROW; row++) {
      if (row % 4096 === 0) sink.progress(rowCount ? row / rowCount : 0)
      if (geometry) readGeometry(raw.sqlite3_column_value(statement, 0))
      for (let field = 0; field < types.length; field++) {
        readCell(field, raw.sqlite3_column_value(statement, field + 1))
      }
      sink.endFeature()
    }
    sqlite.oo1.DB.checkRc(db, raw.sqlite3_reset(statement))
  } finally {
    query.finalize()
  }
}
