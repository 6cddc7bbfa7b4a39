import type { Recording } from '/app/domain/position/services/recorder'
import { formatLength, type UnitSystem } from '/geo/measure'
import { t } from '/locales/translate'

export const recordingText = (
  { isPaused, lengthM }: Recording,
  units: UnitSystem
): string =>
  t(isPaused ? 'collecting.track.paused' : 'collecting.track.recording', {
    length: formatLength(Math.round(lengthM), units)
  })
