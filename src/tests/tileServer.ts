import { readFileSync } from 'node:fs'
import type { IncomingHttpHeaders } from 'node:http'
import { gzipSync } from 'node:zlib'

import { PNG } from 'pngjs'

import { type Handler, LoopbackServer } from './loopbackServer'

export const COLORS = {
  xyz: '#d000d0',
  heavy: '#00c8c8',
  north: '#ff8000',
  south: '#4000ff'
}
export const HEAVY_TILE_BYTES = 200_000

const pictures = new Map<string, Buffer>()

const picture = (color: string): Buffer => {
  if (!pictures.has(color)) {
    const image = new PNG({ width: 16, height: 16 })
    image.data.fill(Buffer.from(`${color.slice(1)}ff`, 'hex'))
    pictures.set(color, PNG.sync.write(image))
  }
  return pictures.get(color)!
}

const field = (number: number, bytes: number[]) => [
  (number << 3) | 2,
  bytes.length,
  ...bytes
]

/** One layer, `plots`, with a polygon over the whole tile. */
const SQUARE = [9, 0, 0, 26, 0x80, 0x40, 0, 0, 0x80, 0x40, 0xff, 0x3f, 0, 15]
const VECTOR_TILE = Buffer.from(
  field(3, [
    0x78,
    2,
    ...field(1, [...Buffer.from('plots')]),
    ...field(2, [0x18, 3, ...field(4, SQUARE)]),
    0x28,
    0x80,
    0x20
  ])
)

const documents = (origin: string): Record<string, object> => ({
  '/tiles.json': {
    name: 'Plots',
    attribution: '<a href="https://example.org">&copy; Plot makers</a>',
    tiles: [`${origin}/vector/{z}/{x}/{y}.pbf`],
    maxzoom: 12,
    bounds: [9, 49, 11, 51],
    vector_layers: [{ id: 'plots' }]
  },
  '/heavy.json': {
    name: 'Heavy',
    tiles: ['heavy/{z}/{x}/{y}.png'],
    maxzoom: 13,
    bounds: [10, 50, 10.1, 50.07]
  },
  '/VectorTileServer': {
    name: 'Hosted plots',
    copyrightText: 'County',
    tiles: ['tile/{z}/{y}/{x}.pbf'],
    defaultStyles: 'resources/styles',
    maxLOD: 15,
    tileInfo: { spatialReference: { wkid: 102100, latestWkid: 3857 } },
    fullExtent: {
      xmin: 1001875.417,
      ymin: 6274861.394,
      xmax: 1224514.399,
      ymax: 6621293.723
    }
  },
  '/VectorTileServer/resources/styles/root.json': {
    layers: [{ id: 'ground' }, { id: 'a', 'source-layer': 'plots' }]
  }
})

const tileFor = (path: string): Buffer | undefined => {
  const [, kind, z, , y] =
    /^\/(\w+)(?:\/tile)?\/(\d+)\/(\d+)\/(\d+)\.\w+$/.exec(path) ?? []
  if (kind === 'xyz') return picture(COLORS.xyz)
  if (kind === 'heavy')
    return Buffer.concat([picture(COLORS.heavy)], HEAVY_TILE_BYTES)
  if (kind === 'tms')
    return picture(
      Number(y) >= 2 ** Number(z) / 2 ? COLORS.north : COLORS.south
    )
  if (kind === 'vector') return gzipSync(VECTOR_TILE)
  if (kind === 'VectorTileServer') return VECTOR_TILE
  return kind === 'portal'
    ? Buffer.from('<html>Sign in to the hotel network</html>')
    : undefined
}

export interface SeenRequest {
  path: string
  headers: IncomingHttpHeaders
  at: number
}

/** Serves tiles of every kind, and on demand stalls, fails or refuses. */
export class TileServer extends LoopbackServer {
  requests: SeenRequest[] = []
  /** Gives a status to answer with, `stall` for no answer, or nothing to work as usual. */
  fault: (request: SeenRequest) => number | 'stall' | undefined = () =>
    undefined
  headers: Record<string, string> = {}
  /** Paths on disk by their address. They are served in ranges. */
  files: Record<string, string> = {}

  protected override handle: Handler = (request, response) => {
    const answer = (status: number, body?: Buffer | string, headers = {}) =>
      void response
        .writeHead(status, {
          'access-control-allow-origin': '*',
          'access-control-allow-headers':
            request.headers['access-control-request-headers'] ?? '',
          'access-control-expose-headers': '*',
          ...this.headers,
          ...headers
        })
        .end(body)
    if (request.method === 'OPTIONS') return answer(204)

    const { pathname: path, searchParams } = new URL(request.url!, this.url)
    const seen = { path, headers: request.headers, at: Date.now() }
    this.requests.push(seen)
    const fault = this.fault(seen)
    if (fault === 'stall') return
    if (fault) return answer(fault)

    // /moved/xyz/1/0/0.png?to=ORIGIN
    if (path.startsWith('/moved/'))
      return answer(302, '', {
        location: (searchParams.get('to') ?? '') + path.slice(6)
      })
    if (this.files[path]) {
      const [from, to] = request.headers.range!.slice(6).split('-').map(Number)
      return answer(206, readFileSync(this.files[path]).subarray(from, to! + 1))
    }
    const document = documents(this.url)[path]
    const body = document ? JSON.stringify(document) : tileFor(path)
    answer(body ? 200 : 404, body)
  }
}
