import { errorFunction, mean, standardDeviation } from 'simple-statistics'

import { UserError } from '/errors/UserError'
import { chordOf, GlobeIndex } from '/geo/analysis/GlobeIndex'
import type { Position } from '/geo/types'

const FEWEST_PLACES = 3
const CLARK_EVANS_ERROR = 0.26136
/** 90%, 95% and 99% confidence. */
const SIGNIFICANCE = [0.1, 0.05, 0.01]
/** Keeps the farthest nearest neighbour inside a band that is made to reach it. */
const SLACK_M = 0.001

export interface HotspotScore {
  /** NaN where the band holds every place. */
  z: number
  p: number
  neighbors: number
  /** From -3, cold with 99% confidence, to 3. */
  bin: number
}

export const requireEnough = (count: number): void => {
  if (count < FEWEST_PLACES)
    throw new UserError('tools.errors.tooFew', { least: FEWEST_PLACES })
}

/** Two-sided, to 1e-7. */
const pValue = (z: number): number =>
  Math.min(1, 1 - errorFunction(Math.abs(z) / Math.SQRT2))

/** Clark and Evans (1954), with no edge correction. The keys are the output's fields. */
export const clarkEvans = (
  count: number,
  observedM: number,
  areaM2: number
): Record<string, number> => {
  const expectedM = 0.5 / Math.sqrt(count / areaM2)
  const error = CLARK_EVANS_ERROR / Math.sqrt(count ** 2 / areaM2)
  const z = (observedM - expectedM) / error
  return {
    nn_index: observedM / expectedM,
    z_score: z,
    p_value: pValue(z),
    observed_m: observedM,
    expected_m: expectedM,
    area_m2: areaM2
  }
}

/**
 * Gi* of Ord and Getis (1995), with a weight of 1 within `distanceM` and 0 beyond. With no distance,
 * the band is the narrowest that gives every place a neighbour.
 */
export const getisOrd = (
  places: Position[],
  values: number[],
  distanceM: number | null,
  onProgress: (fraction: number) => void
): ((place: number) => HotspotScore) => {
  const total = places.length
  requireEnough(total)
  if (values.every(value => value === values[0]))
    throw new UserError('tools.errors.sameValues')
  const [average, deviation] = [mean(values), standardDeviation(values)]

  const index = new GlobeIndex(places)
  const { counts, sums } = index.sumWithin(
    distanceM === null
      ? index.nearest().longestChordM + SLACK_M
      : chordOf(distanceM),
    values.map(value => value - average),
    onProgress
  )

  return place => {
    const count = counts[place]!
    const spread =
      deviation * Math.sqrt((count * (total - count)) / (total - 1))
    const z = spread > 0 ? sums[place]! / spread : NaN
    const p = pValue(z)
    const level = SIGNIFICANCE.filter(most => p < most).length
    return { z, p, neighbors: count - 1, bin: Math.sign(z) * level }
  }
}
