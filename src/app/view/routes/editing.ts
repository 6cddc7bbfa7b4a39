import type { Routes } from './types'

export interface EditingPanels {
  /** Draws a new feature, or with an id changes that feature's shape. */
  editShape: { layerId?: string; featureId?: number }
  selectFeatures: { layerId: string }
  history: { layerId: string; featureId?: number }
}

export type EditingScreens = Record<never, never>

export const editingRoutes: Routes<EditingPanels, EditingScreens> = {}
