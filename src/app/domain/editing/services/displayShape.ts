import type { Feature } from 'geojson'

import { transformFor } from '/geo/crs/transform'
import { mapPositions } from '/geo/geometry/positions'
import type { Crs, Geometry } from '/geo/types'

export type ShapeRole = 'active' | 'passive'

/** A stored shape as the editor's map layers draw it. */
export const displayShape = (
  geometry: Geometry,
  crs: Crs,
  role: ShapeRole
): Feature => {
  const { toWgs84 } = transformFor(crs)
  return {
    type: 'Feature',
    properties: { role },
    geometry: mapPositions(geometry, position => toWgs84(position.slice(0, 2)))
  }
}
