import { sourceCrsOf } from '/engine/formats/sourceCrs'
import type { SourceCrs } from '/engine/formats/types'
import { viewOf } from '/geo/files/viewOf'
import type { LasHeader } from '/geo/solids/lasHeader'
import type { Crs } from '/geo/types'

const WKT_RECORD = 2112
const GEO_KEYS_RECORD = 34735
const KEYS = { model: 1024, geographic: 2048, projected: 3072, zUnit: 4099 }
const PROJECTED_MODEL = 1
const USER_DEFINED = 32767
const FOOT = 0.3048
const US_FOOT = 1200 / 3937
/** By EPSG code, and by PROJ's name. */
const METRES_PER_UNIT: Record<string, number> = {
  9001: 1,
  9002: FOOT,
  9003: US_FOOT,
  ft: FOOT,
  'us-ft': US_FOOT
}

const wktOf = ({ records }: LasHeader): string =>
  new TextDecoder().decode(records.get(WKT_RECORD)).replace(/\0/g, '').trim()

const geoKey = ({ records }: LasHeader, key: number): number | undefined => {
  const view = viewOf(records.get(GEO_KEYS_RECORD) ?? new Uint8Array())
  for (let at = 8; at + 8 <= view.byteLength; at += 8)
    if (view.getUint16(at, true) === key) return view.getUint16(at + 6, true)
  return undefined
}

export const lasCrs = async (header: LasHeader): Promise<SourceCrs> => {
  const wkt = wktOf(header)
  if (wkt) return sourceCrsOf(wkt)
  const code =
    geoKey(header, KEYS.projected) ??
    (geoKey(header, KEYS.model) === PROJECTED_MODEL
      ? undefined
      : geoKey(header, KEYS.geographic))
  return code && code !== USER_DEFINED
    ? sourceCrsOf(`EPSG:${code}`)
    : { unknown: null }
}

/** Where a file names no unit for heights, they are in the unit of its map. */
export const metresPerHeightUnit = (header: LasHeader, crs: Crs): number =>
  Number(
    /VERT_?(?:CS|CRS)\[.*?UNIT\["[^"]*",\s*([\d.]+)/s.exec(wktOf(header))?.[1]
  ) ||
  METRES_PER_UNIT[geoKey(header, KEYS.zUnit) ?? ''] ||
  METRES_PER_UNIT[/\+units=(\S+)/.exec(crs.proj)?.[1] ?? ''] ||
  Number(/\+to_meter=(\S+)/.exec(crs.proj)?.[1]) ||
  1
