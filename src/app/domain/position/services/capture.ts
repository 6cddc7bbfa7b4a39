import type { Observation } from '/app/domain/collecting/models/Observation'
import type { Capture, Offset } from '/app/domain/position/models/Capture'
import { destination } from '/geo/measure'
import type { LonLat } from '/geo/types'
import type { Fix } from '/libs/location/types'

/** To the millimetre, so that a subtraction leaves no trail of digits. */
export const groundAltitude = (
  { altitudeM }: Fix,
  antennaHeightM: number
): number | null =>
  altitudeM === null
    ? null
    : Math.round((altitudeM - antennaHeightM) * 1000) / 1000

export const captureFix = (fix: Fix, antennaHeightM: number): Capture => {
  const altitudeM = groundAltitude(fix, antennaHeightM)
  return {
    lonLat: fix.lonLat,
    observation: {
      method: 'gps',
      capturedAt: new Date(fix.timestamp).toISOString(),
      accuracyM: fix.accuracyM,
      ...(altitudeM !== null && {
        altitudeM,
        altitudeDatum: fix.altitudeDatum,
        antennaHeightM
      })
    }
  }
}

/** For what no receiver measured. */
export const unmeasured = (method: 'manual' | 'none'): Observation => ({
  method,
  capturedAt: new Date().toISOString(),
  accuracyM: null
})

export const captureByHand = (lonLat: LonLat): Capture => ({
  lonLat,
  observation: unmeasured('manual')
})

/** The altitude is dropped, since it is that of another place. */
export const applyOffset = (
  capture: Capture,
  offset: Offset | null
): Capture => {
  if (!offset) return capture
  const { altitudeM, altitudeDatum, antennaHeightM, ...observation } =
    capture.observation
  return {
    lonLat: destination(capture.lonLat, offset.distanceM, offset.bearing),
    observation: {
      ...observation,
      method: 'offset',
      offsetDistanceM: offset.distanceM,
      offsetBearing: offset.bearing
    }
  }
}
