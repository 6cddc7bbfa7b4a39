import initSqlite, { type Sqlite3Static } from '@sqlite.org/sqlite-wasm'

let loading: Promise<Sqlite3Static> | undefined

/** A Node bundle must leave the package external, or it cannot find its WebAssembly. */
export const loadSqlite = (): Promise<Sqlite3Static> =>
  (loading ??= initSqlite())
