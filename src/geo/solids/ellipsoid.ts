import { metresPerPoint } from '/geo/camera'
import { ECCENTRICITY_SQUARED, EQUATOR_RADIUS_M } from '/geo/crs/wgs84'
import { TILE_POINTS } from '/geo/drawing/mercator'
import { RADIANS } from '/geo/geometry/angles'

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
  Math.hypot(...position) > EQUATOR_RADIUS_M * 0.9
