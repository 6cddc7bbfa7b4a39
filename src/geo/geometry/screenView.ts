import type { Camera } from '/geo/camera'
import type { LonLat, Position } from '/geo/types'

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

const RADIANS = Math.PI / 180
const MERCATOR_LIMIT = 85.051129
/** MapLibre's eye is this many map heights from the centre. */
const EYE_HEIGHTS = 1.5

const northing = (lat: number): number =>
  Math.atanh(Math.sin(Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat)) * RADIANS))

export const screenView = (camera: Camera, width: number, height: number): ScreenView => {
  const scale = (512 * 2 ** camera.zoom) / (2 * Math.PI)
  const centre = northing(camera.lat)
  const [sin, cos] = [Math.sin(camera.bearing * RADIANS), Math.cos(camera.bearing * RADIANS)]
  const [tilt, flat] = [Math.sin(camera.pitch * RADIANS), Math.cos(camera.pitch * RADIANS)]
  const eye = EYE_HEIGHTS * height

  return {
    width,
    height,
    toScreen: lonLat => {
      const degrees = lonLat[0]! - camera.lon
      const east = (degrees - 360 * Math.round(degrees / 360)) * RADIANS * scale
      const south = (centre - northing(lonLat[1]!)) * scale
      const down = south * cos - east * sin
      // Ground behind the eye is sent far off screen.
      const zoom = eye / Math.max(1e-6, eye - down * tilt)
      return [width / 2 + (east * cos + south * sin) * zoom, height / 2 + down * flat * zoom]
    },
    toLonLat: pixel => {
      const y = pixel[1]! - height / 2
      const down = (y * eye) / (eye * flat + y * tilt)
      const right = ((pixel[0]! - width / 2) * (eye - down * tilt)) / eye
      const south = right * sin + down * cos
      return [
        camera.lon + (right * cos - down * sin) / scale / RADIANS,
        Math.asin(Math.tanh(centre - south / scale)) / RADIANS
      ]
    }
  }
}

/** How many points a pixel lies beyond the nearest edge of the map; 0 on it. */
export const distanceOffScreen = ({ width, height }: ScreenView, pixel: Position): number =>
  Math.max(0, -pixel[0]!, -pixel[1]!, pixel[0]! - width, pixel[1]! - height)
