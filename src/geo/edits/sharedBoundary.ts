import { isSamePlace, type Part, partsOf } from '/geo/geometry/paths'
import {
  interpolate,
  mayTouchBox,
  nearestOnSegment,
  roundingTolerance
} from '/geo/geometry/segments'
import { FEWEST_VERTICES } from '/geo/geometry/validateGeometry'
import type { Geometry, Position } from '/geo/types'

import { fillOrdinates } from './ordinates'
import { closeRing, verticesOf, withParts } from './parts'

// How a neighbour follows a change to a boundary that it shares. Each function gives back the
// very same object when the neighbour is not affected.

type PathChange = (path: Position[], part: Part, index: number) => Position[]

const changePaths = (geometry: Geometry, change: PathChange): Geometry => {
  let isChanged = false
  const parts = partsOf(geometry).map(part => ({
    ...part,
    paths: part.paths.map((path, index) => {
      const changed = part.kind === 'point' ? path : change(path, part, index)
      isChanged ||= changed !== path
      return changed
    })
  }))
  return isChanged ? withParts(geometry, parts) : geometry
}

/** The path with `place` as a vertex, or null where `place` does not lie on it. */
const withNode = (path: Position[], place: Position): Position[] | null => {
  if (path.some(vertex => isSamePlace(vertex, place))) return path
  const [x, y] = place as [number, number]
  const tolerance = roundingTolerance(place)
  const box = [x - tolerance, y - tolerance, x + tolerance, y + tolerance]

  for (let next = 1; next < path.length; next++) {
    if (!mayTouchBox(path[next - 1]!, path[next]!, box)) continue
    const { share, distance } = nearestOnSegment(
      place,
      path[next - 1]!,
      path[next]!
    )
    if (distance > tolerance) continue
    const node = fillOrdinates(
      [x, y],
      interpolate(path[next - 1]!, path[next]!, share)
    )
    return path.slice(0, next).concat([node], path.slice(next))
  }
  return null
}

/**
 * Moves the neighbour's vertex at `from`, first adding one where `from` lies on an edge.
 * `pins` are the moved vertex's own neighbours: the boundary stays put beyond them.
 */
export const followMove = (
  neighbour: Geometry,
  from: Position,
  to: Position,
  pins: Position[]
): Geometry =>
  changePaths(neighbour, path => {
    const noded = withNode(path, from)
    if (!noded) return path
    return pins
      .reduce<Position[]>(
        (pinned, pin) => withNode(pinned, pin) ?? pinned,
        noded
      )
      .map(vertex =>
        isSamePlace(vertex, from)
          ? fillOrdinates(to.slice(0, 2), vertex)
          : vertex
      )
  })

/** Deletes the neighbour's vertex at `place`, if it shares the edges on both sides of it. */
export const followDelete = (
  neighbour: Geometry,
  place: Position,
  pins: Position[]
): Geometry =>
  changePaths(neighbour, (path, part, pathIndex) => {
    const vertices = verticesOf(part, pathIndex)
    const index = vertices.findIndex(vertex => isSamePlace(vertex, place))
    if (index < 0 || vertices.length <= FEWEST_VERTICES[part.kind]) return path

    const isRing = part.kind === 'polygon'
    const sides = isRing
      ? [vertices.at(index - 1), vertices[(index + 1) % vertices.length]]
      : [vertices[index - 1], vertices[index + 1]]
    if (!sides.every(side => side && pins.some(pin => isSamePlace(pin, side))))
      return path

    const rest = vertices.filter((_, other) => other !== index)
    return isRing ? closeRing(rest) : rest
  })
