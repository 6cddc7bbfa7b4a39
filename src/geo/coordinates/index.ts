import {
  formatDecimal,
  formatDms,
  isOnEarth,
  normalizeMarks,
  parseDegrees
} from '/geo/coordinates/degrees'
import {
  formatMgrs,
  formatUtm,
  isInUtmRange,
  parseMgrs,
  parseUtm
} from '/geo/coordinates/utm'
import { findCrs } from '/geo/crs/resolve'
import { isGeographic, transformFor } from '/geo/crs/transform'
import { wrapLongitude } from '/geo/geometry/longitude'
import type { Crs, LonLat } from '/geo/types'

export const NOTATIONS = ['decimal', 'dms', 'utm', 'mgrs'] as const
export type Notation = (typeof NOTATIONS)[number]

/** A notation of WGS 84, or any CRS, such as a national grid. */
export type CoordinateFormat = Notation | Crs

export const isNotation = (setting: string): setting is Notation =>
  NOTATIONS.some(notation => notation === setting)

const NUMBER = String.raw`([-+]?\d+(?:[.,]\d+)?)`
const GRID_PAIR = new RegExp(
  String.raw`^(?:[EX]:? ?)?${NUMBER}(?: ?M)?(?: ?E)?(?:[,;] ?| )(?:[NY]:? ?)?${NUMBER}(?: ?M)?(?: ?N)?$`
)
const CRS_CODE = /\(?\b(?:EPSG|ESRI):? ?\d+\)?[:,;]?/

const formatInCrs = (lonLat: LonLat, crs: Crs): string | null => {
  const [x, y] = transformFor(crs).fromWgs84(lonLat) as LonLat
  if (!Number.isFinite(x + y)) return null
  return isGeographic(crs)
    ? formatDecimal([x, y])
    : `${x.toFixed(2)}, ${y.toFixed(2)}`
}

/** A grid gives its easting first. A place that the format cannot reach shows in decimal degrees. */
export const formatCoordinates = (
  [lon, lat]: LonLat,
  format: CoordinateFormat
): string => {
  const lonLat: LonLat = [wrapLongitude(lon), lat]
  if (typeof format !== 'string') {
    return formatInCrs(lonLat, format) ?? formatDecimal(lonLat)
  }
  if (format === 'dms') return formatDms(lonLat)
  if (format === 'decimal' || !isInUtmRange(lonLat))
    return formatDecimal(lonLat)
  return format === 'utm' ? formatUtm(lonLat) : formatMgrs(lonLat)
}

const parseInCrs = (text: string, crs: Crs): LonLat[] => {
  const pair = GRID_PAIR.exec(text)?.slice(1)
  const positions = isGeographic(crs)
    ? parseDegrees(text)
    : pair
      ? [pair.map(number => Number(number.replace(',', '.')))]
      : []
  return positions
    .map(position => transformFor(crs).toWgs84(position) as LonLat)
    .filter(isOnEarth)
}

/**
 * The WGS 84 places that the text can mean, the likeliest first. Every notation is understood.
 * Grid numbers are in the CRS whose code the text carries, or else in `format`.
 */
export const parseCoordinates = async (
  typed: string,
  format: CoordinateFormat = 'decimal'
): Promise<LonLat[]> => {
  const text = normalizeMarks(typed.slice(0, 200)).replace(
    /^(GEO:|@)|^[([](.*)[)\]]$/,
    '$2'
  )
  const code = CRS_CODE.exec(text)?.[0]
  if (code) {
    const crs = await findCrs(
      code.replace(/[(),;]|:$/g, '').replace(/^(\D{4}):? ?/, '$1:')
    )
    return crs ? parseInCrs(text.replace(code, '').trim(), crs) : []
  }

  const inGrid = typeof format === 'string' ? [] : parseInCrs(text, format)
  const isOwnDatum = typeof format !== 'string' && isGeographic(format)
  const inWgs84 = isOwnDatum ? [] : parseDegrees(text)
  return [
    ...parseUtm(text),
    ...parseMgrs(text),
    ...(inWgs84.length > 0 ? inWgs84 : inGrid)
  ]
}
