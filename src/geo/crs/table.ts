import type { Box, Crs } from '/geo/types'

export type Shift = [towgs84: string, accuracyM: number, area: Box]

export interface Datum {
  /** What EPSG, GDAL and Esri call it and its geographic CRS, as `nameKey` gives them. */
  names: string[]
  wkt: string
  /** The ellipsoid and prime meridian, as proj4 terms. */
  shape: string
  shifts: Shift[]
}

/** A template's number, then the values for its `#` marks. */
export type Filled = [template: number, ...values: number[]]

export type CrsRow = [
  code: string,
  name: string,
  datum: number,
  conversion: number,
  area: number,
  deprecated: 0 | 1
]

/** Made by `npm run build:crs`. Rows share their datums, conversions and areas. */
export interface CrsTable {
  projVersion: string
  rows: CrsRow[]
  datums: Datum[]
  /** The proj4 terms, and what follows the GEOGCS in the WKT. */
  conversions: [proj: Filled, wkt: Filled][]
  templates: string[]
  areas: Box[]
  /** Compound and 3D codes, unofficial codes, and Esri names, to the code that places them. */
  aliases: Record<string, string>
}

export const nameKey = (name: string): string =>
  name
    .replace(/^(D|GCS)_/i, '')
    .toLowerCase()
    .replace(/[^a-z0-9+]/g, '')

export const fill = (
  table: CrsTable,
  [template, ...values]: Filled
): string => {
  let next = 0
  return table.templates[template]!.replace(/#/g, () => String(values[next++]))
}

const eastOf = (west: number, lon: number): number =>
  lon >= west ? lon - west : lon - west + 360

export const areaHolds = (
  [w, s, e, n]: Box,
  lon: number,
  lat: number
): boolean => lat >= s && lat <= n && eastOf(w, lon) <= eastOf(w, e)

/** A place in the area, by shares of its width and height. */
export const placeIn = (
  [w, s, e, n]: Box,
  across: number,
  up: number
): [number, number] => {
  const lon = w + eastOf(w, e) * across
  return [lon > 180 ? lon - 360 : lon, s + (n - s) * up]
}

export const areaSize = ([w, s, e, n]: Box): number => eastOf(w, e) * (n - s)

const SHARES = [0.1, 0.3, 0.5, 0.7, 0.9]

/** The most accurate of the shifts that cover about as much of the area as any does. */
export const bestShift = ({ shifts }: Datum, area: Box): string | undefined => {
  const places = SHARES.flatMap(x => SHARES.map(y => placeIn(area, x, y)))
  const covered = shifts.map(
    shift => places.filter(place => areaHolds(shift[2], ...place)).length
  )
  const enough = Math.max(...covered) * 0.75
  return shifts
    .filter((_, index) => covered[index]! >= enough)
    .sort((a, b) => a[1] - b[1] || areaSize(b[2]) - areaSize(a[2]))[0]?.[0]
}

/** A null shift is left out, which spares two conversions for each vertex. */
export const withShift = (proj: string, towgs84: string | undefined): string =>
  towgs84 && /[1-9]/.test(towgs84) ? `${proj} +towgs84=${towgs84}` : proj

/** The definition on its own datum, without a shift. */
export const unshiftedProj = (table: CrsTable, row: CrsRow): string => {
  const projection = fill(table, table.conversions[row[3]]![0])
  return projection.includes('@null')
    ? projection
    : `${projection} ${table.datums[row[2]]!.shape}`
}

export const crsOfRow = (table: CrsTable, row: CrsRow): Crs => {
  const [code, name, datumIndex, conversion, area] = row
  const datum = table.datums[datumIndex]!
  const rest = fill(table, table.conversions[conversion]![1])
  const authority = `AUTHORITY["${code.replace(':', '","')}"]`
  return {
    name,
    code,
    proj: withShift(
      unshiftedProj(table, row),
      bestShift(datum, table.areas[area]!)
    ),
    wkt: rest
      ? `PROJCS["${name}",${datum.wkt},${rest},${authority}]`
      : datum.wkt
  }
}
