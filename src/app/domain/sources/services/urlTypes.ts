import type { FeatureSourceType } from '/app/domain/remoteFeatures/services/remoteLayers'
import type { SolidUrlType } from '/app/domain/scene/services/solidOffers'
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

const features = (
  type: FeatureSourceType,
  example: string,
  pattern: RegExp
): UrlType => ({
  label: `services.types.${type}`,
  example,
  pattern,
  load: async () => ({
    findOffers: (
      await import('/app/domain/remoteFeatures/services/remoteLayers')
    ).featureOffers(type)
  })
})

const solid = (
  type: SolidUrlType,
  example: string,
  pattern: RegExp
): UrlType => ({
  label: `scene.types.${type}`,
  example,
  pattern,
  load: async () => ({
    findOffers: (
      await import('/app/domain/scene/services/solidOffers')
    ).solidOffers(type)
  })
})

const rasters = (
  type: 'cog' | 'zarr',
  example: string,
  pattern: RegExp
): UrlType => ({
  label: `rasters.${type}`,
  example,
  pattern,
  load: async () => ({
    findOffers: (
      await import('/app/domain/rasters/services/rasterOffers')
    ).rasterOffers(type)
  })
})

/** In the order shown. Of the patterns that match an address, the last one wins. */
const URL_TYPES = {
  wms: tiles('wms', 'wms', /wms|\/ows\b|mapserv|GetCapabilities/i),
  xyz: tiles('xyz', '{z}/{x}/{y}.png', /{z}/i),
  vectortile: tiles('vectortile', '{z}/{x}/{y}.pbf', /\.(pbf|mvt|json)(\?|$)/i),
  vectortileserver: tiles(
    'vectortileserver',
    'VectorTileServer',
    /\/VectorTileServer\/?(\?|$)/i
  ),
  wfs: features(
    'wfs',
    'wfs',
    /service=wfs|\bwfs(server)?\/?(\?(?!.*service=)|$)/i
  ),
  featureserver: features(
    'featureserver',
    'FeatureServer/0',
    /\/(FeatureServer(\/\d+)?|MapServer\/\d+)(\/query)?\/?(\?|$)/i
  ),
  featurefile: features(
    'file',
    'roads.geojson',
    /\.(geojson|fgb|(geo)?parquet)(\?|$)/i
  ),
  cog: rasters('cog', 'image.tif', /\.tiff?(\?|$)/i),
  zarr: rasters('zarr', 'data.zarr', /\.zarr(\/|\?|$)/i),
  pmtiles: tiles('pmtiles', 'map.pmtiles', /\.pmtiles(\?|$)/i),
  tiles3d: solid(
    'tiles3d',
    'tileset.json',
    /(tileset|3d-?tiles\/.*)\.json(\?|$)/i
  ),
  gltf: solid('gltf', 'model.glb', /\.(gltf|glb)(\?|$)/i),
  pointcloud: solid('pointcloud', 'cloud.copc.laz', /\.la[sz](\?|$)/i)
} satisfies Record<string, UrlType>

export type UrlTypeId = keyof typeof URL_TYPES

export const URL_TYPE_IDS = Object.keys(URL_TYPES) as UrlTypeId[]

export const urlType = (id: UrlTypeId): UrlType => URL_TYPES[id]

export const guessUrlType = (text: string): UrlTypeId | null =>
  URL_TYPE_IDS.filter(id => urlType(id).pattern.test(withBraces(text))).at(
    -1
  ) ?? null
