import initSqlite, { type Database } from '@sqlite.org/sqlite-wasm'
import { WorkerMessenger } from 'post-me'

import { openOnStore } from '/engine/host/storeVfs'
import type { MbtilesMethods } from '/engine/jobs/types/offline'
import { inflated } from '/geo/tiles/tileBytes'
import { serve } from '/workers/calls'

declare const FileReaderSync: new () => {
  readAsArrayBuffer: (blob: Blob) => ArrayBuffer
}

const reader = new FileReaderSync()
const sqlite = initSqlite()
const opened = new Map<string, Database>()

const methods: MbtilesMethods = {
  open: async (path: string, file: Blob): Promise<void> => {
    const readInto = (target: Uint8Array, offset: number): number => {
      const page = new Uint8Array(
        reader.readAsArrayBuffer(file.slice(offset, offset + target.length))
      )
      target.set(page)
      return page.length
    }
    opened.set(
      path,
      openOnStore(await sqlite, { size: () => file.size, readInto })
    )
  },
  query: (path: string, sql: string) => opened.get(path)!.selectObjects(sql),
  tile: (path: string, address: number[]): Uint8Array | null => {
    const bytes = opened
      .get(path)!
      .selectValue(
        'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
        address
      )
    return bytes instanceof Uint8Array ? inflated(bytes) : null
  }
}

serve(new WorkerMessenger({ worker: self as unknown as Worker }), methods)
