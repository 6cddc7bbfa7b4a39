import type { Layer } from '/app/domain/layers/models/Layer'
import type {
  Discover,
  Offer,
  TileUrlType,
  UrlRequest
} from '/app/domain/sources/models/UrlSource'
import type { FindOffers } from '/app/domain/sources/models/UrlType'
import { UserError } from '/errors/UserError'
import { vectorLayersOf } from '/geo/tiles/tileBytes'
import type { TileSet } from '/geo/tiles/TileSet'
import { t } from '/locales/translate'

import { addTileLayer } from './addTileLayer'
import { discoverPmtiles } from './discover/pmtiles'
import { discoverTiles } from './discover/tileService'
import { discoverVectorTileServer } from './discover/vectorTileServer'
import { discoverWms } from './discover/wms'
import { tileFetcher } from './fetchTiles'
import { likelyTiles } from './sampleTiles'
import { createUrlSource } from './urlSource'

const DISCOVERERS: Record<TileUrlType, Discover> = {
  xyz: discoverTiles('raster'),
  vectortile: discoverTiles('vector'),
  wms: discoverWms,
  pmtiles: discoverPmtiles,
  vectortileserver: discoverVectorTileServer
}

const TYPE_BY_CONTENT = { raster: 'xyz', vector: 'vectortile' } as const

/** Proves that tiles come, and learns the layers inside vector tiles that nothing describes. */
const triedTiles = async (
  tiles: TileSet,
  { address, secret, near, signal }: UrlRequest
): Promise<TileSet> => {
  const fetchTile = tileFetcher({ uri: address, tiles }, secret)
  const needsNames =
    tiles.content === 'vector' && tiles.vectorLayers.length === 0
  const names = new Set<string>()
  for (const tile of likelyTiles(tiles, near)) {
    const { bytes } = await fetchTile(tile, signal)
    if (bytes && !needsNames) return tiles
    if (bytes) vectorLayersOf(bytes).forEach(name => names.add(name))
  }
  // A source that describes itself may well be empty in the middle.
  if (names.size === 0 && (needsNames || !tiles.bounds))
    throw new UserError('offline.reason.noTileFound')
  return needsNames ? { ...tiles, vectorLayers: [...names] } : tiles
}

const addTiles = async (
  projectId: string,
  chosenType: TileUrlType,
  request: UrlRequest,
  offer: Offer
): Promise<Layer> => {
  const tiles = await triedTiles(offer.tiles, request)
  // An address does not show which kind of tiles its TileJSON describes.
  const isTileService = chosenType === 'xyz' || chosenType === 'vectortile'
  const type = isTileService ? TYPE_BY_CONTENT[tiles.content] : chosenType
  const format = t(`offline.url.types.${type}`)
  const source = await createUrlSource(type, format, request)
  return addTileLayer(projectId, offer.name, { ...source, tiles })
}

export const tileOffers =
  (type: TileUrlType): FindOffers =>
  async discovery =>
    (await DISCOVERERS[type](discovery)).map(({ name, tiles }) => ({
      name,
      add: (target, request) =>
        addTiles(target.projectId, type, request, {
          name: target.name,
          tiles: {
            ...tiles,
            attribution: target.attribution || tiles.attribution
          }
        })
    }))
