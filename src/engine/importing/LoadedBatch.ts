import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import type { Batch } from '/engine/importing/batch'
import { viewOf } from '/geo/files/viewOf'

/** The current batch of a stream, with a copy in SQLite's memory from which to bind text and blobs. */
export class LoadedBatch {
  bytes: Uint8Array = new Uint8Array(0)
  view = viewOf(this.bytes)
  pointer = 0
  /** Where the next feature starts, and how many are left. */
  at = 0
  left = 0

  constructor(
    private readonly wasm: Sqlite3Static['wasm'],
    private readonly batches: Iterator<Batch>,
    private readonly prepare?: (batch: Batch) => void
  ) {}

  /** Moves to the next batch if this one is used up. `left` stays 0 at the end of the stream. */
  fill(): void {
    if (this.left > 0) return
    this.release()
    const next = this.batches.next()
    if (next.done) return

    const { bytes, count } = next.value
    this.prepare?.(next.value)
    this.pointer = this.wasm.alloc(bytes.length)
    this.wasm.heap8u().set(bytes, this.pointer)
    this.bytes = bytes
    this.view = viewOf(bytes)
    this.at = 0
    this.left = count
  }

  release(): void {
    this.wasm.dealloc(this.pointer)
    this.pointer = 0
  }
}
