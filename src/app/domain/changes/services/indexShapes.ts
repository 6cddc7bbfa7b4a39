import { EXISTS_SLOT, GEOMETRY_SLOT } from '/app/domain/changes/models/slots'
import type { LayerSummary } from '/app/domain/layers/models/LayerState'
import {
  inChunks,
  JSON_LIST,
  valuesList
} from '/app/domain/storage/services/sql'
import { combineExtents, wgs84Extent } from '/geo/geometry/extent'
import { countPositions } from '/geo/geometry/paths'
import { boundingBox } from '/geo/geometry/positions'
import { decodeGeometry } from '/geo/gpkg/blob'
import { FEATURE_TABLE, RTREE_TABLE } from '/geo/gpkg/layout'
import { DELETED_TABLE } from '/geo/gpkg/logLayout'
import { FLAT } from '/geo/gpkg/wkbTypes'
import type { Box, Crs } from '/geo/types'
import type { Statement, Transaction } from '/libs/database/types'

import { reachesEdge } from './layerExtent'

const SHAPES_PER_READ = 500

interface ShapeMove {
  fid: number
  was: number
  is: number
  oldBlob: Uint8Array | null
  newBlob: Uint8Array | null
}

interface ShapeFacts {
  box: Box | null
  extent: Box | null
  vertices: number
}

const factsOf = (blob: Uint8Array | null, crs: Crs): ShapeFacts => {
  if (!blob) return { box: null, extent: null, vertices: 0 }
  const geometry = decodeGeometry(blob, FLAT)

  return {
    box: boundingBox(geometry),
    extent: wgs84Extent(geometry, crs),
    vertices: countPositions(geometry)
  }
}

const readMoves = (
  tx: Transaction,
  source: string,
  ids: number[]
): Promise<ShapeMove[]> =>
  tx.query(
    `SELECT ids.value AS fid, living.fid IS NOT NULL AS was, living.geom AS oldBlob,
      coalesce(life.value, living.fid IS NOT NULL) AS "is",
      CASE WHEN shape.fid IS NULL THEN coalesce(living.geom, dead.geom) ELSE shape.value END AS newBlob
    FROM json_each(?) AS ids
    LEFT JOIN ${FEATURE_TABLE} AS living ON living.fid = ids.value
    LEFT JOIN ${DELETED_TABLE} AS dead ON dead.fid = ids.value
    LEFT JOIN ${source} AS life ON life.slot = '${EXISTS_SLOT}' AND life.fid = ids.value
    LEFT JOIN ${source} AS shape ON shape.slot = '${GEOMETRY_SLOT}' AND shape.fid = ids.value`,
    [JSON.stringify(ids)]
  )

const replaceBoxes = (ids: number[], rows: number[][]): Statement[] => {
  const { sql, params } = valuesList(rows)
  return [
    {
      sql: `DELETE FROM ${RTREE_TABLE} WHERE id IN ${JSON_LIST}`,
      params: [JSON.stringify(ids)]
    },
    ...(rows.length > 0
      ? [{ sql: `INSERT INTO ${RTREE_TABLE} ${sql}`, params }]
      : [])
  ]
}

/** Brings the R-tree and the totals in line with `source`. Runs before the features are written. */
export const indexShapes = async (
  tx: Transaction,
  before: LayerSummary,
  source: string,
  featureIds: number[]
): Promise<{ summary: LayerSummary; mayHaveShrunk: boolean }> => {
  const summary = { ...before }
  let mayHaveShrunk = false

  for (const ids of inChunks(featureIds, SHAPES_PER_READ)) {
    const boxes: number[][] = []
    const extents = [summary.extent]
    for (const move of await readMoves(tx, source, ids)) {
      const old = factsOf(move.oldBlob, summary.crs)
      const { box, extent, vertices } = factsOf(
        move.is ? move.newBlob : null,
        summary.crs
      )
      summary.featureCount += move.is - move.was
      summary.vertexCount += vertices - old.vertices
      mayHaveShrunk ||= reachesEdge(old.extent, before.extent)
      extents.push(extent)
      if (box) boxes.push([move.fid, box[0], box[2], box[1], box[3]])
    }
    summary.extent = combineExtents(extents)
    tx.defer(replaceBoxes(ids, boxes))
  }
  return { summary, mayHaveShrunk }
}
