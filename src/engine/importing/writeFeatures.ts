import { bytesToHex } from '@noble/hashes/utils.js'
import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import { STATIC, TRANSIENT } from '/engine/formats/rawSqlite'
import {
  type Batch,
  BINARY,
  BOOLEAN,
  CELL_HEADER_BYTES,
  END_OF_ROW,
  FLOAT,
  INT32,
  INT64
} from '/engine/importing/batch'
import type { BatchStore } from '/engine/importing/BatchStore'
import { LoadedBatch } from '/engine/importing/LoadedBatch'
import { RowInserter } from '/engine/importing/RowInserter'
import type { FieldDefinition } from '/geo/fields'
import { viewOf } from '/geo/files/viewOf'
import {
  FEATURE_TABLE,
  GEOMETRY_COLUMN,
  importedFieldId
} from '/geo/gpkg/layout'

export interface FeatureTarget {
  sqlite: Sqlite3Static
  db: Database
  fields: FieldDefinition[]
  srsId: number
}

/** Completes each blob's header. */
const stampSrsId = (batch: Batch, srsId: number): void => {
  const view = viewOf(batch.bytes)
  for (let at = 0; at < view.byteLength;) {
    const length = view.getUint32(at, true)
    if (length > 0) view.setInt32(at + 8, srsId, true)
    at += 4 + length
  }
}

/** Binds the next feature of the two streams. */
const rowBinder = (
  { wasm }: Sqlite3Static,
  inserter: RowInserter,
  isText: Uint8Array,
  shapes: LoadedBatch,
  values: LoadedBatch
): ((first: number) => void) => {
  const {
    sqlite3_bind_blob: bindBlob,
    sqlite3_bind_text: bindText,
    sqlite3_bind_int: bindInt,
    sqlite3_bind_int64: bindInt64,
    sqlite3_bind_double: bindDouble
  } = inserter.raw
  // For a field that was widened to text. SQLite's own conversion would round, and give 1 for true.
  const bindAsText = (index: number, value: unknown): void => {
    const [pointer, length] = wasm.allocCString(String(value), true)
    bindText(inserter.statement, index, pointer, length, TRANSIENT)
    wasm.dealloc(pointer)
  }

  return first => {
    const { statement } = inserter
    const blobLength = shapes.view.getUint32(shapes.at, true)
    if (blobLength > 0) {
      const pointer = shapes.pointer + shapes.at + 4
      bindBlob(statement, first, pointer, blobLength, STATIC)
    }
    shapes.at += 4 + blobLength

    const { bytes: cells, view } = values
    let { at } = values
    for (let tag = cells[at]; tag !== END_OF_ROW; tag = cells[at]) {
      const field = view.getUint16(at + 1, true)
      const index = first + 1 + field
      at += CELL_HEADER_BYTES
      if (tag === INT32 || tag === BOOLEAN) {
        const value = view.getInt32(at, true)
        if (tag === BOOLEAN && isText[field]) bindAsText(index, value === 1)
        else bindInt(statement, index, value)
        at += 4
      } else if (tag === FLOAT) {
        const value = view.getFloat64(at, true)
        if (isText[field]) bindAsText(index, value)
        else bindDouble(statement, index, value)
        at += 8
      } else if (tag === INT64) {
        bindInt64(statement, index, view.getBigInt64(at, true))
        at += 8
      } else {
        const length = view.getUint32(at, true)
        at += 4
        const pointer = values.pointer + at
        if (tag !== BINARY) bindText(statement, index, pointer, length, STATIC)
        else if (!isText[field]) {
          bindBlob(statement, index, pointer, length, STATIC)
        } else bindAsText(index, bytesToHex(cells.subarray(at, at + length)))
        at += length
      }
    }
    values.at = at + 1
  }
}

/** Fills an empty feature table, so that ids count from 1 in file order. */
export const writeFeatures = (
  { sqlite, db, fields, srsId }: FeatureTarget,
  store: BatchStore,
  onWritten: (count: number) => void
): void => {
  // Cells name their field by the index that the reader was given, whatever the order is now.
  const ids = fields.map((_, index) => importedFieldId(index))
  const columns = [GEOMETRY_COLUMN, ...ids]
  const inserter = new RowInserter(sqlite, db, FEATURE_TABLE, columns)
  const types = new Map(fields.map(({ id, type }) => [id, type]))
  const isText = Uint8Array.from(ids, id => Number(types.get(id) === 'string'))
  const shapes = new LoadedBatch(
    sqlite.wasm,
    store.drain('geometries'),
    batch => stampSrsId(batch, srsId)
  )
  const values = new LoadedBatch(sqlite.wasm, store.drain('cells'))
  const bindRow = rowBinder(sqlite, inserter, isText, shapes, values)
  try {
    for (let written = 0; ;) {
      shapes.fill()
      values.fill()
      const count = Math.min(shapes.left, values.left)
      if (count === 0) break
      inserter.insert(count, bindRow)
      shapes.left -= count
      values.left -= count
      onWritten((written += count))
    }
    if (shapes.left + values.left > 0)
      throw new Error('It changed while it was read')
  } finally {
    inserter.close()
    shapes.release()
    values.release()
  }
}
