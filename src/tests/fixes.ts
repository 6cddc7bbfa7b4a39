import { destination } from '/geo/measure'
import type { Fix } from '/libs/location/types'

export const START = Date.parse('2026-07-01T12:30:00Z')

/** A fix so many metres north of (10, 50), so many seconds after `START`. */
export const fixAt = (
  northM: number,
  seconds = 0,
  more: Partial<Fix> = {}
): Fix => ({
  lonLat: destination([10, 50], northM, 0),
  timestamp: START + seconds * 1000,
  accuracyM: 4,
  altitudeM: null,
  altitudeAccuracyM: null,
  altitudeDatum: 'seaLevel',
  courseDeg: null,
  speedMps: null,
  ...more
})
