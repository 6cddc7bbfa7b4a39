import { ByteWriter } from '/engine/formats/ByteWriter'
import { type RunVisitor, UNUSUAL, walkWkb } from '/engine/importing/walkWkb'
import { UserError } from '/errors/UserError'
import type { Box, GeometryFamily } from '/geo/types'

const FAMILIES = ['point', 'line', 'polygon'] as const
/** More than a 32-bit float's rounding, so that the index's box always holds the true one. */
const SLACK = 2 ** -23
const MAX_ORDINATE = 1e30

const below = (value: number): number =>
  Math.fround(value) <= value ? value : value - Math.abs(value) * SLACK - 1e-37

/** Measures each geometry as it arrives: its own box, and the totals of the layer. */
export class GeometrySummary implements RunVisitor {
  /** Of the last geometry measured; inverted when that was empty. */
  readonly last = new Float64Array(4)
  readonly total = Float64Array.of(Infinity, Infinity, -Infinity, -Infinity)
  /** The widest span around x = 0 that no point, line or ring touches. */
  readonly gap = Float64Array.of(-Infinity, Infinity)
  /** For the index: four 32-bit floats a feature, and its id. */
  readonly boxes = new ByteWriter()
  readonly ids = new ByteWriter()
  vertexCount = 0
  hasZ = false
  hasM = false
  private typeBits = 0
  private lastVertexCount = 0
  private id = 0

  get box(): Box | null {
    return this.ids.length > 0 ? ([...this.total] as Box) : null
  }

  get family(): GeometryFamily | null {
    if (this.typeBits === 0) return null
    const only = FAMILIES.find((_, index) => {
      const singleAndMulti = 0b10010 << index
      return (this.typeBits & ~singleAndMulti) === 0
    })
    return only ?? 'mixed'
  }

  /** Gives the offset after the WKB, or `UNUSUAL`, having then counted nothing. */
  measure(id: number, view: DataView, offset: number, end: number): number {
    const { last } = this
    last[0] = last[1] = Infinity
    last[2] = last[3] = -Infinity
    this.lastVertexCount = 0
    this.id = id
    const next = walkWkb(view, offset, end, this)
    if (next === UNUSUAL) return UNUSUAL

    const code = view.getUint32(offset + 1, true)
    if (code > 1000) {
      this.hasZ ||= code < 2000 || code > 3000
      this.hasM ||= code > 2000
    }
    if (this.lastVertexCount > 0) {
      this.typeBits |= 1 << (code % 1000)
      this.vertexCount += this.lastVertexCount
      this.keepBox()
    }
    return next
  }

  visitRun(
    view: DataView,
    offset: number,
    count: number,
    stride: number
  ): void {
    const { last, gap } = this
    let minX = Infinity
    let maxX = -Infinity
    for (let at = offset, left = count; left > 0; left--, at += stride) {
      const x = view.getFloat64(at, true)
      const y = view.getFloat64(at + 8, true)
      if (!(Math.abs(x) + Math.abs(y) < MAX_ORDINATE)) {
        throw new UserError('importing.badCoordinate', { feature: this.id })
      }
      if (x < minX) minX = x
      if (x > maxX) maxX = x
      if (y < last[1]!) last[1] = y
      if (y > last[3]!) last[3] = y
    }
    if (minX < last[0]!) last[0] = minX
    if (maxX > last[2]!) last[2] = maxX
    if (minX <= 0 && maxX > gap[0]!) gap[0] = Math.min(maxX, 0)
    if (maxX >= 0 && minX < gap[1]!) gap[1] = Math.max(minX, 0)
    this.lastVertexCount += count
  }

  private keepBox(): void {
    const { last, total, boxes } = this
    const at = boxes.reserve(16)
    for (let axis = 0; axis < 2; axis++) {
      const min = last[axis]!
      const max = last[axis + 2]!
      if (min < total[axis]!) total[axis] = min
      if (max > total[axis + 2]!) total[axis + 2] = max
      boxes.view.setFloat32(at + 4 * axis, below(min), true)
      boxes.view.setFloat32(at + 8 + 4 * axis, -below(-max), true)
    }
    this.ids.uint32(this.id)
  }
}
