// Real requests, behind the library's interface.
const config = ({ followRedirect }: { followRedirect: boolean }) => ({
  fetch: (method: string, url: string, allHeaders: Record<string, string>) => {
    const { 'RNFB-Response': encoding, ...headers } = allHeaders
    const request = new AbortController()
    let onProgress: (received: number, total: number) => void = () => undefined

    const task = fetch(url, {
      method,
      headers,
      signal: request.signal,
      redirect: followRedirect ? 'follow' : 'manual'
    }).then(async response => {
      onProgress(0, Number(response.headers.get('content-length') ?? -1))
      return {
        data: Buffer.from(await response.arrayBuffer()).toString(
          encoding as 'base64'
        ),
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

export default { config }
