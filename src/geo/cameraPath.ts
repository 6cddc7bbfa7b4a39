import type { Camera } from './camera'
import { latitudeAt, mercatorY } from './drawing/mercator'
import { longitudeNear, wrapLongitude } from './geometry/longitude'

export interface Keyframe {
  /** Milliseconds since the recording began. */
  t: number
  camera: Camera
}

const mix = (from: number, to: number, share: number): number =>
  from + (to - from) * share

/** Longitude and bearing go the short way round. */
const between = (from: Camera, to: Camera, share: number): Camera => ({
  lon: wrapLongitude(mix(from.lon, longitudeNear(to.lon, from.lon), share)),
  lat: latitudeAt(mix(mercatorY(from.lat), mercatorY(to.lat), share)),
  zoom: mix(from.zoom, to.zoom, share),
  pitch: mix(from.pitch, to.pitch, share),
  bearing:
    (mix(from.bearing, longitudeNear(to.bearing, from.bearing), share) + 360) %
    360
})

/** The camera at a share, from 0 to 1, of a path's time. The path has at least one keyframe. */
export const cameraAlong = (keyframes: Keyframe[], share: number): Camera => {
  const last = keyframes.at(-1)!
  const t = share * last.t
  const next = keyframes.findIndex(keyframe => keyframe.t > t)
  if (next < 0) return last.camera
  const to = keyframes[next]!
  const from = keyframes[next - 1]
  return from
    ? between(from.camera, to.camera, (t - from.t) / (to.t - from.t))
    : to.camera
}
