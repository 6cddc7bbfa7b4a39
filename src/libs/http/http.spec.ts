import { LoopbackServer } from '/tests/loopbackServer'
import { TileServer } from '/tests/tileServer'

import { http as phoneHttp } from './index.native'
import { http as browserHttp } from './index.web'

it('escapes what iOS refuses in an address, and nothing twice', async () => {
  const server = await new LoopbackServer((request, response) => {
    response.end(request.url)
  }).start()

  const { bytes } = await phoneHttp.get(`${server.url}/a%20b?l=x|y&f={"n":[1]}`)
  await server.stop()

  expect(Buffer.from(bytes).toString()).toBe(
    '/a%20b?l=x%7Cy&f=%7B%22n%22:%5B1%5D%7D'
  )
})

describe.each([
  ['phone', phoneHttp],
  ['browser', browserHttp]
])('the %s adapter', (_, http) => {
  const [own, other] = [new TileServer(), new TileServer()]
  const secret = () => ({ origin: own.url, name: 'X-Key', value: 'sesame' })
  const keysSeenBy = (server: TileServer) =>
    server.requests.map(request => request.headers['x-key'])

  beforeAll(() => Promise.all([own.start(), other.start()]))
  afterAll(() => Promise.all([own.stop(), other.stop()]))
  beforeEach(() => {
    for (const server of [own, other])
      Object.assign(server, { requests: [], fault: () => undefined })
  })

  it('sends a secret to its own origin and to no other', async () => {
    await http.get(`${own.url}/xyz/0/0/0.png`, { secret: secret() })
    await http.get(`${other.url}/xyz/0/0/0.png`, { secret: secret() })

    expect([keysSeenBy(own), keysSeenBy(other)]).toEqual([
      ['sesame'],
      [undefined]
    ])
  })

  it('keeps a secret over a redirect within its origin', async () => {
    own.fault = ({ path, headers }) =>
      path.startsWith('/xyz') && !headers['x-key'] ? 401 : undefined

    expect(
      (await http.get(`${own.url}/moved/xyz/0/0/0.png`, { secret: secret() }))
        .status
    ).toBe(200)
  })

  it('follows a redirect to another origin only when it carries no secret', async () => {
    const url = `${own.url}/moved/xyz/0/0/0.png?to=${other.url}`

    await expect(http.get(url, { secret: secret() })).rejects.toThrow(
      'offline.reason.redirects'
    )
    expect((await http.get(url)).status).toBe(200)
    expect(keysSeenBy(other)).not.toContain('sesame')
  })

  it('follows no redirect when told not to, nor for a request that sends something', async () => {
    const url = `${own.url}/moved/xyz/0/0/0.png`

    for (const options of [
      { refuseRedirects: true },
      { method: 'POST', body: { json: {} } } as const
    ])
      await expect(http.send(url, options)).rejects.toThrow(
        'offline.reason.redirects'
      )
    expect(own.requests).toHaveLength(2)
  })

  it('tells a stalled server, a cancel and a closed port apart', async () => {
    own.fault = () => 'stall'
    const stop = new AbortController()
    const cancelled = http
      .get(own.url, { signal: stop.signal })
      .catch(error => error.name)
    stop.abort()
    const closed = await new TileServer().start()
    await closed.stop()

    expect(await cancelled).toBe('Cancelled')
    await expect(http.get(own.url, { timeoutMs: 50 })).rejects.toThrow(
      'offline.reason.timedOut'
    )
    await expect(http.get(closed.url)).rejects.toThrow(
      'offline.reason.unreachable'
    )
  })

  it('gives up on a server that answers a range with a whole large file', async () => {
    const large = await new LoopbackServer((_request, response) => {
      response.writeHead(200, { 'content-length': 5e9 }).write('PMTiles')
    }).start()

    await expect(
      http.get(large.url, { range: { offset: 0, length: 8 } })
    ).rejects.toThrow('offline.reason.noRanges')
    await large.stop()
  })
})
