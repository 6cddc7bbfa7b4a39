import type { Fix } from '/libs/location/types'

export const MAX_FIX_AGE_MS = 10_000
const STEP_TOLERANCE_MS = 2000
const LEAST_STEP_MS = 500

/** A fix, placed on the device's own clock. */
export interface Reading {
  fix: Fix
  receivedAt: number
  measuredAt: number
}

/**
 * Receivers replay their last fix, so its own time decides its age. But a phone long out of signal
 * can have a wrong clock: fixes that advance in step with it are live, whatever their time says.
 */
export const readFix = (
  fix: Fix,
  previous: Reading | null,
  now: number
): Reading => {
  if (previous?.fix.timestamp === fix.timestamp) return { ...previous, fix }

  const step = previous ? fix.timestamp - previous.fix.timestamp : 0
  const waited = previous ? now - previous.receivedAt : 0
  const inStep =
    Math.min(step, waited) >= LEAST_STEP_MS &&
    Math.abs(step - waited) <= STEP_TOLERANCE_MS
  const measuredAt = inStep ? now : Math.min(fix.timestamp, now)
  return { fix, receivedAt: now, measuredAt }
}

export const isFresh = ({ measuredAt }: Reading, now: number): boolean =>
  now - measuredAt <= MAX_FIX_AGE_MS

export const meetsLimit = (fix: Fix, limitM: number | null): boolean =>
  limitM === null || fix.accuracyM <= limitM
