import { photoPath } from '/app/domain/storage/services/paths'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { queryRow } from '/app/domain/storage/services/sql'
import { explainStorageError } from '/app/domain/storage/services/storageError'
import { UserError } from '/errors/UserError'
import type { Queryable, Statement } from '/libs/database/types'
import { files } from '/libs/files'
import { stagingPath } from '/libs/files/stagingPath'
import type { NamedFile } from '/libs/files/types'

/** The SHA-256 of the content, and an extension. */
export const PHOTO_NAME = /^[0-9a-f]{64}\.[a-z]{3,4}$/

/** By then the system has flushed a file that nobody could fsync. */
const SETTLED_MS = 10 * 60_000

/** More than one, so that the copies dwindle again after a burst of photos. */
const RELEASED_PER_PHOTO = 2

const SIGNATURES: [extension: string, start: RegExp][] = [
  ['png', /^.PNG/s],
  ['gif', /^GIF8/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['avif', /^.{4}ftypavif/s],
  ['heic', /^.{4}ftyp/s]
]

const extensionOf = (bytes: Uint8Array): string => {
  const start = String.fromCharCode(...bytes.subarray(0, 12))
  return SIGNATURES.find(([, pattern]) => pattern.test(start))?.[0] ?? 'jpg'
}

export const isPhotoWhole = (path: string, name: string): Promise<boolean> =>
  files.hash(path).then(
    hash => name.startsWith(hash),
    async (error: unknown) => {
      if ((await files.size(path)) === null) return false
      throw error
    }
  )

/** The file takes its name only once it is complete. */
const writePhoto = async (path: string, bytes: Uint8Array): Promise<void> => {
  const staged = stagingPath()
  await files.write(staged, bytes)
  await files.remove(path)
  await files.move(staged, path)
}

const releaseCopy = (name: string): Statement => ({
  sql: 'DELETE FROM fresh_photos WHERE name = ?',
  params: [name]
})

/** Or a day's photos would all be stored twice, and all be checked at the next start. */
const settledCopies = async (
  projectId: string,
  db: Queryable
): Promise<string[]> => {
  const oldest = await db.query<{ name: string }>(
    'SELECT name FROM fresh_photos WHERE stored_at < ? ORDER BY rowid LIMIT ?',
    [Date.now() - SETTLED_MS, RELEASED_PER_PHOTO]
  )
  const settled: string[] = []
  for (const { name } of oldest)
    if (await isPhotoWhole(photoPath(projectId, name), name)) settled.push(name)
  return settled
}

/** The bytes are committed in SQLite too, until a later photo or start finds the file whole. */
const keepPhoto = async (projectId: string, path: string): Promise<string> => {
  const bytes = await files.read(path)
  if (bytes.length === 0) throw new UserError('storage.photoEmpty')

  const name = `${await files.hash(path)}.${extensionOf(bytes)}`
  const target = photoPath(projectId, name)
  const db = await projectDatabase(projectId)
  if (!(await isPhotoWhole(target, name))) await writePhoto(target, bytes)
  const settled = await settledCopies(projectId, db)
  await db.transaction(tx =>
    tx.batch([
      ...settled.map(releaseCopy),
      {
        sql: 'INSERT OR REPLACE INTO fresh_photos VALUES (?, ?, ?)',
        params: [name, Date.now(), bytes]
      }
    ])
  )
  return name
}

/** Copies a photo into the project, durably, and gives its name. A stored photo is never deleted. */
export const storePhoto = (
  projectId: string,
  { path }: Pick<NamedFile, 'path'>
): Promise<string> => keepPhoto(projectId, path).catch(explainStorageError)

/** Writes again any recent photo that a power cut left missing or incomplete. */
export const repairPhotos = async (projectId: string): Promise<void> => {
  const db = await projectDatabase(projectId)
  const fresh = await db.query<{ name: string; stored_at: number }>(
    'SELECT name, stored_at FROM fresh_photos'
  )
  for (const { name, stored_at: storedAt } of fresh) {
    const path = photoPath(projectId, name)
    if (!(await isPhotoWhole(path, name))) {
      const { bytes } = await queryRow<{ bytes: Uint8Array }>(
        db,
        'UPDATE fresh_photos SET stored_at = ? WHERE name = ? RETURNING bytes',
        [Date.now(), name]
      )
      await writePhoto(path, bytes)
    } else if (Math.abs(Date.now() - storedAt) > SETTLED_MS) {
      await db.batch([releaseCopy(name)])
    }
  }
}
