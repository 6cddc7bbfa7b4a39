import {
  dimensionsOf,
  type Geom,
  geomLike,
  geomOf,
  sridOf
} from '/engine/sql/geometryValues'
import { combineGeometries } from '/geo/geometry/combine'
import { isSamePlace, partsOf } from '/geo/geometry/paths'
import { blobBox, decodeGeometry } from '/geo/gpkg/blob'
import { boxPolygon } from '/geo/gpkg/boxes'
import type { Box, Geometry, Position } from '/geo/types'

import { throughGeos } from './processing'
import type { Aggregate, Space } from './types'

/** With the ordinates of the first. */
const decodeAll = (geoms: Geom[]): Geometry[] => {
  const dimensions = dimensionsOf(geoms[0]!)
  return geoms.map(geom => decodeGeometry(geom, dimensions))
}

const collect = (geoms: Geom[]): Geom => {
  const geometries = decodeAll(geoms)
  const areSingle = geometries.every(
    ({ type }) => !/Multi|Collection/.test(type)
  )
  const combined = areSingle ? combineGeometries(geometries) : null
  return geomLike(
    geoms[0]!,
    combined ?? { type: 'GeometryCollection', geometries }
  )
}

const makeLine: Aggregate = geoms => {
  const coordinates: Position[] = []
  for (const { kind, paths } of decodeAll(geoms).flatMap(partsOf)) {
    const path = kind === 'polygon' ? [] : paths[0]!
    const last = coordinates.at(-1)
    const joins =
      kind === 'line' && last && path[0] && isSamePlace(last, path[0])
    for (const position of path.slice(joins ? 1 : 0)) coordinates.push(position)
  }
  return coordinates.length > 1
    ? geomLike(geoms[0]!, { type: 'LineString', coordinates })
    : null
}

const extent: Aggregate = geoms => {
  const boxes = geoms.map(blobBox).filter(box => box !== null)
  if (boxes.length === 0) return null
  const whole = boxes.reduce(
    (a, b) =>
      a.map((edge, side) =>
        (side < 2 ? Math.min : Math.max)(edge, b[side]!)
      ) as Box
  )
  return geomOf(boxPolygon(whole), sridOf(geoms[0]!))
}

export const aggregates = (
  space: Space
): Record<`ST_${'Union' | 'Collect' | 'MakeLine' | 'Extent'}`, Aggregate> => ({
  ST_Union: geoms =>
    throughGeos(space, [collect(geoms)], space.geos.api.GEOSUnaryUnion),
  ST_Collect: collect,
  ST_MakeLine: makeLine,
  ST_Extent: extent
})
