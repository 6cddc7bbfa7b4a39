import { longitudeNear } from '/geo/geometry/longitude'
import { validateGeometry } from '/geo/geometry/validateGeometry'
import { areaOf, destination, distanceAndBearing, lengthOf } from '/geo/measure'
import type { Geometry, LonLat, Position } from '/geo/types'

export const MEASURE_KINDS = ['distance', 'area'] as const
export type MeasureKind = (typeof MEASURE_KINDS)[number]

export interface Measurement {
  /** For the map: long edges follow their geodesics, and longitudes run on across the antimeridian. */
  shape: Geometry
  /** Of the line, or around the area. */
  lengthM: number
  /** Null for a line, and for an outline that crosses itself, which has no one area. */
  areaM2: number | null
  crossesItself: boolean
  lastLeg: { distanceM: number; bearing: number } | null
}

/** An edge shorter than this looks straight on the map. */
const STRAIGHT_M = 50_000

const alongGeodesics = (points: LonLat[]): Position[] => {
  const path: LonLat[] = points.slice(0, 1)
  const runOn = ([lon, lat]: LonLat): number =>
    path.push([longitudeNear(lon, path.at(-1)?.[0] ?? lon), lat])
  points.slice(1).forEach((to, index) => {
    const from = points[index] ?? to
    const { distanceM, bearing } = distanceAndBearing(from, to)
    const steps = Math.ceil(distanceM / STRAIGHT_M)
    for (let step = 1; step < steps; step++)
      runOn(destination(from, (distanceM * step) / steps, bearing))
    runOn(to)
  })
  return path
}

/** On the WGS 84 ellipsoid. An area needs three points, and is a line until then. */
export const measure = (kind: MeasureKind, points: LonLat[]): Measurement => {
  const isArea = kind === 'area' && points.length >= 3
  const corners = isArea ? [...points, ...points.slice(0, 1)] : points
  const path = alongGeodesics(corners)
  const shape: Geometry = isArea
    ? { type: 'Polygon', coordinates: [path] }
    : { type: 'LineString', coordinates: path }
  // A ring around a pole ends a turn away from its start, and cannot be checked on a plane.
  const isPlanar = path[0]?.[0] === path.at(-1)?.[0]
  const crossesItself =
    isArea && points.length > 3 && isPlanar && validateGeometry(shape) !== null
  const [from, to] = points.slice(-2)

  return {
    shape,
    lengthM: lengthOf({ type: 'LineString', coordinates: corners }),
    areaM2:
      isArea && !crossesItself
        ? areaOf({ type: 'Polygon', coordinates: [corners] })
        : null,
    crossesItself,
    lastLeg: from && to ? distanceAndBearing(from, to) : null
  }
}
