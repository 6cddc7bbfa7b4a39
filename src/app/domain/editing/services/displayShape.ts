import type { Feature } from 'geojson'

import { transformFor } from '/geo/crs/transform'
import { type Part, partsOf, singleShape } from '/geo/geometry/paths'
import { mapPositions } from '/geo/geometry/positions'
import type { Crs, Geometry } from '/geo/types'

export type SketchRole =
  'active' | 'passive' | 'selected' | 'vertex' | 'midpoint' | 'shape'

/** In WGS 84, with x and y alone. */
export const displayGeometry = (geometry: Geometry, crs: Crs): Geometry => {
  const { toWgs84 } = transformFor(crs)
  return mapPositions(geometry, position => toWgs84(position.slice(0, 2)))
}

/** A polygon's rings also come as lines, since the map drops a ring whose halves cancel out. */
const piecesOf = (part: Part): Geometry[] =>
  part.kind === 'polygon'
    ? [
        singleShape(part),
        ...part.paths.map(path => singleShape({ kind: 'line', paths: [path] }))
      ]
    : [singleShape(part)]

/** WGS 84 shapes as the editor's map layers draw them. */
export const sketchFeatures = (
  shapes: Geometry[],
  role: SketchRole
): Feature[] =>
  shapes
    .flatMap(partsOf)
    // A line of one vertex is not valid GeoJSON.
    .filter(
      ({ kind, paths }) => (paths[0]?.length ?? 0) > (kind === 'point' ? 0 : 1)
    )
    .flatMap(piecesOf)
    .map(geometry => ({ type: 'Feature', properties: { role }, geometry }))
