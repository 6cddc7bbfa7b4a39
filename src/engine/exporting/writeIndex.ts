import type { Database } from '@sqlite.org/sqlite-wasm'

import type { LayerRows } from '/engine/exporting/LayerRows'
import { writeRtree } from '/engine/importing/writeRtree'
import { blobBox } from '/geo/gpkg/blob'
import { GEOMETRY_COLUMN, ID_COLUMN, RTREE_TABLE } from '/geo/gpkg/layout'
import { quoteName } from '/geo/gpkg/quoteName'
import type { Box } from '/geo/types'

/** A step that is sure to reach the next 32-bit float. */
const OUTWARD = 2 ** -22

/** Builds the R-tree of the exported rows under `name`, and gives their bounds. */
export const writeIndex = (
  rows: LayerRows,
  db: Database,
  name: string
): Box | null => {
  const ids = new Uint32Array(rows.count)
  const boxes = new Float32Array(rows.count * 4)
  const bounds: Box = [Infinity, Infinity, -Infinity, -Infinity]
  let count = 0
  for (const statement of rows.statements([ID_COLUMN, GEOMETRY_COLUMN])) {
    const blob = rows.cell(statement, 1)
    const box = blob instanceof Uint8Array && blobBox(blob)
    if (!box) continue
    box.forEach((edge, side) => {
      bounds[side] = (side < 2 ? Math.min : Math.max)(bounds[side]!, edge)
      boxes[count * 4 + side] =
        edge + Math.abs(edge) * (side < 2 ? -OUTWARD : OUTWARD)
    })
    ids[count++] = Number(rows.cell(statement, 0))
  }

  db.exec(
    `CREATE VIRTUAL TABLE ${RTREE_TABLE} USING rtree(id, minx, maxx, miny, maxy)`
  )
  writeRtree(
    rows.sqlite,
    db,
    ids.subarray(0, count),
    boxes.subarray(0, count * 4)
  )
  if (name !== RTREE_TABLE)
    db.exec(`ALTER TABLE ${RTREE_TABLE} RENAME TO ${quoteName(name)}`)
  return count > 0 ? bounds : null
}
