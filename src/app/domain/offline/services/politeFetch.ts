import type { FetchTile } from '/app/domain/sources/services/fetchTiles'
import {
  isRefusal,
  ServerFault
} from '/app/domain/sources/services/serverFaults'
import { UserError } from '/errors/UserError'
import { cancellable, throwIfCancelled } from '/libs/async/cancellable'

export const REQUESTS_PER_SECOND = 10
const ATTEMPTS = 4
const FIRST_BACKOFF_MS = 500
/** For a 429 whose `Retry-After` is missing, or hidden from a browser. */
const UNSTATED_WAIT_MS = 10_000
const LONGEST_TIMER_MS = 3600_000

/** By origin. It outlasts a pause, so that resuming does not cut a server's wait short. */
const nextRequestAt = new Map<string, number>()

const sleep = (milliseconds: number, signal: AbortSignal): Promise<void> => {
  let timer: ReturnType<typeof setTimeout>
  const elapsed = new Promise<void>(
    resolve =>
      (timer = setTimeout(resolve, Math.min(milliseconds, LONGEST_TIMER_MS)))
  )
  return cancellable(elapsed, signal, () => clearTimeout(timer))
}

const holdBack = (origin: string, milliseconds: number): void =>
  void nextRequestAt.set(
    origin,
    Math.max(nextRequestAt.get(origin) ?? 0, Date.now() + milliseconds)
  )

const takeTurn = async (origin: string, signal: AbortSignal): Promise<void> => {
  const waitMs = (): number => (nextRequestAt.get(origin) ?? 0) - Date.now()
  while (waitMs() > 0) await sleep(waitMs(), signal)
  holdBack(origin, 1000 / REQUESTS_PER_SECOND)
}

const askedWaitMs = (error: unknown): number | null =>
  error instanceof ServerFault
    ? (error.retryAfterMs ?? (error.status === 429 ? UNSTATED_WAIT_MS : null))
    : null

/** The server answered, and did not ask to be tried later. */
export const isTileFault = (error: unknown): boolean =>
  error instanceof ServerFault
    ? askedWaitMs(error) === null && error.status !== 503
    : error instanceof UserError &&
      error.key === 'offline.reason.serviceException'

export const skippingFaults =
  (fetchTile: FetchTile): FetchTile =>
  (tile, signal) =>
    fetchTile(tile, signal).catch((error: unknown) => {
      if (!isTileFault(error)) throw error
      return { bytes: null, freshMs: 0 }
    })

/** Spaces requests, waits as long as the server asks, and tries a failed one a few more times. */
export const politeFetch =
  (
    fetchTile: FetchTile,
    origin: string,
    signal: AbortSignal,
    onAskedToWait: (until: number) => void
  ): FetchTile =>
  async tile => {
    for (let attempt = 1; ; attempt++) {
      await takeTurn(origin, signal)
      try {
        return await fetchTile(tile, signal)
      } catch (error) {
        throwIfCancelled(signal)
        const waitMs = askedWaitMs(error)
        if (waitMs !== null) {
          holdBack(origin, waitMs)
          onAskedToWait(Date.now() + waitMs)
        }
        if (isRefusal(error) || attempt === ATTEMPTS) throw error
        holdBack(origin, FIRST_BACKOFF_MS * 2 ** (attempt - 1))
      }
    }
  }
