import type { Layer } from '/app/domain/layers/models/Layer'
import { useMap, usePanels } from '/app/view/Map/stage'
import { openScreen } from '/app/view/navigation'
import { combineExtents } from '/geo/geometry/extent'
import { t } from '/locales/translate'
import { toast } from '/ui/Toast'

export const addedText = (layers: Layer[]): string =>
  t('files.addData.added', { count: layers.length, name: layers[0]?.name })

/** Leaves Add Data for the new layers: on the map, or in the table if none has a shape. */
export const useShowAdded = (): ((layers: Layer[]) => void) => {
  const map = useMap()
  const panels = usePanels()

  return layers => {
    const [first] = layers
    panels.closeAll()
    if (!first) return
    toast(addedText(layers))
    const extent = combineExtents(layers.map(layer => layer.extent))
    if (extent) map.fitBounds(extent, { durationMs: 0 })
    if (layers.every(({ table }) => table?.geometryFamily === 'none')) {
      openScreen('table', { projectId: first.projectId, layerId: first.id })
    }
  }
}
