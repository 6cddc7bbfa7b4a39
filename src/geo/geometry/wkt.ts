import type { Dimensions } from '/geo/gpkg/wkbTypes'
import type { Geometry, Position } from '/geo/types'

/** How many lists enclose a position of each type. */
const DEPTHS = {
  Point: 0,
  LineString: 1,
  MultiPoint: 1,
  Polygon: 2,
  MultiLineString: 2,
  MultiPolygon: 3,
  GeometryCollection: 0
} as const
const TYPES = Object.keys(DEPTHS) as Geometry['type'][]
const MAX_COLLECTION_DEPTH = 16

export const WKT_START =
  /^\s*(?:SRID=(\d+);\s*)?(?:(?:MULTI)?(?:POINT|LINESTRING|POLYGON)|GEOMETRYCOLLECTION)\s*(ZM|Z|M)?\s*(?:\(|EMPTY)/i

type Nested = Position | Nested[]

const parse = (tokens: string[]): Geometry => {
  let at = 0
  const takes = (token: string): boolean => tokens[at] === token && ++at > 0
  const list = <Item>(item: () => Item): Item[] => {
    if (takes('EMPTY')) return []
    if (!takes('(')) throw new SyntaxError()
    const items = [item()]
    while (takes(',')) items.push(item())
    if (!takes(')')) throw new SyntaxError()
    return items
  }
  const bare = (): Position => {
    const position: Position = []
    while (Number.isFinite(Number(tokens[at])))
      position.push(Number(tokens[at++]))
    if (position.length < 2 || position.length > 4) throw new SyntaxError()
    return position
  }
  // The members of a MULTIPOINT are written with and without brackets.
  const position = (): Position =>
    tokens[at] === '(' || tokens[at] === 'EMPTY'
      ? (list(bare)[0] ?? [])
      : bare()
  const nested = (depth: number): Nested =>
    depth === 0 ? position() : list(() => nested(depth - 1))

  const geometry = (depth: number): Geometry => {
    const word = tokens[at++]?.replace(/Z?M?$/, '')
    const type = TYPES.find(name => name.toUpperCase() === word)
    if (!type || depth > MAX_COLLECTION_DEPTH) throw new SyntaxError()
    if (/^(ZM|Z|M)$/.test(tokens[at] ?? '')) at++
    return type === 'GeometryCollection'
      ? { type, geometries: list(() => geometry(depth + 1)) }
      : ({ type, coordinates: nested(DEPTHS[type]) } as Geometry)
  }

  const result = geometry(0)
  if (at < tokens.length) throw new SyntaxError()
  return result
}

/** Reads WKT and PostGIS's EWKT. Null for any other text. */
export const readWkt = (
  text: string
): { geometry: Geometry; thirdIsM: boolean } | null => {
  const start = WKT_START.exec(text)
  if (!start) return null
  const body = text.slice(text.indexOf(';') + 1).toUpperCase()
  try {
    return {
      geometry: parse(body.match(/[(),]|[^\s(),]+/g) ?? []),
      thirdIsM: start[2]?.toUpperCase() === 'M'
    }
  } catch {
    return null
  }
}

const brackets = (items: string[]): string =>
  items.length > 0 ? `(${items.join(', ')})` : 'EMPTY'

const writeNested = (nested: Nested, depth: number): string =>
  depth === 0
    ? nested.join(' ')
    : brackets((nested as Nested[]).map(item => writeNested(item, depth - 1)))

const writePoint = (position: Position): string =>
  brackets(position.length > 0 ? [position.join(' ')] : [])

/** Every digit is kept. */
export const writeWkt = (
  geometry: Geometry,
  dimensions: Dimensions
): string => {
  const suffix = `${dimensions.hasZ ? 'Z' : ''}${dimensions.hasM ? 'M' : ''}`
  const head = `${geometry.type.toUpperCase()} ${suffix && `${suffix} `}`
  switch (geometry.type) {
    case 'GeometryCollection':
      return (
        head +
        brackets(
          geometry.geometries.map(member => writeWkt(member, dimensions))
        )
      )
    case 'Point':
      return head + writePoint(geometry.coordinates)
    case 'MultiPoint':
      return head + brackets(geometry.coordinates.map(writePoint))
    default:
      return head + writeNested(geometry.coordinates, DEPTHS[geometry.type])
  }
}
