import { cameraAlong, type Keyframe } from '/geo/cameraPath'

import { NO_INSETS } from './framing'
import type { MapController } from './types'

/** The map itself animates each step, so a busy JavaScript thread does not make it stutter. */
const STEP_MS = 200

/** Moves the camera along a path, stretched to `durationMs`. Gives the way to stop it. */
export const playPath = (
  map: Pick<MapController, 'moveTo'>,
  { keyframes, durationMs }: { keyframes: Keyframe[]; durationMs: number },
  listeners: { onProgress?: (share: number) => void; onEnd: () => void }
): (() => void) => {
  const start = Date.now()
  const moveTo = (share: number, stepMs: number): void =>
    map.moveTo(cameraAlong(keyframes, share), {
      durationMs: stepMs,
      insets: NO_INSETS,
      motion: 'linear'
    })
  let timer: ReturnType<typeof setTimeout>

  const step = (): void => {
    const elapsed = Date.now() - start
    const aim = Math.min(durationMs, elapsed + STEP_MS)
    moveTo(aim / durationMs, STEP_MS)
    listeners.onProgress?.(Math.min(1, elapsed / durationMs))
    timer = setTimeout(aim < durationMs ? step : listeners.onEnd, STEP_MS)
  }
  moveTo(0, 0)
  step()
  return () => clearTimeout(timer)
}
