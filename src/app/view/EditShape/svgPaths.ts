import { distanceBetween, interpolate } from '/geo/geometry/segments'
import type { Position } from '/geo/types'

const LONGEST_TETHER = 3000

export const pathData = (pixels: Position[]): string =>
  pixels
    .map(
      ([x, y], index) =>
        `${index === 0 ? 'M' : 'L'}${x?.toFixed(1)} ${y?.toFixed(1)}`
    )
    .join('')

/** Cut short off screen, since a dashed line of millions of points takes long to draw. */
export const tether = (from: Position, to: Position): string =>
  pathData([
    from,
    interpolate(
      from,
      to,
      Math.min(1, LONGEST_TETHER / distanceBetween(from, to))
    )
  ])
