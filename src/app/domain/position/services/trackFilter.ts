import type {
  TrackFilters,
  TrackPoint
} from '/app/domain/position/models/Track'
import { groundAltitude } from '/app/domain/position/services/capture'
import { distanceAndBearing } from '/geo/measure'
import type { Fix } from '/libs/location/types'

const GAP_MS = 30_000
/** Some receivers fall silent while they stand still, which is no gap. */
const GAP_M = 15

export interface TrackTip {
  last: TrackPoint | null
  /** The time of the latest accurate fix, kept or not. */
  heardAt: number
  /** After a pause or a gap, until the next point. */
  interrupted: boolean
}

export const tipAfter = (points: TrackPoint[]): TrackTip => ({
  last: points.at(-1) ?? null,
  heardAt: points.at(-1)?.timestamp ?? 0,
  interrupted: true
})

/** The tip after this fix. Its `last` is a new point if the fix passed the filters. */
export const advanceTrack = (
  tip: TrackTip,
  fix: Fix,
  filters: TrackFilters,
  antennaHeightM: number
): TrackTip => {
  const { lonLat, timestamp, accuracyM } = fix
  if (accuracyM > filters.accuracyLimitM || timestamp <= tip.heardAt) return tip

  const { last } = tip
  let { interrupted } = tip
  if (last) {
    const { distanceM } = distanceAndBearing(last.lonLat, lonLat)
    interrupted ||= timestamp - tip.heardAt > GAP_MS && distanceM > GAP_M
    // Rounded, since a receiver's seconds arrive a few milliseconds early or late.
    const seconds = Math.round((timestamp - last.timestamp) / 1000)
    const isDue =
      distanceM > 0 &&
      distanceM >= filters.minDistanceM &&
      seconds >= filters.minIntervalS
    if (!isDue) return { last, heardAt: timestamp, interrupted }
  }

  const altitudeM = groundAltitude(fix, antennaHeightM)
  const afterGap = last !== null && interrupted
  return {
    last: { lonLat, timestamp, accuracyM, altitudeM, afterGap },
    heardAt: timestamp,
    interrupted: false
  }
}
