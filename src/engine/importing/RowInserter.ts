import type {
  Database,
  PreparedStatement,
  Sqlite3Static
} from '@sqlite.org/sqlite-wasm'

import { type RawSqlite, rawSqlite } from '/engine/formats/rawSqlite'

const MAX_PARAMETERS = 512

/** Inserts many rows a statement, since starting one costs as much as storing a row. */
export class RowInserter {
  readonly raw: RawSqlite
  /** The statement to bind the current row to. */
  statement = 0
  private readonly rowsPerStatement: number
  private readonly prepared = new Map<number, PreparedStatement>()

  constructor(
    private readonly sqlite: Sqlite3Static,
    private readonly db: Database,
    private readonly table: string,
    private readonly columns: string[]
  ) {
    this.raw = rawSqlite(sqlite)
    this.rowsPerStatement = Math.ceil(MAX_PARAMETERS / columns.length)
  }

  /** `bindRow` is given the index of the row's first parameter. What it leaves unbound is null. */
  insert(count: number, bindRow: (first: number, row: number) => void): void {
    const { raw, columns, rowsPerStatement } = this
    for (let row = 0; row < count;) {
      const rows = count - row >= rowsPerStatement ? rowsPerStatement : 1
      const statement = (this.statement = this.prepare(rows))
      for (let index = 0; index < rows; index++) {
        bindRow(1 + index * columns.length, row++)
      }
      raw.sqlite3_step(statement)
      const code = raw.sqlite3_reset(statement)
      if (code !== 0) this.sqlite.oo1.DB.checkRc(this.db, code)
      raw.sqlite3_clear_bindings(statement)
    }
  }

  close(): void {
    for (const statement of this.prepared.values()) statement.finalize()
  }

  private prepare(rows: number): number {
    let statement = this.prepared.get(rows)
    if (!statement) {
      const row = `(${this.columns.map(() => '?').join()})`
      // OR FAIL spares the statement journal that undoing a part of the rows would need.
      statement = this.db.prepare(
        `INSERT OR FAIL INTO ${this.table} (${this.columns.join()})
         VALUES ${Array<string>(rows).fill(row).join()}`
      )
      this.prepared.set(rows, statement)
    }
    return statement.pointer!
  }
}
