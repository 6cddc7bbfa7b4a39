import { databases } from '/libs/database'
import type { Database } from '/libs/database/types'

const SCHEMA = [
  // A built-in plugin has no source here.
  'CREATE TABLE IF NOT EXISTS plugins (id TEXT PRIMARY KEY, source TEXT, enabled INTEGER NOT NULL)',
  'CREATE TABLE IF NOT EXISTS notes (name TEXT PRIMARY KEY, value TEXT NOT NULL)'
]

const prepared = new WeakSet<Database>()

/** Belongs to the device. No project or package holds a plugin, so opening one never brings code. */
export const pluginsDatabase = async (): Promise<Database> => {
  const db = await databases.open('plugins.sqlite', { create: true })
  if (!prepared.has(db)) {
    await db.batch(SCHEMA.map(sql => ({ sql })))
    prepared.add(db)
  }
  return db
}
