import type { ReactElement } from 'react'

import {
  type FeatureLayer,
  isFeatureLayer,
  type Layer
} from '/app/domain/layers/models/Layer'
import {
  isShownRaster,
  type RasterLayer
} from '/app/domain/rasters/models/RasterLayer'
import { rasterStyleOf } from '/app/domain/rasters/services/rasterStyle'
import { useOpenProject } from '/app/view/Map/stage'
import { useIs3d } from '/app/view/Scene/useIs3d'

import { LayerKey } from './LayerKey'
import { hasPointKey, PointKey } from './PointKey'
import { RasterKey } from './RasterKey'

const hasKey = (layer: Layer): layer is FeatureLayer | RasterLayer =>
  isFeatureLayer(layer)
    ? layer.visible && layer.table.geometryFamily !== 'none'
    : isShownRaster(layer) && rasterStyleOf(layer).mode !== 'rgb'

/** The shown layers that have a key, top first. */
export const useKeyedLayers = (): Layer[] => {
  const is3d = useIs3d()
  return useOpenProject()
    .layers.filter(layer => hasKey(layer) || (is3d && hasPointKey(layer)))
    .reverse()
}

interface KeyProps {
  layer: Layer
  /** Its classes cannot be switched on and off. */
  readOnly?: boolean
}

export const Key = ({ layer, readOnly }: KeyProps): ReactElement | null => {
  if (isFeatureLayer(layer))
    return <LayerKey layer={layer} readOnly={readOnly} />
  if (isShownRaster(layer)) return <RasterKey layer={layer} />
  return hasPointKey(layer) ? <PointKey layer={layer} /> : null
}
