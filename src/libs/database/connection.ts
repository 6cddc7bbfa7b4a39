import { delay } from '/libs/async/delay'
import { createQueue } from '/libs/async/queue'

import type { Driver } from './backend'
import type {
  Database,
  Queryable,
  ScanOptions,
  SqlValue,
  Statement,
  Transaction
} from './types'

const SETTINGS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  // On iOS a plain fsync leaves the data in the drive's cache.
  'PRAGMA fullfsync = ON',
  'PRAGMA checkpoint_fullfsync = ON',
  'PRAGMA journal_size_limit = 8388608',
  // Android gives SQLite no folder for temporary files.
  'PRAGMA temp_store = MEMORY'
]
const CHECKPOINT_PAGES = 1000
const CHECKPOINT_RETRY_MS = 50

export interface Connection extends Database {
  whileFrozen: <Result>(read: () => Promise<Result>) => Promise<Result>
}

const beginOn = (driver: Driver): Transaction => {
  let deferred: Statement[] = [{ sql: 'BEGIN IMMEDIATE' }]
  let carried: Promise<unknown> = Promise.resolve()

  // Each call waits for those that carried deferred work: it must not pass them, nor outlive their failure.
  const send = <Result>(
    call: (before: Statement[]) => Promise<Result>
  ): Promise<Result> => {
    const before = deferred
    deferred = []
    const result = carried.then(() => call(before))
    if (before.length > 0) carried = result
    return result
  }

  return {
    defer: statements => void (deferred = deferred.concat(statements)),
    batch: statements =>
      send(before => driver.runAll(before.concat(statements))),
    query: <Row>(sql: string, params: SqlValue[] = []) =>
      send(before => driver.run(sql, params, before)) as Promise<Row[]>
  }
}

export const prepareConnection = async (
  driver: Driver
): Promise<Connection> => {
  try {
    await driver.runAll(SETTINGS.map(sql => ({ sql })))
  } catch (error) {
    await driver.close()
    throw error
  }

  const inTurn = createQueue()
  const inFreezeTurn = createQueue()
  const direct: Queryable = {
    query: <Row>(sql: string, params: SqlValue[] = []) =>
      driver.run(sql, params) as Promise<Row[]>,
    batch: driver.runAll
  }
  const query: Queryable['query'] = (sql, params) =>
    inTurn(() => direct.query(sql, params))

  const transaction: Database['transaction'] = work =>
    inTurn(async () => {
      const tx = beginOn(driver)
      try {
        const result = await work(tx)
        await tx.query('COMMIT')
        return result
      } catch (error) {
        // After a full disk SQLite has rolled back by itself, and this fails.
        await direct.query('ROLLBACK').catch(() => undefined)
        throw error
      }
    })

  const checkpointFully = async (): Promise<void> => {
    for (;;) {
      const [state] = await query('PRAGMA wal_checkpoint(PASSIVE)')
      if (state?.busy === 0 && state.log === state.checkpointed) return
      // A scan still reads an older state. Waiting inside SQLite would hold up saves.
      await delay(CHECKPOINT_RETRY_MS)
    }
  }

  return {
    query,
    transaction,
    batch: statements => inTurn(() => direct.batch(statements)),
    scan: <Row>(sql: string, params: SqlValue[] = [], options?: ScanOptions) =>
      driver.scan(sql, params, options) as Promise<Row[]>,
    whileFrozen: read =>
      inFreezeTurn(async () => {
        await query('PRAGMA wal_autocheckpoint = 0')
        try {
          await checkpointFully()
          return await read()
        } finally {
          await query(`PRAGMA wal_autocheckpoint = ${CHECKPOINT_PAGES}`)
        }
      }),
    // Closing checkpoints, so it waits until the file has thawed.
    close: () => inFreezeTurn(() => inTurn(driver.close))
  }
}
