import type { CsvGeometry } from '/engine/jobs/types/csv'
import { parseAngle, parseDegrees } from '/geo/coordinates/degrees'
import { readWkt, WKT_START } from '/geo/geometry/wkt'
import { readWkb, wkbDimensions } from '/geo/gpkg/readWkb'
import type { Geometry } from '/geo/types'

export interface Shape {
  geometry: Geometry
  thirdIsM?: boolean
}

/** `degrees` and `grid` where the names say so. */
export type AxisUnit = 'degrees' | 'grid' | 'either'

const LON =
  'lon|lng|long|longitude|longitud|longitudine|lengtegraad|langengrad|laengengrad|lange|долгота|经度|経度|경도'
const LAT =
  'lat|latitude|latitud|latitudine|breedtegraad|breitengrad|breite|широта|纬度|緯度|위도'
const FILLER =
  'decimal|dec|dd|deg|degrees|wgs|gps|geo|point|pt|coord|coords|coordinate|coordenada|coordonnee|pos|m|utm|e|n'

/** The words of a name, without accents, digits or the words that say nothing of the axis. */
const wordsOf = (name: string): string =>
  name
    .slice(0, 80)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize()
    .toLowerCase()
    .split(/\P{L}+/u)
    .filter(Boolean)
    .join(' ')

const alone = (words: string): RegExp =>
  new RegExp(`^((${FILLER}) ?)*(${words})( ?(${FILLER}))*$`)
const among = (words: string): RegExp => new RegExp(`(^| )(${words})( |$)`)
const EAST = 'easting|eastings|east|rechtswert|ostwert'
const NORTH = 'northing|northings|north|hochwert|nordwert'

/** From the surest names to the loosest. */
const AXIS_NAMES: [x: RegExp, y: RegExp, AxisUnit][] = [
  [alone(LON), alone(LAT), 'degrees'],
  [among(LON), among(LAT), 'degrees'],
  [alone(EAST), alone(NORTH), 'grid'],
  [alone('x'), alone('y'), 'either'],
  [/^(xlong?|intptlon|utm e)$/, /^(ylat|intptlat|utm n)$/, 'either'],
  [among('x|easting'), among('y|northing'), 'either']
]

export const namedAxes = (
  names: string[]
): { x: number; y: number; unit: AxisUnit } | null => {
  const words = names.map(wordsOf)
  for (const [xName, yName, unit] of AXIS_NAMES) {
    const x = words.findIndex(name => xName.test(name) && !yName.test(name))
    const y = words.findIndex(name => yName.test(name) && !xName.test(name))
    if (x >= 0 && y >= 0) return { x, y, unit }
  }
  return null
}

/** With either decimal mark, grouped digits, or minutes and seconds. */
const readOrdinate = (cell = ''): number => {
  if (cell.trim() === '') return NaN
  const plain = Number(cell)
  if (Number.isFinite(plain)) return plain
  const grouped =
    /^\s*(-?\d{1,3}(?:([ \u00a0\u202f'.,])\d{3})(?:\2\d{3})*)(?!\2)[.,](\d+)\s*$/.exec(
      cell
    )
  if (grouped && !/^\s*-?\d{1,3} \d\d /.test(cell)) {
    return Number(`${grouped[1]!.replace(/[^-\d]/g, '')}.${grouped[3]}`)
  }
  return parseAngle(cell.slice(0, 60))?.degrees ?? NaN
}

const HEX_WKB = /^(?:\\x)?(0[01](?:[0-9a-f]{2}){8,})$/i
const PAIR_NAME = /lat|coord|location|position|point|gps/i

const readHexWkb = (hex: string): Shape => {
  const bytes = Uint8Array.from({ length: hex.length / 2 }, (_, at) =>
    parseInt(hex.substr(at * 2, 2), 16)
  )
  const { hasZ, hasM } = wkbDimensions(bytes)
  return { geometry: readWkb(bytes), thirdIsM: hasM && !hasZ }
}

/** Written as WKT, it is checked by the same reader as any other shape. */
const readJsonShape = (text: string): Shape | null => {
  const { type, coordinates } = JSON.parse(text) as {
    type: string
    coordinates: unknown
  }
  const lists = JSON.stringify(coordinates)
    .replace(/\[([^[\]]+)\]/g, (_, position: string) =>
      position.replace(/,/g, ' ')
    )
    .replace(/\[/g, '(')
    .replace(/\]/g, ')')
  return readWkt(type === 'Point' ? `POINT (${lists})` : `${type} ${lists}`)
}

const readShapeCell = (cell = ''): Shape | null => {
  const text = cell.trim()
  if (WKT_START.test(text)) return readWkt(text)
  try {
    const hex =
      text.length < 1e6 ? HEX_WKB.exec(text)?.[1] : text.replace(/^\\x/, '')
    if (text.startsWith('{')) return readJsonShape(text)
    if (hex) return readHexWkb(hex)
  } catch {
    return null
  }
  const [place] = parseDegrees(text.slice(0, 80).replace(/^[([]|[)\]]$/g, ''))
  return place ? { geometry: { type: 'Point', coordinates: place } } : null
}

export const readShape = (
  cells: string[],
  geometry: CsvGeometry
): Shape | null => {
  if (geometry.kind === 'none') return null
  if (geometry.kind === 'shape') return readShapeCell(cells[geometry.column])
  const coordinates = [
    readOrdinate(cells[geometry.x]),
    readOrdinate(cells[geometry.y])
  ]
  return coordinates.every(Number.isFinite)
    ? { geometry: { type: 'Point', coordinates } }
    : null
}

const mostly = (cells: string[], test: (cell: string) => boolean): boolean =>
  cells.filter(test).length > cells.length / 2

/** A column of shapes wins over coordinate columns, which are then often only its centre. */
export const guessGeometry = (
  names: string[],
  rows: string[][]
): CsvGeometry => {
  const sampled = names.map((_, column) =>
    rows
      .map(cells => cells[column]?.trim() ?? '')
      .filter(Boolean)
      .slice(0, 20)
  )
  const column = sampled.findIndex((cells, index) =>
    cells.length === 0
      ? /^wkt$/i.test(names[index]!)
      : mostly(
          cells,
          cell =>
            /^([a-z{]|\\x|0[01]0)/i.test(cell) &&
            !/^[NSEW] ?\d/i.test(cell) &&
            !!readShapeCell(cell)
        )
  )
  if (column >= 0) return { kind: 'shape', column }

  const axes = namedAxes(names)
  const holdsOrdinates = (index: number): boolean =>
    sampled[index]!.length === 0 ||
    sampled[index]!.some(cell => !Number.isNaN(readOrdinate(cell)))
  if (axes && holdsOrdinates(axes.x) && holdsOrdinates(axes.y)) {
    return { kind: 'point', x: axes.x, y: axes.y }
  }
  const pair = sampled.findIndex(
    (cells, index) =>
      PAIR_NAME.test(names[index]!) &&
      mostly(
        cells,
        cell => /\d\.\d.*\d\.\d|°/.test(cell) && !!readShapeCell(cell)
      )
  )
  return pair >= 0 ? { kind: 'shape', column: pair } : { kind: 'none' }
}
