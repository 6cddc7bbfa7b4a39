import {
  asGeom,
  asNumber,
  dimensionsOf,
  type Geom,
  geomFromGeoJson,
  geomFromWkb,
  geomFromWkt,
  geomLike,
  geomOf,
  NO_SRID,
  notGeometry,
  sridOf,
  wkbOf
} from '/engine/sql/geometryValues'
import { UserError } from '/errors/UserError'
import { isSamePlace } from '/geo/geometry/paths'
import { mapPositions } from '/geo/geometry/positions'
import { writeWkt } from '/geo/geometry/wkt'
import { decodeGeometry } from '/geo/gpkg/blob'
import { boxPolygon } from '/geo/gpkg/boxes'
import type { Box, Geometry } from '/geo/types'

import type { Argument, Scalar } from './types'

const optional = (value?: Argument): number | undefined =>
  value === undefined ? undefined : asNumber(value)

const parsed = (text: Argument, geom: Geom | null): Geom => {
  if (!geom) throw notGeometry(text)
  return geom
}

/** Like PostGIS, it rounds the number as it is written, and a half to the even digit. */
const roundTo = (value: number, places: number): number => {
  const [, whole, decimals] = /^-?(\d+)\.(\d*)5$/.exec(String(value)) ?? []
  if (decimals?.length !== places) return Number(value.toFixed(places))
  const digits = BigInt(whole + decimals)
  return Math.sign(value) * Number(`${digits + (digits % 2n)}e-${places}`)
}

const rounded = (geometry: Geometry, decimals: Argument): Geometry => {
  const places = Math.min(Math.max(asNumber(decimals), 0), 20)
  return mapPositions(geometry, position =>
    position.map(ordinate => roundTo(ordinate, places))
  )
}

/** As PostGIS spaces it. */
export const wktOf = (geom: Geom, decimals: Argument = 15): string =>
  writeWkt(rounded(decodeGeometry(geom), decimals), dimensionsOf(geom))
    .replace(/, /g, ',')
    .replace(/([A-Z]{3}) \(/g, '$1(')

const fromText: Scalar = (text, srid) =>
  parsed(text, geomFromWkt(String(text), optional(srid)))

export const constructors = {
  ST_Point: (x, y, srid = NO_SRID) =>
    geomOf(
      { type: 'Point', coordinates: [x, y].map(asNumber) },
      asNumber(srid)
    ),
  ST_MakePoint: (...ordinates) =>
    geomOf({ type: 'Point', coordinates: ordinates.map(asNumber) }, NO_SRID, {
      hasZ: ordinates.length > 2,
      hasM: ordinates.length > 3
    }),
  ST_MakeEnvelope: (...values) =>
    geomOf(
      boxPolygon(values.slice(0, 4).map(asNumber) as Box),
      optional(values[4]) ?? NO_SRID
    ),
  ST_MakePolygon: value => {
    const geom = asGeom(value)
    const line = decodeGeometry(geom)
    const ring = line.type === 'LineString' ? line.coordinates : []
    if (ring.length < 4 || !isSamePlace(ring[0]!, ring.at(-1)!))
      throw new UserError('sql.notRing')
    return geomLike(geom, { type: 'Polygon', coordinates: [ring] })
  },
  ST_GeomFromText: fromText,
  ST_GeomFromEWKT: fromText,
  ST_GeomFromWKB: (bytes, srid) =>
    parsed(
      bytes,
      bytes instanceof Uint8Array ? geomFromWkb(bytes, optional(srid)) : null
    ),
  ST_GeomFromGeoJSON: text => parsed(text, geomFromGeoJson(text)),

  ST_AsText: (geom, decimals) => wktOf(asGeom(geom), decimals),
  ST_AsEWKT: (value, decimals) => {
    const geom = asGeom(value)
    const text = wktOf(geom, decimals)
      .replace(/ ZM? (?=\()/g, '')
      .replace(/ M (?=\()/g, 'M')
      .replace(
        /(MULTIPOINTM?)\(([^A-Z]*?)\)\)/g,
        (_, type: string, points: string) =>
          `${type}(${points.replace(/[()]/g, '')})`
      )
    return sridOf(geom) === NO_SRID ? text : `SRID=${sridOf(geom)};${text}`
  },
  ST_AsBinary: geom => wkbOf(asGeom(geom)).slice(),
  ST_AsGeoJSON: (value, decimals = 9) => {
    const geom = asGeom(value)
    const withoutM = { ...dimensionsOf(geom), hasM: false }
    return JSON.stringify(rounded(decodeGeometry(geom, withoutM), decimals))
  }
} satisfies Record<string, Scalar>
