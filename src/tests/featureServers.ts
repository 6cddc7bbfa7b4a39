import type { IncomingMessage, ServerResponse } from 'node:http'

import { LoopbackServer } from './loopbackServer'
import { requireOutsideJest } from './outsideJest'

/** A grid of points near (10, 50), fifty to a row. */
export const hydrants = (count: number, name = 'Hydrant') =>
  Array.from({ length: count }, (_, index) => ({
    type: 'Feature',
    geometry: {
      type: 'Point',
      coordinates: [
        10 + (index % 50) / 1000,
        50 + Math.floor(index / 50) / 1000
      ]
    },
    properties: {
      id: index + 1,
      name: `${name} ${index + 1}`,
      checked: '2026-07-01T12:30:00.000Z'
    }
  }))

export const koopLayer = (name: string, features: object[], metadata = {}) => ({
  type: 'FeatureCollection',
  features,
  metadata: { name, idField: 'id', maxRecordCount: 1000, ...metadata }
})

/** Koop's feature server at `/FeatureServer`. It also serves `documents`, by their path. */
export class FeatureServer extends LoopbackServer {
  layers: ReturnType<typeof koopLayer>[] = []
  documents: Record<
    string,
    (query: URLSearchParams) => string | Uint8Array | number
  > = {}
  requests: URL[] = []
  /** When set, requests must carry it as `X-Key`. */
  key: string | null = null
  allowsBrowsers = true

  protected override handle = (
    request: IncomingMessage,
    response: ServerResponse
  ) => {
    const url = new URL(request.url!, this.url)
    const cors = {
      'access-control-allow-origin': '*',
      'access-control-allow-headers': '*'
    }
    const answer = (status: number, body?: string | Uint8Array) =>
      void response.writeHead(status, this.allowsBrowsers ? cors : {}).end(body)
    if (request.method === 'OPTIONS') return answer(204)
    this.requests.push(url)
    if (this.key && request.headers['x-key'] !== this.key) return answer(401)

    const document = this.documents[url.pathname]?.(url.searchParams)
    if (document !== undefined)
      return typeof document === 'number'
        ? answer(document)
        : answer(200, document)
    const [found, layer, query] =
      /^\/FeatureServer(?:\/(\d+)(\/query)?)?$/.exec(url.pathname) ?? []
    if (!found) return answer(404)

    const koop = requireOutsideJest('@koopjs/featureserver')
    const route = layer
      ? query
        ? koop.query
        : koop.layerInfo
      : koop.serverInfo
    const reply = {
      status: () => reply,
      json: (value: object) => answer(200, JSON.stringify(value))
    }
    const data = JSON.parse(
      JSON.stringify(
        layer ? this.layers[Number(layer)] : { layers: this.layers }
      )
    )
    route(
      {
        query: Object.fromEntries(url.searchParams),
        body: {},
        params: { layer }
      },
      reply,
      data
    )
  }
}
