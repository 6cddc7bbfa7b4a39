import { isSamePlace } from '/geo/geometry/paths'
import { boundingBox } from '/geo/geometry/positions'
import {
  distanceBetween,
  interpolate,
  mayTouchBox,
  roundingTolerance
} from '/geo/geometry/segments'
import type { Position } from '/geo/types'

/** Places along a path are a segment's index plus the share of that segment. */
export interface Crossing {
  alongPath: number
  alongLine: number
  /** On the path, with its Z and M. */
  position: Position
}

/** Lengthens both ends by a hair, so that an end that was snapped onto an edge crosses it. */
export const overshoot = (
  line: Position[],
  paths: Position[][]
): Position[] => {
  const beyond = (end: Position, before: Position): Position => {
    const length = distanceBetween(before, end)
    const isOnVertex = paths.some(path =>
      path.some(vertex => isSamePlace(vertex, end))
    )
    return isOnVertex || length === 0
      ? end
      : interpolate(before, end, 1 + (100 * roundingTolerance(end)) / length)
  }
  return [
    beyond(line[0]!, line[1]!),
    ...line.slice(1, -1),
    beyond(line.at(-1)!, line.at(-2)!)
  ]
}

const meet = (
  a: Position,
  b: Position,
  c: Position,
  d: Position
): [number, number] | null => {
  const [ux, uy] = [b[0]! - a[0]!, b[1]! - a[1]!]
  const [vx, vy] = [d[0]! - c[0]!, d[1]! - c[1]!]
  const [wx, wy] = [c[0]! - a[0]!, c[1]! - a[1]!]
  const cross = ux * vy - uy * vx
  const shares: [number, number] = [
    (wx * vy - wy * vx) / cross,
    (wx * uy - wy * ux) / cross
  ]
  return shares.every(share => share >= 0 && share <= 1) ? shares : null
}

/** Where `line` meets `path`, in the path's order. */
export const crossingsOf = (path: Position[], line: Position[]): Crossing[] => {
  const box = boundingBox({ type: 'LineString', coordinates: line })!
  const crossings: Crossing[] = []
  for (let i = 0; i + 1 < path.length; i++) {
    if (!mayTouchBox(path[i]!, path[i + 1]!, box)) continue
    for (let j = 0; j + 1 < line.length; j++) {
      const shares = meet(path[i]!, path[i + 1]!, line[j]!, line[j + 1]!)
      if (shares)
        crossings.push({
          alongPath: i + shares[0],
          alongLine: j + shares[1],
          position: interpolate(path[i]!, path[i + 1]!, shares[0])
        })
    }
  }
  return crossings
    .sort((a, b) => a.alongPath - b.alongPath)
    .filter((crossing, index, all) => {
      const previous = all[index - 1]
      return (
        !previous ||
        distanceBetween(previous.position, crossing.position) >
          roundingTolerance(crossing.position)
      )
    })
}

/** The vertices that lie strictly between two places along a path. */
export const verticesBetween = (
  path: Position[],
  from: number,
  to: number
): Position[] => path.slice(Math.floor(from) + 1, Math.ceil(to))
