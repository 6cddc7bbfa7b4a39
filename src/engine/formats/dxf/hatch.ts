import {
  arcPath,
  ellipsePath,
  polylinePath,
  radians,
  splinePath,
  sweepBetween
} from '/engine/formats/dxf/curves'
import type { Entity } from '/engine/formats/dxf/Entity'
import { isSamePlace } from '/geo/geometry/paths'
import type { Geometry, Position } from '/geo/types'

const POLYLINE_FLAG = 2
const [LINE, ARC, ELLIPSE] = [1, 2, 3]
const MAX_SORTED_RINGS = 2000

const edgePath = (edge: Entity): Position[] => {
  const kind = edge.number(72)
  if (kind === LINE) return [edge.point(), edge.point(11)]
  if (kind !== ARC && kind !== ELLIPSE) {
    return splinePath(
      edge.number(94),
      edge.points(),
      edge.numbers(40),
      edge.numbers(42)
    )
  }
  // The angles of a clockwise edge are counted clockwise too.
  const sense = edge.number(73, 1) === 1 ? 1 : -1
  const ratio = kind === ARC ? 1 : edge.number(40)
  const [start, end] = [50, 51].map(code => {
    const angle = radians(edge.number(code))
    return Math.atan2(Math.sin(angle) / ratio, Math.cos(angle))
  }) as [number, number]
  const sweep = sense * sweepBetween(start, end)
  if (kind === ARC)
    return arcPath(edge.point(), edge.number(40), sense * start, sweep)
  const [x, y] = edge.point(11) as [number, number]
  return ellipsePath(
    edge.point(),
    [x, y],
    [-y * ratio, x * ratio],
    sense * start,
    sweep
  )
}

const loopPath = (loop: Entity): Position[] =>
  loop.number(92) & POLYLINE_FLAG
    ? polylinePath(loop.until(97).split(10), true)
    : loop.split(72).flatMap(edgePath)

const encloses = (ring: Position[], [x, y]: Position): boolean =>
  ring.reduce((isInside, [ax, ay], index) => {
    const [bx, by] = ring.at(index - 1) as [number, number]
    const crosses =
      ay! > y! !== by > y! && x! < ax! + ((bx - ax!) * (y! - ay!)) / (by - ay!)
    return isInside !== crosses
  }, false)

/** A ring inside an odd number of others is a hole in the innermost of them. */
const polygonsOf = (rings: Position[][]): Position[][][] => {
  if (rings.length > MAX_SORTED_RINGS) return rings.map(ring => [ring])
  const around = rings.map(ring =>
    rings.flatMap((other, index) =>
      other !== ring && encloses(other, ring[0]!) ? [index] : []
    )
  )
  const polygons = rings.map(ring => [ring])
  return polygons.filter((polygon, index) => {
    const depth = around[index]!.length
    const parent = around[index]!.find(
      other => around[other]!.length === depth - 1
    )
    if (depth % 2 === 0 || parent === undefined) return true
    polygons[parent]!.push(polygon[0]!)
    return false
  })
}

/** The filled area, without its pattern. */
export const hatchGeometry = (hatch: Entity): Geometry | null => {
  const elevation = hatch.number(30)
  const rings = hatch
    .until(75, 98)
    .split(92)
    .map(loop =>
      loopPath(loop)
        .map(([x, y]) => [x!, y!, elevation])
        .filter(
          (point, index, path) =>
            index === 0 || !isSamePlace(point, path[index - 1]!)
        )
    )
    .filter(ring => ring.length >= 3)
    .map(ring =>
      isSamePlace(ring[0]!, ring.at(-1)!) ? ring : [...ring, ring[0]!]
    )
    .filter(ring => ring.length >= 4)
  const [first, ...others] = polygonsOf(rings)
  if (!first) return null
  return others.length > 0
    ? { type: 'MultiPolygon', coordinates: [first, ...others] }
    : { type: 'Polygon', coordinates: first }
}
