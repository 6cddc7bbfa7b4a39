import { throwIfCancelled } from './cancellable'

interface Clock {
  /** Aborts at the limit, and with the caller's own signal. */
  signal: AbortSignal
  start: () => void
  stop: () => void
}

interface TimeLimit {
  limitMs: number
  /** Thrown in place of `Cancelled` when it was the limit that ended the work. */
  overrun: Error
  signal?: AbortSignal
}

/** The work starts the clock itself, so that loading and waiting for a worker do not count. */
export const withTimeLimit = async <Result>(
  { limitMs, overrun, signal }: TimeLimit,
  work: (clock: Clock) => Promise<Result>
): Promise<Result> => {
  throwIfCancelled(signal)
  const limit = new AbortController()
  const abort = (): void => limit.abort()
  let timer: ReturnType<typeof setTimeout> | undefined
  const stop = (): void => clearTimeout(timer)
  signal?.addEventListener('abort', abort)
  try {
    return await work({
      signal: limit.signal,
      start: () => void (timer = setTimeout(abort, limitMs)),
      stop
    })
  } catch (error) {
    throw limit.signal.aborted && !signal?.aborted ? overrun : error
  } finally {
    stop()
    signal?.removeEventListener('abort', abort)
  }
}
