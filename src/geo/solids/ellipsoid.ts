import { metresPerPoint } from '/geo/camera'
import { TILE_POINTS } from '/geo/drawing/mercator'

const RADIANS = Math.PI / 180
const RADIUS = 6378137
const ECCENTRICITY_SQUARED = 6.69437999014e-3

/** The width of the Web Mercator world, in metres of its sphere at this latitude. */
export const worldMetres = (lat: number): number =>
  metresPerPoint({ lat, zoom: 0 }) * TILE_POINTS

/** The share of the Web Mercator world that a true metre takes, eastward and northward. */
export const mercatorPerMetre = (lat: number): [number, number] => {
  const squeeze = 1 - ECCENTRICITY_SQUARED * Math.sin(lat * RADIANS) ** 2
  const east = Math.sqrt(squeeze) / worldMetres(lat)
  return [east, (east * squeeze) / (1 - ECCENTRICITY_SQUARED)]
}

/** Nearer than this to the Earth's centre, coordinates can only be a model's own. */
export const isOnEarth = (position: number[]): boolean =>
  Math.hypot(...position) > RADIUS * 0.9
