import { lazyView } from './lazyView'
import type { Routes } from './types'

export type ScenePanels = Record<never, never>

export type SceneScreens = Record<never, never>

export const sceneRoutes: Routes<ScenePanels, SceneScreens> = {
  mapCompanions: [
    lazyView(() => import('/app/view/Scene/SolidLayers'), 'SolidLayers')
  ]
}
