import { isGeographic, transformFor } from '/geo/crs/transform'
import { wrapBox } from '/geo/drawing/mercator'
import { longitudeNear } from '/geo/geometry/longitude'
import type { Box } from '/geo/types'

import type { Raster } from './Raster'

export type Grid = Pick<Raster, 'width' | 'height' | 'crs' | 'transform'>
export type Pair = [number, number]

const NOWHERE: Pair = [NaN, NaN]
const EDGE_STEPS = 40

/** A projection throws, or gives no number, for a place that it cannot show. */
const attempt = (move: (position: number[]) => number[], at: Pair): Pair => {
  try {
    const [x = NaN, y = NaN] = move(at)
    return Number.isFinite(x + y) ? [x, y] : NOWHERE
  } catch {
    return NOWHERE
  }
}

/** In the raster's own CRS. The first pixel's centre is at column and row 0.5. */
export const positionAt = (
  { transform: [x, xByColumn, xByRow, y, yByColumn, yByRow] }: Grid,
  column: number,
  row: number
): Pair => [
  x + column * xByColumn + row * xByRow,
  y + column * yByColumn + row * yByRow
]

export const lonLatAt = (grid: Grid, column: number, row: number): Pair =>
  attempt(transformFor(grid.crs).toWgs84, positionAt(grid, column, row))

/** From the raster's own CRS to column and row. */
export const pixelAtPosition = (
  { transform: [x0, a, b, y0, c, d] }: Grid,
  [x, y]: Pair
): Pair => {
  const area = a * d - b * c
  return [
    (d * (x - x0) - b * (y - y0)) / area,
    (a * (y - y0) - c * (x - x0)) / area
  ]
}

/** Gives column and row, or NaN. A raster in degrees may run past 180° east. */
export const pixelFinder = (
  grid: Grid
): ((lon: number, lat: number) => Pair) => {
  const { fromWgs84 } = transformFor(grid.crs)
  const [middle] = positionAt(grid, grid.width / 2, grid.height / 2)
  const isInDegrees = isGeographic(grid.crs)
  return (lon, lat) => {
    const [x, y] = attempt(fromWgs84, [lon, lat])
    return pixelAtPosition(grid, [
      isInDegrees ? longitudeNear(x, middle) : x,
      y
    ])
  }
}

export const holdsPixel = (
  { width, height }: Grid,
  [column, row]: Pair
): boolean => column >= 0 && column < width && row >= 0 && row < height

/** WGS 84. Null if no part of the raster is on Earth. Inner points count, as a world map's edges may be in space. */
export const rasterExtent = (grid: Grid): Box | null => {
  const [middle] = lonLatAt(grid, grid.width / 2, grid.height / 2)
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity]
  for (let across = 0; across <= EDGE_STEPS; across++) {
    for (let down = 0; down <= EDGE_STEPS; down++) {
      const [anyLon, lat] = lonLatAt(
        grid,
        (grid.width * across) / EDGE_STEPS,
        (grid.height * down) / EDGE_STEPS
      )
      if (!(Math.abs(lat) <= 95 && Math.abs(anyLon) <= 720)) continue
      const isFar = Math.abs(anyLon - middle) > 180 && !isGeographic(grid.crs)
      const lon = isFar ? longitudeNear(anyLon, middle) : anyLon
      box[0] = Math.min(box[0], lon)
      box[1] = Math.max(-90, Math.min(box[1], lat))
      box[2] = Math.max(box[2], lon)
      box[3] = Math.min(90, Math.max(box[3], lat))
    }
  }
  if (box[0] > box[2]) return null
  const find = pixelFinder(grid)
  const [hasSouthPole, hasNorthPole] = [-90, 90].map(
    lat => !isGeographic(grid.crs) && holdsPixel(grid, find(0, lat))
  )
  if (hasSouthPole || hasNorthPole)
    return [-180, hasSouthPole ? -90 : box[1], 180, hasNorthPole ? 90 : box[3]]
  if (box[2] - box[0] > 359) return [-180, box[1], 180, box[3]]
  return box[0] >= -180 && box[2] <= 180 ? box : wrapBox(box)
}
