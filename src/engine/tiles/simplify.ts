import { doubleArea, type FlatPath } from '/geo/drawing/flatPaths'

import { POLYGON, type Shapes } from './Shapes'

/** A path this short costs less to draw than to simplify. */
const SHORT_PATH = 24

/** The offset of the vertex farthest from the segment between two others, if it is beyond `tolerance`. */
const farthest = (
  path: FlatPath,
  first: number,
  last: number,
  tolerance: number
): number => {
  const x = path[first]!
  const y = path[first + 1]!
  const across = path[last]! - x
  const down = path[last + 1]! - y
  const squaredLength = across * across + down * down || 1
  let most = tolerance * tolerance
  let found = -1
  for (let at = first + 2; at < last; at += 2) {
    const dx = path[at]! - x
    const dy = path[at + 1]! - y
    const share = Math.max(
      0,
      Math.min(1, (dx * across + dy * down) / squaredLength)
    )
    const squared = (dx - share * across) ** 2 + (dy - share * down) ** 2
    if (squared > most) {
      most = squared
      found = at
    }
  }
  return found
}

/** Douglas and Peucker's, in stretches, so that a jagged path cannot take quadratic time. */
const STRETCH = 512

const simplify = (path: FlatPath, tolerance: number): FlatPath => {
  if (path.length <= SHORT_PATH) return path
  const kept = [path[0]!, path[1]!]
  const ends: number[] = []
  for (let end = path.length - 2; end > 0; end -= STRETCH) ends.push(end)

  let first = 0
  while (ends.length > 0) {
    const split = farthest(path, first, ends[ends.length - 1]!, tolerance)
    if (split >= 0) ends.push(split)
    else {
      first = ends.pop()!
      kept.push(path[first]!, path[first + 1]!)
    }
  }
  return kept
}

const reverse = (ring: FlatPath): void => {
  ring.reverse()
  for (let at = 0; at < ring.length; at += 2) {
    const y = ring[at]!
    ring[at] = ring[at + 1]!
    ring[at + 1] = y
  }
}

/** A sliver that simplifies to a line gets a hair's width, so that it does not vanish. */
const widened = (ring: FlatPath, width: number): FlatPath => {
  const [x, y, farX = x + width, farY = y] = ring as [
    number,
    number,
    number?,
    number?
  ]
  const scale = width / (Math.hypot(farX - x, farY - y) || 1)
  const right = (y - farY) * scale
  const down = (farX - x) * scale
  return [x, y, farX, farY, farX + right, farY + down, x + right, y + down]
}

/** Rings come open, the outer one clockwise and holes the other way, as vector tiles want them. */
export const simplifiedPaths = (
  shapes: Shapes,
  shape: number,
  tolerance: number
): FlatPath[] => {
  const paths = shapes.pathsOf(shape, tolerance)
  if (shapes.kindOf(shape) !== POLYGON)
    return paths.map(path => simplify(path, tolerance))

  const rings: FlatPath[] = []
  for (const path of paths) {
    const ring = simplify(path, tolerance)
    const isOuter = rings.length === 0
    if (ring.length > 2 && ring[0] === ring.at(-2) && ring[1] === ring.at(-1))
      ring.length -= 2

    const area = doubleArea(ring)
    if (Math.abs(area) >= tolerance * tolerance) {
      if (area > 0 !== isOuter) reverse(ring)
      rings.push(ring)
    } else if (isOuter) rings.push(widened(ring, tolerance))
  }
  return rings
}
