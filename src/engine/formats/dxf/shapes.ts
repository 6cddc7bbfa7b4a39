import {
  arcPath,
  ellipsePath,
  polylinePath,
  radians,
  splinePath,
  sweepBetween,
  TURN
} from '/engine/formats/dxf/curves'
import type { Entity } from '/engine/formats/dxf/Entity'
import { hatchGeometry } from '/engine/formats/dxf/hatch'
import { mapPositions } from '/geo/geometry/positions'
import type { Geometry, Position } from '/geo/types'

export type Move = (position: Position) => Position

const CLOSED = 1
const IN_3D = 8
const MESHES = 16 | 64
const SPLINE_FRAME_VERTEX = 16

const cross = (a: Position, b: Position): Position =>
  [0, 1, 2].map(
    i => a[(i + 1) % 3]! * b[(i + 2) % 3]! - a[(i + 2) % 3]! * b[(i + 1) % 3]!
  )
const unit = (vector: Position): Position =>
  vector.map(value => value / Math.hypot(...vector))
const normalOf = (entity: Entity): Position =>
  unit([entity.number(210), entity.number(220), entity.number(230, 1)])

/** Flat entities lie in a plane of their own, which is how a mirrored arc is stored. */
export const fromOwnPlane = (entity: Entity): Move => {
  const z = normalOf(entity)
  if (z[2] === 1) return position => position
  const isNearPole = Math.abs(z[0]!) < 1 / 64 && Math.abs(z[1]!) < 1 / 64
  const x = unit(cross(isNearPole ? [0, 1, 0] : [0, 0, 1], z))
  const y = cross(z, x)
  return ([a, b, c]) => [0, 1, 2].map(i => a! * x[i]! + b! * y[i]! + c! * z[i]!)
}

const point = (coordinates: Position): Geometry => ({
  type: 'Point',
  coordinates
})
const line = (coordinates: Position[]): Geometry | null =>
  coordinates.length > 1 ? { type: 'LineString', coordinates } : null

/** A triangle repeats its last corner. */
const face = (entity: Entity, codes: number[]): Geometry | null => {
  const corners = codes
    .filter(code => entity.text(code))
    .map(code => entity.point(code))
  const distinct = [
    ...new Map(corners.map(corner => [corner.join(), corner])).values()
  ]
  return distinct.length < 3
    ? line(distinct)
    : { type: 'Polygon', coordinates: [[...distinct, distinct[0]!]] }
}

const polyline = (entity: Entity): Geometry | null => {
  const flags = entity.number(70)
  if (flags & MESHES) return null
  const vertices = entity.members.filter(
    vertex => !(vertex.number(70) & SPLINE_FRAME_VERTEX)
  )
  const shape = line(
    polylinePath(vertices, !!(flags & CLOSED), entity.number(30) || undefined)
  )
  return shape && !(flags & IN_3D)
    ? mapPositions(shape, fromOwnPlane(entity))
    : shape
}

/** Clockwise, as GDAL and QGIS give it. */
const arc = (entity: Entity): Geometry | null => {
  const [start, end] = [radians(entity.number(50)), radians(entity.number(51))]
  return line(
    arcPath(
      entity.point(),
      entity.number(40),
      start,
      sweepBetween(start, end)
    ).reverse()
  )
}

const ellipse = (entity: Entity): Geometry | null => {
  const major = entity.point(11)
  const minor = cross(normalOf(entity), major).map(
    value => value * entity.number(40)
  )
  const start = entity.number(41)
  return line(
    ellipsePath(
      entity.point(),
      major,
      minor,
      start,
      sweepBetween(start, entity.number(42, TURN))
    )
  )
}

const spline = (entity: Entity): Geometry | null =>
  line(
    entity.text(10)
      ? splinePath(
          entity.number(71),
          entity.points(),
          entity.numbers(40),
          entity.numbers(41)
        )
      : entity.points(11)
  )

type Shapes = Record<string, (entity: Entity) => Geometry | null>

const IN_WORLD: Shapes = {
  POINT: entity => point(entity.point()),
  MTEXT: entity => point(entity.point()),
  LINE: entity => line([entity.point(), entity.point(11)]),
  LEADER: entity => line(entity.points()),
  MLINE: entity => line(entity.points(11)),
  '3DFACE': entity => face(entity, [10, 11, 12, 13]),
  POLYLINE: polyline,
  ELLIPSE: ellipse,
  SPLINE: spline
}

const IN_OWN_PLANE: Shapes = {
  TEXT: entity => point(entity.point()),
  ATTRIB: entity => point(entity.point()),
  LWPOLYLINE: entity =>
    line(
      polylinePath(
        entity.split(10),
        !!(entity.number(70) & CLOSED),
        entity.number(38)
      )
    ),
  SOLID: entity => face(entity, [10, 11, 13, 12]),
  TRACE: entity => face(entity, [10, 11, 13, 12]),
  CIRCLE: arc,
  ARC: arc,
  HATCH: hatchGeometry
}

/** Null for an entity that has no shape that we can draw. */
export const shapeOf = (entity: Entity): Geometry | null => {
  if (Object.hasOwn(IN_WORLD, entity.type))
    return IN_WORLD[entity.type]!(entity)
  const flat =
    Object.hasOwn(IN_OWN_PLANE, entity.type) &&
    IN_OWN_PLANE[entity.type]!(entity)
  return flat ? mapPositions(flat, fromOwnPlane(entity)) : null
}
