import type { Camera } from '/geo/camera'
import type { Keyframe } from '/geo/cameraPath'

const SAMPLE_MS = 100

const isSame = (a: Camera, b: Camera): boolean =>
  (Object.keys(a) as (keyof Camera)[]).every(key => a[key] === b[key])

/** Turns the frames of a moving map into keyframes, from its first move to its last. */
export class PathRecorder {
  readonly keyframes: Keyframe[]
  private start: number | null = null

  constructor(camera: Camera) {
    this.keyframes = [{ t: 0, camera }]
  }

  get hasMoved(): boolean {
    return this.keyframes.length > 1
  }

  /** `now` is in milliseconds. */
  add(camera: Camera, now: number): void {
    const { keyframes } = this
    const [last, beforeLast] = keyframes.slice(-2).reverse()
    if (!last || isSame(camera, last.camera)) return
    this.start ??= now - SAMPLE_MS
    const t = Math.max(last.t, now - this.start)

    // A resting map sends no frames. Without one here, the pause would play as a slow drift.
    if (t - last.t > 2 * SAMPLE_MS)
      keyframes.push({ t: t - SAMPLE_MS, camera: last.camera })
    else if (beforeLast && last.t - beforeLast.t < SAMPLE_MS) keyframes.pop()
    keyframes.push({ t, camera })
  }
}
