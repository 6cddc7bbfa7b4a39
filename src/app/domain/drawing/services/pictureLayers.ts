import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec'

import { mapLayersFor, type StyledLayer } from '/app/domain/styling/services'
import { DRAWN_SOURCE_LAYER } from '/geo/drawing/drawnFeature'
import type { MapData, MapLayer } from '/libs/map/types'

const without = (layer: MapLayer, ids: number[]): MapLayer => {
  const isOther: ExpressionSpecification = ['match', ['id'], ids, false, true]
  const own = (layer.filter ?? true) as ExpressionSpecification
  return { ...layer, filter: ['all', isOther, own] }
}

/** Their ids are the same for every kind of data, so that a tap can ask for them. */
export const pictureLayers = (
  layer: StyledLayer & { id: string },
  dataType: MapData['type'],
  hiddenIds: number[] = []
): MapLayer[] => {
  const layers = mapLayersFor(layer, {
    idPrefix: layer.id,
    sourceLayer: dataType === 'geojson' ? undefined : DRAWN_SOURCE_LAYER
  })
  const ids = [...new Set(hiddenIds)]
  return ids.length === 0 ? layers : layers.map(own => without(own, ids))
}
