import { wrapBox } from '/geo/drawing/mercator'
import { wrapLongitude } from '/geo/geometry/longitude'
import type { Box, LonLat } from '/geo/types'

import type { ScreenPoint, Viewport } from './types'

interface ReportedView {
  center: LonLat
  zoom: number
  pitch: number
  bearing: number
  bounds: Box
}

/** Both maps report longitudes past ±180 and bearings below 0. */
export const toViewport = (view: ReportedView): Viewport => ({
  camera: {
    lon: wrapLongitude(view.center[0]),
    lat: view.center[1],
    zoom: Math.max(0, view.zoom),
    pitch: view.pitch,
    bearing: (view.bearing + 360) % 360
  },
  bounds: wrapBox(view.bounds)
})

export const squareAround = (
  [x, y]: ScreenPoint,
  radius: number
): [ScreenPoint, ScreenPoint] => [
  [x - radius, y - radius],
  [x + radius, y + radius]
]
