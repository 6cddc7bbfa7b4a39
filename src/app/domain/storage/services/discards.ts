import { databases } from '/libs/database'
import type { Database, Statement } from '/libs/database/types'
import { files } from '/libs/files'

/**
 * No transaction spans files. So a path is listed here before it is written or deleted, and taken off
 * in the commit that puts it to use. Whatever is still listed after a crash is safe to delete.
 */
export const DISCARDS_SCHEMA =
  'CREATE TABLE IF NOT EXISTS discards (path TEXT PRIMARY KEY NOT NULL)'

export const markDiscard = (path: string): Statement => ({
  sql: 'INSERT OR IGNORE INTO discards VALUES (?)',
  params: [path]
})

export const unmarkDiscard = (path: string): Statement => ({
  sql: 'DELETE FROM discards WHERE path = ?',
  params: [path]
})

export const listDiscards = async (db: Database): Promise<string[]> =>
  (await db.query<{ path: string }>('SELECT path FROM discards')).map(
    row => row.path
  )

export const removeTree = async (path: string): Promise<void> => {
  await databases.remove(path)
  await files.remove(path)
}

/** Deletes listed paths. One that resists stays listed for the next start, so this never fails. */
export const finishDiscards = async (
  db: Database,
  paths: string[]
): Promise<void> => {
  for (const path of paths) {
    await removeTree(path)
      .then(() => db.batch([unmarkDiscard(path)]))
      .catch(() => undefined)
  }
}

/** Deletes those of `paths` that are still listed. A commit may have put some to use, and still failed. */
export const finishUnused = async (
  db: Database,
  paths: string[]
): Promise<void> => {
  const listed = await listDiscards(db).catch((): string[] => [])
  await finishDiscards(
    db,
    paths.filter(path => listed.includes(path))
  )
}

/** `write` makes the paths and ends with the commit that unmarks them. If it fails, they are deleted. */
export const writeOrDiscard = async <Result>(
  db: Database,
  paths: string[],
  write: () => Promise<Result>
): Promise<Result> => {
  await db.transaction(tx => tx.batch(paths.map(markDiscard)))
  try {
    return await write()
  } catch (error) {
    await finishUnused(db, paths)
    throw error
  }
}
