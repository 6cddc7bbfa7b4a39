import type { Camera } from '/geo/camera'
import {
  latitudeAt,
  longitudeAt,
  mercatorX,
  mercatorY,
  TILE_POINTS,
  wrapBox
} from '/geo/drawing/mercator'
import type { Box } from '/geo/types'

/** The WGS 84 box around a rectangle of an untilted map, given in points right of and below its centre. */
export const boxAround = (
  { lon, lat, zoom, bearing }: Camera,
  [left, top, right, bottom]: Box
): Box => {
  const turn = (bearing * Math.PI) / 180
  const [sin, cos] = [Math.sin(turn), Math.cos(turn)]
  const world = TILE_POINTS * 2 ** zoom
  const corners = [left, right].flatMap(x => [top, bottom].map(y => ({ x, y })))
  const xs = corners.map(
    ({ x, y }) => mercatorX(lon) + (x * cos - y * sin) / world
  )
  const ys = corners.map(
    ({ x, y }) => mercatorY(lat) + (x * sin + y * cos) / world
  )
  return wrapBox([
    longitudeAt(Math.min(...xs)),
    latitudeAt(Math.min(1, Math.max(...ys))),
    longitudeAt(Math.max(...xs)),
    latitudeAt(Math.max(0, Math.min(...ys)))
  ])
}
