import { RADIANS } from '/geo/geometry/angles'
import { destination, distanceAndBearing } from '/geo/measure/geodesic'
import type { Position } from '/geo/types'

/** Metres east and north of a centre. The other side of each call is WGS 84. */
export interface LocalFrame {
  toMetres: (lonLat: Position) => Position
  toLonLat: (metres: Position) => Position
}

/** The azimuthal equidistant projection: true from its centre, and within 0.1% up to 500 km from it. */
export const localFrame = (centre: Position): LocalFrame => ({
  toMetres: lonLat => {
    const { distanceM, bearing } = distanceAndBearing(centre, lonLat)
    return [
      distanceM * Math.sin(bearing * RADIANS),
      distanceM * Math.cos(bearing * RADIANS)
    ]
  },
  toLonLat: ([x, y]) =>
    destination(centre, Math.hypot(x!, y!), Math.atan2(x!, y!) / RADIANS)
})
