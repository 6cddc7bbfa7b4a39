import type { GeolocationResponse } from '@react-native-community/geolocation'

import type { Fix } from './types'

const unlessNegative = (value: number | null): number | null =>
  value === null || value < 0 ? null : value

/** Core Location marks a value that it lacks with a negative one, or a negative accuracy. */
export const iosFix = ({
  coords,
  timestamp
}: GeolocationResponse): Fix | null => {
  if (coords.accuracy < 0) return null
  const altitudeAccuracyM = unlessNegative(coords.altitudeAccuracy)
  return {
    lonLat: [coords.longitude, coords.latitude],
    timestamp,
    accuracyM: coords.accuracy,
    altitudeM: altitudeAccuracyM === null ? null : coords.altitude,
    altitudeAccuracyM,
    altitudeDatum: 'seaLevel',
    courseDeg: unlessNegative(coords.heading),
    speedMps: unlessNegative(coords.speed)
  }
}

/** Android reports exactly 0 for a value that it lacks. */
export const androidFix = ({
  coords,
  timestamp
}: GeolocationResponse): Fix => ({
  lonLat: [coords.longitude, coords.latitude],
  timestamp,
  accuracyM: coords.accuracy,
  altitudeM: coords.altitude || null,
  altitudeAccuracyM: null,
  altitudeDatum: 'ellipsoid',
  courseDeg: coords.heading || null,
  speedMps: coords.speed
})
