export interface RunVisitor {
  /** `count` positions of `stride` bytes each: one point, line or ring. */
  visitRun(view: DataView, offset: number, count: number, stride: number): void
}

export const UNUSUAL = -1
const MAX_DEPTH = 16
const STRIDES = [16, 24, 24, 32]

/**
 * Walks little-endian ISO WKB of the seven plain types, and gives the offset after it.
 * Anything else, damage included, gives `UNUSUAL`.
 */
export const walkWkb = (
  view: DataView,
  offset: number,
  end: number,
  visitor: RunVisitor,
  depth = 0
): number => {
  if (offset + 9 > end || view.getUint8(offset) !== 1) return UNUSUAL
  const code = view.getUint32(offset + 1, true)
  if (code > 3007 || depth > MAX_DEPTH) return UNUSUAL
  const type = code % 1000
  const stride = STRIDES[(code / 1000) | 0]!
  let at = offset + 5

  if (type === 1) {
    if (at + stride > end) return UNUSUAL
    const isEmpty = Number.isNaN(view.getFloat64(at, true))
    if (!isEmpty) visitor.visitRun(view, at, 1, stride)
    return at + stride
  }
  if (type === 0 || type > 7) return UNUSUAL

  let parts = 1
  if (type !== 2) {
    parts = view.getUint32(at, true)
    at += 4
  }
  for (; parts > 0; parts--) {
    if (at + 4 > end) return UNUSUAL
    if (type > 3) {
      const next = walkWkb(view, at, end, visitor, depth + 1)
      if (next === UNUSUAL) return UNUSUAL
      const fits =
        type === 7 || view.getUint32(at + 1, true) % 1000 === type - 3
      if (!fits) return UNUSUAL
      at = next
    } else {
      const count = view.getUint32(at, true)
      if (at + 4 + count * stride > end) return UNUSUAL
      if (count > 0) visitor.visitRun(view, at + 4, count, stride)
      at += 4 + count * stride
    }
  }
  return at
}
