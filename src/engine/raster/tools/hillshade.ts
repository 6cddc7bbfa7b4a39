import type { Recipe } from '/engine/raster/geotiff/writeGeoTiff'
import type { OpenRaster, Window } from '/engine/raster/types'
import { RADIANS } from '/geo/geometry/angles'
import { distanceAndBearing } from '/geo/measure/geodesic'
import { type Grid, lonLatAt, type Pair } from '/geo/raster/placement'

import { oneBandLike, type Operation, readRealValues } from './cellTools'

/** Ground metres eastward to the next column, and northward to the next row. */
const cellSize = (grid: Grid, column: number, row: number): Pair => {
  const between = (across: number, down: number): number =>
    distanceAndBearing(
      lonLatAt(grid, column - across, row - down),
      lonLatAt(grid, column + across, row + down)
    ).distanceM
  return [
    between(0.5, 0) * (grid.transform[1] < 0 ? -1 : 1),
    between(0, 0.5) * (grid.transform[5] > 0 ? 1 : -1)
  ]
}

/**
 * The nine heights around a cell of `heights`, as `gdaldem -compute_edges` takes them: past the
 * raster's edge the slope goes on, and nodata counts as level with the cell.
 */
const fillNeighbours = (
  nine: Float64Array,
  heights: Float64Array,
  stride: number,
  at: number,
  [isLeft, isRight, isTop, isBottom]: boolean[]
): void => {
  const isEndRow = isTop || isBottom
  for (let index = 0; index < 9; index++) {
    const across = (index % 3) - 1
    const down = Math.floor(index / 3) - 1
    const isBeside = across < 0 ? isLeft : across > 0 && isRight
    const isBeyond = down < 0 ? isTop : down > 0 && isBottom
    const nearest =
      at + (isBeside ? 0 : across) + (isBeyond ? 0 : down * stride)
    const outward = isBeyond
      ? down * stride
      : isBeside && !isEndRow
        ? across
        : 0
    const height = 2 * heights[nearest]! - heights[nearest - outward]!
    nine[index] = Number.isNaN(height) ? heights[at]! : height
  }
}

/** Horn's method. The light's azimuth is from the grid's north. */
export const hillshade = (
  open: OpenRaster,
  { band, azimuth, altitude, zFactor }: Operation<'hillshade'>
): Recipe => {
  const { raster } = open
  const up = Math.sin(altitude * RADIANS)
  const east = Math.cos(altitude * RADIANS) * Math.sin(azimuth * RADIANS)
  const north = Math.cos(altitude * RADIANS) * Math.cos(azimuth * RADIANS)
  const nine = new Float64Array(9)

  const shade = async ({
    left,
    top,
    width,
    height
  }: Window): Promise<Float64Array> => {
    const stride = width + 2
    const [cells] = await readRealValues(
      open,
      { left: left - 1, top: top - 1, width: stride, height: height + 2 },
      [band]
    )
    const z = cells!
    const shades = new Float64Array(width * height).fill(NaN)
    const columns = Math.min(width, raster.width - left)
    for (let y = 0; y < Math.min(height, raster.height - top); y++) {
      const row = top + y
      const [across, down] = cellSize(raster, left + columns / 2, row + 0.5)
      for (let x = 0; x < columns; x++) {
        const at = (y + 1) * stride + x + 1
        if (Number.isNaN(z[at])) continue
        let [n, c, s, from] = [at - stride, at, at + stride, z]
        if (
          Number.isNaN(
            z[n - 1]! +
              z[n]! +
              z[n + 1]! +
              z[c - 1]! +
              z[c + 1]! +
              z[s - 1]! +
              z[s]! +
              z[s + 1]!
          )
        ) {
          fillNeighbours(nine, z, stride, at, [
            left + x === 0,
            left + x === raster.width - 1,
            row === 0,
            row === raster.height - 1
          ])
          ;[n, c, s, from] = [1, 4, 7, nine]
        }
        const falling = from[s + 1]! - from[n - 1]!
        const rising = from[n + 1]! - from[s - 1]!
        const byColumn = falling + rising + 2 * (from[c + 1]! - from[c - 1]!)
        const byRow = falling - rising + 2 * (from[s]! - from[n]!)
        const eastward = (zFactor * byColumn) / (8 * across)
        const northward = (zFactor * byRow) / (8 * down)
        const light =
          (up - eastward * east - northward * north) /
          Math.sqrt(1 + eastward * eastward + northward * northward)
        shades[y * width + x] = Math.round(1 + 254 * Math.max(0, light))
      }
    }
    return shades
  }

  return {
    raster: { ...oneBandLike(open), dataType: 'uint8', nodata: 0 },
    tile: window => () => shade(window)
  }
}
