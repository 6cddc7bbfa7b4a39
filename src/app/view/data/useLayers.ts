import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useCallback } from 'react'

import {
  type FeatureLayer,
  isFeatureLayer,
  type Layer
} from '/app/domain/layers/models/Layer'
import { listLayers } from '/app/domain/layers/services'
import { unsavedChanges } from '/app/view/data/layerChanges'
import { useSignal } from '/ui/signal'

/** In draw order, bottom first. A layer stays the same object until it changes. */
export const useLayers = (projectId: string): UseQueryResult<Layer[]> => {
  const unsaved = useSignal(unsavedChanges)
  return useQuery({
    queryKey: ['layers', projectId],
    queryFn: () => listLayers(projectId),
    select: useCallback(
      (layers: Layer[]) =>
        layers.map(layer => ({ ...layer, ...unsaved[layer.id] })),
      [unsaved]
    )
  })
}

/** Undefined while loading, and once the layer is gone. */
export const useLayer = (
  projectId: string,
  layerId: string | undefined
): FeatureLayer | undefined =>
  useLayers(projectId)
    .data?.filter(isFeatureLayer)
    .find(({ id }) => id === layerId)
