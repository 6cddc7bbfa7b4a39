import { distanceBetween, midpoint } from '/geo/geometry/segments'
import type { Position } from '/geo/types'

/** A shorter edge bends by about a millimetre. */
const SHORT_EDGE_M = 200
const MAX_HALVINGS = 12

/** One place, in a CRS and in a local frame. */
export interface Place {
  stored: Position
  metres: Position
}

export interface Bending {
  toMetres: (stored: Position) => Position
  /** The place halfway along an edge, in the plane where the edge is straight. */
  halfway: (from: Place, to: Place) => Place
  toleranceAt: (place: Place) => number
}

/** Adds vertices until each edge is the same line in both planes. */
export const bendPath = (path: Place[], bending: Bending): Place[] => {
  const bent = path.slice(0, 1)
  const add = (from: Place, to: Place, halvings: number): void => {
    const isLong = distanceBetween(from.metres, to.metres) > SHORT_EDGE_M
    if (isLong && halvings < MAX_HALVINGS) {
      const middle = bending.halfway(from, to)
      const gap = distanceBetween(
        bending.toMetres(midpoint(from.stored, to.stored)),
        midpoint(from.metres, to.metres)
      )
      if (gap > bending.toleranceAt(middle)) {
        add(from, middle, halvings + 1)
        return add(middle, to, halvings + 1)
      }
    }
    bent.push(to)
  }
  for (let at = 1; at < path.length; at++) add(path[at - 1]!, path[at]!, 0)
  return bent
}

/** A stored path in a local frame, still following the edges that are straight in its CRS. */
export const pathInMetres = (
  path: Position[],
  { toMetres, toleranceAt }: Omit<Bending, 'halfway'>
): Place[] => {
  const place = (stored: Position): Place => ({
    stored,
    metres: toMetres(stored)
  })
  return bendPath(path.map(place), {
    toMetres,
    toleranceAt,
    halfway: (from, to) => place(midpoint(from.stored, to.stored))
  })
}
