import { createHttp, isRedirect } from './createHttp'
import type { Transport } from './types'

// The tile cache decides what is fresh, and a check of a server must reach it.
const OPTIONS = { cache: 'no-cache', credentials: 'omit' } as const

/** A browser hides where a redirect leads, so a request without the secret finds out. */
const findRedirect = async (
  url: string,
  signal: AbortSignal
): Promise<string | null> => {
  const response = await fetch(url, { ...OPTIONS, signal }).catch(() => null)
  await response?.body?.cancel()
  return response?.redirected ? response.url : null
}

const transport: Transport = async (
  url,
  { headers, follow, signal, onSize }
) => {
  const response = await fetch(url, {
    ...OPTIONS,
    headers,
    signal,
    redirect: follow ? 'follow' : 'manual'
  })
  if (response.type === 'opaqueredirect' || isRedirect(response.status)) {
    return { redirectsTo: await findRedirect(url, signal) }
  }

  onSize(Number(response.headers.get('content-length')))
  let size = 0
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, output) => {
      onSize((size += chunk.length))
      output.enqueue(chunk)
    }
  })
  return {
    status: response.status,
    header: name => response.headers.get(name),
    bytes: new Uint8Array(
      await new Response(response.body?.pipeThrough(counter)).arrayBuffer()
    )
  }
}

export const http = createHttp(transport, 'offline.reason.unreachableOrBlocked')
