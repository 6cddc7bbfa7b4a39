export type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>

/** Runs work one piece at a time, in the order given. A failure does not stop the next piece. */
export const createQueue = (): Queue => {
  let last: Promise<unknown> = Promise.resolve()
  return work => {
    const result = last.then(work)
    last = result.catch(() => undefined)
    return result
  }
}
