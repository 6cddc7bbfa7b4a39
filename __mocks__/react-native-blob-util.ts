import { readFileSync, writeFileSync } from 'node:fs'

const FILE = 'ReactNativeBlobUtil-file://'

// Real requests, behind the library's interface.
const config = ({
  followRedirect,
  path
}: {
  followRedirect: boolean
  path?: string
}) => ({
  fetch: (
    method: string,
    url: string,
    allHeaders: Record<string, string>,
    body?: string
  ) => {
    const { 'RNFB-Response': encoding, ...headers } = allHeaders
    const request = new AbortController()
    let onProgress: (received: number, total: number) => void = () => undefined

    const task = fetch(url, {
      method,
      headers,
      body: body?.startsWith(FILE)
        ? readFileSync(body.slice(FILE.length))
        : body,
      signal: request.signal,
      redirect: followRedirect ? 'follow' : 'manual'
    }).then(async response => {
      onProgress(0, Number(response.headers.get('content-length') ?? -1))
      const bytes = Buffer.from(await response.arrayBuffer())
      if (path) writeFileSync(path, bytes)
      return {
        data: path ?? bytes.toString(encoding as 'base64'),
        info: () => ({
          status: response.status,
          headers: Object.fromEntries(response.headers)
        })
      }
    })
    return Object.assign(task, {
      progress: (listener: typeof onProgress) => void (onProgress = listener),
      cancel: () => request.abort()
    })
  }
})

export default { config, wrap: (path: string) => FILE + path }
