import { UserError } from '/errors/UserError'
import { viewOf } from '/geo/files/viewOf'
import { wkbDimensions } from '/geo/gpkg/readWkb'
import type { Geometry, Position } from '/geo/types'

const [ARCS, COMPOUND, CURVE_POLYGON, MULTI_CURVE, MULTI_SURFACE] = [
  8, 9, 10, 11, 12
]
/** GDAL's default. */
const STEP = (4 * Math.PI) / 180
const TURN = 2 * Math.PI
const MAX_DEPTH = 16

export type Xy = [x: number, y: number, ...rest: number[]]

/** Relative to `a`, to keep digits. Null for three points in a line. */
const centreOf = (a: Xy, b: Xy, c: Xy): [number, number] | null => {
  const [bx, by, cx, cy] = [b[0] - a[0], b[1] - a[1], c[0] - a[0], c[1] - a[1]]
  if (cx === 0 && cy === 0) return [a[0] + bx / 2, a[1] + by / 2]
  const [b2, c2] = [bx * bx + by * by, cx * cx + cy * cy]
  const cross = 2 * (bx * cy - by * cx)
  if (!(Math.abs(cross) > 1e-10 * c2)) return null
  return [
    a[0] + (cy * b2 - by * c2) / cross,
    a[1] + (bx * c2 - cx * b2) / cross
  ]
}

/** The positions after `a` on the arc through `b` to `c`, both of which are kept as they are. */
const arcThrough = (a: Xy, b: Xy, c: Xy): Position[] => {
  const centre = centreOf(a, b, c)
  if (!centre) return [b, c]
  const radius = Math.hypot(a[0] - centre[0], a[1] - centre[1])
  const angleOf = ([x, y]: Xy): number =>
    Math.atan2(y - centre[1], x - centre[0])
  const isClockwise =
    (b[0] - a[0]) * (c[1] - a[1]) < (b[1] - a[1]) * (c[0] - a[0])

  const between = (from: Xy, to: Xy): Position[] => {
    const turn = (angleOf(to) - angleOf(from) + TURN) % TURN
    const sweep = isClockwise ? turn - TURN : turn
    const steps = Math.ceil(Math.abs(sweep) / STEP)
    const inner = Array.from({ length: steps - 1 }, (_, step) => {
      const share = (step + 1) / steps
      const angle = angleOf(from) + share * sweep
      return [
        centre[0] + radius * Math.cos(angle),
        centre[1] + radius * Math.sin(angle),
        ...from
          .slice(2)
          .map((value, at) => value + share * (to[at + 2]! - value))
      ]
    })
    return [...inner, to]
  }
  return [...between(a, b), ...between(b, c)]
}

export const straightenArcs = (points: Xy[]): Position[] =>
  points.flatMap((point, at) => {
    if (at === 0) return [point]
    return at % 2 ? [] : arcThrough(points[at - 2]!, points[at - 1]!, point)
  })

/**
 * Reads ISO WKB that has curve types, which QGIS and cadastres write, as lines and polygons.
 * `onArc` is called when a shape is changed by it.
 */
export const straightenCurves = (
  bytes: Uint8Array,
  onArc: () => void
): Geometry => {
  const view = viewOf(bytes)
  const { hasZ, hasM } = wkbDimensions(bytes)
  const ordinates = 2 + Number(hasZ) + Number(hasM)
  let at = 0
  let little = true

  const list = <Item>(read: () => Item): Item[] => {
    const items: Item[] = []
    const count = view.getUint32((at += 4) - 4, little)
    while (items.length < count) items.push(read())
    return items
  }
  const position = (): Xy =>
    Array.from({ length: ordinates }, () =>
      view.getFloat64((at += 8) - 8, little)
    ) as Xy

  const read = (depth: number): Geometry => {
    little = view.getUint8(at) === 1
    const code = depth > MAX_DEPTH ? 0 : view.getUint32(at + 1, little) % 1000
    at += 5
    const parts = <Part>(type: Geometry['type']): Part[] =>
      list(() => {
        const part = read(depth + 1)
        if (part.type === type && 'coordinates' in part)
          return part.coordinates as Part
        throw new UserError('storage.geometryDamaged')
      })

    switch (code) {
      case 1:
        return { type: 'Point', coordinates: position() }
      case 2:
        return { type: 'LineString', coordinates: list(position) }
      case 3:
        return { type: 'Polygon', coordinates: list(() => list(position)) }
      case 4:
        return { type: 'MultiPoint', coordinates: parts('Point') }
      case 5:
      case MULTI_CURVE:
        return { type: 'MultiLineString', coordinates: parts('LineString') }
      case 6:
      case MULTI_SURFACE:
        return { type: 'MultiPolygon', coordinates: parts('Polygon') }
      case 7:
        return {
          type: 'GeometryCollection',
          geometries: list(() => read(depth + 1))
        }
      case ARCS:
        onArc()
        return {
          type: 'LineString',
          coordinates: straightenArcs(list(position))
        }
      case COMPOUND: {
        const lines = parts<Position[]>('LineString')
        const coordinates = lines.flatMap((line, index) =>
          line.slice(index && 1)
        )
        return { type: 'LineString', coordinates }
      }
      case CURVE_POLYGON:
        return { type: 'Polygon', coordinates: parts('LineString') }
      default:
        throw new UserError('storage.geometryDamaged')
    }
  }
  return read(0)
}
