import { type RunVisitor, UNUSUAL, walkWkb } from '/engine/importing/walkWkb'
import type { Geom } from '/engine/sql/geometryValues'
import { wkbOffset } from '/geo/gpkg/blob'
import { WKB_CODES } from '/geo/gpkg/wkbTypes'

/** Past about 200 vertices, the index that GEOS builds pays for itself. */
const MOST_BYTES = 3200
/** Beyond this share of its terms, rounding cannot have changed a determinant's sign. */
const ROUNDING = 1e-15
/** A little over half, for rounding. */
const REACH = 0.501

/** Counts the edges that a ray from a point to the east crosses. */
class Ray implements RunVisitor {
  x = 0
  y = 0
  /** An edge this near to the point, across and up, leaves the answer open. */
  reachX = 0
  reachY = 0
  isInside = false
  isUnsure = false

  visitRun(
    view: DataView,
    offset: number,
    count: number,
    stride: number
  ): void {
    const { x, y, reachX, reachY } = this
    let fromX = view.getFloat64(offset, true) - x
    let fromY = view.getFloat64(offset + 8, true) - y
    for (let at = offset + stride; --count > 0; at += stride) {
      const toX = view.getFloat64(at, true) - x
      const toY = view.getFloat64(at + 8, true) - y
      if (Math.min(fromY, toY) <= reachY && Math.max(fromY, toY) >= -reachY) {
        const left = fromX * toY
        const right = toX * fromY
        const slack =
          reachX * Math.abs(toY - fromY) +
          reachY * Math.abs(toX - fromX) +
          ROUNDING * Math.abs(left + right)
        const isBeside =
          Math.min(fromX, toX) <= reachX && Math.max(fromX, toX) >= -reachX
        if (isBeside && Math.abs(left - right) <= slack) this.isUnsure = true
        else if (fromY > 0 !== toY > 0) {
          const isEast = isBeside ? left > right === toY > 0 : toX > 0
          if (isEast) this.isInside = !this.isInside
        }
      }
      fromX = toX
      fromY = toY
    }
  }
}

const ray = new Ray()
/** Of SQLite's whole memory, where both geometries nearly always are. */
let view: DataView<ArrayBufferLike> = new DataView(new ArrayBuffer(0))

const viewAround = ({ buffer }: Geom): DataView =>
  view.buffer === buffer ? view : (view = new DataView(buffer))

const typeAt = (geom: Geom, offset: number): number =>
  geom[offset] === 1 ? (geom[offset + 1]! | (geom[offset + 2]! << 8)) % 1000 : 0

export const isSmallArea = (geom: Geom): boolean => {
  const type = geom.length <= MOST_BYTES && typeAt(geom, wkbOffset(geom))
  return type === WKB_CODES.Polygon || type === WKB_CODES.MultiPolygon
}

/** True when a box is wholly inside a small polygon, false when wholly outside, and otherwise null. */
export const boxInArea = (
  area: Geom,
  minX: number,
  minY: number,
  maxX: number,
  maxY: number
): boolean | null => {
  ray.x = (minX + maxX) / 2
  ray.y = (minY + maxY) / 2
  ray.reachX = REACH * (maxX - minX)
  ray.reachY = REACH * (maxY - minY)
  ray.isInside = ray.isUnsure = false
  const start = area.byteOffset
  const end = walkWkb(
    viewAround(area),
    start + wkbOffset(area),
    start + area.length,
    ray
  )
  return end === UNUSUAL || ray.isUnsure ? null : ray.isInside
}

/**
 * Whether a point is strictly inside a small polygon, read in place. This is most of the work of
 * most joins. Null for other shapes, and on or very near an edge: GEOS then decides.
 */
export const pointInArea = (area: Geom, point: Geom): boolean | null => {
  const at = wkbOffset(point)
  const isPoint =
    typeAt(point, at) === WKB_CODES.Point && point.length >= at + 21
  if (!isPoint || !isSmallArea(area)) return null
  const x = viewAround(point).getFloat64(point.byteOffset + at + 5, true)
  const y = view.getFloat64(point.byteOffset + at + 13, true)
  return boxInArea(area, x, y, x, y)
}
