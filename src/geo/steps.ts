/** Long work that pauses now and then, so that the UI thread can run it in slices. */
export type Steps<Result> = Generator<void, Result, void>

export const atOnce = <Result>(steps: Steps<Result>): Result => {
  for (;;) {
    const { done, value } = steps.next()
    if (done) return value
  }
}
