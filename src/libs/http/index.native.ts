import { toByteArray } from 'base64-js'
import BlobUtil from 'react-native-blob-util'

import { throwIfCancelled } from '/libs/async/cancellable'
import { files } from '/libs/files'
import { nativePath, vacateNativePath } from '/libs/files/nativePath'

import { createHttp, isRedirect } from './createHttp'
import type { HttpBody, Transport } from './types'

const MAX_ERROR_BYTES = 64_000

const payload = (body: HttpBody): string =>
  'json' in body
    ? JSON.stringify(body.json)
    : BlobUtil.wrap(nativePath(body.path))

/** The library escapes nothing, and iOS 16 refuses an address with a `|`, a brace or a space in it. */
const strictUrl = (url: string): string =>
  url.replace(/(\/\/[^/?#]*)(.*)/s, (_, host: string, rest: string) =>
    host.concat(rest.replace(/[^\w!#$%&'()*+,./:;=?@~-]+/g, encodeURIComponent))
  )

/** The library saves an answer whatever its status. */
const savedError = async (
  path: string,
  status: number
): Promise<Uint8Array> => {
  if (status < 300) return new Uint8Array()
  const bytes = await files.read(path, { offset: 0, length: MAX_ERROR_BYTES })
  await files.remove(path)
  return bytes
}

/** React Native's own `fetch` follows every redirect, and takes the headers along. */
const transport: Transport = async (
  url,
  { method, body, toPath, timeoutMs, headers, follow, signal, onSize }
) => {
  const saving = toPath && { path: await vacateNativePath(toPath) }
  throwIfCancelled(signal)
  // Its own timeout is a minute unless set. Ours must come first, to give the reason.
  const task = BlobUtil.config({
    followRedirect: follow,
    timeout: timeoutMs * 2,
    ...saving
  }).fetch(
    method,
    strictUrl(url),
    {
      'User-Agent': 'GIS Map',
      // As browsers do. iOS would accept a range of the compressed file.
      ...(headers.Range && { 'Accept-Encoding': 'identity' }),
      ...headers,
      'RNFB-Response': 'base64'
    },
    body && payload(body)
  )
  void task.progress((received, total) =>
    onSize(Number(received), Number(total))
  )
  signal.addEventListener('abort', () => void task.cancel())

  const response = await task
  const info = response.info()
  const answered = Object.entries(info.headers as Record<string, string>)
  const header = (name: string): string | null =>
    answered.find(([key]) => key.toLowerCase() === name)?.[1] ?? null
  return isRedirect(info.status)
    ? { redirectsTo: header('location') }
    : {
        status: info.status,
        header,
        bytes: toPath
          ? await savedError(toPath, info.status)
          : toByteArray(response.data as string)
      }
}

export const http = createHttp(transport, 'offline.reason.unreachable')
