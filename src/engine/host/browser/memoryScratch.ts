import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import { memoryStore, openOnStore } from '/engine/host/storeVfs'
import { UserError } from '/errors/UserError'

import type { Scratch, ScratchBytes } from './scratch'
import { fillStore } from './stores'

const LIMIT_MEGABYTES = 100

const createBytes = async (): Promise<ScratchBytes> => {
  const store = memoryStore() as ScratchBytes['store']
  return {
    path: null,
    store: {
      ...store,
      write: (bytes, offset) => {
        if (offset + bytes.length > LIMIT_MEGABYTES * 2 ** 20)
          throw new UserError('platform.tooLargeForMemory', {
            megabytes: LIMIT_MEGABYTES
          })
        store.write(bytes, offset)
      }
    },
    close: async () => {
      const bytes = new Uint8Array(store.size())
      store.readInto(bytes, 0)
      return new Blob([bytes])
    },
    discard: async () => undefined
  }
}

/** For a WebView that has no file system of its own. */
export const memoryScratch = (sqlite: Sqlite3Static): Scratch => ({
  createBytes,
  createDatabase: async content => {
    const bytes = await createBytes()
    if (content) await fillStore(bytes.store, content)
    const db = openOnStore(sqlite, bytes.store)
    return {
      path: null,
      db,
      close: () => {
        db.close()
        return bytes.close()
      },
      discard: async () => db.close()
    }
  }
})
