import type { Fix, LocationSource } from './types'

const toFix = ({ coords, timestamp }: GeolocationPosition): Fix => ({
  lonLat: [coords.longitude, coords.latitude],
  timestamp,
  accuracyM: coords.accuracy,
  altitudeM: coords.altitude,
  altitudeAccuracyM: coords.altitudeAccuracy,
  altitudeDatum: 'unknown',
  // A browser that stands still reports NaN.
  courseDeg: Number.isFinite(coords.heading) ? coords.heading : null,
  speedMps: coords.speed
})

const SILENCE_MS = 4000

export const location: LocationSource = {
  worksInBackground: false,
  watch: ({ onFix, onFault }) => {
    let silence: ReturnType<typeof setTimeout>
    let id: number

    const stop = (): void => {
      clearTimeout(silence)
      navigator.geolocation.clearWatch(id)
    }
    const start = (): void => {
      id = navigator.geolocation.watchPosition(
        position => {
          // A browser falls silent while you stand still. Only a new watch gets a fresh fix.
          clearTimeout(silence)
          silence = setTimeout(() => {
            stop()
            start()
          }, SILENCE_MS)
          onFix(toFix(position))
        },
        error =>
          onFault(
            error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'
          ),
        { enableHighAccuracy: true, maximumAge: 0 }
      )
    }
    start()
    return stop
  }
}
