import { isFeatureLayer, type Layer } from '/app/domain/layers/models/Layer'
import {
  isRasterLayer,
  isRemoteRaster
} from '/app/domain/rasters/models/RasterLayer'
import { isTileLayer } from '/app/domain/sources/models/TileLayer'
import type { Slide } from '/app/domain/stories/models/Slide'
import type { WorkOptions } from '/libs/async/work'
import type { PageLayer } from '/viewer/standalone/document'

import { packFeatureLayer } from './packFeatureLayer'
import { packRasterLayer } from './packRasterLayer'
import { packTileLayer } from './packTileLayer'
import type { PageParts } from './PageParts'
import { mapLayersOf } from './slides'

type Packer = (parts: PageParts, options: WorkOptions) => Promise<PageLayer>

/** Each list has the top layer first. */
export interface PagePlan {
  packable: Layer[]
  /** Their addresses may hold a key, so nothing of them goes into the file. */
  needNetwork: Layer[]
  /** 3D content, and layers whose file is damaged. */
  notDrawn: Layer[]
}

const needsNetwork = (layer: Layer): boolean =>
  isRemoteRaster(layer) ||
  (layer.source.cachedPath === null && /^https?:/i.test(layer.source.uri))

/** Null for a layer that a page cannot hold. */
export const packerOf = (layer: Layer): Packer | null => {
  if (isFeatureLayer(layer))
    return (...work) => packFeatureLayer(layer, ...work)
  if (needsNetwork(layer) || layer.source.status === 'error') return null
  if (isRasterLayer(layer)) return (...work) => packRasterLayer(layer, ...work)
  if (isTileLayer(layer)) return (...work) => packTileLayer(layer, ...work)
  return null
}

export const planPage = (layers: Layer[]): PagePlan => {
  const drawn = mapLayersOf(layers)
  const leftOut = drawn.filter(layer => !packerOf(layer))
  return {
    packable: drawn.filter(packerOf),
    needNetwork: leftOut.filter(needsNetwork),
    notDrawn: leftOut.filter(layer => !needsNetwork(layer))
  }
}

/** A layer that neither the map nor a slide shows is not given away unless the user says so. */
export const isShownSomewhere = (layer: Layer, slides: Slide[]): boolean =>
  layer.visible ||
  slides.some(({ visibleLayerIds }) => visibleLayerIds.includes(layer.id))
