import { partsOf } from '/geo/geometry/paths'
import type { Geometry } from '/geo/types'

/** Members of one kind make a multi-part geometry, and others a collection. */
export const combineGeometries = (geometries: Geometry[]): Geometry | null => {
  const parts = geometries.flatMap(partsOf)
  const kind = parts[0]?.kind
  if (!kind) return null
  if (parts.some(part => part.kind !== kind))
    return { type: 'GeometryCollection', geometries }
  if (kind === 'polygon')
    return { type: 'MultiPolygon', coordinates: parts.map(part => part.paths) }
  const paths = parts.map(part => part.paths[0]!)
  return kind === 'line'
    ? { type: 'MultiLineString', coordinates: paths }
    : { type: 'MultiPoint', coordinates: paths.flat() }
}
