import type { Box, Geometry, Position } from '/geo/types'

type Nested = Position | Nested[]

const isPosition = (nested: Nested): nested is Position =>
  typeof nested[0] === 'number'

export const forEachPosition = (
  geometry: Geometry,
  visit: (position: Position) => void
): void => {
  const walk = (nested: Nested): void =>
    isPosition(nested) ? visit(nested) : nested.forEach(walk)

  if (geometry.type === 'GeometryCollection') {
    for (const member of geometry.geometries) forEachPosition(member, visit)
  } else walk(geometry.coordinates)
}

export const mapPositions = <Shape extends Geometry>(
  geometry: Shape,
  change: (position: Position) => Position
): Shape => {
  const walk = (nested: Nested): Nested =>
    isPosition(nested) ? change(nested) : nested.map(walk)

  return geometry.type === 'GeometryCollection'
    ? {
        ...geometry,
        geometries: geometry.geometries.map(member =>
          mapPositions(member, change)
        )
      }
    : { ...geometry, coordinates: walk(geometry.coordinates) }
}

/** The plain minimum and maximum, in the geometry's own CRS. Null for an empty geometry. */
export const boundingBox = (geometry: Geometry): Box | null => {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity]
  forEachPosition(geometry, position => {
    box[0] = Math.min(box[0], position[0]!)
    box[1] = Math.min(box[1], position[1]!)
    box[2] = Math.max(box[2], position[0]!)
    box[3] = Math.max(box[3], position[1]!)
  })
  return box[0] <= box[2] ? box : null
}

/** In the plane, touching included. */
export const boxesMeet = (a: Box, b: Box): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3]
