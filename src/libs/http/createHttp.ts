import { Cancelled, UserError } from '/errors/UserError'
import { cancellable, throwIfCancelled } from '/libs/async/cancellable'

import type {
  HopRequest,
  Http,
  HttpOptions,
  HttpResponse,
  Transport
} from './types'

const MAX_REDIRECTS = 5
const MAX_RESPONSE_BYTES = 32e6
const DEFAULT_TIMEOUT_MS = 20_000

export const isRedirect = (status: number): boolean =>
  [301, 302, 303, 307, 308].includes(status)

const exchange = async (
  transport: Transport,
  url: string,
  { secret, range }: HttpOptions,
  request: Pick<HopRequest, 'signal' | 'onSize'>
): Promise<HttpResponse> => {
  const { origin } = new URL(url)
  const hasSecret = secret?.origin === origin
  const headers = {
    ...(range && {
      Range: `bytes=${range.offset}-${range.offset + range.length - 1}`
    }),
    ...(hasSecret && { [secret.name]: secret.value })
  }
  for (let hops = 0, address = url; hops <= MAX_REDIRECTS; hops++) {
    const answer = await transport(address, {
      ...request,
      headers,
      follow: !hasSecret
    })
    if ('status' in answer) return answer
    const target =
      answer.redirectsTo === null ? null : new URL(answer.redirectsTo, address)
    if (target?.origin !== origin) break
    address = target.href
  }
  throw new UserError('offline.reason.redirects')
}

export const createHttp = (
  transport: Transport,
  noAnswer: 'offline.reason.unreachable' | 'offline.reason.unreachableOrBlocked'
): Http => ({
  get: async (url, options = {}) => {
    throwIfCancelled(options.signal)
    const request = new AbortController()
    let stoppedBy: Error | undefined
    const stop = (error: Error): void => {
      stoppedBy ??= error
      request.abort()
    }
    const cancel = (): void => stop(new Cancelled())
    const onSize = (bytes: number): void => {
      if (bytes <= MAX_RESPONSE_BYTES) return
      stop(
        new UserError(
          options.range ? 'offline.reason.noRanges' : 'offline.reason.tooLarge'
        )
      )
    }
    const timer = setTimeout(
      () => stop(new UserError('offline.reason.timedOut')),
      options.timeoutMs ?? DEFAULT_TIMEOUT_MS
    )
    options.signal?.addEventListener('abort', cancel)
    try {
      const { signal } = request
      return await cancellable(
        exchange(transport, url, options, { signal, onSize }),
        signal
      )
    } catch (error) {
      throw (
        stoppedBy ??
        (error instanceof UserError ? error : new UserError(noAnswer))
      )
    } finally {
      clearTimeout(timer)
      options.signal?.removeEventListener('abort', cancel)
    }
  }
})
