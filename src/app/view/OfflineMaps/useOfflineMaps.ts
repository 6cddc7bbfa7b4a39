import type { Layer } from '/app/domain/layers/models/Layer'
import type { SavedArea } from '/app/domain/offline/models/SavedArea'
import {
  isReady,
  type Readiness,
  readinessOf
} from '/app/domain/offline/services/readiness'
import { isRemoteLayer } from '/app/domain/sources/models/TileLayer'
import { useOpenProject, usePanels, useViewport } from '/app/view/Map/stage'
import { useIsOffline } from '/app/view/TileLayers/useIsOffline'
import { useSavedAreas } from '/app/view/TileLayers/useSavedAreas'

import { useAreaOutlines } from './useAreaOutlines'

export interface LayerReadiness {
  layer: Layer
  readiness: Readiness
}

interface OfflineMapsState {
  /** Those that need something first, then from the top of the map down. */
  rows: LayerReadiness[]
  /** The newest first. */
  areas: SavedArea[]
  hasRemoteLayers: boolean
  needsSaving: boolean
  isOffline: boolean
  saveArea: () => void
  addData: () => void
}

export const useOfflineMaps = (): OfflineMapsState => {
  const { project, layers } = useOpenProject()
  const panels = usePanels()
  const viewport = useViewport()
  const areas = useSavedAreas(project.id)
  useAreaOutlines(areas)

  const view = viewport && { box: viewport.bounds, zoom: viewport.camera.zoom }
  const rows = view
    ? layers
        .map(layer => ({ layer, readiness: readinessOf(layer, areas, view) }))
        .reverse()
    : []
  const unready = rows.filter(row => !isReady(row.readiness))
  const layerIds = unready
    .filter(row => row.readiness !== 'unfinished')
    .map(row => row.layer.id)

  return {
    rows: [...unready, ...rows.filter(row => isReady(row.readiness))],
    areas: [...areas].reverse(),
    hasRemoteLayers: layers.some(isRemoteLayer),
    needsSaving: layerIds.length > 0,
    isOffline: useIsOffline(),
    saveArea: () => panels.open('saveArea', { layerIds }),
    addData: () => panels.open('addData', {})
  }
}
