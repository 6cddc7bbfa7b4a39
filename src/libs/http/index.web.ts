import { readBlob, writeBlob } from '/libs/files/webFiles'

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
  { method, body, toPath, headers, follow, findTarget, signal, onSize }
) => {
  const response = await fetch(url, {
    ...OPTIONS,
    method,
    body:
      body &&
      ('json' in body ? JSON.stringify(body.json) : await readBlob(body.path)),
    headers,
    signal,
    redirect: follow ? 'follow' : 'manual'
  })
  if (response.type === 'opaqueredirect' || isRedirect(response.status)) {
    return { redirectsTo: findTarget ? await findRedirect(url, signal) : null }
  }

  const total = Number(response.headers.get('content-length'))
  onSize(0, total)
  let size = 0
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, output) => {
      onSize((size += chunk.length), total)
      output.enqueue(chunk)
    }
  })
  const stream = response.body?.pipeThrough(counter)
  const isSaved = toPath && response.ok
  if (isSaved) await writeBlob(toPath, stream ?? new Blob())
  return {
    status: response.status,
    header: name => response.headers.get(name),
    bytes: isSaved
      ? new Uint8Array()
      : new Uint8Array(await new Response(stream).arrayBuffer())
  }
}

export const http = createHttp(transport, 'offline.reason.unreachableOrBlocked')
