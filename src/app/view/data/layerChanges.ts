import type { Layer } from '/app/domain/layers/models/Layer'
import { reorderLayers, updateLayer } from '/app/domain/layers/services'
import { queryClient } from '/app/view/data/queryClient'
import { createSignal } from '/ui/signal'
import { toastError } from '/ui/Toast'

type LayerChanges = Partial<
  Pick<Layer, 'name' | 'visible' | 'opacity' | 'editable' | 'style' | 'extent'>
>

/** Changes that show already and are on their way to storage, by layer id. */
export const unsavedChanges = createSignal<Record<string, LayerChanges>>({})

const store = async (layer: Layer): Promise<void> => {
  let stored: LayerChanges | undefined
  try {
    // A slider changes faster than commits finish; each commit takes the latest value.
    for (
      let next;
      (next = unsavedChanges.get()[layer.id]) && next !== stored;
      stored = next
    ) {
      await updateLayer(layer, next)
      await queryClient.refetchQueries({
        queryKey: ['layers', layer.projectId]
      })
    }
  } finally {
    const { [layer.id]: _, ...others } = unsavedChanges.get()
    unsavedChanges.set(others)
  }
}

/** Shows a change at once, and keeps it. */
export const changeLayer = (layer: Layer, changes: LayerChanges): void => {
  const waiting = unsavedChanges.get()[layer.id]
  unsavedChanges.set({
    ...unsavedChanges.get(),
    [layer.id]: { ...waiting, ...changes }
  })
  if (!waiting) store(layer).catch(toastError)
}

/** Shows a new draw order at once, and keeps it. `layers` is bottom first. */
export const arrangeLayers = (projectId: string, layers: Layer[]): void => {
  const queryKey = ['layers', projectId]
  queryClient.setQueryData(
    queryKey,
    layers.map((layer, order) => ({ ...layer, order }))
  )
  reorderLayers(
    projectId,
    layers.map(({ id }) => id)
  ).catch((error: unknown) => {
    toastError(error)
    return queryClient.refetchQueries({ queryKey })
  })
}
