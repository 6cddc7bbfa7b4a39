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
  INT64,
  viewOf
} from '/engine/importing/batch'
import { RowInserter } from '/engine/importing/RowInserter'
import type { FieldDefinition } from '/geo/fields'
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

/** Completes each blob's header, and counts the features. */
const stampSrsId = (geometries: Uint8Array, srsId: number): number => {
  const view = viewOf(geometries)
  let count = 0
  for (let at = 0; at < geometries.length; count++) {
    const length = view.getUint32(at, true)
    if (length > 0) view.setInt32(at + 8, srsId, true)
    at += 4 + length
  }
  return count
}

/** The batch is copied into SQLite's memory once, and its text and blobs are bound where they lie. */
const insertBatch = (
  { sqlite: { wasm }, srsId }: FeatureTarget,
  inserter: RowInserter,
  isText: Uint8Array,
  { geometries, cells }: Batch
): number => {
  const count = stampSrsId(geometries, srsId)
  const geometriesPointer = wasm.alloc(geometries.length + cells.length)
  const cellsPointer = geometriesPointer + geometries.length
  wasm.heap8u().set(geometries, geometriesPointer)
  wasm.heap8u().set(cells, cellsPointer)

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
  const geometryView = viewOf(geometries)
  const view = viewOf(cells)
  let geometryAt = 0
  let rowAt = 0

  const bindRow = (first: number): void => {
    const { statement } = inserter
    const blobLength = geometryView.getUint32(geometryAt, true)
    if (blobLength > 0) {
      const pointer = geometriesPointer + geometryAt + 4
      bindBlob(statement, first, pointer, blobLength, STATIC)
    }
    geometryAt += 4 + blobLength

    let at = rowAt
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
        const pointer = cellsPointer + at
        if (tag !== BINARY) bindText(statement, index, pointer, length, STATIC)
        else if (!isText[field]) {
          bindBlob(statement, index, pointer, length, STATIC)
        } else bindAsText(index, bytesToHex(cells.subarray(at, at + length)))
        at += length
      }
    }
    rowAt = at + 1
  }

  try {
    inserter.insert(count, bindRow)
  } finally {
    wasm.dealloc(geometriesPointer)
  }
  return count
}

/** Fills an empty feature table, so that ids count from 1 in file order. */
export const writeFeatures = (
  target: FeatureTarget,
  batches: Iterable<Batch>,
  onWritten: (count: number) => void
): void => {
  const { sqlite, db, fields } = target
  // Cells name their field by the index that the reader was given, whatever the order is now.
  const ids = fields.map((_, index) => importedFieldId(index))
  const columns = [GEOMETRY_COLUMN, ...ids]
  const inserter = new RowInserter(sqlite, db, FEATURE_TABLE, columns)
  const types = new Map(fields.map(({ id, type }) => [id, type]))
  const isText = Uint8Array.from(ids, id => Number(types.get(id) === 'string'))
  let written = 0
  try {
    for (const batch of batches) {
      written += insertBatch(target, inserter, isText, batch)
      onWritten(written)
    }
  } finally {
    inserter.close()
  }
}
