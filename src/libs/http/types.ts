/** A header that is sent to `origin` and nowhere else. */
export interface SecretHeader {
  origin: string
  name: string
  value: string
}

/** A value to send as JSON, or one of the app's files. */
export type HttpBody = { json: unknown } | { path: string }

export interface HttpOptions {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE'
  body?: HttpBody
  /** Makes any redirect an error, as it always is for a method other than GET. */
  refuseRedirects?: boolean
  /**
   * Streams the answer to this file, up to 2 GB, and leaves `bytes` empty unless the status is an
   * error. The timeout then counts from the last bytes that came.
   */
  toPath?: string
  onProgress?: (fraction: number) => void
  secret?: SecretHeader | null
  /** A negative offset asks for the file's last bytes. */
  range?: { offset: number; length: number }
  /** The request then rejects with `Cancelled`. */
  signal?: AbortSignal
  timeoutMs?: number
}

export interface HttpResponse {
  status: number
  /** By its lower-case name. A browser sees only the headers that the server exposes. */
  header: (name: string) => string | null
  bytes: Uint8Array
}

export interface Http {
  /**
   * Resolves with any status, and throws a `UserError` when there is no answer or a huge one.
   * A request that carries a secret is refused if the server redirects it to another origin.
   * Only a GET follows redirects.
   */
  send: (url: string, options?: HttpOptions) => Promise<HttpResponse>
  get: (
    url: string,
    options?: Omit<HttpOptions, 'method' | 'body'>
  ) => Promise<HttpResponse>
}

export interface HopRequest extends Pick<HttpOptions, 'body' | 'toPath'> {
  method: NonNullable<HttpOptions['method']>
  timeoutMs: number
  headers: Record<string, string>
  follow: boolean
  /** Off, a redirect's target is of no interest. */
  findTarget: boolean
  signal: AbortSignal
  /** Called with the body's size so far, and in all if that is known. May abort `signal`. */
  onSize: (received: number, total: number) => void
}

/** What a platform supplies. When `follow` is off, a redirect gives its target, or null if that is hidden. */
export type Transport = (
  url: string,
  request: HopRequest
) => Promise<HttpResponse | { redirectsTo: string | null }>
