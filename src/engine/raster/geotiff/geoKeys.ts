import type { GeoTIFFImage } from 'geotiff'

import { UserError } from '/errors/UserError'
import { findCrs, resolveCrs } from '/geo/crs/resolve'
import type { Crs } from '/geo/types'

type GeoKeys = NonNullable<ReturnType<GeoTIFFImage['getGeoKeys']>>
type Numbers = Partial<Record<keyof GeoKeys, number>>

export const USER_DEFINED = 32767
/** How Esri's software, and GDAL, put WKT in a citation. */
export const WKT_CITATION = 'ESRI PE String = '

/** By `ProjCoordTransGeoKey`. */
const METHODS: Record<number, string> = {
  1: 'tmerc',
  7: 'merc',
  8: 'lcc',
  9: 'lcc',
  10: 'laea',
  11: 'aea',
  12: 'aeqd',
  13: 'eqdc',
  14: 'stere',
  15: 'stere',
  16: 'sterea',
  17: 'eqc',
  18: 'cass',
  20: 'mill',
  21: 'ortho',
  22: 'poly',
  23: 'robin',
  24: 'sinu',
  28: 'cea'
}
const METRES_BY_UNIT: Record<number, number> = {
  9001: 1,
  9002: 0.3048,
  9003: 1200 / 3937,
  9036: 1000
}
const ELLIPSOIDS: Record<number, string> = {
  7004: 'bessel',
  7008: 'clrk66',
  7019: 'GRS80',
  7022: 'intl',
  7030: 'WGS84'
}

const isCode = (code?: number): code is number => !!code && code < USER_DEFINED

const terms = (values: Record<string, number | undefined>): string =>
  Object.entries(values)
    .flatMap(([name, value]) =>
      value === undefined ? [] : `+${name}=${value}`
    )
    .join(' ')

const datumTerms = async (keys: Numbers): Promise<string | null> => {
  const { GeographicTypeGeoKey: code, GeogGeodeticDatumGeoKey: datum } = keys
  // The classic datums are numbered 2000 above their geographic systems.
  const known = isCode(code) ? code : isCode(datum) ? datum - 2000 : null
  const crs = await findCrs(known && `EPSG:${known}`)
  if (crs) return crs.proj.replace('+proj=longlat ', '')

  const { GeogSemiMajorAxisGeoKey: a, GeogInvFlatteningGeoKey: rf } = keys
  const named = ELLIPSOIDS[keys.GeogEllipsoidGeoKey ?? 0]
  if (!a && !named) return null
  const shift = keys.GeogTOWGS84GeoKey as ArrayLike<number> | undefined
  return [
    a
      ? terms(rf ? { a, rf } : { a, b: keys.GeogSemiMinorAxisGeoKey ?? a })
      : `+ellps=${named}`,
    terms({ pm: keys.GeogPrimeMeridianLongGeoKey || undefined }),
    shift && `+towgs84=${Array.from(shift).join(',')}`
  ]
    .filter(Boolean)
    .join(' ')
}

const methodTerms = (keys: Numbers, metres: number): string | null => {
  const zone = /^16([01])([0-6]\d)$/.exec(String(keys.ProjectionGeoKey))
  if (zone)
    return `+proj=utm +zone=${Number(zone[2])}${zone[1] === '1' ? ' +south' : ''}`
  const code = keys.ProjCoordTransGeoKey ?? 0
  if (!METHODS[code]) return null

  const lat =
    keys.ProjFalseOriginLatGeoKey ??
    keys.ProjNatOriginLatGeoKey ??
    keys.ProjCenterLatGeoKey ??
    0
  const parallel = keys.ProjStdParallel1GeoKey
  const isPolar = code === 15
  const isCylinder = [7, 17, 28].includes(code)
  return `+proj=${METHODS[code]} ${terms({
    lat_0: isPolar ? Math.sign(lat) * 90 : lat,
    lon_0:
      keys.ProjFalseOriginLongGeoKey ??
      keys.ProjStraightVertPoleLongGeoKey ??
      keys.ProjNatOriginLongGeoKey ??
      keys.ProjCenterLongGeoKey ??
      0,
    lat_ts: isPolar ? lat : isCylinder ? parallel : undefined,
    lat_1: code === 9 ? lat : isCylinder ? undefined : parallel,
    lat_2: keys.ProjStdParallel2GeoKey,
    k_0: keys.ProjScaleAtNatOriginGeoKey ?? keys.ProjScaleAtCenterGeoKey,
    x_0:
      metres *
      (keys.ProjFalseOriginEastingGeoKey ?? keys.ProjFalseEastingGeoKey ?? 0),
    y_0:
      metres *
      (keys.ProjFalseOriginNorthingGeoKey ?? keys.ProjFalseNorthingGeoKey ?? 0)
  })}`
}

const projOf = async (keys: Numbers): Promise<string | null> => {
  const datum = await datumTerms(keys)
  if (keys.GTModelTypeGeoKey === 2) return datum && `+proj=longlat ${datum}`
  const metres =
    keys.ProjLinearUnitSizeGeoKey ??
    METRES_BY_UNIT[keys.ProjLinearUnitsGeoKey ?? 9001]
  const method = metres && methodTerms(keys, metres)
  return datum && method ? `${method} ${datum} +to_meter=${metres}` : null
}

export const crsOfGeoKeys = async (keys: GeoKeys | null): Promise<Crs> => {
  if (!keys?.GTModelTypeGeoKey && !keys?.ProjectedCSTypeGeoKey)
    throw new UserError('rasters.error.noCrs')
  const numbers = keys as Numbers
  const code =
    numbers.GTModelTypeGeoKey === 2
      ? numbers.GeographicTypeGeoKey
      : numbers.ProjectedCSTypeGeoKey
  if (isCode(code)) return resolveCrs(`EPSG:${code}`)

  const citations = [
    keys.GTCitationGeoKey,
    keys.PCSCitationGeoKey,
    keys.GeogCitationGeoKey
  ].filter((text): text is string => typeof text === 'string')
  const wkt = citations.find(text => text.startsWith(WKT_CITATION))
  const cited = await findCrs(wkt?.slice(WKT_CITATION.length) ?? null)
  const crs = cited ?? (await findCrs(await projOf(numbers)))
  if (crs) return crs
  throw new UserError('files.crs.unknown', {
    crs: (citations[0] ?? '').slice(0, 80)
  })
}
