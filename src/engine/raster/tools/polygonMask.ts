import type { Pair } from '/geo/raster/placement'
import type { Box } from '/geo/types'

/** In columns and rows. */
export interface PixelPolygon {
  rings: Pair[][]
  box: Box
}

/** 1 for each cell of these rows whose centre is in a polygon. */
export const maskRows = (
  polygons: PixelPolygon[],
  [left, width]: Pair,
  [top, height]: Pair
): Uint8Array => {
  const mask = new Uint8Array(width * height)
  const cellFrom = (edge: number, start: number, count: number): number =>
    Math.min(count, Math.max(0, Math.ceil(edge - start - 0.5)))

  for (const { rings, box } of polygons) {
    if (box[3] < top || box[1] > top + height) continue
    const crossings = new Map<number, number[]>()
    for (const ring of rings) {
      for (const [index, [x1, y1]] of ring.entries()) {
        const [x2, y2] = ring[(index + 1) % ring.length]!
        const end = cellFrom(Math.max(y1, y2), top, height)
        for (let y = cellFrom(Math.min(y1, y2), top, height); y < end; y++) {
          if (!crossings.has(y)) crossings.set(y, [])
          const share = (top + y + 0.5 - y1) / (y2 - y1)
          crossings.get(y)!.push(x1 + share * (x2 - x1))
        }
      }
    }
    for (const [y, xs] of crossings) {
      xs.sort((a, b) => a - b)
      for (let at = 0; at + 1 < xs.length; at += 2) {
        mask.fill(
          1,
          y * width + cellFrom(xs[at]!, left, width),
          y * width + cellFrom(xs[at + 1]!, left, width)
        )
      }
    }
  }
  return mask
}
