import type { Frame } from '/engine/jobs/types/rasters'
import { MAX_LATITUDE, toMercatorBox } from '/geo/drawing/mercator'
import { unwrapBox } from '/geo/tiles/grid'
import type { Box } from '/geo/types'

const MAX_PIXELS = 3e6
/** Every phone's graphics take a texture of this size. */
const MAX_SIDE = 4096

/** The nearest float32 on the given side, as iOS rounds an image's corners to that. */
const roundOutward = (degrees: number, side: -1 | 1): number => {
  const rounded = Math.fround(degrees)
  return (rounded - degrees) * side >= 0
    ? rounded
    : Math.fround(degrees + side * Math.abs(degrees) * 2 ** -23)
}

/** One box, or its two halves if it crosses the antimeridian. */
const halvesOf = (box: Box): Box[] => {
  const [west, south, east, north] = unwrapBox(box)
  if (east - west >= 360) return [[-180, south, 180, north]]
  return [-360, 0, 360]
    .map((turn): Box => [
      Math.max(-180, west + turn),
      south,
      Math.min(180, east + turn),
      north
    ])
    .filter(half => half[0] < half[2])
}

const overlapOf = (a: Box, b: Box): Box[] => {
  const limit = Math.fround(MAX_LATITUDE - 1e-5)
  const box: Box = [
    roundOutward(Math.max(a[0], b[0]), -1),
    Math.max(-limit, roundOutward(Math.max(a[1], b[1]), -1)),
    roundOutward(Math.min(a[2], b[2]), 1),
    Math.min(limit, roundOutward(Math.min(a[3], b[3]), 1))
  ]
  return box[0] < box[2] && box[1] < box[3] ? [box] : []
}

/** The images that show `extent` within `area`, on a world that is `worldPixels` wide, or coarser if they would be huge. */
export const framesFor = (
  extent: Box,
  area: Box,
  worldPixels: number
): Frame[] =>
  halvesOf(extent)
    .flatMap(own => halvesOf(area).flatMap(seen => overlapOf(own, seen)))
    .map(box => {
      const [left, top, right, bottom] = toMercatorBox(box)
      const [across, down] = [right - left, bottom - top]
      const scale = Math.min(
        worldPixels,
        Math.sqrt(MAX_PIXELS / (across * down)),
        MAX_SIDE / Math.max(across, down)
      )
      const sideOf = (share: number): number =>
        Math.max(2, Math.round(share * scale))
      return { box, width: sideOf(across), height: sideOf(down) }
    })
