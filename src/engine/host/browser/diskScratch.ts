import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import { openOnStore } from '/engine/host/storeVfs'
import { fileAt, removeEntry } from '/workers/opfs'
import {
  fileInPool,
  mainHeaderOfPool,
  POOL_HEADER_BYTES
} from '/workers/poolFolder'
import { openPooled } from '/workers/sqlite'

import type { Scratch, ScratchBytes } from './scratch'
import { fillStore } from './stores'
import { writeBehind } from './writeBehind'

/** The store starts `skipped` bytes into the file. */
const createOnDisk = async (
  path: string,
  filePath = path,
  skipped = 0
): Promise<ScratchBytes & { writeHeader: (bytes: Uint8Array) => void }> => {
  const file = await fileAt(filePath, true)
  const handle = await file.createSyncAccessHandle()
  const write = (bytes: Uint8Array, at: number): void => {
    if (handle.write(bytes, { at }) !== bytes.length)
      throw new Error('The disk is full')
  }
  const store = writeBehind({
    size: () => Math.max(0, handle.getSize() - skipped),
    readInto: (target, at) => handle.read(target, { at: skipped + at }),
    write: (bytes, at) => write(bytes, skipped + at),
    truncate: size => handle.truncate(skipped + size)
  })
  return {
    path,
    store,
    writeHeader: bytes => write(bytes, 0),
    close: async () => {
      store.drain()
      handle.flush()
      handle.close()
      return (await file.getFile()).slice(skipped)
    },
    discard: () => {
      handle.close()
      return removeEntry(path)
    }
  }
}

const makePoolHeader = async (
  sqlite: Sqlite3Static,
  path: string
): Promise<Uint8Array> => {
  try {
    const empty = await openPooled(sqlite, path)
    empty.close()
    return await mainHeaderOfPool(path)
  } finally {
    await removeEntry(path)
  }
}

export const diskScratch = (sqlite: Sqlite3Static, folder: string): Scratch => {
  let count = 0
  const nextPath = (): string => `${folder}/${count++}`
  // Made while the worker waits for its first job, and again only if that failed.
  const earlyHeader = makePoolHeader(sqlite, nextPath()).catch(() => null)

  return {
    createBytes: () => createOnDisk(nextPath()),
    // Laid out as a pool, so that in the browser the app adopts it with no copy.
    createDatabase: async content => {
      const path = nextPath()
      const file = await createOnDisk(path, fileInPool(path), POOL_HEADER_BYTES)
      try {
        if (content) await fillStore(file.store, content)
        const db = openOnStore(sqlite, file.store)
        db.exec('PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF')
        return {
          path,
          db,
          close: async () => {
            db.close()
            file.writeHeader(
              (await earlyHeader) ?? (await makePoolHeader(sqlite, nextPath()))
            )
            return file.close()
          },
          discard: () => {
            db.close()
            return file.discard()
          }
        }
      } catch (error) {
        await file.discard()
        throw error
      }
    }
  }
}
