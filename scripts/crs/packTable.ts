import proj4 from 'proj4'

import { readDefinition } from '/geo/crs/definition'
import { projectsAlike } from '/geo/crs/identify'
import {
  type CrsRow,
  type CrsTable,
  type Filled,
  nameKey,
  unshiftedProj
} from '/geo/crs/table'
import type { Box } from '/geo/types'

export interface ProjSystem {
  code: string
  name: string
  deprecated: boolean
  datum: number
  area: Box
  projection: string
  wkt: string
  esri: string
  check: [x: number, y: number, lon: number, lat: number]
}

/** What `readProj.py` prints. */
export interface ProjDump {
  version: string
  datums: {
    names: string[]
    wkt: string
    shape: string
    shifts: { towgs84: string; accuracy: number; area: Box }[]
  }[]
  systems: ProjSystem[]
  compounds: Record<string, string>
}

const WEB_MERCATOR_CODES = [
  'EPSG:900913',
  'EPSG:3785',
  'ESRI:102100',
  'ESRI:102113'
]
/** About half a metre. */
const TOLERANCE_DEGREES = 5e-6

/** Gives each distinct value one place in the list. */
const interner = <Value>(list: Value[]): ((value: Value) => number) => {
  const places = new Map<string, number>()
  return value => {
    const key = JSON.stringify(value)
    if (!places.has(key)) places.set(key, list.push(value) - 1)
    return places.get(key) ?? 0
  }
}

const agreesWithProj = (
  proj: string,
  [x, y, lon, lat]: ProjSystem['check']
): boolean => {
  try {
    const [ourLon, ourLat] = proj4(proj, '+proj=longlat +ellps=WGS84').forward(
      [x, y],
      true
    ) as [number, number]
    const east = ((ourLon - lon + 540) % 360) - 180
    return (
      Math.hypot(east * Math.cos((lat * Math.PI) / 180), ourLat - lat) <
      TOLERANCE_DEGREES
    )
  } catch {
    return false
  }
}

/** A CRS that proj4 places differently from PROJ is left out: unknown is better than wrong. */
export const packTable = (dump: ProjDump): CrsTable => {
  const table: CrsTable = {
    projVersion: dump.version,
    rows: [],
    datums: dump.datums.map(({ names, wkt, shape, shifts }) => ({
      names: [...new Set(names.map(nameKey))],
      wkt,
      shape,
      shifts: shifts.map(shift => [shift.towgs84, shift.accuracy, shift.area])
    })),
    conversions: [],
    templates: [],
    areas: [],
    aliases: { ...dump.compounds }
  }
  const [template, conversion, area] = [
    interner(table.templates),
    interner(table.conversions),
    interner(table.areas)
  ]
  const filled = (text: string): Filled => {
    const values: number[] = []
    const marked = text.replace(/(?<=[=,])-?\d+(\.\d+)?(?=[\] ]|$)/g, value => {
      values.push(Number(value))
      return '#'
    })
    return [template(marked), ...values]
  }

  for (const system of dump.systems) {
    const rest = /,(PROJECTION\[.*),AUTHORITY\[[^\]]+\]\]$/.exec(system.wkt)
    const row: CrsRow = [
      system.code,
      system.name,
      system.datum,
      conversion([
        filled(system.projection.replace(/ \+(wktext|no_defs|type=crs)/g, '')),
        filled(rest?.[1] ?? '')
      ]),
      area(system.area),
      system.deprecated ? 1 : 0
    ]
    if (!agreesWithProj(unshiftedProj(table, row), system.check)) continue
    table.rows.push(row)

    // Where an Esri text is read wrongly, its name identifies the CRS.
    const esri = readDefinition(system.esri)
    if (!esri?.proj || !projectsAlike(table, row, esri.proj)) {
      table.aliases[nameKey(system.esri.split('"')[1] ?? '')] ??= system.code
    }
  }
  for (const code of WEB_MERCATOR_CODES) table.aliases[code] = 'EPSG:3857'
  return table
}
