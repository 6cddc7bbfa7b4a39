import { useSyncExternalStore } from 'react'

import type { DrawingStatus } from '/app/domain/drawing/models/Picture'
import { t } from '/locales/translate'
import { createSignal } from '/ui/signal'

/** `retry` cuts the layer's overview again after a failure. */
export type ShownStatus = DrawingStatus & { retry: () => void }

const READY: ShownStatus = { state: 'ready', retry: () => undefined }

const statuses = createSignal<Record<string, ShownStatus | undefined>>({})

export const setDrawingStatus = (
  layerId: string,
  status: ShownStatus | undefined
): void => {
  if (JSON.stringify(statuses.get()[layerId]) !== JSON.stringify(status)) {
    statuses.set({ ...statuses.get(), [layerId]: status })
  }
}

/** A layer that is hidden, or that is not drawn from stored features, is ready. */
export const useDrawingStatus = (layerId: string): ShownStatus =>
  useSyncExternalStore(
    statuses.subscribe,
    () => statuses.get()[layerId] ?? READY
  )

/** A few words for a layer's row; null when the map shows the layer as it should. */
export const statusText = (status: DrawingStatus): string | null => {
  if (status.state === 'ready') return null
  if (status.state === 'failed') return t('drawing.failed')
  return status.progress === null
    ? t('drawing.preparing')
    : t('drawing.preparingShare', {
        percent: Math.round(100 * status.progress)
      })
}
