import { RADIANS } from '/geo/geometry/angles'
import { wrapLongitude } from '/geo/geometry/longitude'
import type { Box } from '/geo/types'

/** The width of a tile, and of the whole world at zoom 0, in screen points. */
export const TILE_POINTS = 512
export const MAX_LATITUDE = 85.0511287798066

/** From 0 at 180° west to 1 at 180° east. */
export const mercatorX = (lon: number): number => lon / 360 + 0.5

/** From 0 at the map's north edge to 1 at its south edge, where the poles are drawn. */
export const mercatorY = (lat: number): number => {
  if (lat >= MAX_LATITUDE) return 0
  if (lat <= -MAX_LATITUDE) return 1
  const sine = Math.sin(lat * RADIANS)
  return 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI)
}

export const longitudeAt = (x: number): number => (x - 0.5) * 360

export const latitudeAt = (y: number): number =>
  Math.atan(Math.sinh((1 - 2 * y) * Math.PI)) / RADIANS

/** Top left, then bottom right. Across the antimeridian the right edge is past 1. */
export const toMercatorBox = ([west, south, east, north]: Box): Box => [
  mercatorX(west),
  mercatorY(north),
  mercatorX(east < west ? east + 360 : east),
  mercatorY(south)
]

/** Brings a box whose longitudes run past ±180 to the form that extents have. */
export const wrapBox = ([west, south, east, north]: Box): Box =>
  east - west >= 360
    ? [-180, south, 180, north]
    : [wrapLongitude(west), south, wrapLongitude(east), north]
