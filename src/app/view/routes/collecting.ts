import type { Geometry, LonLat } from '/geo/types'

import type { Routes } from './types'

export interface CollectingPanels {
  /** Starts an observation, first asking for the layer when none is given. */
  collect: { layerId?: string }
  /** The form of a saved feature, or of a new one with this geometry (in the layer's CRS). */
  featureForm: {
    layerId: string
    featureId?: number
    geometry?: Geometry
    parentKey?: string
    draftId?: string
  }
  newLayer: Record<never, never>
  observations: Record<never, never>
  recordTrack: { layerId?: string }
  goTo: { target: LonLat; name?: string }
}

export interface CollectingScreens {
  formDesigner: { projectId: string; layerId: string }
}

export const collectingRoutes: Routes<CollectingPanels, CollectingScreens> = {}
