import { WORLD } from '/geo/drawing/worldUnits'
import { WKB_CODES } from '/geo/gpkg/wkbTypes'
import type { Crs } from '/geo/types'

import { Projector } from './Projector'
import { type ExpectedSize, LINE, POLYGON, Shapes } from './Shapes'

/** By the thousands of an ISO type code: XY, XYZ, XYM, XYZM. */
const POSITION_BYTES = [16, 24, 24, 32]

const toUnits = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most - 1, Math.round(value * WORLD)))

/** Projects ISO WKB straight into flat arrays, making no object for a feature. */
export class ShapeReader {
  readonly shapes: Shapes
  private readonly projector: Projector
  /** Where the last path ended, so that a hole stays on the same copy of the world as its ring. */
  private lastX = NaN

  constructor(crs: Crs, expected?: ExpectedSize) {
    this.shapes = new Shapes(expected)
    this.projector = new Projector(crs)
  }

  /** False for an empty geometry, which is left out. */
  addWkb(id: number, view: DataView, offset: number): boolean {
    this.readGeometry(view, offset)
    return this.shapes.endFeature(id)
  }

  /** Like the other readers, gives the offset after what it has read. */
  private readGeometry(view: DataView, offset: number): number {
    const little = view.getUint8(offset) === 1
    const code = view.getUint32(offset + 1, little)
    const stride = POSITION_BYTES[(code / 1000) | 0]!
    const type = code % 1000
    let at = offset + 5

    if (type === WKB_CODES.Point) {
      const { projector } = this
      projector.project(
        view.getFloat64(at, little),
        view.getFloat64(at + 8, little)
      )
      if (Number.isFinite(projector.x + projector.y)) {
        this.shapes.addPoint(
          toUnits(projector.x, -WORLD, 2 * WORLD),
          toUnits(projector.y, 0, WORLD)
        )
      }
      return at + stride
    }
    if (type === WKB_CODES.LineString) {
      at = this.readPath(view, at, stride, little, NaN)
      this.shapes.endShape(LINE)
      return at
    }

    const count = view.getUint32(at, little)
    at += 4
    for (let index = 0; index < count; index++) {
      at =
        type === WKB_CODES.Polygon
          ? this.readPath(
              view,
              at,
              stride,
              little,
              index === 0 ? NaN : this.lastX
            )
          : this.readGeometry(view, at)
    }
    if (type === WKB_CODES.Polygon) this.shapes.endShape(POLYGON)
    return at
  }

  private readPath(
    view: DataView,
    offset: number,
    stride: number,
    little: boolean,
    nearX: number
  ): number {
    const { projector, shapes } = this
    const end = offset + 4 + view.getUint32(offset, little) * stride
    let previous = nearX
    for (let at = offset + 4; at < end; at += stride) {
      projector.project(
        view.getFloat64(at, little),
        view.getFloat64(at + 8, little)
      )
      let { x } = projector
      if (!Number.isFinite(x + projector.y)) continue
      // Reprojection wraps at the antimeridian, which would draw a band around the world.
      if (!projector.isIdentity && Math.abs(x - previous) > 0.5)
        x -= Math.round(x - previous)
      previous = x
      shapes.addVertex(
        toUnits(x, -WORLD, 2 * WORLD),
        toUnits(projector.y, 0, WORLD)
      )
    }
    shapes.endPath()
    this.lastX = previous
    return end
  }
}
