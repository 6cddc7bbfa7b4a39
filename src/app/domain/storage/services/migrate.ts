import { UserError } from '/errors/UserError'
import type { Database, Queryable } from '/libs/database/types'

export type Migration = (tx: Queryable) => Promise<void>

export interface Format {
  /** The first one leads from version 1 to version 2. Only ever add to the end. */
  migrations: Migration[]
  readVersion: (db: Queryable) => Promise<number>
  writeVersion: (tx: Queryable, version: number) => Promise<unknown>
}

export const currentVersion = (format: Format): number =>
  format.migrations.length + 1

export const isNewerFormat = (error: unknown): boolean =>
  error instanceof UserError && error.key === 'storage.newerFormat'

/** Brings a database up to date in one transaction. Writes nothing to one that it cannot read. */
export const migrate = async (db: Database, format: Format): Promise<void> => {
  const version = await format.readVersion(db)
  if (version === currentVersion(format)) return
  if (version > currentVersion(format))
    throw new UserError('storage.newerFormat')
  if (!(version >= 1)) throw new UserError('storage.damaged')

  await db.transaction(async tx => {
    const pending = format.migrations.slice((await format.readVersion(tx)) - 1)
    for (const migration of pending) await migration(tx)
    await format.writeVersion(tx, currentVersion(format))
  })
}

const upToDate = new WeakSet<Database>()

/** Checks each connection once. */
export const migrated = async (
  db: Database,
  format: Format
): Promise<Database> => {
  if (!upToDate.has(db)) {
    await migrate(db, format)
    upToDate.add(db)
  }
  return db
}
