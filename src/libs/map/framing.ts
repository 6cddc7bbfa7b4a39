import type { Camera } from '/geo/camera'
import {
  latitudeAt,
  longitudeAt,
  mercatorX,
  mercatorY,
  TILE_POINTS,
  toMercatorBox
} from '/geo/drawing/mercator'
import { wrapLongitude } from '/geo/geometry/longitude'
import type { Box } from '/geo/types'

import type { MapController, MapInsets, Motion } from './types'

export const MAX_CAMERA_ZOOM = 22
const DEFAULT_FIT_ZOOM = 18
const DEFAULT_DURATION_MS = 400
const MARGIN = 24
const SMALLEST_FRAME = 64
export const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 }

export interface MapSize {
  width: number
  height: number
}

/** What an adapter provides so that both frame the map in the same way. */
export interface CameraDriver {
  size: () => MapSize
  camera: () => Camera
  /** Fitting an extent leaves the tilt as it is. */
  keepsPitch?: boolean
  ease: (camera: Camera, durationMs: number, motion: Motion) => void
}

const radians = (degrees: number): number => (degrees * Math.PI) / 180

/** Moves the centre instead of padding the map, since padding would outlast the move. */
const centredBetween = (camera: Camera, insets: MapInsets): Camera => {
  const world = TILE_POINTS * 2 ** camera.zoom
  const right = (insets.right - insets.left) / 2 / world
  const down = (insets.bottom - insets.top) / 2 / world
  if (right === 0 && down === 0) return camera

  const cosine = Math.cos(radians(camera.bearing))
  const sine = Math.sin(radians(camera.bearing))
  const x = mercatorX(camera.lon) + right * cosine - down * sine
  const y = mercatorY(camera.lat) + right * sine + down * cosine
  return { ...camera, lon: wrapLongitude(longitudeAt(x)), lat: latitudeAt(y) }
}

/** The camera of the part that nothing covers: `moveTo` it with those insets, and the map stays. */
export const uncoveredCamera = (
  camera: Camera,
  { top, right, bottom, left }: MapInsets
): Camera =>
  centredBetween(camera, { top: bottom, right: left, bottom: top, left: right })

const cameraAround = (
  bounds: Box,
  frame: MapSize,
  { bearing, maxZoom }: { bearing: number; maxZoom: number }
): Camera => {
  const [left, top, right, bottom] = toMercatorBox(bounds)
  const cosine = Math.abs(Math.cos(radians(bearing)))
  const sine = Math.abs(Math.sin(radians(bearing)))
  const width = (right - left) * cosine + (bottom - top) * sine
  const height = (right - left) * sine + (bottom - top) * cosine
  const scale = Math.min(
    Math.max(frame.width, SMALLEST_FRAME) / width,
    Math.max(frame.height, SMALLEST_FRAME) / height
  )
  return {
    lon: wrapLongitude(longitudeAt((left + right) / 2)),
    lat: latitudeAt((top + bottom) / 2),
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(scale / TILE_POINTS))),
    bearing,
    pitch: 0
  }
}

export const cameraControls = (
  driver: CameraDriver
): Pick<MapController, 'moveTo' | 'fitBounds'> => ({
  moveTo: (change, options = {}) => {
    const {
      durationMs = DEFAULT_DURATION_MS,
      insets = NO_INSETS,
      motion = 'ease'
    } = options
    const camera = { ...driver.camera(), ...change }
    const movesCentre = change.lon !== undefined || change.lat !== undefined
    driver.ease(
      movesCentre ? centredBetween(camera, insets) : camera,
      durationMs,
      motion
    )
  },
  fitBounds: (bounds, options = {}) => {
    const {
      durationMs = DEFAULT_DURATION_MS,
      insets = NO_INSETS,
      maxZoom = DEFAULT_FIT_ZOOM
    } = options
    const { width, height } = driver.size()
    const frame = {
      width: width - insets.left - insets.right - 2 * MARGIN,
      height: height - insets.top - insets.bottom - 2 * MARGIN
    }
    const { bearing, pitch } = driver.camera()
    const camera = cameraAround(bounds, frame, { bearing, maxZoom })
    if (driver.keepsPitch) camera.pitch = pitch
    driver.ease(centredBetween(camera, insets), durationMs, 'ease')
  }
})
