import type { Database } from '@sqlite.org/sqlite-wasm'

import { MAX_HELD_MB } from '/engine/formats/limits'
import type { Batch } from '/engine/importing/batch'

/**
 * Keeps a layer between reading and writing, so that its picture can come first and its fields'
 * types are settled before its table is made. What does not fit in memory waits in the
 * layer's own file.
 */
export class BatchStore {
  private held: (Batch | null)[] = []
  private heldBytes = 0
  private spilledCount = 0

  constructor(private readonly db: Database) {}

  /** Copies the batch. */
  add({ geometries, cells }: Batch): void {
    this.heldBytes += geometries.length + cells.length
    if (this.heldBytes <= MAX_HELD_MB << 20) {
      this.held.push({ geometries: geometries.slice(), cells: cells.slice() })
      return
    }
    if (this.spilledCount++ === 0) {
      this.db.exec('CREATE TABLE batches (geometries BLOB, cells BLOB)')
    }
    this.db.exec('INSERT INTO batches VALUES (?, ?)', {
      bind: [geometries, cells]
    })
  }

  /** With no cells, which are then not fetched from disk. */
  *geometries(): Generator<Batch> {
    yield* this.held as Batch[]
    for (let row = 1; row <= this.spilledCount; row++) {
      yield this.fetch(row, 'NULL')
    }
  }

  /** The last pass. Each batch is let go as it is given, and its pages go to the features. */
  *drain(): Generator<Batch> {
    for (const [index, batch] of this.held.entries()) {
      this.held[index] = null
      yield batch!
    }
    for (let row = 1; row <= this.spilledCount; row++) {
      const batch = this.fetch(row, 'cells')
      this.db.exec('DELETE FROM batches WHERE rowid = ?', { bind: [row] })
      yield batch
    }
    this.db.exec('DROP TABLE IF EXISTS batches')
  }

  private fetch(row: number, cellsSql: string): Batch {
    const [geometries, cells] = this.db.selectArray(
      `SELECT geometries, ${cellsSql} FROM batches WHERE rowid = ?`,
      [row]
    ) as [Uint8Array, Uint8Array | null]
    return { geometries, cells: cells ?? new Uint8Array(0) }
  }
}
