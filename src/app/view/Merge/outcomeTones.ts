import type { Outcome } from '/app/domain/exchange/models/Merge'
import type { Tone } from '/ui/tones'

/** The same in the list and on the map, so that the badges are the map's legend. */
export const OUTCOME_TONES: Record<Outcome, Tone> = {
  added: 'success',
  changed: 'info',
  deleted: 'error',
  conflict: 'warning'
}
