import type { Box } from '/geo/types'

import { latitudeAt, longitudeAt, toMercatorBox, wrapBox } from './mercator'

/** Widens a WGS 84 box on every side by a share of its size on the screen. */
export const padBox = (box: Box, share: number): Box => {
  const [left, top, right, bottom] = toMercatorBox(box)
  const across = share * (right - left)
  const down = share * (bottom - top)
  return wrapBox([
    longitudeAt(left - across),
    bottom + down >= 1 ? -90 : latitudeAt(bottom + down),
    longitudeAt(right + across),
    top - down <= 0 ? 90 : latitudeAt(top - down)
  ])
}

export const boxHolds = (outer: Box, inner: Box): boolean => {
  const [left, top, right, bottom] = toMercatorBox(outer)
  const within = toMercatorBox(inner)
  const turn = within[0] < left ? 1 : 0
  const isWideEnough = right - left >= 1 || within[2] + turn <= right
  return isWideEnough && within[1] >= top && within[3] <= bottom
}
