import {
  latitudeAt,
  longitudeAt,
  mercatorX,
  mercatorY,
  TILE_POINTS,
  toMercatorBox,
  wrapBox
} from '/geo/drawing/mercator'
import type { Viewport } from '/libs/map/types'

const SCREENS_AWAY = 2

/** A view that reaches the horizon would have the app read features for all of the way there. */
export const nearView = ({ camera, bounds }: Viewport): Viewport => {
  const reach =
    (SCREENS_AWAY * Math.max(innerWidth, innerHeight)) /
    (TILE_POINTS * 2 ** camera.zoom)
  const [left, top, right, bottom] = toMercatorBox(bounds)
  const own = mercatorX(camera.lon)
  const x = own < left ? own + 1 : own
  const y = mercatorY(camera.lat)
  return {
    camera,
    bounds: wrapBox([
      longitudeAt(Math.max(left, x - reach)),
      latitudeAt(Math.min(bottom, y + reach)),
      longitudeAt(Math.min(right, x + reach)),
      latitudeAt(Math.max(top, y - reach))
    ])
  }
}
