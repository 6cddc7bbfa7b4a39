import { v4 as uuid } from 'uuid'

import type { Layer } from '/app/domain/layers/models/Layer'
import type {
  Discover,
  Offer,
  UrlRequest,
  UrlType
} from '/app/domain/sources/models/UrlSource'
import { UserError } from '/errors/UserError'
import { vectorLayersOf } from '/geo/tiles/tileBytes'
import type { TileSet } from '/geo/tiles/TileSet'
import { t } from '/locales/translate'

import { hostOf } from './address'
import { addTileLayer } from './addTileLayer'
import { discoverPmtiles } from './discover/pmtiles'
import { discoverTiles } from './discover/tileService'
import { discoverVectorTileServer } from './discover/vectorTileServer'
import { discoverWms } from './discover/wms'
import { tileFetcher } from './fetchTiles'
import { likelyTiles } from './sampleTiles'
import { storeSecret } from './secretHeaders'
import { namingSource } from './serverFaults'

const DISCOVERERS: Record<UrlType, Discover> = {
  xyz: discoverTiles('raster'),
  vectortile: discoverTiles('vector'),
  wms: discoverWms,
  pmtiles: discoverPmtiles,
  vectortileserver: discoverVectorTileServer
}

const TYPE_BY_CONTENT = { raster: 'xyz', vector: 'vectortile' } as const

/** What an address offers: one layer, or for a WMS any number. */
export const discoverLayers = (
  type: UrlType,
  request: UrlRequest
): Promise<Offer[]> =>
  DISCOVERERS[type](request).catch(namingSource(hostOf(request.address)))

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

export const addUrlLayer = async (
  projectId: string,
  chosenType: UrlType,
  request: UrlRequest,
  offer: Offer
): Promise<Layer> => {
  const tiles = await triedTiles(offer.tiles, request).catch(
    namingSource(offer.name)
  )
  const { address, secret } = request
  // An address does not show which kind of tiles its TileJSON describes.
  const isTileService = chosenType === 'xyz' || chosenType === 'vectortile'
  const type = isTileService ? TYPE_BY_CONTENT[tiles.content] : chosenType
  const id = uuid()
  if (secret) await storeSecret(id, secret)
  return addTileLayer(projectId, offer.name, {
    id,
    type,
    uri: address,
    format: t(`offline.url.types.${type}`),
    headers: secret ? [secret.name] : [],
    cachedPath: null,
    tiles
  })
}
