import type { Layer } from '/app/domain/layers/models/Layer'
import type { TileSet } from '/geo/tiles/TileSet'

import type { Source } from './Source'

export type TileSource = Source & { tiles: TileSet }
export type TileLayer = Layer & { source: TileSource }

export const isTileLayer = (layer: Layer): layer is TileLayer =>
  layer.source.tiles !== undefined

export const isRemoteLayer = (layer: Layer): layer is TileLayer =>
  isTileLayer(layer) && layer.source.cachedPath === null
