import type { Layer } from '/app/domain/layers/models/Layer'
import type { TileSet } from '/geo/tiles/TileSet'

import type { Source } from './Source'

export type TileSource = Source & { tiles: TileSet }
export type TileLayer = Layer & { source: TileSource }

export const isTileLayer = (layer: Layer): layer is TileLayer =>
  layer.source.tiles !== undefined

/** Read from a server each time that it is drawn: map tiles, a remote raster or a 3D tile set. */
export const isLiveLayer = ({ source, table }: Layer): boolean =>
  table === null &&
  source.cachedPath === null &&
  source.status !== 'error' &&
  /^https?:/i.test(source.uri)

export const isRemoteLayer = (layer: Layer): layer is TileLayer =>
  isTileLayer(layer) && layer.source.cachedPath === null
