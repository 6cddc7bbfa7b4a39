import type { Observation } from '/app/domain/collecting/models/Observation'
import type { Geometry, LonLat } from '/geo/types'

import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface CollectingPanels {
  /** Starts an observation, first asking for the layer when none is given. */
  collect: { layerId?: string }
  /** The form of a saved feature, or of a new one with this geometry (in the layer's CRS). */
  featureForm: {
    layerId: string
    featureId?: number
    geometry?: Geometry
    /** How the geometry was obtained, if not by hand. */
    observation?: Observation
    parentKey?: string
    draftId?: string
  }
  /** `next` opens with the new layer. */
  newLayer: { next?: 'collect' | 'recordTrack' }
  observations: Record<never, never>
  recordTrack: { layerId?: string }
  /** Without a target, it asks for coordinates. */
  goTo: { target?: LonLat; name?: string }
}

export interface CollectingScreens {
  formDesigner: { projectId: string; layerId: string }
  formItem: { projectId: string; layerId: string; id: string }
}

export const collectingRoutes: Routes<CollectingPanels, CollectingScreens> = {
  panels: {
    collect: lazyView(() => import('/app/view/Collect'), 'CollectPanel'),
    featureForm: lazyView(
      () => import('/app/view/FeatureForm'),
      'FeatureFormPanel'
    ),
    newLayer: lazyView(() => import('/app/view/NewLayer'), 'NewLayerPanel'),
    observations: lazyView(
      () => import('/app/view/Observations'),
      'ObservationsPanel'
    ),
    recordTrack: lazyView(() => import('/app/view/Track'), 'RecordTrackPanel'),
    goTo: lazyView(() => import('/app/view/GoTo'), 'GoToPanel')
  },
  screens: {
    formDesigner: lazyView(
      () => import('/app/view/FormDesigner'),
      'FormDesignerScreen'
    ),
    formItem: lazyView(() => import('/app/view/FormItem'), 'FormItemScreen')
  },
  mapCompanions: [
    lazyView(() => import('/app/view/Track/TrackCompanion'), 'TrackCompanion'),
    lazyView(() => import('/app/view/DraftOffer'), 'DraftOffer')
  ],
  settingsSections: [
    lazyView(
      () => import('/app/view/Position/AntennaSettings'),
      'AntennaSettings'
    )
  ]
}
