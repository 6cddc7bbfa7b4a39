import { gpsText, methodText } from '/app/view/Position/positionText'
import { distanceAndBearing, formatLength, type UnitSystem } from '/geo/measure'
import { t } from '/locales/translate'

import type { Position } from './usePosition'

export const positionTitle = (
  { capture, positioning, gps }: Position,
  units: UnitSystem
): string => {
  if (!capture) {
    return t(
      gps.fault === 'denied'
        ? 'collecting.methods.none'
        : 'collecting.position.waiting'
    )
  }
  const method = methodText(capture.observation, units)
  return positioning?.mode === 'following'
    ? t('collecting.position.following', { method })
    : method
}

/** The live receiver, and how far the collector has walked from the point. */
export const positionStatus = (
  { capture, gps, limitM }: Position,
  units: UnitSystem
): string => {
  const status = gpsText(gps, limitM, units)
  if (!capture || !gps.fix) return status
  const { distanceM } = distanceAndBearing(gps.fix.lonLat, capture.lonLat)
  return distanceM > Math.max(gps.fix.accuracyM, 1)
    ? t('collecting.position.away', {
        status,
        distance: formatLength(Math.round(distanceM), units)
      })
    : status
}
