import type { ScanOptions, SqlRow, SqlValue, Statement } from './types'

/** One open database, as a platform's SQLite gives it. */
export interface Driver {
  /** Runs `before` first, as `runAll` would, in the same round trip. */
  run: (
    sql: string,
    params: SqlValue[],
    before?: Statement[]
  ) => Promise<SqlRow[]>
  /** Stops at the first statement that fails. */
  runAll: (statements: Statement[]) => Promise<void>
  /** Sees only what is committed. */
  scan: (
    sql: string,
    params: SqlValue[],
    options?: ScanOptions
  ) => Promise<SqlRow[]>
  close: () => Promise<void>
}

/** All that differs between platforms. The store closes or freezes a database before these touch it. */
export interface Backend {
  connect: (path: string) => Promise<Driver>
  exists: (path: string) => Promise<boolean>
  move: (path: string, toPath: string) => Promise<void>
  copy: (path: string, toPath: string) => Promise<void>
  toPlainFile: (path: string, filePath: string) => Promise<void>
  fromPlainFile: (filePath: string, path: string) => Promise<void>
  /** Deletes one database, or each one under a folder. */
  remove: (path: string) => Promise<void>
}

/** Bytes 18 and 19 of the header. At 1 they tell other programs to expect no `-wal` file. */
export const NO_WAL_MARK = { offset: 18, bytes: new Uint8Array([1, 1]) }
