import { transformFor } from '/geo/crs/transform'
import { wgs84Extent } from '/geo/geometry/extent'
import { wrapLongitude } from '/geo/geometry/longitude'
import { boundingBox, mapPositions } from '/geo/geometry/positions'
import type { Crs, Geometry } from '/geo/types'

import { areaOf, lengthOf } from './geodesic'

export interface ShapeSpace {
  crs: Crs
  hasZ: boolean
}

type Measure = (geometry: Geometry, space: ShapeSpace) => number | null

const onEarth =
  (measure: (wgs84: Geometry) => number): Measure =>
  (geometry, { crs }) =>
    measure(mapPositions(geometry, transformFor(crs).toWgs84))

const middle =
  (axis: 0 | 1): Measure =>
  geometry => {
    const box = boundingBox(geometry)
    return box && (box[axis] + box[axis + 2]!) / 2
  }

/** By the name that an expression gives after `$`. A line or a polygon is at the middle of its box. */
export const SHAPE_MEASURES = {
  area: onEarth(areaOf),
  length: onEarth(lengthOf),
  x: middle(0),
  y: middle(1),
  z: (geometry, { hasZ }) =>
    hasZ && geometry.type === 'Point'
      ? (geometry.coordinates[2] ?? null)
      : null,
  lon: (geometry, { crs }) => {
    const box = wgs84Extent(geometry, crs)
    if (!box) return null
    const [west, , east] = box
    return west <= east
      ? (west + east) / 2
      : wrapLongitude((west + east + 360) / 2)
  },
  lat: (geometry, { crs }) => {
    const box = wgs84Extent(geometry, crs)
    return box && (box[1] + box[3]) / 2
  }
} satisfies Record<string, Measure>

export type MeasureName = keyof typeof SHAPE_MEASURES

export const isMeasureName = (name: string): name is MeasureName =>
  Object.keys(SHAPE_MEASURES).includes(name)
