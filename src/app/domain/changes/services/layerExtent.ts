import type { LayerSummary } from '/app/domain/layers/models/LayerState'
import { queryRow } from '/app/domain/storage/services/sql'
import { viewOf } from '/geo/files/viewOf'
import { combineExtents, wgs84Extent, widthOf } from '/geo/geometry/extent'
import { decodeGeometry } from '/geo/gpkg/blob'
import { boxOutline } from '/geo/gpkg/boxes'
import { FEATURE_TABLE, RTREE_TABLE } from '/geo/gpkg/layout'
import { FLAT } from '/geo/gpkg/wkbTypes'
import type { Box } from '/geo/types'
import type { Queryable } from '/libs/database/types'

/** A layer up to this size has its extent worked out from every shape. */
const EXACT_LIMITS = { features: 500, vertices: 10_000 }
/** An extent from the index is a little too wide, so "at the edge" allows this share of its size. */
const EDGE_SHARE = 0.02
/** A float32 box, as the index holds, is this near in degrees. */
const EDGE_DEGREES = 1e-4

export const reachesEdge = (shape: Box | null, layer: Box | null): boolean => {
  if (!shape || !layer) return false
  const margin =
    EDGE_DEGREES + EDGE_SHARE * Math.max(widthOf(layer), layer[3] - layer[1])
  return shape.some(
    (edge, side) => Math.abs(edge - (layer[side] ?? edge)) <= margin
  )
}

/** A node is its depth and a count, then for each cell an id and four big-endian floats. */
const readRootBoxes = async (tx: Queryable): Promise<Box[]> => {
  const { data } = await queryRow<{ data: Uint8Array }>(
    tx,
    `SELECT data FROM ${RTREE_TABLE}_node WHERE nodeno = 1`
  )
  const view = viewOf(data)
  return Array.from({ length: view.getUint16(2) }, (_, cell) => {
    const edge = (index: number): number =>
      view.getFloat32(12 + 24 * cell + 4 * index)
    return [edge(0), edge(2), edge(1), edge(3)]
  })
}

/** `summary.extent` holds every shape already. The index can only narrow it. */
const narrowed = (wide: Box | null, indexed: Box | null): Box | null => {
  if (!wide || !indexed) return indexed
  const south = Math.max(wide[1], indexed[1])
  const north = Math.min(wide[3], indexed[3])
  if (wide[0] <= wide[2] && indexed[0] <= indexed[2]) {
    return [
      Math.max(wide[0], indexed[0]),
      south,
      Math.min(wide[2], indexed[2]),
      north
    ]
  }
  const [west, , east] = widthOf(indexed) < widthOf(wide) ? indexed : wide
  return [west, south, east, north]
}

/** After a shape left the edge of the layer. Takes the same time for a layer of any size. */
export const readExtent = async (
  tx: Queryable,
  summary: LayerSummary
): Promise<Box | null> => {
  const { crs, featureCount, vertexCount, extent } = summary
  if (
    featureCount > EXACT_LIMITS.features ||
    vertexCount > EXACT_LIMITS.vertices
  ) {
    const boxes = await readRootBoxes(tx)
    return narrowed(
      extent,
      combineExtents(boxes.map(box => wgs84Extent(boxOutline(box), crs)))
    )
  }
  const rows = await tx.query<{ geom: Uint8Array }>(
    `SELECT geom FROM ${FEATURE_TABLE} WHERE geom IS NOT NULL`
  )
  return combineExtents(
    rows.map(({ geom }) => wgs84Extent(decodeGeometry(geom, FLAT), crs))
  )
}
