import { throwIfCancelled } from './cancellable'
import { delay } from './delay'

const SLICE_MS = 16

/** Takes steps for as long as the UI can wait. */
export const runSlice = <Result>(
  steps: Iterator<void, Result>
): IteratorResult<void, Result> => {
  const deadline = Date.now() + SLICE_MS
  for (;;) {
    const step = steps.next()
    if (step.done || Date.now() >= deadline) return step
  }
}

/** Runs long work on the UI thread, letting touches and frames through between its slices. */
export const inSlices = async <Result>(
  steps: Iterator<void, Result>,
  signal?: AbortSignal
): Promise<Result> => {
  for (;;) {
    const step = runSlice(steps)
    if (step.done) return step.value
    await delay(0)
    throwIfCancelled(signal)
  }
}
