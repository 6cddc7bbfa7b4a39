import geographiclib from 'geographiclib-geodesic'

import { partsOf } from '/geo/geometry/paths'
import type { Geometry, LonLat, Position } from '/geo/types'

const ellipsoid = geographiclib.Geodesic.WGS84

/** Metres on the WGS 84 ellipsoid, and the first bearing in degrees clockwise from true north. */
export const distanceAndBearing = (
  from: Position,
  to: Position
): { distanceM: number; bearing: number } => {
  const { s12, azi1 } = ellipsoid.Inverse(from[1]!, from[0]!, to[1]!, to[0]!)
  return { distanceM: s12!, bearing: (azi1! + 360) % 360 }
}

export const destination = (
  from: Position,
  distanceM: number,
  bearing: number
): LonLat => {
  const end = ellipsoid.Direct(from[1]!, from[0]!, bearing, distanceM)
  return [end.lon2!, end.lat2!]
}

/** The area is signed, and only a closed path has one. */
export const measurePath = (
  path: Position[],
  isOpen: boolean
): { perimeter: number; area?: number } => {
  const figure = ellipsoid.Polygon(isOpen)
  for (const position of path) figure.AddPoint(position[1]!, position[0]!)
  return figure.Compute(false, true)
}

/** Metres along the lines and rings of a WGS 84 geometry. Heights are ignored. */
export const lengthOf = (geometry: Geometry): number =>
  partsOf(geometry)
    .flatMap(part => part.paths)
    .reduce((sum, path) => sum + measurePath(path, true).perimeter, 0)

/** Square metres of the polygons of a WGS 84 geometry, less their holes. */
export const areaOf = (geometry: Geometry): number =>
  partsOf(geometry)
    .filter(part => part.kind === 'polygon')
    .flatMap(part =>
      part.paths.map(
        (ring, index) =>
          Math.abs(measurePath(ring, false).area!) * (index === 0 ? 1 : -1)
      )
    )
    .reduce((sum, area) => sum + area, 0)
