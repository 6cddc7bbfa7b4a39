import { mapPositions } from '/geo/geometry/positions'
import type { Geometry, Position } from '/geo/types'

/** Shifts every vertex as `from` is shifted to `to`. A vertex at `from` lands exactly on `to`. */
export const moveShape = (
  geometry: Geometry,
  from: Position,
  to: Position
): Geometry =>
  mapPositions(geometry, position => {
    const moved = position.slice()
    moved[0] = to[0]! + (position[0]! - from[0]!)
    moved[1] = to[1]! + (position[1]! - from[1]!)
    return moved
  })
