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

/** In the worker. A wire serves until it is tripped. */
export const layTripwire = async (): Promise<void> => {
  if (wire) return
  const file = await fileAt(PATH, true)
  const handle = await file.createSyncAccessHandle()
  handle.write(new Uint8Array(1), { at: 0 })
  handle.close()
  wire = await file.getFile()
}

/** In the page. */
export const trip = (): Promise<void> => removeEntry(PATH)
