import { longitudeNear } from '/geo/geometry/longitude'
import { type Part, partsOf } from '/geo/geometry/paths'
import type { Box, Geometry, Position } from '/geo/types'

import { clipPaths } from './clipPaths'
import { flatten } from './exactShape'
import { type FlatPath, rangeAlong } from './flatPaths'

const toPositions = (path: FlatPath, isRing: boolean): Position[] =>
  Array.from({ length: path.length / 2 + Number(isRing) }, (_, index) => {
    const at = (2 * index) % path.length
    return [path[at]!, path[at + 1]!]
  })

const clipPart = (
  { kind, paths }: Part,
  [west, south, east, north]: Box
): Position[][] => {
  const areRings = kind === 'polygon'
  const flat = paths.map(flatten)
  const reach = ((east < west ? east + 360 : east) - west) / 2
  const [least, most] = rangeAlong(flat[0] ?? [], 0)
  const middle = longitudeNear(west + reach, (least + most) / 2)
  const column = clipPaths(flat, areRings, {
    axis: 0,
    min: middle - reach,
    max: middle + reach
  })
  return clipPaths(column, areRings, { axis: 1, min: south, max: north }).map(
    path => toPositions(path, areRings)
  )
}

/** The part of WGS 84 lines or polygons inside a box. Any other geometry comes back whole. */
export const clipGeometry = (geometry: Geometry, box: Box): Geometry => {
  const parts = partsOf(geometry)
  if (parts.every(({ kind }) => kind === 'line')) {
    return {
      type: 'MultiLineString',
      coordinates: parts.flatMap(part => clipPart(part, box))
    }
  }
  if (parts.every(({ kind }) => kind === 'polygon')) {
    const polygons = parts.map(part => clipPart(part, box))
    return {
      type: 'MultiPolygon',
      coordinates: polygons.filter(rings => rings.length > 0)
    }
  }
  return geometry
}
