import type { LonLat } from '/geo/types'

import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface RasterPanels {
  rasterStyle: { layerId: string }
  pixel: { lonLat: LonLat }
}

export const rasterRoutes: Routes<RasterPanels> = {
  panels: {
    rasterStyle: lazyView(
      () => import('/app/view/RasterStyle'),
      'RasterStylePanel'
    ),
    pixel: lazyView(() => import('/app/view/PixelValues'), 'PixelValuesPanel')
  },
  mapCompanions: [
    lazyView(() => import('/app/view/RasterLayers'), 'RasterLayers')
  ]
}
