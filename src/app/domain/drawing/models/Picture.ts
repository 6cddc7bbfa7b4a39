import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { MapData } from '/libs/map/types'

import type { Recipe } from './Recipe'

/** What the map shows of one layer. */
export interface Picture {
  /** The layer as it last suited the data. After a change of field it lags until that is read. */
  layer: FeatureLayer
  recipe: Recipe
  /** Exact features, or an overview. */
  data: MapData
  /** Features edited since the overview was cut: their ids, to hide in it, and their new shapes. */
  patch: { ids: number[]; data: MapData } | null
}

export type DrawingStatus =
  | { state: 'ready' }
  /** The map does not yet show the layer as it should. `progress` runs from 0 to 1. */
  | { state: 'preparing'; progress: number | null }
  | { state: 'failed'; error: unknown }
