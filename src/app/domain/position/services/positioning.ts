import type { Capture, Offset } from '/app/domain/position/models/Capture'
import { averageFixes } from '/app/domain/position/services/averaging'
import { applyOffset, captureFix } from '/app/domain/position/services/capture'
import { distanceAndBearing } from '/geo/measure'
import type { Fix } from '/libs/location/types'

export const AVERAGE_FIXES = 30

export interface Positioning {
  /**
   * `settling` takes the first fix, and a better one of the same place. `following` moves with the
   * collector, who walks to the next thing after "Save and next". `held` takes a fix only if it has none.
   */
  mode: 'settling' | 'following' | 'held' | 'averaging'
  capture: Capture | null
  offset: Offset | null
  samples: Fix[]
}

export const startPositioning = (
  mode: Positioning['mode'],
  capture: Capture | null = null,
  offset: Offset | null = null
): Positioning => ({ mode, capture, offset, samples: [] })

const refines = (fix: Fix, { lonLat, observation }: Capture): boolean => {
  const accuracyM = observation.accuracyM ?? 0
  return (
    fix.accuracyM < accuracyM &&
    distanceAndBearing(lonLat, fix.lonLat).distanceM <= accuracyM
  )
}

const addSample = (
  state: Positioning,
  fix: Fix,
  antennaHeightM: number
): Positioning => {
  if (state.samples[0]?.timestamp === fix.timestamp) return state
  const samples: [Fix, ...Fix[]] = [fix, ...state.samples]
  return {
    ...state,
    mode: samples.length < AVERAGE_FIXES ? 'averaging' : 'held',
    capture: averageFixes(samples, antennaHeightM),
    samples
  }
}

/** `fix` is the live one if it is fresh and within the layer's limit, and otherwise null. */
export const followFix = (
  state: Positioning,
  fix: Fix | null,
  antennaHeightM: number
): Positioning => {
  const { mode, capture } = state
  if (!fix) {
    return mode === 'following' && capture ? { ...state, capture: null } : state
  }
  if (mode === 'averaging') return addSample(state, fix, antennaHeightM)

  const takes =
    !capture ||
    mode === 'following' ||
    (mode === 'settling' && refines(fix, capture))
  return takes ? { ...state, capture: captureFix(fix, antennaHeightM) } : state
}

/** Once the collector starts on the form, walking no longer moves the point. */
export const holdPosition = (state: Positioning): Positioning =>
  state.mode === 'settling' || state.mode === 'following'
    ? { ...state, mode: 'held' }
    : state

/** What the screen shows, and so what is stored. */
export const shownCapture = ({
  capture,
  offset
}: Pick<Positioning, 'capture' | 'offset'>): Capture | null =>
  capture && applyOffset(capture, offset)
