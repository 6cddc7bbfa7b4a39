import initSqlite, {
  type Database,
  type Sqlite3Static
} from '@sqlite.org/sqlite-wasm'

import { onceUnlocked } from './opfs'
import { NAME_IN_POOL } from './poolFolder'

/** The database, its WAL and its rollback journal. */
const FILES_IN_POOL = 3

let poolCount = 0

export const loadSqlite = (): Promise<Sqlite3Static> => {
  // These would start workers of their own and warn about missing COOP and COEP headers.
  const vfs = { opfs: true, 'opfs-wl': true, kvvfs: true }
  Object.assign(globalThis, { sqlite3ApiConfig: { disable: { vfs } } })
  return initSqlite()
}

export interface PooledDatabase {
  db: Database
  /** Also lets go of the pool's files, so that another worker can open the folder. */
  close: () => void
}

/** Opens the database in the folder at `path`, first filled with `content` if that is given. */
export const openPooled = async (
  sqlite: Sqlite3Static,
  path: string,
  content?: ReadableStream<Uint8Array>
): Promise<PooledDatabase> => {
  const pool = await onceUnlocked(() =>
    sqlite.installOpfsSAHPoolVfs({
      // SQLite remembers a failure by name, so each attempt takes a new one.
      name: `pool-${poolCount++}`,
      directory: path,
      initialCapacity: FILES_IN_POOL,
      // Without this a failed start deletes the pool.
      preserveOnInitFailure: true
    })
  )
  try {
    // A start that was cut short may have made only some of the files.
    await pool.addCapacity(Math.max(0, FILES_IN_POOL - pool.getCapacity()))
    if (content) {
      const reader = content.getReader()
      await pool.importDb(NAME_IN_POOL, async () => (await reader.read()).value)
    }
    const db = new pool.OpfsSAHPoolDb(NAME_IN_POOL)
    // With no shared memory, this is what allows a WAL.
    db.exec('PRAGMA locking_mode = EXCLUSIVE')
    return {
      db,
      close: () => {
        if (pool.isPaused()) return
        db.close()
        pool.pauseVfs()
      }
    }
  } catch (error) {
    pool.pauseVfs()
    throw error
  }
}
