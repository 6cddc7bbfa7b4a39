import { delay } from '/libs/async/delay'
import { createQueue } from '/libs/async/queue'

import type { Driver } from './backend'
import type { Database, Queryable, SqlValue } from './types'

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
      await direct.query('BEGIN IMMEDIATE')
      try {
        const result = await work(direct)
        await direct.query('COMMIT')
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
    scan: <Row>(
      sql: string,
      params: SqlValue[] = [],
      { signal }: { signal?: AbortSignal } = {}
    ) => driver.scan(sql, params, signal) as Promise<Row[]>,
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
