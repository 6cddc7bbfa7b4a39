import { useSyncExternalStore } from 'react'

import type { DrawingStatus } from '/app/domain/drawing/models/Picture'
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

export const useIsPreparing = (): boolean =>
  useSyncExternalStore(statuses.subscribe, () =>
    Object.values(statuses.get()).some(status => status?.state === 'preparing')
  )
