import type { Frame } from '/engine/jobs/types/rasters'
import { latitudeAt, mercatorY } from '/geo/drawing/mercator'
import { type Grid, type Pair, pixelFinder } from '/geo/raster/placement'

import { emptyPlaces, type Places } from './samplePlaces'

/** Where a frame's pixel lies among the raster's. */
export type Locate = (x: number, y: number) => Pair

const FIRST_SPAN = 256
const BLANK_SPAN = 16
/** Of a frame's pixel, as in GDAL's warper. */
const TOLERANCE = 0.125
const PROBES = 8

export const locator = (grid: Grid, { box, width, height }: Frame): Locate => {
  const find = pixelFinder(grid)
  const [west, south, east, north] = box
  const [top, bottom] = [mercatorY(north), mercatorY(south)]
  return (x, y) =>
    find(
      west + ((east - west) * (x + 0.5)) / width,
      latitudeAt(top + ((bottom - top) * (y + 0.5)) / height)
    )
}

export interface Footprint {
  /** The raster's pixels to one of the frame's. */
  step: number
  /** The raster's columns and rows that the frame spans. */
  span: Pair
}

export const footprintOf = (
  locate: Locate,
  frame: Frame,
  size: Pair
): Footprint => {
  const steps: number[] = []
  const found: Pair[] = []
  for (let probe = 0; probe < (PROBES + 1) ** 2; probe++) {
    const x = ((probe % (PROBES + 1)) * (frame.width - 1)) / PROBES
    const y = (Math.floor(probe / (PROBES + 1)) * (frame.height - 1)) / PROBES
    const [here, next] = [locate(x, y), locate(x + 1, y)]
    const step = Math.hypot(next[0] - here[0], next[1] - here[1])
    if (Number.isNaN(step)) continue
    steps.push(step)
    found.push(here)
  }
  const spanOf = (axis: 0 | 1): number => {
    const values = found.map(place => place[axis])
    return Math.max(
      0,
      Math.min(size[axis], Math.max(...values)) -
        Math.max(0, Math.min(...values))
    )
  }
  return {
    step: steps.sort((a, b) => a - b)[steps.length >> 1] ?? 1,
    span: [spanOf(0), spanOf(1)]
  }
}

/** The places of some rows of a frame. A few are projected, and those between follow a line that is close enough. */
export const framePlaces = (
  locate: Locate,
  width: number,
  [top, height]: Pair,
  step: number
): Places => {
  const places = emptyPlaces(width * height)
  const { columns, rows } = places

  const fill = (
    y: number,
    from: number,
    to: number,
    a: Pair,
    b: Pair
  ): void => {
    const middle = (from + to) >> 1
    const share = (middle - from) / (to - from)
    if (to - from > 1) {
      const exact = locate(middle, top + y)
      const error = Math.hypot(
        a[0] + share * (b[0] - a[0]) - exact[0],
        a[1] + share * (b[1] - a[1]) - exact[1]
      )
      const isBlank = [a, exact, b].every(([column]) => Number.isNaN(column))
      if (isBlank && to - from <= BLANK_SPAN) return
      if (!(error <= TOLERANCE * step)) {
        fill(y, from, middle, a, exact)
        return fill(y, middle, to, exact, b)
      }
    }
    const across = (b[0] - a[0]) / (to - from) || 0
    const down = (b[1] - a[1]) / (to - from) || 0
    for (let x = from; x < to; x++) {
      columns[y * width + x] = a[0] + (x - from) * across
      rows[y * width + x] = a[1] + (x - from) * down
    }
  }

  for (let y = 0; y < height; y++) {
    let start = locate(0, top + y)
    for (let from = 0; from < width; from += FIRST_SPAN) {
      const to = Math.min(width, from + FIRST_SPAN)
      const end = locate(to, top + y)
      fill(y, from, to, start, end)
      start = end
    }
  }
  return places
}
