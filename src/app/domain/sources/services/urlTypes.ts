import type { TileUrlType } from '/app/domain/sources/models/UrlSource'
import type { UrlType } from '/app/domain/sources/models/UrlType'

import { withBraces } from './address'

const tiles = (
  type: TileUrlType,
  example: string,
  pattern: RegExp
): UrlType => ({
  label: `offline.url.types.${type}`,
  example,
  pattern,
  isTiles: true,
  load: async () => ({
    findOffers: (await import('./tileOffers')).tileOffers(type)
  })
})

/** In the order shown. Of the patterns that match an address, the last one wins. */
export const URL_TYPES = {
  wms: tiles('wms', 'wms', /wms|\/ows\b|mapserv|GetCapabilities/i),
  xyz: tiles('xyz', '{z}/{x}/{y}.png', /{z}/i),
  vectortile: tiles('vectortile', '{z}/{x}/{y}.pbf', /\.(pbf|mvt|json)(\?|$)/i),
  vectortileserver: tiles(
    'vectortileserver',
    'VectorTileServer',
    /\/VectorTileServer\/?(\?|$)/i
  ),
  pmtiles: tiles('pmtiles', 'map.pmtiles', /\.pmtiles(\?|$)/i)
} satisfies Record<string, UrlType>

export type UrlTypeId = keyof typeof URL_TYPES

export const URL_TYPE_IDS = Object.keys(URL_TYPES) as UrlTypeId[]

export const urlType = (id: UrlTypeId): UrlType => URL_TYPES[id]

export const guessUrlType = (text: string): UrlTypeId | null =>
  URL_TYPE_IDS.filter(id => urlType(id).pattern.test(withBraces(text))).at(
    -1
  ) ?? null
