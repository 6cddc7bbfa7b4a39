import { max, mean, median, rootMeanSquare, sum } from 'simple-statistics'

import type { Capture } from '/app/domain/position/models/Capture'
import { captureFix } from '/app/domain/position/services/capture'
import { longitudeNear, wrapLongitude } from '/geo/geometry/longitude'
import { distanceAndBearing } from '/geo/measure'
import type { LonLat } from '/geo/types'
import type { Fix } from '/libs/location/types'

/** For scatter that is normal on both axes, three median distances hold 99.8% of the fixes. */
const OUTLIER_FACTOR = 3
/** Keeps the weight of a receiver that reports 0 finite. */
const BEST_ACCURACY_M = 0.01

const centreOf = (
  fixes: Fix[],
  middle: (values: number[]) => number
): LonLat => {
  const reference = fixes[0]?.lonLat[0] ?? 0
  const lons = fixes.map(fix => longitudeNear(fix.lonLat[0], reference))
  return [wrapLongitude(middle(lons)), middle(fixes.map(fix => fix.lonLat[1]))]
}

const distancesFrom = (centre: LonLat, fixes: Fix[]): number[] =>
  fixes.map(fix => distanceAndBearing(centre, fix.lonLat).distanceM)

const accuracyOf = (fixes: Fix[]): number =>
  median(fixes.map(fix => fix.accuracyM))

const withoutOutliers = (fixes: Fix[]): Fix[] => {
  const distances = distancesFrom(centreOf(fixes, median), fixes)
  const reach = Math.max(OUTLIER_FACTOR * median(distances), accuracyOf(fixes))
  return fixes.filter((_, index) => (distances[index] ?? 0) <= reach)
}

/**
 * The mean of one or more fixes, weighted by their accuracy, without the outliers. Successive fixes
 * share their errors, so the accuracy is never claimed to be better than a typical fix's.
 */
export const averageFixes = (
  fixes: [Fix, ...Fix[]],
  antennaHeightM: number
): Capture => {
  const kept = withoutOutliers(fixes)
  const weights = kept.map(
    fix => Math.max(fix.accuracyM, BEST_ACCURACY_M) ** -2
  )
  const lonLat = centreOf(
    kept,
    values =>
      sum(values.map((value, index) => value * (weights[index] ?? 0))) /
      sum(weights)
  )
  const altitudes = kept.flatMap(fix => fix.altitudeM ?? [])
  const scatterM = rootMeanSquare(distancesFrom(lonLat, kept))

  const { observation } = captureFix(
    {
      ...fixes[0],
      timestamp: max(kept.map(fix => fix.timestamp)),
      accuracyM: Math.max(accuracyOf(kept), scatterM),
      altitudeM: altitudes.length > 0 ? mean(altitudes) : null
    },
    antennaHeightM
  )
  return {
    lonLat,
    observation: { ...observation, method: 'averaged', fixCount: kept.length }
  }
}
