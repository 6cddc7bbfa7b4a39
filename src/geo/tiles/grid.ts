import {
  latitudeAt,
  longitudeAt,
  MAX_LATITUDE,
  TILE_POINTS,
  toMercatorBox
} from '/geo/drawing/mercator'
import type { Box, LonLat } from '/geo/types'

import type { TileSet } from './TileSet'

/** Row 0 is at the top. */
export interface Tile {
  z: number
  x: number
  y: number
}

/** Inclusive. Across the antimeridian `maxX` runs past the last column. */
export interface TileRange {
  z: number
  minX: number
  minY: number
  maxX: number
  maxY: number
}

const HALF_WORLD_M = 20037508.342789244
export const WHOLE_WORLD: Box = [-180, -MAX_LATITUDE, 180, MAX_LATITUDE]

const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value))

/** The same box with its east edge past 180 where it crosses the antimeridian. */
export const unwrapBox = ([west, south, east, north]: Box): Box => [
  west,
  south,
  east < west ? east + 360 : east,
  north
]

export const rangeOf = (box: Box, z: number): TileRange => {
  const [left, top, right, bottom] = toMercatorBox(box).map(
    edge => edge * 2 ** z
  ) as Box
  const last = 2 ** z - 1
  const minX = Math.floor(left)
  const minY = clamp(Math.floor(top), 0, last)
  return {
    z,
    minX,
    minY,
    maxX: clamp(Math.ceil(right) - 1, minX, minX + last),
    maxY: clamp(Math.ceil(bottom) - 1, minY, last)
  }
}

/** Unwrapped, like the range. */
export const boxOf = ({ z, minX, minY, maxX, maxY }: TileRange): Box => [
  longitudeAt(minX / 2 ** z),
  latitudeAt((maxY + 1) / 2 ** z),
  longitudeAt((maxX + 1) / 2 ** z),
  latitudeAt(minY / 2 ** z)
]

const sizeOf = ({ minX, minY, maxX, maxY }: TileRange): number =>
  (maxX - minX + 1) * (maxY - minY + 1)

export const countTiles = (ranges: TileRange[]): number =>
  ranges.reduce((sum, range) => sum + sizeOf(range), 0)

/** The order is fixed, so one number says how far a download has come. */
export const nthTile = (ranges: TileRange[], index: number): Tile => {
  for (const range of ranges) {
    if (index < sizeOf(range)) {
      const width = range.maxX - range.minX + 1
      const columns = 2 ** range.z
      return {
        z: range.z,
        x: (((range.minX + (index % width)) % columns) + columns) % columns,
        y: range.minY + Math.floor(index / width)
      }
    }
    index -= sizeOf(range)
  }
  throw new RangeError('No such tile')
}

export const tileAt = ([lon, lat]: LonLat, z: number): Tile =>
  nthTile([rangeOf([lon, lat, lon, lat], z)], 0)

/** The tile level that a map at `cameraZoom` draws. */
export const levelFor = (
  { content, tileSize, minZoom, maxZoom }: TileSet,
  cameraZoom: number
): number =>
  clamp(
    content === 'vector'
      ? Math.floor(cameraZoom)
      : Math.round(cameraZoom + Math.log2(TILE_POINTS / tileSize)),
    minZoom,
    maxZoom
  )

/** TMS and MBTiles count rows from the bottom. */
export const flippedRow = ({ z, y }: Pick<Tile, 'z' | 'y'>): number =>
  2 ** z - 1 - y

const mercatorBox = ({ z, x, y }: Tile): number[] =>
  [x, flippedRow({ z, y }), x + 1, flippedRow({ z, y }) + 1].map(
    edge => (edge / 2 ** z) * 2 * HALF_WORLD_M - HALF_WORLD_M
  )

export const tileAddress = (template: string, tile: Tile): string =>
  template
    .replace(/{([zxy])}/g, (_, axis: keyof Tile) => String(tile[axis]))
    .replace(/{-y}/g, String(flippedRow(tile)))
    .replace(/{bbox-epsg-3857}/g, mercatorBox(tile).join(','))

export const lonLatAtMetres = (x: number, y: number): LonLat => [
  longitudeAt(0.5 + x / (2 * HALF_WORLD_M)),
  latitudeAt(0.5 - y / (2 * HALF_WORLD_M))
]
