import {
  latitudeAt,
  longitudeAt,
  mercatorX,
  mercatorY,
  wrapBox
} from '/geo/drawing/mercator'
import type { Box, LonLat } from '/geo/types'

import { mercatorPerMetre } from './ellipsoid'
import type { LocalBox, SolidLook } from './Solid'

export const boxAround = (corners: number[][]): Box => {
  const [lons, lats] = [0, 1].map(axis => corners.map(at => at[axis]!)) as [
    number[],
    number[]
  ]
  return wrapBox([
    Math.min(...lons),
    Math.min(...lats),
    Math.max(...lons),
    Math.max(...lats)
  ])
}

/** Its middle is at the chosen place, since a model's own origin may be far from it. */
export const placedCorners = (
  [least, greatest]: LocalBox,
  { lon, lat, heading, scale }: SolidLook
): LonLat[] => {
  const [perEast, perNorth] = mercatorPerMetre(lat)
  const sine = Math.sin((heading * Math.PI) / 180)
  const cosine = Math.cos((heading * Math.PI) / 180)
  const right = ((greatest[0] - least[0]) * scale) / 2
  const ahead = ((greatest[1] - least[1]) * scale) / 2
  const corner = (x: number, y: number): LonLat => [
    longitudeAt(mercatorX(lon) + (x * cosine + y * sine) * perEast),
    latitudeAt(mercatorY(lat) - (y * cosine - x * sine) * perNorth)
  ]
  return [
    corner(-right, -ahead),
    corner(right, -ahead),
    corner(right, ahead),
    corner(-right, ahead)
  ]
}
