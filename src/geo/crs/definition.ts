import proj4 from 'proj4'
import parseWkt from 'wkt-parser'

/** What a WKT or PROJJSON text says, apart from its code. */
export interface Definition {
  name: string
  /** proj4 terms without a datum shift; null when only its name can identify it. */
  proj: string | null
  /** The shift that the text itself states. */
  towgs84: string | undefined
  /** Names of its datum and its geographic CRS. */
  datumNames: string[]
}

const ANGLES = {
  lat0: 'lat_0',
  lat1: 'lat_1',
  lat2: 'lat_2',
  lat_ts: 'lat_ts',
  long0: 'lon_0',
  longc: 'lonc',
  alpha: 'alpha',
  rectified_grid_angle: 'gamma',
  from_greenwich: 'pm'
}
const PLAIN = { k0: 'k_0', x0: 'x_0', y0: 'y_0', h: 'h_0' }
const WEB_MERCATOR = /auxiliary.sphere|pseudo.mercator/i
/** proj4 accepts these Esri methods, and misreads their parameters. */
const MISREAD =
  /^(rectified.skew|stereographic.north.pole|cylindrical.equal.area)/i
const DATUM_NAME =
  /(?:DATUM|ENSEMBLE|GEOGCS|GEO[GD]CRS)\s*[[(]\s*"([^"]+)"|"(?:datum|datum_ensemble|base_crs)":\{(?:"type":"\w+",)?"name":"([^"]+)"/gi

const terms = (
  parsed: Record<string, unknown>,
  names: Record<string, string>,
  factor: number
): string[] =>
  Object.entries(names).flatMap(([key, term]) => {
    const value = parsed[key]
    return typeof value === 'number' && Number.isFinite(value)
      ? [`+${term}=${Number((value * factor).toPrecision(14))}`]
      : []
  })

/** PROJ's name for the method, with the flags that tell its variants apart. */
const methodTerms = (method: string): string => {
  const { names } = proj4.Proj.projections.get(method) as { names: string[] }
  const short = ['tmerc', 'longlat', ...names].find(
    name => names.includes(name) && /^[a-z]+\d?$/.test(name)
  )
  const flags = [
    /south.orientated/i.test(method) && '+axis=wsu',
    /^hotine.oblique.mercator(.azimuth.natural.origin|.\(variant.a\))?$/i.test(
      method
    ) && '+no_uoff'
  ]
  return [`+proj=${short}`, ...flags].filter(Boolean).join(' ')
}

const projOf = (parsed: Record<string, unknown>): string | null => {
  const method = String(parsed.projName)
  const isKnown =
    WEB_MERCATOR.test(method) || proj4.Proj.projections.get(method)
  const isInGrads = /grad|radian/.test(String(parsed.units))
  if (!isKnown || isInGrads || MISREAD.test(method)) return null
  const isSphere = !parsed.rf || WEB_MERCATOR.test(method)
  const isMercator = /^mercator/i.test(method)
  if (isMercator && parsed.lat1) {
    Object.assign(parsed, { lat_ts: parsed.lat1, lat0: 0 })
  }
  return [
    methodTerms(WEB_MERCATOR.test(method) ? 'merc' : method),
    ...terms(parsed, ANGLES, 180 / Math.PI),
    ...terms(parsed, PLAIN, 1),
    ...(method === 'longlat' ? [] : terms(parsed, { to_meter: 'to_meter' }, 1)),
    `+a=${Number(parsed.a)}`,
    isSphere ? `+b=${Number(parsed.a)}` : `+rf=${Number(parsed.rf)}`,
    ...(WEB_MERCATOR.test(method) ? ['+nadgrids=@null'] : [])
  ].join(' ')
}

/** Null for a text that is damaged or tied to no place on Earth. */
export const readDefinition = (source: string | object): Definition | null => {
  const text = typeof source === 'string' ? source : JSON.stringify(source)
  try {
    const parsed = parseWkt(source)
    if (parsed.local || parsed.projName === 'geocent' || !parsed.a) return null
    const extension = /EXTENSION\["PROJ4",\s*"([^"]+)"/.exec(text)?.[1]
    return {
      name: String(parsed.name ?? ''),
      proj: extension ?? projOf(parsed),
      towgs84: (parsed.datum_params as number[] | undefined)?.join(','),
      datumNames: [...text.matchAll(DATUM_NAME)]
        .map(match => match[1] ?? match[2]!)
        .reverse()
    }
  } catch {
    return null
  }
}

/** WKT for a CRS that came as something else. GDAL reads the PROJ4 extension. */
export const wktOfProj = (name: string, proj: string): string => {
  const { a, b, to_meter } = proj4.Proj(proj) as unknown as Record<
    string,
    number | undefined
  >
  const flattening = a === b ? 0 : a! / (a! - b!)
  const shift = /\+towgs84=(\S+)/.exec(proj)?.[1]?.split(',')
  const towgs84 = shift
    ? `,TOWGS84[${[...shift, 0, 0, 0, 0].slice(0, 7).join(',')}]`
    : ''
  const meridian = /\+pm=([-\d.]+)/.exec(proj)?.[1] ?? 0
  const label = name.replace(/"/g, "'")
  const geographic = `GEOGCS["${label}",DATUM["unknown",SPHEROID["unknown",${a},${flattening}]${towgs84}],PRIMEM["unknown",${meridian}],UNIT["degree",0.0174532925199433]]`
  return proj.includes('+proj=longlat')
    ? geographic
    : `PROJCS["${label}",${geographic},PROJECTION["custom_proj4"],UNIT["unknown",${to_meter ?? 1}],EXTENSION["PROJ4","${proj}"]]`
}
