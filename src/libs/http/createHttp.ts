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
const MAX_FILE_BYTES = 2e9
const DEFAULT_TIMEOUT_MS = 20_000

export const isRedirect = (status: number): boolean =>
  [301, 302, 303, 307, 308].includes(status)

const exchange = async (
  transport: Transport,
  url: string,
  { secret, range, method = 'GET', body, toPath, refuseRedirects }: HttpOptions,
  request: Pick<HopRequest, 'signal' | 'onSize' | 'timeoutMs'>
): Promise<HttpResponse> => {
  const { origin } = new URL(url)
  const hasSecret = secret?.origin === origin
  const mayRedirect = method === 'GET' && !refuseRedirects
  const headers = {
    ...(range && {
      Range:
        range.offset < 0
          ? `bytes=${range.offset}`
          : `bytes=${range.offset}-${range.offset + range.length - 1}`
    }),
    ...(body && {
      'Content-Type':
        'json' in body ? 'application/json' : 'application/octet-stream'
    }),
    ...(hasSecret && { [secret.name]: secret.value })
  }
  for (let hops = 0, address = url; hops <= MAX_REDIRECTS; hops++) {
    const answer = await transport(address, {
      ...request,
      method,
      body,
      toPath,
      headers,
      follow: mayRedirect && !hasSecret,
      findTarget: mayRedirect
    })
    if ('status' in answer) return answer
    const target =
      answer.redirectsTo === null ? null : new URL(answer.redirectsTo, address)
    if (target?.origin !== origin || !mayRedirect) break
    address = target.href
  }
  throw new UserError('offline.reason.redirects')
}

type NoAnswer =
  'offline.reason.unreachable' | 'offline.reason.unreachableOrBlocked'

const tooLarge = ({ toPath, range }: HttpOptions): UserError => {
  if (toPath) return new UserError('services.tooLargeFile')
  return new UserError(
    range ? 'offline.reason.noRanges' : 'offline.reason.tooLarge'
  )
}

const sender =
  (transport: Transport, noAnswer: NoAnswer): Http['send'] =>
  async (url, options = {}) => {
    const { toPath, onProgress, timeoutMs = DEFAULT_TIMEOUT_MS } = options
    throwIfCancelled(options.signal)
    const request = new AbortController()
    let stoppedBy: Error | undefined
    const stop = (error: Error): void => {
      stoppedBy ??= error
      request.abort()
    }
    const cancel = (): void => stop(new Cancelled())
    const timeOut = (): void => stop(new UserError('offline.reason.timedOut'))
    let timer = setTimeout(timeOut, timeoutMs)
    const onSize = (received: number, total: number): void => {
      const limit = toPath ? MAX_FILE_BYTES : MAX_RESPONSE_BYTES
      if (Math.max(received, total) > limit) stop(tooLarge(options))
      // A compressed answer outgrows its stated length.
      if (total > 0) onProgress?.(Math.min(1, received / total))
      if (!toPath || request.signal.aborted) return
      clearTimeout(timer)
      timer = setTimeout(timeOut, timeoutMs)
    }
    options.signal?.addEventListener('abort', cancel)
    try {
      const { signal } = request
      return await cancellable(
        exchange(transport, url, options, { signal, onSize, timeoutMs }),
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

export const createHttp = (transport: Transport, noAnswer: NoAnswer): Http => {
  const send = sender(transport, noAnswer)
  return { send, get: send }
}
