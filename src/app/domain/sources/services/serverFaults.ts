import { Cancelled, UserError } from '/errors/UserError'
import { utf8Text } from '/geo/files/utf8Text'
import { plainText } from '/geo/tiles/tileMetadata'
import type { HttpResponse } from '/libs/http/types'
import { errorText } from '/locales/translate'

/** An answer with an error status. */
export class ServerFault extends UserError {
  constructor(
    readonly status: number,
    /** How long the server asks to be left alone, if it says. */
    readonly retryAfterMs: number | null
  ) {
    super(
      status === 401 || status === 403
        ? 'offline.reason.refused'
        : 'offline.reason.status',
      { status }
    )
  }
}

export const isRefusal = (error: unknown): boolean =>
  error instanceof UserError && error.key === 'offline.reason.refused'

/** No answer came, which is what having no signal looks like. */
export const isSilence = (error: unknown): boolean =>
  error instanceof UserError &&
  /^offline\.reason\.(unreachable|timedOut)/.test(error.key)

/** `Retry-After` is a number of seconds or a date. */
const retryAfterMs = (text: string | null): number | null => {
  if (!text) return null
  const wait = /^\d+$/.test(text.trim())
    ? Number(text) * 1000
    : Date.parse(text) - Date.now()
  return Number.isNaN(wait) ? null : Math.max(0, wait)
}

/** A WMS reports its errors with status 200. */
const serviceException = (bytes: Uint8Array): string | undefined =>
  /<(?:\w+:)?ServiceException(?:\s[^>]*)?>(?:\s*<!\[CDATA\[)?([^<\]]*)/.exec(
    utf8Text(bytes.subarray(0, 2000))
  )?.[1]

export const bodyOf = ({ status, header, bytes }: HttpResponse): Uint8Array => {
  if (status < 200 || status > 299)
    throw new ServerFault(status, retryAfterMs(header('retry-after')))
  const exception = /xml/.test(header('content-type') ?? '')
    ? serviceException(bytes)
    : undefined
  if (exception !== undefined) {
    throw new UserError('offline.reason.serviceException', {
      text: plainText(exception).slice(0, 200)
    })
  }
  return bytes
}

/** Puts the source's name in front of the reason. */
export const namingSource =
  (name: string) =>
  (error: unknown): never => {
    if (error instanceof Cancelled) throw error
    throw new UserError('offline.sourceFailed', {
      name,
      reason: errorText(error)
    })
  }
