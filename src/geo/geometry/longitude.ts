/** The same meridian, on the copy of the world that is nearest to `reference`. */
export const longitudeNear = (lon: number, reference: number): number =>
  Math.abs(lon - reference) <= 180
    ? lon
    : lon - 360 * Math.round((lon - reference) / 360)

/** Between -180 and 180. */
export const wrapLongitude = (lon: number): number => longitudeNear(lon, 0)
