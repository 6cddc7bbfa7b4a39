import type {
  Database,
  PreparedStatement,
  Sqlite3Static
} from '@sqlite.org/sqlite-wasm'

import { type RawSqlite, rawSqlite } from '/engine/formats/rawSqlite'
import type { FieldDefinition, FieldValue } from '/geo/fields'

export const columnSql = ({ id, type }: FieldDefinition): string =>
  type === 'binary' ? `nullif(lower(hex(${id})), '')` : id

/** Steps through a query, taking values straight from SQLite's memory. */
export class RowReader {
  /** Over that memory, which is replaced when it grows. */
  view: DataView

  private heap: Uint8Array
  private readonly raw: RawSqlite
  private readonly query: PreparedStatement
  private readonly statement: number
  private readonly text = new TextDecoder()

  constructor(
    private readonly sqlite: Sqlite3Static,
    private readonly db: Database,
    sql: string
  ) {
    this.raw = rawSqlite(sqlite)
    this.query = db.prepare(sql)
    this.statement = this.query.pointer!
    this.heap = sqlite.wasm.heap8u()
    this.view = new DataView(this.heap.buffer)
  }

  /** False after the last row. */
  step(): boolean {
    if (this.raw.sqlite3_step(this.statement) === this.sqlite.capi.SQLITE_ROW)
      return true
    this.sqlite.oo1.DB.checkRc(this.db, this.raw.sqlite3_reset(this.statement))
    return false
  }

  /** Starts again, with a number for the query's one parameter. */
  restart(parameter: number): void {
    this.raw.sqlite3_reset(this.statement)
    this.raw.sqlite3_bind_int(this.statement, 1, parameter)
  }

  number(column: number): number {
    return this.raw.sqlite3_value_double(
      this.raw.sqlite3_column_value(this.statement, column)
    )
  }

  /** Good until the next step. Its `byteOffset` is its place in `view`. */
  bytes(column: number): Uint8Array {
    const value = this.raw.sqlite3_column_value(this.statement, column)
    const length = this.raw.sqlite3_value_bytes(value)
    const start = this.raw.sqlite3_value_blob(value)
    if (this.heap.length === 0) {
      this.heap = this.sqlite.wasm.heap8u()
      this.view = new DataView(this.heap.buffer)
    }
    return this.heap.subarray(start, start + length)
  }

  value(column: number, { type }: FieldDefinition): FieldValue {
    const {
      raw,
      sqlite: { capi }
    } = this
    const value = raw.sqlite3_column_value(this.statement, column)
    const kind = raw.sqlite3_value_type(value)
    if (kind === capi.SQLITE_NULL) return null
    if (kind === capi.SQLITE_TEXT) return this.text.decode(this.bytes(column))
    const number = raw.sqlite3_value_double(value)
    if (type === 'boolean') return number !== 0
    return kind === capi.SQLITE_INTEGER && !Number.isSafeInteger(number)
      ? String(raw.sqlite3_value_int64(value))
      : number
  }

  close(): void {
    this.query.finalize()
  }
}
