import { useIsFocused } from '@react-navigation/native'

import { redo, undo, undoState } from '/app/domain/changes/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useLayerQuery, useTask } from '/app/view/data'
import { useShortcuts } from '/libs/shortcuts'
import { messageText, t } from '/locales/translate'
import { toast, toastError } from '/ui/Toast'

const STEPS = { undo, redo }

type Direction = keyof typeof STEPS

/** Each step is undefined while it cannot be taken. */
export const useUndo = (
  layer: FeatureLayer
): Record<Direction, (() => void) | undefined> & { isBusy: boolean } => {
  const { data } = useLayerQuery(layer, ['undoState'], () => undoState(layer))
  const task = useTask()

  const step = (direction: Direction): (() => void) | undefined => {
    if (!layer.editable || task.running || !data?.[direction]) return undefined
    return () =>
      void task.run(() =>
        STEPS[direction](layer).then(label => {
          if (label)
            toast(t(`table.stepped.${direction}`, { edit: messageText(label) }))
        }, toastError)
      )
  }
  const steps = { undo: step('undo'), redo: step('redo') }
  useShortcuts(
    useIsFocused() ? { 'mod+z': steps.undo, 'mod+shift+z': steps.redo } : {}
  )
  return { ...steps, isBusy: task.running }
}
