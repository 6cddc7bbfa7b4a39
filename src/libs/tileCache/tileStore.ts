import { databases } from '/libs/database'
import type { Database, Statement } from '/libs/database/types'

export interface StoredTile {
  bytes: Uint8Array | null
  freshUntil: number
}

const PATH = 'cache/tiles.sqlite'
const FLUSH_DELAY_MS = 200
/** What a row costs besides its tile, so that missing tiles count too. */
const ROW_BYTES = 200

// Use is recorded apart from the bytes, so that showing a tile does not rewrite it.
const SCHEMA = [
  'PRAGMA auto_vacuum = FULL',
  'VACUUM',
  'CREATE TABLE IF NOT EXISTS tiles (key TEXT PRIMARY KEY, freshUntil INTEGER, bytes BLOB)',
  'CREATE TABLE IF NOT EXISTS uses (turn INTEGER PRIMARY KEY AUTOINCREMENT, key TEXT UNIQUE, size INTEGER)',
  'CREATE TRIGGER IF NOT EXISTS evict AFTER DELETE ON uses BEGIN DELETE FROM tiles WHERE key = old.key; END',
  'PRAGMA user_version = 1'
]

let connection: Promise<Database> | undefined
let limitBytes = Infinity
let flushTimer: ReturnType<typeof setTimeout> | undefined
const unwritten = new Map<string, { tile: StoredTile; isNew: boolean }>()

const connect = async (): Promise<Database> => {
  const db = await databases.open(PATH, { create: true })
  const [header] = await db.query<{ user_version: number }>(
    'PRAGMA user_version'
  )
  if (header?.user_version === 0) await db.batch(SCHEMA.map(sql => ({ sql })))
  // Losing the last tiles to a power cut costs nothing, and waiting for the disk would hold up saves.
  await db.query('PRAGMA synchronous = NORMAL')
  return db
}

const open = (): Promise<Database> => (connection ??= connect())

const writes = (): Statement[] =>
  [...unwritten].flatMap(([key, { tile, isNew }]) => [
    ...(isNew
      ? [
          {
            sql: 'REPLACE INTO tiles VALUES (?, ?, ?)',
            params: [key, tile.freshUntil, tile.bytes]
          }
        ]
      : []),
    {
      sql: 'REPLACE INTO uses (key, size) SELECT key, ? FROM tiles WHERE key = ?',
      params: [ROW_BYTES + (tile.bytes?.length ?? 0), key]
    }
  ])

const eviction = (): Statement => ({
  sql: `DELETE FROM uses WHERE (SELECT total(size) FROM uses) > ?1 AND turn <= (
          SELECT turn FROM (SELECT turn, sum(size) OVER (ORDER BY turn DESC) AS kept FROM uses) WHERE kept > ?1 LIMIT 1)`,
  params: [Math.min(limitBytes, Number.MAX_SAFE_INTEGER)]
})

const flush = async (): Promise<void> => {
  clearTimeout(flushTimer)
  flushTimer = undefined
  const db = await open()
  const statements = [...writes(), eviction()]
  unwritten.clear()
  await db.transaction(tx => tx.batch(statements))
}

const noteUse = (key: string, tile: StoredTile, isNew: boolean): void => {
  unwritten.delete(key)
  unwritten.set(key, { tile, isNew })
  // A cache that cannot be written, as on a full disk, only means more requests.
  flushTimer ??= setTimeout(
    () => flush().catch(() => undefined),
    FLUSH_DELAY_MS
  )
}

/** An LRU on disk: of the browser's tiles, and on both platforms of what rasters and the 3D view fetch. */
export const tileStore = {
  read: async (key: string): Promise<StoredTile | undefined> => {
    const [stored] = await (
      await open()
    ).query<StoredTile>('SELECT bytes, freshUntil FROM tiles WHERE key = ?', [
      key
    ])
    const waiting = unwritten.get(key)
    const tile = waiting?.tile ?? stored
    if (tile) noteUse(key, tile, waiting?.isNew ?? false)
    return tile
  },
  write: (key: string, tile: StoredTile): void => noteUse(key, tile, true),
  setLimit: async (bytes: number): Promise<void> => {
    const isLowered = bytes < limitBytes
    limitBytes = bytes
    if (isLowered && (await databases.exists(PATH))) await flush()
  },
  usedBytes: async (): Promise<number> => {
    if (unwritten.size === 0 && !(await databases.exists(PATH))) return 0
    await flush()
    const [row] = await (
      await open()
    ).query<{ size: number }>('SELECT total(size) AS size FROM uses')
    return row?.size ?? 0
  },
  clear: async (): Promise<void> => {
    unwritten.clear()
    connection = undefined
    await databases.remove(PATH)
  }
}
