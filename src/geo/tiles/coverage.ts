import type { Box } from '/geo/types'

import { rangeOf, type TileRange, unwrapBox, WHOLE_WORLD } from './grid'
import type { TileSet } from './TileSet'

const areaOf = ([west, south, east, north]: Box): number =>
  Math.max(0, east - west) * Math.max(0, north - south)

const overlap = (a: Box, b: Box): Box => [
  Math.max(a[0], b[0]),
  Math.max(a[1], b[1]),
  Math.min(a[2], b[2]),
  Math.min(a[3], b[3])
]

/** The box as it lies on this copy of the world and on both its neighbours. */
const copiesOf = (box: Box): Box[] => {
  const [west, south, east, north] = unwrapBox(box)
  return [-360, 0, 360].map(turn => [west + turn, south, east + turn, north])
}

/** The part of `box` in which a set has tiles, unwrapped. Null if there is none. */
export const clipToBounds = (box: Box, bounds: Box | null): Box | null => {
  const parts = copiesOf(bounds ?? WHOLE_WORLD)
    .map(copy => overlap(unwrapBox(box), copy))
    .filter(part => areaOf(part) > 0)
  const [first] = parts
  return first ? [first[0], first[1], parts.at(-1)![2], first[3]] : null
}

/** Every tile of a set that touches `box`, from its first level down to `maxZoom`. */
export const rangesWithin = (
  tiles: TileSet,
  box: Box,
  maxZoom: number
): TileRange[] => {
  const clipped = clipToBounds(box, tiles.bounds)
  if (!clipped) return []
  return Array.from({ length: maxZoom - tiles.minZoom + 1 }, (_, step) =>
    rangeOf(clipped, tiles.minZoom + step)
  )
}

const without = (box: Box, hole: Box): Box[] => {
  const cut = overlap(box, hole)
  if (areaOf(cut) === 0) return [box]
  const [west, south, east, north] = box
  const around: Box[] = [
    [west, south, cut[0], north],
    [cut[2], south, east, north],
    [cut[0], south, cut[2], cut[1]],
    [cut[0], cut[3], cut[2], north]
  ]
  return around.filter(part => areaOf(part) > 0)
}

/** From 0 to 1: how much of `box` lies under at least one of `covers`. */
export const coveredShare = (box: Box, covers: Box[]): number => {
  const whole = unwrapBox(box)
  const left = covers
    .flatMap(copiesOf)
    .reduce(
      (parts, cover) => parts.flatMap(part => without(part, cover)),
      [whole]
    )
  return 1 - left.reduce((sum, part) => sum + areaOf(part), 0) / areaOf(whole)
}
