import type { FeatureHit } from '/app/domain/features/models/FeatureHit'
import { ProjectsScreen } from '/app/view/Projects'

import type { PanelRequest } from '.'
import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface ViewingPanels {
  layers: Record<never, never>
  /** With `isNew`, the map goes to the layer. */
  layer: { layerId: string; isNew?: boolean }
  style: { layerId: string }
  feature: { layerId: string; featureId: number; zoom?: boolean }
  featureChoice: { hits: FeatureHit[] }
  menu: Record<never, never>
}

export interface ViewingScreens {
  projects: Record<never, never>
  /** `panel` opens over the map, which is how a full screen leads back to a feature. */
  map: { projectId: string; panel?: PanelRequest }
  settings: Record<never, never>
}

export const viewingRoutes: Routes<ViewingPanels, ViewingScreens> = {
  screens: {
    projects: ProjectsScreen,
    map: lazyView(() => import('/app/view/Map'), 'MapScreen'),
    settings: lazyView(() => import('/app/view/Settings'), 'SettingsScreen')
  },
  panels: {
    layers: lazyView(() => import('/app/view/Layers'), 'LayersPanel'),
    layer: lazyView(() => import('/app/view/LayerDetails'), 'LayerPanel'),
    style: lazyView(() => import('/app/view/Style'), 'StylePanel'),
    feature: lazyView(() => import('/app/view/FeatureSheet'), 'FeaturePanel'),
    featureChoice: lazyView(
      () => import('/app/view/FeatureSheet/FeatureChoice'),
      'FeatureChoicePanel'
    ),
    menu: lazyView(() => import('/app/view/MapMenu'), 'MapMenu')
  },
  mapCompanions: [
    lazyView(() => import('/app/view/Map/LayerDrawing'), 'LayerDrawing')
  ],
  lateCompanions: [
    lazyView(() => import('/app/view/Map/MapWarmUp'), 'MapWarmUp')
  ]
}
