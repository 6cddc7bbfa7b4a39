import { z } from 'zod'

import type { Discover } from '/app/domain/sources/models/UrlSource'
import { hostOf, resolveTemplate } from '/app/domain/sources/services/address'
import { ServerFault } from '/app/domain/sources/services/serverFaults'
import { UserError } from '/errors/UserError'
import { lonLatAtMetres } from '/geo/tiles/grid'
import { plainText, tileSizeFor, validBounds } from '/geo/tiles/tileMetadata'
import { MAX_TILE_ZOOM } from '/geo/tiles/TileSet'

import { fetchJson } from './fetchJson'
import { USUAL_MAX_ZOOM } from './tileService'

const MERCATOR_IDS = [102100, 3857]
/** Esri's codes for a bad and for a missing token. */
const TOKEN_CODES = [498, 499]

const level = z.int().min(0).max(MAX_TILE_ZOOM)
const errorSchema = z.object({ error: z.object({ code: z.int() }) })
const serviceSchema = z.object({
  name: z.string().catch(''),
  copyrightText: z.string().catch(''),
  tiles: z.tuple([z.string()], z.string()),
  defaultStyles: z.string().catch('resources/styles'),
  minLOD: level.catch(0),
  maxLOD: level.catch(USUAL_MAX_ZOOM.vector),
  tileInfo: z.object({ spatialReference: z.object({ wkid: z.int() }) }),
  fullExtent: z
    .object({
      xmin: z.number(),
      ymin: z.number(),
      xmax: z.number(),
      ymax: z.number()
    })
    .nullable()
    .catch(null)
})
const styleSchema = z
  .object({
    layers: z.array(z.object({ 'source-layer': z.string().optional() }))
  })
  .catch({ layers: [] })

/** An ArcGIS VectorTileServer. Its style gives only the layers' names, since it needs the server's own fonts and icons. */
export const discoverVectorTileServer: Discover = async request => {
  const { origin, pathname, search } = new URL(request.address)
  const base = `${origin}${pathname.replace(/\/?$/, '/')}`
  const kept = search
    .slice(1)
    .split('&')
    .filter(pair => pair && !pair.startsWith('f='))
  const withToken = (address: string): string =>
    kept.length > 0 && address.startsWith(`${origin}/`)
      ? `${address}?${kept.join('&')}`
      : address

  const answer = await fetchJson(
    `${base.slice(0, -1)}?${[...kept, 'f=json'].join('&')}`,
    request
  )
  // These servers report errors with status 200.
  const code = errorSchema.safeParse(answer).data?.error.code
  if (code) throw new ServerFault(TOKEN_CODES.includes(code) ? 401 : code, null)
  const { data: service } = serviceSchema.safeParse(answer)
  if (!service) throw new UserError('offline.reason.notTileServer')
  if (!MERCATOR_IDS.includes(service.tileInfo.spatialReference.wkid))
    throw new UserError('offline.reason.notMercator')

  const styleAddress = resolveTemplate(
    `${service.defaultStyles.replace(/\/$/, '')}/root.json`,
    base
  )
  const style = styleSchema.parse(
    await fetchJson(withToken(styleAddress), request)
  )
  const extent = service.fullExtent
  return [
    {
      name: service.name || hostOf(base),
      tiles: {
        content: 'vector',
        template: withToken(resolveTemplate(service.tiles[0], base)),
        tileSize: tileSizeFor('vector'),
        minZoom: Math.min(service.minLOD, service.maxLOD),
        maxZoom: service.maxLOD,
        bounds:
          extent &&
          validBounds([
            ...lonLatAtMetres(extent.xmin, extent.ymin),
            ...lonLatAtMetres(extent.xmax, extent.ymax)
          ]),
        attribution: plainText(service.copyrightText),
        vectorLayers: [
          ...new Set(style.layers.flatMap(layer => layer['source-layer'] ?? []))
        ]
      }
    }
  ]
}
