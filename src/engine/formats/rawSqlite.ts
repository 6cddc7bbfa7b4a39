import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm'

/** Tells SQLite that bound bytes outlive the statement, so that it need not copy them. */
export const STATIC = 0
export const TRANSIENT = -1

type Bind<Value> = (statement: number, index: number, value: Value) => number
type BindBytes = (
  statement: number,
  index: number,
  pointer: number,
  length: number,
  lifetime: number
) => number
type Column<Value> = (statement: number, column: number) => Value

export interface RawSqlite {
  sqlite3_bind_int: Bind<number>
  sqlite3_bind_int64: Bind<bigint>
  sqlite3_bind_double: Bind<number>
  sqlite3_bind_text: BindBytes
  sqlite3_bind_blob: BindBytes
  sqlite3_clear_bindings: (statement: number) => number
  sqlite3_step: (statement: number) => number
  sqlite3_reset: (statement: number) => number
  sqlite3_column_value: Column<number>
  sqlite3_value_type: (value: number) => number
  sqlite3_value_double: (value: number) => number
  sqlite3_value_int64: (value: number) => bigint
  sqlite3_value_blob: (value: number) => number
  sqlite3_value_bytes: (value: number) => number
  sqlite3_column_double: Column<number>
  sqlite3_user_data: (context: number) => number
  sqlite3_result_int: (context: number, value: number) => void
  sqlite3_result_double: (context: number, value: number) => void
  sqlite3_result_int64: (context: number, value: bigint) => void
}

/** The C functions themselves. The package's wrappers cost five times as much as the work. */
export const rawSqlite = ({ wasm }: Sqlite3Static): RawSqlite =>
  wasm.exports as RawSqlite
