import { UserError } from '/errors/UserError'

const FULL = /SQLITE_FULL|disk is full|ENOSPC|No space left|QuotaExceeded/i
const DAMAGED = /SQLITE_CORRUPT|SQLITE_NOTADB|malformed|is not a database/i
const FAILED = /SQLITE_IOERR|disk I\/O error|\bEIO\b/i

/** Says what to do about a failure of the disk. Any other error passes through. */
export const explainStorageError = (error: unknown): never => {
  const text = error instanceof UserError ? '' : String(error)
  if (FULL.test(text)) throw new UserError('storage.diskFull')
  if (DAMAGED.test(text)) throw new UserError('storage.damaged')
  if (FAILED.test(text)) throw new UserError('storage.writeFailed')
  throw error
}
