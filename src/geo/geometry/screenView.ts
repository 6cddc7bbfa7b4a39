import type { Camera } from '/geo/camera'
import { latitudeAt, mercatorY, TILE_POINTS } from '/geo/drawing/mercator'
import { RADIANS } from '/geo/geometry/angles'
import type { Box, LonLat, Position } from '/geo/types'

import { boundingBox } from './positions'

/** Points from the map's top left corner. */
export type Pixel = [x: number, y: number]

/** The map's projection, worked out here because the native map answers only asynchronously. */
export interface ScreenView {
  width: number
  height: number
  toScreen: (lonLat: Position) => Pixel
  /** The longitude runs on past 180 when the view does. */
  toLonLat: (pixel: Position) => LonLat
}

/** MapLibre's eye is this many map heights from the centre. */
const EYE_HEIGHTS = 1.5

export const screenView = (
  camera: Camera,
  width: number,
  height: number
): ScreenView => {
  const scale = TILE_POINTS * 2 ** camera.zoom
  const centre = mercatorY(camera.lat)
  const [sin, cos] = [
    Math.sin(camera.bearing * RADIANS),
    Math.cos(camera.bearing * RADIANS)
  ]
  const [tilt, flat] = [
    Math.sin(camera.pitch * RADIANS),
    Math.cos(camera.pitch * RADIANS)
  ]
  const eye = EYE_HEIGHTS * height

  return {
    width,
    height,
    toScreen: lonLat => {
      const turns = (lonLat[0]! - camera.lon) / 360
      const east = (turns - Math.round(turns)) * scale
      const south = (mercatorY(lonLat[1]!) - centre) * scale
      const down = south * cos - east * sin
      // Ground behind the eye is sent far off screen.
      const zoom = eye / Math.max(1e-6, eye - down * tilt)
      return [
        width / 2 + (east * cos + south * sin) * zoom,
        height / 2 + down * flat * zoom
      ]
    },
    toLonLat: pixel => {
      const y = pixel[1]! - height / 2
      const down = (y * eye) / (eye * flat + y * tilt)
      const right = ((pixel[0]! - width / 2) * (eye - down * tilt)) / eye
      const south = right * sin + down * cos
      return [
        camera.lon + (360 * (right * cos - down * sin)) / scale,
        latitudeAt(centre + south / scale)
      ]
    }
  }
}

/** How many points a pixel lies beyond the nearest edge of the map; 0 on it. */
export const distanceOffScreen = (
  { width, height }: ScreenView,
  pixel: Position
): number =>
  Math.max(0, -pixel[0]!, -pixel[1]!, pixel[0]! - width, pixel[1]! - height)

/** Around the place of a box of the screen, in whichever CRS `convert` gives. */
export const groundBox = (
  view: ScreenView,
  [left, top, right, bottom]: Box,
  convert: (lonLat: Position) => Position = lonLat => lonLat
): Box =>
  boundingBox({
    type: 'MultiPoint',
    coordinates: [left, right].flatMap(x =>
      [top, bottom].map(y => convert(view.toLonLat([x, y])))
    )
  }) ?? [0, 0, 0, 0]
