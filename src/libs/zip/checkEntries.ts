import { UserError } from '/errors/UserError'

import type { ZipEntry } from './types'

export const MAX_ENTRIES = 100_000
/** Real data shrinks 100 times at most; a zip bomb, about 1,000 times. */
const MAX_EXPANSION = 200
const ALWAYS_ALLOWED_BYTES = 256e6

const leavesFolder = (path: string): boolean =>
  /^([/\\]|[a-z]:)|\0/i.test(path) || path.split(/[/\\]/).includes('..')

/** Refuses an archive from its index alone, before a byte is written. */
export const checkEntries = (
  entries: ZipEntry[],
  { zipBytes, freeBytes }: { zipBytes: number; freeBytes: number }
): void => {
  if (entries.length > MAX_ENTRIES) {
    throw new UserError('device.zipTooManyFiles', { limit: MAX_ENTRIES })
  }
  const unsafe = entries.find(entry => leavesFolder(entry.path))
  if (unsafe) throw new UserError('device.zipUnsafe', { name: unsafe.path })
  if (entries.some(entry => entry.isEncrypted))
    throw new UserError('device.zipEncrypted')

  const bytes = entries.reduce((sum, entry) => sum + entry.size, 0)
  const megabytes = Math.ceil(bytes / 1e6)
  if (bytes > Math.max(ALWAYS_ALLOWED_BYTES, zipBytes * MAX_EXPANSION)) {
    throw new UserError('device.zipExpandsTooFar', { megabytes })
  }
  if (bytes > freeBytes) throw new UserError('device.zipNoRoom', { megabytes })
}
