import { redo, undo } from '/app/domain/changes/services'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { useShortcuts } from '/libs/shortcuts'
import { messageText, t } from '/locales/translate'
import { toast, toastError } from '/ui/Toast'

const STEPS = { undo, redo }

/** Undoes or redoes a layer's last saved edit, and says which that was. */
export const stepSavedEdit = (layer: LayerRef, direction: keyof typeof STEPS): void =>
  void STEPS[direction](layer).then(
    label => label && toast(t(`editing.history.kinds.${direction}`, { edit: messageText(label) })),
    toastError
  )

/** A save needs no confirmation before it, since it can be taken back after it. */
export const toastSaved = (layer: LayerRef, message: string): void =>
  toast(message, { action: { label: t('common.undo'), onPress: () => stepSavedEdit(layer, 'undo') } })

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
