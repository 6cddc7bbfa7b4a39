import { z } from 'zod'

import type {
  Discover,
  Offer,
  UrlRequest
} from '/app/domain/sources/models/UrlSource'
import {
  hostOf,
  isTemplate,
  resolveTemplate
} from '/app/domain/sources/services/address'
import { UserError } from '/errors/UserError'
import { tileMetadataSchema, tileSizeFor } from '/geo/tiles/tileMetadata'
import type { TileSet } from '/geo/tiles/TileSet'

import { fetchJson } from './fetchJson'

type Content = TileSet['content']

export const USUAL_MAX_ZOOM = { raster: 19, vector: 14 }

const tileJsonSchema = tileMetadataSchema.extend({
  tiles: z.tuple([z.string()], z.string()),
  scheme: z.string().catch('xyz')
})

const bareTiles = (
  template: string,
  content: Content,
  maxZoom = USUAL_MAX_ZOOM[content]
): TileSet => {
  const unknown = /{(?!z}|x}|-?y})[^}]*}/.exec(template)?.[0]
  if (unknown)
    throw new UserError('offline.reason.placeholder', { placeholder: unknown })
  if (!template.includes('{x}') || !/{-?y}/.test(template))
    throw new UserError('offline.reason.notTemplate')
  return {
    content,
    template,
    tileSize: tileSizeFor(content),
    minZoom: 0,
    maxZoom,
    bounds: null,
    attribution: '',
    vectorLayers: []
  }
}

const fromTileJson = async (
  request: UrlRequest,
  expected: Content
): Promise<Offer> => {
  const { data } = tileJsonSchema.safeParse(
    await fetchJson(request.address, request)
  )
  if (!data) throw new UserError('offline.reason.notTemplate')

  const link = resolveTemplate(data.tiles[0], request.address)
  const content = /\.(png|jpe?g|webp)(\?|$)/i.test(link)
    ? 'raster'
    : data.vector_layers.length > 0
      ? 'vector'
      : expected
  const tiles = bareTiles(
    data.scheme === 'tms' ? link.replace('{y}', '{-y}') : link,
    content,
    data.maxzoom ?? undefined
  )
  return {
    name: data.name || hostOf(request.address),
    tiles: {
      ...tiles,
      minZoom: Math.min(data.minzoom ?? 0, tiles.maxZoom),
      bounds: data.bounds,
      attribution: data.attribution,
      vectorLayers: data.vector_layers
    }
  }
}

/** XYZ, TMS and vector tiles, from a template or from TileJSON. */
export const discoverTiles =
  (content: Content): Discover =>
  async request => [
    isTemplate(request.address)
      ? {
          name: hostOf(request.address),
          tiles: bareTiles(request.address, content, request.maxZoom)
        }
      : await fromTileJson(request, content)
  ]
