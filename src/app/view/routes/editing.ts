import type { ShapeKind } from '/geo/geometry/paths'

import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface EditingPanels {
  /** Draws a new feature, changes a feature's shape, or goes on from a draft. */
  editShape: {
    layerId?: string
    featureId?: number
    draftId?: string
    kind?: ShapeKind
  }
  /** `firstId` is selected from the start. */
  selectFeatures: { layerId: string; firstId?: number }
  history: { layerId: string; featureId?: number }
}

export const editingRoutes: Routes<EditingPanels> = {
  panels: {
    editShape: lazyView(() => import('/app/view/EditShape'), 'EditShapePanel'),
    selectFeatures: lazyView(
      () => import('/app/view/SelectFeatures'),
      'SelectFeaturesPanel'
    ),
    history: lazyView(() => import('/app/view/History'), 'HistoryPanel')
  },
  mapCompanions: [
    lazyView(() => import('/app/view/EditShape/Companion'), 'EditingCompanion')
  ]
}
