import type { Position } from '/geo/types'

/** The same meridian, on the copy of the world that is nearest to `reference`. */
export const longitudeNear = (lon: number, reference: number): number =>
  Math.abs(lon - reference) <= 180
    ? lon
    : lon - 360 * Math.round((lon - reference) / 360)

/** Between -180 and 180. */
export const wrapLongitude = (lon: number): number => longitudeNear(lon, 0)

/** With no jump at the antimeridian. A ring around a pole then ends a whole turn from its start. */
export const unwrapPath = (path: Position[]): Position[] => {
  let lon = path[0]![0]!
  return path.map(([x, y]) => [(lon = longitudeNear(x!, lon)), y!])
}
