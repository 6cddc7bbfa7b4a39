import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import { fileAt, removeEntry } from '/workers/opfs'
import { mainFileOfPool } from '/workers/poolFolder'
import { openPooled } from '/workers/sqlite'

import type { Scratch } from './scratch'

export const diskScratch = (sqlite: Sqlite3Static, folder: string): Scratch => {
  let count = 0
  const nextPath = (): string => `${folder}/${count++}`

  return {
    createBytes: async () => {
      const path = nextPath()
      const file = await fileAt(path, true)
      const handle = await file.createSyncAccessHandle()
      return {
        path,
        store: {
          size: () => handle.getSize(),
          readInto: (target, at) => handle.read(target, { at }),
          write: (bytes, at) => {
            if (handle.write(bytes, { at }) !== bytes.length)
              throw new Error('The disk is full')
          },
          truncate: size => handle.truncate(size)
        },
        close: () => {
          handle.flush()
          handle.close()
          return file.getFile()
        },
        discard: () => {
          handle.close()
          return removeEntry(path)
        }
      }
    },
    // Made as a pool, so that in the browser the app adopts it with no copy.
    createDatabase: async content => {
      const path = nextPath()
      const { db, close } = await openPooled(sqlite, path, content)
      db.exec('PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF')
      return {
        path,
        db,
        close: () => {
          close()
          return mainFileOfPool(path)
        },
        discard: () => {
          close()
          return removeEntry(path)
        }
      }
    }
  }
}
