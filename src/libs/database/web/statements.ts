import type {
  Database,
  PreparedStatement,
  Sqlite3Static
} from '@sqlite.org/sqlite-wasm'

import type { SqlRow, SqlValue, Statement } from '../types'
import { withPrepared } from './prepared'

/** Numbers are bound and read as op-sqlite does it, so that both platforms store the same values. */
const bind = (
  { capi }: Sqlite3Static,
  statement: PreparedStatement,
  params: SqlValue[]
): void =>
  params.forEach((value, index) => {
    if (typeof value === 'number' && (value | 0) !== value)
      capi.sqlite3_bind_double(statement, index + 1, value)
    else statement.bind(index + 1, value)
  })

export const readRows = (
  sqlite: Sqlite3Static,
  db: Database,
  { sql, params = [] }: Statement,
  { readOnly = false } = {}
): SqlRow[] =>
  withPrepared(db, sql, statement => {
    const { capi } = sqlite
    const pointer = statement.pointer as number
    const valueAt = (column: number): SqlValue => {
      const type = capi.sqlite3_column_type(pointer, column)
      if (type === capi.SQLITE_NULL) return null
      if (type === capi.SQLITE_INTEGER || type === capi.SQLITE_FLOAT)
        return capi.sqlite3_column_double(pointer, column)
      return statement.get(column) as SqlValue
    }

    if (readOnly && !capi.sqlite3_stmt_readonly(pointer))
      throw new Error('attempt to write a readonly database')
    bind(sqlite, statement, params)
    const rows: SqlRow[] = []
    let names: string[] | undefined
    while (statement.step()) {
      names ??= statement.getColumnNames()
      const row: SqlRow = {}
      names.forEach((name, column) => (row[name] = valueAt(column)))
      rows.push(row)
    }
    return rows
  })

export const runStatements = (
  sqlite: Sqlite3Static,
  db: Database,
  statements: Statement[]
): void => {
  for (const { sql, params = [] } of statements)
    withPrepared(db, sql, statement => {
      bind(sqlite, statement, params)
      while (statement.step());
    })
}
