import type { Geometry, Position } from '/geo/types'

export type ShapeKind = 'point' | 'line' | 'polygon'

/** One point, one line, or one polygon with its outline first and its holes after. */
export interface Part {
  kind: ShapeKind
  paths: Position[][]
}

const pointPart = (position: Position): Part => ({
  kind: 'point',
  paths: [position.length > 0 ? [position] : []]
})
const linePart = (line: Position[]): Part => ({ kind: 'line', paths: [line] })
const polygonPart = (paths: Position[][]): Part => ({ kind: 'polygon', paths })

/** Every geometry type in one form. Rings keep their closing position. */
export const partsOf = (geometry: Geometry): Part[] => {
  switch (geometry.type) {
    case 'Point':
      return [pointPart(geometry.coordinates)]
    case 'MultiPoint':
      return geometry.coordinates.map(pointPart)
    case 'LineString':
      return [linePart(geometry.coordinates)]
    case 'MultiLineString':
      return geometry.coordinates.map(linePart)
    case 'Polygon':
      return [polygonPart(geometry.coordinates)]
    case 'MultiPolygon':
      return geometry.coordinates.map(polygonPart)
    case 'GeometryCollection':
      return geometry.geometries.flatMap(partsOf)
  }
}

export const pathsOf = (geometry: Geometry): Position[][] =>
  partsOf(geometry).flatMap(part => part.paths)

/** Compares x and y alone. */
export const isSamePlace = (a: Position, b: Position): boolean =>
  a[0] === b[0] && a[1] === b[1]

export const countPositions = (geometry: Geometry): number =>
  pathsOf(geometry).reduce((sum, path) => sum + path.length, 0)

export const withoutRepeats = (path: Position[]): Position[] =>
  path.filter(
    (position, index) => index === 0 || !isSamePlace(position, path[index - 1]!)
  )

export const singleShape = ({ kind, paths }: Part): Geometry => {
  if (kind === 'polygon') return { type: 'Polygon', coordinates: paths }
  return kind === 'line'
    ? { type: 'LineString', coordinates: paths[0]! }
    : { type: 'Point', coordinates: paths[0]![0]! }
}
