import type { LonLat } from '/geo/types'

export interface Fix {
  lonLat: LonLat
  /** When the receiver measured it, in milliseconds since 1970. Receivers replay old fixes. */
  timestamp: number
  accuracyM: number
  altitudeM: number | null
  altitudeAccuracyM: number | null
  /** iOS measures from sea level and Android from the ellipsoid. Browsers do not say. */
  altitudeDatum: 'seaLevel' | 'ellipsoid' | 'unknown'
  /** The direction of travel, in degrees clockwise from true north. Not a compass heading. */
  courseDeg: number | null
  speedMps: number | null
}

/** `unavailable` covers a switched-off or missing receiver; fixes may still follow it. */
export type LocationFault = 'denied' | 'unavailable'

export interface LocationWatcher {
  onFix: (fix: Fix) => void
  onFault: (fault: LocationFault) => void
  /** Keeps fixes coming with the screen off. Android shows these words in a notification. */
  background?: { title: string; text: string }
}

export interface LocationSource {
  /** Asks for permission if need be. Gives the function that stops the watch. */
  watch: (watcher: LocationWatcher) => () => void
  /** False in the browser, which stops fixes when the page is hidden. */
  worksInBackground: boolean
}
