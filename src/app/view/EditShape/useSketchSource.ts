import type { FeatureCollection } from 'geojson'
import { useMemo } from 'react'

import { useTheme } from '/app/theme'
import { useMapSources } from '/app/view/Map/stage'

import { sketchLayers } from './sketchLayers'

/** Draws WGS 84 features over the layers, each by its `role`. Memoize them. */
export const useSketchSource = (
  features: FeatureCollection['features'] | undefined
): void => {
  const { colors } = useTheme()
  const layers = useMemo(() => sketchLayers(colors), [colors])
  useMapSources(
    'tools',
    useMemo(
      () => [
        {
          id: 'sketch',
          data: {
            type: 'geojson',
            features: { type: 'FeatureCollection', features: features ?? [] }
          },
          layers
        }
      ],
      [features, layers]
    )
  )
}
