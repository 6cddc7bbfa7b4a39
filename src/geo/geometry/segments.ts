import type { Box, Position } from '/geo/types'

/** The place a `share` (0 to 1) of the way along, with Z and M. The ends come back exactly. */
export const interpolate = (
  start: Position,
  end: Position,
  share: number
): Position => {
  if (share === 0) return start
  if (share === 1) return end
  return start.map(
    (value, axis) => value + ((end[axis] ?? value) - value) * share
  )
}

/** In the plane. */
export const distanceBetween = (a: Position, b: Position): number =>
  Math.hypot(a[0]! - b[0]!, a[1]! - b[1]!)

/** How far along the segment its nearest place to `point` is, and how far away, in the plane. */
export const nearestOnSegment = (
  point: Position,
  start: Position,
  end: Position
): { share: number; distance: number } => {
  const dx = end[0]! - start[0]!
  const dy = end[1]! - start[1]!
  const px = point[0]! - start[0]!
  const py = point[1]! - start[1]!
  const share = Math.max(
    0,
    Math.min(1, (px * dx + py * dy) / (dx * dx + dy * dy) || 0)
  )
  return { share, distance: Math.hypot(px - share * dx, py - share * dy) }
}

/** Well above the rounding error of a position computed on an edge, and under a micrometre. */
export const roundingTolerance = (position: Position): number =>
  1e-14 * Math.max(1, Math.abs(position[0]!), Math.abs(position[1]!))

/** A cheap first test: whether the segment's bounding box meets this one. */
export const mayTouchBox = (
  start: Position,
  end: Position,
  box: readonly number[]
): boolean =>
  (start[0]! >= box[0]! || end[0]! >= box[0]!) &&
  (start[1]! >= box[1]! || end[1]! >= box[1]!) &&
  (start[0]! <= box[2]! || end[0]! <= box[2]!) &&
  (start[1]! <= box[3]! || end[1]! <= box[3]!)

export const segmentBox = (start: Position, end: Position): Box => [
  Math.min(start[0]!, end[0]!),
  Math.min(start[1]!, end[1]!),
  Math.max(start[0]!, end[0]!),
  Math.max(start[1]!, end[1]!)
]

/** In the plane. */
export const midpoint = (a: Position, b: Position): Position => [
  (a[0]! + b[0]!) / 2,
  (a[1]! + b[1]!) / 2
]
