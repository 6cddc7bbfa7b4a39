import { useWindowDimensions } from 'react-native'

import type { Layer } from '/app/domain/layers/models/Layer'
import { framedExtent } from '/app/domain/layers/services/framedExtent'
import { closeUpFor } from '/app/domain/scene/models/SolidLayer'
import { useStage } from '/app/view/Map/stage/contexts'
import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { toast, toastError } from '/ui/Toast'

/** The sheet is about to close, and only the toolbar will then cover the map. */
const TOOLBAR_HEIGHT = 96

interface ShowAdded {
  zoomTo: (layers: Layer[]) => void
  /** Closes Add Data. If no layer has shapes, the first one's table opens. */
  leaveFor: (layers: Layer[]) => void
}

export const addedText = (layers: Layer[]): string =>
  t('files.addData.added', { count: layers.length, name: layers[0]?.name })

export const useShowAdded = (): ShowAdded => {
  const { map, panels, insets } = useStage()
  const screen = useWindowDimensions()

  return {
    zoomTo: layers => {
      const uncovered = { ...insets.get(), left: 0, bottom: TOOLBAR_HEIGHT }
      framedExtent(layers, screen).then(
        extent =>
          extent &&
          map.fitBounds(extent, {
            durationMs: 0,
            insets: uncovered,
            ...closeUpFor(layers)
          }),
        toastError
      )
    },
    leaveFor: layers => {
      const [first] = layers
      // A map added from Offline Maps has yet to be saved there.
      if (panels.entries.get().at(-2)?.name === 'offlineMaps') panels.close()
      else panels.closeAll()
      if (!first) return
      toast(addedText(layers))
      // Its details say what was left out.
      if (first.source.remote?.shortfall)
        panels.open('layer', { layerId: first.id })
      if (layers.every(({ table }) => table?.geometryFamily === 'none')) {
        openScreen('table', { projectId: first.projectId, layerId: first.id })
      }
    }
  }
}
