import type { Database } from '@sqlite.org/sqlite-wasm'

import { loadSqlite, openPooled, type PooledDatabase } from '/workers/sqlite'

import type { SqlRow, Statement } from '../types'
import { readRows, runStatements } from './statements'
import { isTripped, layTripwire } from './tripwire'

const STEPS_PER_CLOCK_CHECK = 5000
const TRIPWIRE_CHECK_MS = 12

const sqliteReady = loadSqlite()
const opened = new Map<string, PooledDatabase>()

const databaseAt = (path: string): Database => {
  const database = opened.get(path)
  if (!database) throw new Error(`The database at ${path} is closed`)
  return database.db
}

/** Null when it gave way to other work and must be asked again. */
const scan = async (
  path: string,
  statement: Statement
): Promise<SqlRow[] | null> => {
  const sqlite = await sqliteReady
  const { capi } = sqlite
  const hasWire = await layTripwire()
  const db = databaseAt(path)
  // The file has one connection, which would show a transaction's uncommitted rows.
  if (!capi.sqlite3_get_autocommit(db)) return null

  let checkedAt = performance.now()
  let gaveWay = false
  const shouldGiveWay = (): number => {
    if (hasWire && performance.now() - checkedAt > TRIPWIRE_CHECK_MS) {
      gaveWay = isTripped()
      checkedAt = performance.now()
    }
    return Number(gaveWay)
  }

  capi.sqlite3_progress_handler(db, STEPS_PER_CLOCK_CHECK, shouldGiveWay, 0)
  try {
    return readRows(sqlite, db, statement, { readOnly: true })
  } catch (error) {
    if (gaveWay) return null
    throw error
  } finally {
    capi.sqlite3_progress_handler(db, 0, 0, 0)
  }
}

export const storageMethods = {
  open: async (path: string): Promise<void> => {
    opened.set(path, await openPooled(await sqliteReady, path))
  },
  fill: async (path: string, content: Blob): Promise<void> => {
    const filled = await openPooled(await sqliteReady, path, content.stream())
    filled.close()
  },
  close: (path: string): void => {
    opened.get(path)?.close()
    opened.delete(path)
  },
  run: async (
    path: string,
    statement: Statement,
    before: Statement[]
  ): Promise<SqlRow[]> => {
    const sqlite = await sqliteReady
    runStatements(sqlite, databaseAt(path), before)
    return readRows(sqlite, databaseAt(path), statement)
  },
  runAll: async (path: string, statements: Statement[]): Promise<void> =>
    runStatements(await sqliteReady, databaseAt(path), statements),
  scan
}

export type StorageMethods = typeof storageMethods
