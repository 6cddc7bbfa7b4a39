import { toByteArray } from 'base64-js'
import BlobUtil from 'react-native-blob-util'

import { createHttp, isRedirect } from './createHttp'
import type { Transport } from './types'

/** React Native's own `fetch` follows every redirect, and takes the headers along. */
const transport: Transport = async (
  url,
  { headers, follow, signal, onSize }
) => {
  const task = BlobUtil.config({ followRedirect: follow }).fetch('GET', url, {
    'User-Agent': 'GIS Map',
    ...headers,
    'RNFB-Response': 'base64'
  })
  void task.progress((received, total) =>
    onSize(Math.max(Number(received), Number(total)))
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
        bytes: toByteArray(response.data as string)
      }
}

export const http = createHttp(transport, 'offline.reason.unreachable')
