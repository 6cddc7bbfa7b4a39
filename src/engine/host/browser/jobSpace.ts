import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import { type ByteStore, openOnStore } from '/engine/host/storeVfs'
import type { EngineHost, InputFile, ScratchDatabase } from '/engine/host/types'
import type { Source } from '/workers/engineProtocol'

import type { Scratch } from './scratch'
import { blobStore, readFrom, streamOf } from './stores'
import { deliver, receive } from './transfer'

export interface Workplace {
  sqlite: Sqlite3Static
  scratch: Scratch
  dataUrl: string | null
}

export interface JobSpace {
  outputs: Pick<EngineHost, 'sqlite' | 'createDatabase' | 'createFile'>
  storeOf: (source: Source) => Promise<ByteStore>
  inputOf: (name: string, store: ByteStore) => InputFile
  /** Deletes what the job has not staged. */
  clear: () => Promise<void>
}

const refuseStaging = (): never => {
  throw new Error('Only a writable copy can be staged')
}

/** The files of one job. */
export const createJobSpace = ({
  sqlite,
  scratch,
  dataUrl
}: Workplace): JobSpace => {
  const cleanups: (() => unknown)[] = []

  const createDatabase = async (
    content?: ReadableStream<Uint8Array>
  ): Promise<ScratchDatabase> => {
    const entry = await scratch.createDatabase(content)
    cleanups.push(entry.discard)
    return {
      db: entry.db,
      stageAsDatabase: () => deliver(entry, 'database', dataUrl),
      stageAsFile: () => deliver(entry, 'databaseAsFile', dataUrl)
    }
  }

  const createFile: EngineHost['createFile'] = async () => {
    const entry = await scratch.createBytes()
    cleanups.push(entry.discard)
    let size = 0
    return {
      write: (bytes, offset = size) => {
        entry.store.write(bytes, offset)
        size = Math.max(size, offset + bytes.length)
      },
      stage: () => deliver(entry, 'file', dataUrl)
    }
  }

  return {
    outputs: { sqlite, createFile, createDatabase: () => createDatabase() },
    storeOf: async source => {
      if (typeof source !== 'string') return blobStore(source)
      const copy = await receive(scratch, source)
      cleanups.push(copy.discard)
      return copy.store
    },
    inputOf: (name, store) => ({
      name,
      size: store.size(),
      read: (offset, length) => readFrom(store, offset, length),
      openDatabase: async options => {
        if (options?.writable) return createDatabase(streamOf(store))
        const { size, readInto } = store
        const db = openOnStore(sqlite, { size, readInto })
        cleanups.push(() => db.close())
        return {
          db,
          stageAsDatabase: refuseStaging,
          stageAsFile: refuseStaging
        }
      }
    }),
    clear: async () => {
      for (const cleanup of cleanups.reverse()) await cleanup()
    }
  }
}
