import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'
import Flatbush from 'flatbush'

import { release } from '/engine/formats/release'
import { RowInserter } from '/engine/importing/RowInserter'
import { RTREE_TABLE } from '/geo/gpkg/layout'

const NODE_HEADER_BYTES = 4
/** A 64-bit id, then minX, maxX, minY and maxY as 32-bit floats, all big-endian. */
const CELL_BYTES = 24

const pack = (boxes: Float32Array, cellsPerNode: number): Flatbush => {
  const tree = new Flatbush(boxes.length / 4, cellsPerNode, Float32Array)
  for (let at = 0; at < boxes.length; at += 4) {
    tree.add(boxes[at]!, boxes[at + 1]!, boxes[at + 2]!, boxes[at + 3]!)
  }
  tree.finish()
  return tree
}

const insertPairs = (
  inserter: RowInserter,
  count: number,
  keyAt: (row: number) => number,
  valueAt: (row: number) => number
): void => {
  const { sqlite3_bind_int: bindInt } = inserter.raw
  try {
    inserter.insert(count, (first, row) => {
      bindInt(inserter.statement, first, keyAt(row))
      bindInt(inserter.statement, first + 1, valueAt(row))
    })
  } finally {
    inserter.close()
  }
}

/**
 * Fills an empty R-tree by writing a packed tree into its three tables, which is ten times as quick
 * as inserting. `boxes` holds minX, minY, maxX and maxY for each of the ascending `ids`.
 */
export const writeRtree = (
  sqlite: Sqlite3Static,
  db: Database,
  ids: Uint32Array,
  boxes: Float32Array
): void => {
  if (ids.length === 0) return
  const nodeBytes = Number(
    db.selectValue(`SELECT length(data) FROM ${RTREE_TABLE}_node`)
  )
  const cellsPerNode = Math.floor((nodeBytes - NODE_HEADER_BYTES) / CELL_BYTES)
  // Flatbush lists the items, then each level above them, and ends with the root.
  const tree = pack(boxes, cellsPerNode)
  const { _boxes: sorted, _indices: indices, _levelBounds: levelEnds } = tree
  const entryCount = indices.length
  const nodeCount = entryCount - ids.length
  const leafOfItem = new Uint32Array(ids.length)
  const parentOfNode = new Uint32Array(nodeCount + 1)

  const data = new Uint8Array(nodeBytes)
  const view = new DataView(data.buffer)
  const insertNode = db.prepare(
    `INSERT OR REPLACE INTO ${RTREE_TABLE}_node VALUES (?, ?)`
  )
  for (let node = 1; node <= nodeCount; node++) {
    const firstChild = indices[entryCount - node]! / 4
    const levelEnd = levelEnds.find(end => end / 4 > firstChild)! / 4
    const endChild = Math.min(firstChild + cellsPerNode, levelEnd)
    data.fill(0)
    view.setUint16(0, node === 1 ? levelEnds.length - 2 : 0)
    view.setUint16(2, endChild - firstChild)

    let at = NODE_HEADER_BYTES
    for (let child = firstChild; child < endChild; child++, at += CELL_BYTES) {
      if (child < ids.length) {
        leafOfItem[indices[child]!] = node
        view.setUint32(at + 4, ids[indices[child]!]!)
      } else {
        parentOfNode[entryCount - child] = node
        view.setUint32(at + 4, entryCount - child)
      }
      view.setFloat32(at + 8, sorted[4 * child]!)
      view.setFloat32(at + 12, sorted[4 * child + 2]!)
      view.setFloat32(at + 16, sorted[4 * child + 1]!)
      view.setFloat32(at + 20, sorted[4 * child + 3]!)
    }
    insertNode.bind([node, data]).stepReset()
  }
  insertNode.finalize()
  release(sorted)

  insertPairs(
    new RowInserter(sqlite, db, `${RTREE_TABLE}_rowid`, ['rowid', 'nodeno']),
    ids.length,
    row => ids[row]!,
    row => leafOfItem[row]!
  )
  insertPairs(
    new RowInserter(sqlite, db, `${RTREE_TABLE}_parent`, [
      'nodeno',
      'parentnode'
    ]),
    nodeCount - 1,
    row => row + 2,
    row => parentOfNode[row + 2]!
  )
}
