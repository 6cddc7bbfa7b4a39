import { undoState } from '/app/domain/changes/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useLayerQuery } from '/app/view/data'
import { useSignal } from '/ui/signal'

import { isStepping, stepSavedEdit, useSavedEditKeys } from './savedEdits'
import type { UndoActions } from './UndoButtons'

/** Undo and redo of a layer's saved edits, by button and by keyboard. */
export const useSavedUndo = (layer: FeatureLayer): UndoActions => {
  const { data } = useLayerQuery(layer, ['undoState'], () => undoState(layer))
  useSavedEditKeys(layer.editable ? layer : null)
  const isReady = !useSignal(isStepping) && layer.editable
  return {
    undo:
      isReady && data?.undo ? () => stepSavedEdit(layer, 'undo') : undefined,
    redo: isReady && data?.redo ? () => stepSavedEdit(layer, 'redo') : undefined
  }
}
