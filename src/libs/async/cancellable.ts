import { Cancelled } from '/errors/UserError'

export const throwIfCancelled = (signal?: AbortSignal): void => {
  if (signal?.aborted) throw new Cancelled()
}

/** Rejects with `Cancelled` as soon as `signal` aborts, and calls `stop` to end the work itself. */
export const cancellable = <Result>(
  work: Promise<Result>,
  signal: AbortSignal | undefined,
  stop?: () => void
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const cancel = (): void => {
      reject(new Cancelled())
      stop?.()
    }
    void work
      .finally(() => signal?.removeEventListener('abort', cancel))
      .then(resolve, reject)
    if (signal?.aborted) cancel()
    else signal?.addEventListener('abort', cancel)
  })
