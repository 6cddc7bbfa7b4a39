import type { Database } from '@sqlite.org/sqlite-wasm'

import { MAX_HELD_MB } from '/engine/formats/limits'
import { release } from '/engine/formats/release'
import type { Batch } from '/engine/importing/batch'

type Stream = 'geometries' | 'cells'

interface Entry {
  count: number
  /** Null once it is on disk, under `row`. */
  bytes: Uint8Array | null
  row: number
}

/**
 * Keeps a layer between reading and writing, so that its picture can come first and its fields'
 * types are settled before its table is made. What does not fit in memory waits in the
 * layer's own file.
 */
export class BatchStore {
  private readonly entries: Record<Stream, Entry[]> = {
    geometries: [],
    cells: []
  }
  private totalBytes = 0
  private spilledCount = 0

  constructor(private readonly db: Database) {}

  /** Copies the batch. */
  add(stream: Stream, { bytes, count }: Batch): void {
    this.totalBytes += bytes.length
    if (this.totalBytes <= MAX_HELD_MB << 20) {
      this.entries[stream].push({ count, bytes: bytes.slice(), row: 0 })
      return
    }
    const row = ++this.spilledCount
    if (row === 1) this.db.exec('CREATE TABLE batches (bytes BLOB)')
    this.db.exec('INSERT INTO batches (rowid, bytes) VALUES (?, ?)', {
      bind: [row, bytes]
    })
    this.entries[stream].push({ count, bytes: null, row })
  }

  *read(stream: Stream): Generator<Batch> {
    for (const entry of this.entries[stream]) {
      const batch = this.batchOf(entry)
      yield batch
      if (entry.row) release(batch.bytes)
    }
  }

  /** The last pass. Each batch is freed when the next is asked for, and its pages go to the features. */
  *drain(stream: Stream): Generator<Batch> {
    for (let entry; (entry = this.entries[stream].shift());) {
      const batch = this.batchOf(entry)
      if (entry.row) {
        this.db.exec('DELETE FROM batches WHERE rowid = ?', {
          bind: [entry.row]
        })
      }
      yield batch
      release(batch.bytes)
    }
  }

  close(): void {
    this.db.exec('DROP TABLE IF EXISTS batches')
  }

  private batchOf({ count, bytes, row }: Entry): Batch {
    const sql = 'SELECT bytes FROM batches WHERE rowid = ?'
    return {
      count,
      bytes: bytes ?? (this.db.selectValue(sql, [row]) as Uint8Array)
    }
  }
}
