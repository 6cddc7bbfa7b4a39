// A worker that is inside SQLite hears no message, and shared memory needs headers that a plain
// host does not send. But it can read a file, and the page can delete that file.
import { fileAt, readBlobSync, removeEntry } from '/workers/opfs'

const PATH = 'tripwire'

let wire: File | undefined

export const isTripped = (): boolean => {
  try {
    if (wire) readBlobSync(wire)
  } catch {
    wire = undefined
  }
  return !wire
}

/** In the worker. A wire serves until it is tripped. False on a full disk, where none can be laid. */
export const layTripwire = async (): Promise<boolean> => {
  if (wire) return true
  try {
    const file = await fileAt(PATH, true)
    const handle = await file.createSyncAccessHandle()
    try {
      handle.write(new Uint8Array(1), { at: 0 })
    } finally {
      handle.close()
    }
    wire = await file.getFile()
    return true
  } catch (error) {
    // Any other failure is the page tripping it meanwhile.
    return (error as Error).name !== 'QuotaExceededError'
  }
}

/** In the page. */
export const trip = (): Promise<void> => removeEntry(PATH)
