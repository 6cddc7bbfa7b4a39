import proj4 from 'proj4'

import { UserError } from '/errors/UserError'
import { codeInText, labelInObject } from '/geo/crs/codes'
import { readDefinition, wktOfProj } from '/geo/crs/definition'
import { datumsNamed, findRow, identify } from '/geo/crs/identify'
import { loadCrsTable } from '/geo/crs/loadTable'
import {
  bestShift,
  crsOfRow,
  type CrsRow,
  type CrsTable,
  withShift
} from '/geo/crs/table'
import { WGS84 } from '/geo/crs/wgs84'
import type { Box, Crs } from '/geo/types'

/** A code, URN or URL, WKT 1 or 2, an Esri `.prj`, a PROJ string, PROJJSON or an old GeoJSON `crs`. */
export type CrsSource = string | number | object

const MAX_TEXT_LENGTH = 100_000
const PLAIN_WGS84 =
  /^GEOGCS\["[^"]*",DATUM\["(D_)?WGS_1984",[^\]]*\]+,PRIMEM\["Greenwich",0(\.0)?\],UNIT\["degree"/i

const registered = (table: CrsTable, row: CrsRow): Crs =>
  row[0] === WGS84.code ? WGS84 : crsOfRow(table, row)

const fromCode = async (code: string): Promise<Crs | null> => {
  if (code === WGS84.code) return WGS84
  const table = await loadCrsTable()
  // Esri's own codes are often written as EPSG's.
  const row =
    findRow(table, code) ??
    findRow(table, code.replace(/^EPSG(?=:\d{6}|:5\d{4})/, 'ESRI'))
  return row ? registered(table, row) : null
}

const fromProj = (proj: string, name = proj, wkt?: string): Crs | null => {
  // Grids are not bundled, and proj4 gives no position at all without them.
  if (/\+nadgrids=(?!@null)/.test(proj)) return null
  try {
    proj4.Proj(proj)
    return { name, code: null, proj, wkt: wkt ?? wktOfProj(name, proj) }
  } catch {
    return null
  }
}

const fromDefinition = async (source: string | object): Promise<Crs | null> => {
  const definition = readDefinition(source)
  if (!definition) return null
  const table = await loadCrsTable()
  const row = identify(table, definition)
  const hasOwnShift = /[1-9]/.test(definition.towgs84 ?? '')
  if (row && !(hasOwnShift && definition.proj)) return registered(table, row)
  if (!definition.proj) return null

  const [datum] = datumsNamed(table, definition.datumNames)
  const home = table.rows.find(candidate => candidate[2] === datum)
  const shift = hasOwnShift
    ? definition.towgs84
    : home && bestShift(table.datums[home[2]]!, table.areas[home[4]]!)
  const isWkt1 = typeof source === 'string' && /^(PROJ|GEOG)CS/i.test(source)
  return fromProj(
    withShift(definition.proj, shift),
    definition.name,
    isWkt1 ? source : undefined
  )
}

const parseJson = (text: string): object | null => {
  try {
    return JSON.parse(text) as object
  } catch {
    return null
  }
}

/** Null when the CRS is unknown or cannot be placed on the map. */
export const findCrs = async (
  source: CrsSource | null
): Promise<Crs | null> => {
  if (source === null) return null
  if (typeof source === 'object') {
    const label = labelInObject(source)
    return (await findCrs(label)) ?? fromDefinition(source)
  }

  const text = String(source).replace(/\0/g, '').trim()
  if (text.length > MAX_TEXT_LENGTH) return null
  if (PLAIN_WGS84.test(text)) return WGS84
  if (text.startsWith('{')) return findCrs(parseJson(text))
  if (text.startsWith('+')) {
    const init = /^\+init=(\S+)/.exec(text)?.[1]
    return init ? findCrs(init) : fromProj(text)
  }
  const code = codeInText(text)
  return (code ? await fromCode(code) : null) ?? fromDefinition(text)
}

/** The few words by which an error names a CRS. */
const describe = (source: CrsSource): string => {
  const text =
    typeof source === 'object'
      ? (labelInObject(source) ?? String((source as { name?: string }).name))
      : String(source)
  return (/"([^"]+)"/.exec(text)?.[1] ?? text).slice(0, 80)
}

export const resolveCrs = async (source: CrsSource): Promise<Crs> => {
  const crs = await findCrs(source)
  if (!crs) throw new UserError('files.crs.unknown', { crs: describe(source) })
  return crs
}

/** A continental datum such as NAD27 has a shift for each region: this takes the extent's. */
export const localizeCrs = async (crs: Crs, extent: Box): Promise<Crs> => {
  const hasOwnShift = !crs.code && /TOWGS84|PROJ4/.test(crs.wkt)
  if (hasOwnShift || crs.code === WGS84.code) return crs
  const table = await loadCrsTable()
  const datum = crs.code
    ? findRow(table, crs.code)?.[2]
    : datumsNamed(table, readDefinition(crs.wkt)?.datumNames ?? [])[0]
  const shift = datum !== undefined && bestShift(table.datums[datum]!, extent)
  return shift
    ? { ...crs, proj: withShift(crs.proj.replace(/ \+towgs84=\S+/, ''), shift) }
    : crs
}
