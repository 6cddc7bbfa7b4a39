import type { FeatureHit } from '/app/domain/features/models/FeatureHit'

import type { PanelRequest } from '.'
import type { Routes } from './types'

export interface ViewingPanels {
  layers: Record<never, never>
  layer: { layerId: string }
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

export const viewingRoutes: Routes<ViewingPanels, ViewingScreens> = {}
