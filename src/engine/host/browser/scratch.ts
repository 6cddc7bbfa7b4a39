import type { Database } from '@sqlite.org/sqlite-wasm'

import type { ByteStore } from '/engine/host/storeVfs'

export interface ScratchEntry {
  /** In the worker's file system; null in memory. */
  path: string | null
  /** Ends writing and gives the content. */
  close: () => Promise<Blob>
  discard: () => Promise<void>
}

export type ScratchBytes = ScratchEntry & { store: Required<ByteStore> }

/** Where a worker keeps its copies and its unfinished outputs. */
export interface Scratch {
  createBytes: () => Promise<ScratchBytes>
  createDatabase: (
    content?: ReadableStream<Uint8Array>
  ) => Promise<ScratchEntry & { db: Database }>
}
