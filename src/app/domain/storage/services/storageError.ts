import { UserError } from '/errors/UserError'

const FULL =
  /diskFull|SQLITE_FULL|disk is full|ENOSPC|No space left|QuotaExceeded/i
const FAILED = /writeFailed|SQLITE_IOERR|disk I\/O error|\bEIO\b/i
const DAMAGED =
  /SQLITE_CORRUPT|SQLITE_NOTADB|image is malformed|is not a database/i

/** A `UserError`'s values may hold any text of the user's, so only its key counts. */
const textOf = (error: unknown): string =>
  error instanceof UserError ? error.key : String(error)

/** What to tell the user if the disk is at fault, and null if it is not. */
export const diskFault = (error: unknown): UserError | null => {
  if (FULL.test(textOf(error))) return new UserError('storage.diskFull')
  return FAILED.test(textOf(error))
    ? new UserError('storage.writeFailed')
    : null
}

/** Says what to do about a failure of storage. Any other error passes through. */
export const explainStorageError = (error: unknown): never => {
  throw (
    diskFault(error) ??
    (DAMAGED.test(textOf(error)) ? new UserError('storage.damaged') : error)
  )
}
