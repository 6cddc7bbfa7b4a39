import { useQuery } from '@tanstack/react-query'
import { useId, useState } from 'react'

import {
  collectableLayers,
  rememberLayer,
  usualLayerId
} from '/app/domain/collecting/services/collectLayers'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { currentRecording } from '/app/domain/position/services/recorder'
import { useOpenProject } from '/app/view/Map/stage'

interface Collect {
  isLoading: boolean
  layers: FeatureLayer[]
  /** Undefined while the user has to choose. */
  layer: FeatureLayer | undefined
  choose: (layer: FeatureLayer | null) => void
}

export const useCollect = (givenId: string | undefined): Collect => {
  const layers = collectableLayers(useOpenProject().layers)
  const [chosenId, setChosenId] = useState<string | null | undefined>(givenId)
  const usual = useQuery({
    queryKey: ['usualLayer', useId()],
    queryFn: () => {
      // Collect beside a running track is for the things along it.
      const walkedId = currentRecording()?.track.layer.id
      const others = layers.filter(({ id }) => id !== walkedId)
      return usualLayerId(others.length > 0 ? others : layers)
    }
  })
  const layerId = chosenId === undefined ? usual.data : chosenId

  return {
    isLoading: chosenId === undefined && usual.isPending,
    layers,
    layer: layers.find(({ id }) => id === layerId),
    choose: layer => {
      if (layer) rememberLayer(layer)
      setChosenId(layer?.id ?? null)
    }
  }
}
