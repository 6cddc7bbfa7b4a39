/** There is no bigint: bind a large integer as its text, and read it with `CAST(… AS TEXT)`. */
export type SqlValue = null | number | string | Uint8Array
export type SqlRow = Record<string, SqlValue>

export interface Statement {
  sql: string
  params?: SqlValue[]
}

export interface Queryable {
  /** Runs one statement of any kind and gives its rows. */
  query: <Row = SqlRow>(sql: string, params?: SqlValue[]) => Promise<Row[]>
  /** Runs statements in order, in one round trip. */
  batch: (statements: Statement[]) => Promise<void>
}

export interface Transaction extends Queryable {
  /** Sends statements with the next call or the commit, which saves a round trip. That is also where they fail. */
  defer: (statements: Statement[]) => void
}

export interface ScanOptions {
  /** Interrupts the statement, which then rejects with `Cancelled`. */
  signal?: AbortSignal
  /** Where a scan shares a connection with writes: its parameters after it gave way, so that it can ask for less. */
  retryWith?: () => SqlValue[]
  /** Likewise: it starts only in a pause of other work, and so not between the steps of a save. */
  waitsForQuiet?: boolean
}

export interface Database extends Queryable {
  /** Resolves once the commit is durable, and rolls back if `work` throws. Use only `tx` inside. */
  transaction: <Result>(
    work: (tx: Transaction) => Promise<Result>
  ) => Promise<Result>
  /** A read that may be slow. It cannot write, and it never holds up a transaction. */
  scan: <Row = SqlRow>(
    sql: string,
    params?: SqlValue[],
    options?: ScanOptions
  ) => Promise<Row[]>
  close: () => Promise<void>
}

/**
 * Paths are relative to the app's data folder. A database is reached only through this store,
 * is named `*.sqlite` or `*.gpkg`, and is never put in the place of another.
 */
export interface DatabaseStore {
  /** Gives the same connection to every caller. Fails on a missing file unless `create` is set. */
  open: (path: string, options?: { create?: boolean }) => Promise<Database>
  exists: (path: string) => Promise<boolean>
  /** Makes a database that the engine staged durable under `path`. */
  adopt: (stagedPath: string, path: string) => Promise<void>
  /** A consistent copy, taken while saves go on. */
  copy: (path: string, toPath: string) => Promise<void>
  /** A consistent copy as one plain file of the file store, with no side files. */
  exportFile: (path: string, filePath: string) => Promise<void>
  /** Makes a database from a plain file of the file store. */
  importFile: (filePath: string, path: string) => Promise<void>
  /** While `use` runs, the main file holds every earlier commit and does not change. Saves go on. */
  whileFrozen: <Result>(
    path: string,
    use: () => Promise<Result>
  ) => Promise<Result>
  /** Closes and deletes the database at `path`, or every one under that folder. */
  remove: (path: string) => Promise<void>
}
