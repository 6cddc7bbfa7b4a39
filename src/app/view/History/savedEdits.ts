import type { Direction } from '/app/domain/changes/services/undo'
import { stepWithChildren } from '/app/domain/editing/services/mergedChildren'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { layerRevision } from '/app/domain/layers/services'
import { useShortcuts } from '/libs/shortcuts'
import { messageText, t } from '/locales/translate'
import { createSignal } from '/ui/signal'
import { toast, toastError, toastWhile } from '/ui/Toast'

/** Undoing an edit of a million rows takes seconds, and a second tap meanwhile would undo one too many. */
export const isStepping = createSignal(false)

/** Undoes or redoes a layer's last saved edit, and says which that was. */
export const stepSavedEdit = (layer: LayerRef, direction: Direction): void => {
  if (isStepping.get()) return
  isStepping.set(true)
  void toastWhile(
    t(`editing.history.working.${direction}`),
    stepWithChildren(layer, direction)
  )
    .then(
      label =>
        label &&
        toast(
          t(`editing.history.kinds.${direction}`, { edit: messageText(label) })
        ),
      toastError
    )
    .finally(() => isStepping.set(false))
}

/** Saves, then offers to take that back, which is why no question comes before it. */
export const saveWithUndo = async <Result>(
  layer: LayerRef,
  message: string,
  save: () => Promise<Result>
): Promise<Result> => {
  const before = await layerRevision(layer)
  const result = await save()
  // A save that changed nothing is not logged, and Undo would take back the edit before it.
  if ((await layerRevision(layer)) === before)
    toast(t('editing.unchanged'), { tone: 'info' })
  else
    toast(message, {
      action: {
        label: t('common.undo'),
        onPress: () => stepSavedEdit(layer, 'undo')
      }
    })
  return result
}

export const useSavedEditKeys = (layer: LayerRef | null): void =>
  useShortcuts(
    layer
      ? {
          'mod+z': () => stepSavedEdit(layer, 'undo'),
          'mod+shift+z': () => stepSavedEdit(layer, 'redo'),
          'mod+y': () => stepSavedEdit(layer, 'redo')
        }
      : {}
  )
