import { lazyView } from './lazyView'
import type { Routes } from './types'

export const sceneRoutes: Routes = {
  mapCompanions: [
    lazyView(() => import('/app/view/Scene/SolidLayers'), 'SolidLayers')
  ]
}
