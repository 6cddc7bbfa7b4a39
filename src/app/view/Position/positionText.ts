import { formatDistanceStrict } from 'date-fns'

import type { Observation } from '/app/domain/collecting/models/Observation'
import { entryText } from '/app/domain/collecting/services/formatValue'
import { meetsLimit } from '/app/domain/position/services/freshness'
import { formatLength, type UnitSystem } from '/geo/measure'
import { t } from '/locales/translate'

import { SHORT_UNITS } from './LengthField'
import type { Gps } from './useGps'

/** Rounded up, so that it never looks better than it is. Below a metre it keeps centimetres. */
const accuracyText = (accuracyM: number, units: UnitSystem): string => {
  const steps = accuracyM < 1 ? 100 : 10
  const rounded = Math.ceil(accuracyM * steps - 1e-6) / steps
  return `±${formatLength(rounded, units)}`
}

const ageText = (ageS: number): string =>
  ageS < 60
    ? t('collecting.gps.seconds', { seconds: Math.floor(ageS) })
    : formatDistanceStrict(0, ageS * 1000)

/** One line on what the receiver is doing. */
export const gpsText = (
  { fix, lastFix, ageS, fault }: Gps,
  limitM: number | null,
  units: UnitSystem
): string => {
  const age = ageText(ageS)
  if (fault === 'denied') return t('collecting.position.denied')
  if (fix) {
    const accuracy = accuracyText(fix.accuracyM, units)
    return meetsLimit(fix, limitM)
      ? t('collecting.gps.live', { accuracy, age })
      : t('collecting.gps.poor', {
          accuracy,
          limit: accuracyText(limitM ?? 0, units)
        })
  }
  if (lastFix) return t('collecting.gps.stale', { age })
  return t(fault ? 'collecting.gps.unavailable' : 'collecting.gps.searching')
}

/** How the position was obtained, and how good it is. */
export const methodText = (
  observation: Observation,
  units: UnitSystem
): string => {
  const { method, accuracyM, fixCount = 0 } = observation
  const how = t(`collecting.methods.${method}`, {
    count: fixCount,
    distance: formatLength(observation.offsetDistanceM ?? 0, units),
    bearing: observation.offsetBearing
  })
  return accuracyM === null ? how : `${how} ${accuracyText(accuracyM, units)}`
}

export const altitudeText = (
  { altitudeM, altitudeDatum = 'unknown' }: Observation,
  units: UnitSystem
): string | null => {
  if (altitudeM === undefined) return null
  const { symbol, metres } = SHORT_UNITS[units]
  const height = `${entryText(Number((altitudeM / metres).toFixed(2)))} ${symbol}`
  return t(`collecting.datums.${altitudeDatum}`, { height })
}
