/** A header that is sent to `origin` and nowhere else. */
export interface SecretHeader {
  origin: string
  name: string
  value: string
}

export interface HttpOptions {
  secret?: SecretHeader | null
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
   */
  get: (url: string, options?: HttpOptions) => Promise<HttpResponse>
}

export interface HopRequest {
  headers: Record<string, string>
  follow: boolean
  signal: AbortSignal
  /** Called with the body's size so far, or in all. May abort `signal`. */
  onSize: (bytes: number) => void
}

/** What a platform supplies. When `follow` is off, a redirect gives its target, or null if that is hidden. */
export type Transport = (
  url: string,
  request: HopRequest
) => Promise<HttpResponse | { redirectsTo: string | null }>
