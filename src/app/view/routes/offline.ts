import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface OfflinePanels {
  offlineMaps: Record<never, never>
  /** The layers to tick at first; with none, all are. */
  saveArea: { layerIds: string[] }
}

export const offlineRoutes: Routes<OfflinePanels> = {
  panels: {
    offlineMaps: lazyView(
      () => import('/app/view/OfflineMaps'),
      'OfflineMapsPanel'
    ),
    saveArea: lazyView(() => import('/app/view/SaveArea'), 'SaveAreaPanel')
  },
  mapCompanions: [lazyView(() => import('/app/view/TileLayers'), 'TileLayers')],
  lateCompanions: [
    lazyView(
      () => import('/app/view/TileLayers/OfflineUpkeep'),
      'OfflineUpkeep'
    )
  ],
  settingsSections: [
    lazyView(() => import('/app/view/StorageSettings'), 'StorageSettings')
  ]
}
