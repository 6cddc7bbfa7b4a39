import { type RunVisitor, UNUSUAL, walkWkb } from '/engine/importing/walkWkb'
import type { Geom } from '/engine/sql/geometryValues'
import { wkbOffset } from '/geo/gpkg/blob'
import { WKB_CODES } from '/geo/gpkg/wkbTypes'

/** Past about 200 vertices, the index that GEOS builds pays for itself. */
const MOST_BYTES = 3200
/** Beyond this share of its terms, rounding cannot have changed a determinant's sign. */
const ROUNDING = 1e-15

/** Counts the edges that a ray from a point to the east crosses. */
class Ray implements RunVisitor {
  x = 0
  y = 0
  isInside = false
  isUnsure = false

  visitRun(
    view: DataView,
    offset: number,
    count: number,
    stride: number
  ): void {
    const { x, y } = this
    let fromX = view.getFloat64(offset, true) - x
    let fromY = view.getFloat64(offset + 8, true) - y
    for (let at = offset + stride; --count > 0; at += stride) {
      const toX = view.getFloat64(at, true) - x
      const toY = view.getFloat64(at + 8, true) - y
      if (toY === 0) this.isUnsure = true
      else if (fromY > 0 !== toY > 0) {
        const left = fromX * toY
        const right = toX * fromY
        if (Math.abs(left - right) <= ROUNDING * Math.abs(left + right))
          this.isUnsure = true
        else if (left > right === toY > 0) this.isInside = !this.isInside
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

/**
 * Whether a point is strictly inside a small polygon, read in place. This is most of the work of
 * most joins. Null for other shapes, and on or very near an edge: GEOS then decides.
 */
export const pointInArea = (area: Geom, point: Geom): boolean | null => {
  if (area.length > MOST_BYTES) return null
  const areaAt = wkbOffset(area)
  const pointAt = wkbOffset(point)
  const type = typeAt(area, areaAt)
  if (type !== WKB_CODES.Polygon && type !== WKB_CODES.MultiPolygon) return null
  if (typeAt(point, pointAt) !== WKB_CODES.Point || point.length < pointAt + 21)
    return null

  const xAt = point.byteOffset + pointAt + 5
  ray.x = viewAround(point).getFloat64(xAt, true)
  ray.y = view.getFloat64(xAt + 8, true)
  ray.isInside = ray.isUnsure = false
  const start = area.byteOffset
  const end = walkWkb(
    viewAround(area),
    start + areaAt,
    start + area.length,
    ray
  )
  return end === UNUSUAL || ray.isUnsure ? null : ray.isInside
}
