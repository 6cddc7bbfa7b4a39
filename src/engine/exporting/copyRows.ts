import type { Database } from '@sqlite.org/sqlite-wasm'

import {
  BLOB,
  FLOAT,
  INTEGER,
  type LayerRows,
  TEXT
} from '/engine/exporting/LayerRows'
import { TRANSIENT } from '/engine/formats/rawSqlite'
import { RowInserter } from '/engine/importing/RowInserter'

/** From one database to another inside SQLite's memory, so that every value stays bit for bit. */
export const copyRows = (
  rows: LayerRows,
  db: Database,
  table: string,
  columns: { quoted: string; sql: string }[]
): void => {
  const inserter = new RowInserter(
    rows.sqlite,
    db,
    table,
    columns.map(({ quoted }) => quoted)
  )
  const { raw } = inserter
  const source = rows.statements(columns.map(({ sql }) => sql))

  const bind = (parameter: number, value: number): void => {
    const { statement } = inserter
    const kind = raw.sqlite3_value_type(value)
    if (kind === INTEGER)
      raw.sqlite3_bind_int64(
        statement,
        parameter,
        raw.sqlite3_value_int64(value)
      )
    else if (kind === FLOAT)
      raw.sqlite3_bind_double(
        statement,
        parameter,
        raw.sqlite3_value_double(value)
      )
    else if (kind === TEXT || kind === BLOB) {
      const length = raw.sqlite3_value_bytes(value)
      // An empty value has no address, and binding none would store a null.
      const start = raw.sqlite3_value_blob(value) || value
      const bindBytes =
        kind === TEXT ? raw.sqlite3_bind_text : raw.sqlite3_bind_blob
      bindBytes(statement, parameter, start, length, TRANSIENT)
    }
  }

  try {
    inserter.insert(rows.count, (first, row) => {
      const { value: statement, done } = source.next() as IteratorResult<
        number,
        undefined
      >
      if (done) throw new Error('The layer changed while it was exported')
      for (let column = 0; column < columns.length; column++) {
        bind(first + column, raw.sqlite3_column_value(statement, column))
      }
      if (row % 4096 === 0) rows.progress(row / rows.count)
    })
  } finally {
    source.return(undefined)
    inserter.close()
  }
}
