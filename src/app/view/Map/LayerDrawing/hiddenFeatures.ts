import { useLayoutEffect, useMemo } from 'react'

import type { FeatureHit } from '/app/domain/features/models/FeatureHit'
import { createSignal, useSignal } from '/ui/signal'

const hidden = createSignal<FeatureHit[]>([])

/** Takes a stored feature off the map while mounted, as when an editor draws its own version. */
export const useHideFeature = (
  layerId: string | null | undefined,
  featureId: number | null | undefined
): void =>
  useLayoutEffect(() => {
    if (!layerId || typeof featureId !== 'number') return
    const feature = { layerId, featureId }
    hidden.set([...hidden.get(), feature])
    return () => hidden.set(hidden.get().filter(other => other !== feature))
  }, [layerId, featureId])

export const useHiddenIds = (layerId: string): number[] => {
  const all = useSignal(hidden)
  return useMemo(
    () => all.filter(hit => hit.layerId === layerId).map(hit => hit.featureId),
    [all, layerId]
  )
}
