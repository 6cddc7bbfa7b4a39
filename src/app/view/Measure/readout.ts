import type {
  MeasureKind,
  Measurement
} from '/app/domain/measuring/services/measurement'
import { formatArea, formatLength, type UnitSystem } from '/geo/measure'
import { t } from '/locales/translate'

export interface Readout {
  total: string
  detail: string
}

export const readoutOf = (
  kind: MeasureKind,
  { lengthM, areaM2, crossesItself, lastLeg }: Measurement,
  units: UnitSystem
): Readout => {
  const length = formatLength(lengthM, units)
  if (kind === 'area') {
    if (crossesItself) return { total: '—', detail: t('find.measure.crosses') }
    return {
      total: formatArea(areaM2 ?? 0, units),
      detail:
        areaM2 === null
          ? t('find.measure.tapCorners')
          : t('find.measure.perimeter', { length })
    }
  }
  return {
    total: length,
    detail: lastLeg
      ? t('find.measure.lastLeg', {
          length: formatLength(lastLeg.distanceM, units),
          bearing: Math.round(lastLeg.bearing) % 360
        })
      : t('find.measure.tapPoints')
  }
}
