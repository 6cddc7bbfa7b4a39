import { useCallback, useMemo, useState } from 'react'

import { findFeaturesAt } from '/app/domain/drawing/services/findFeaturesAt'
import { readFeatures } from '/app/domain/features/services'
import {
  attributeFacts,
  featureTitle
} from '/app/domain/inspecting/services/describeFeature'
import { isFeatureLayer } from '/app/domain/layers/models/Layer'
import {
  useMap,
  useMapPress,
  useMapSources,
  useOpenProject
} from '/app/view/Map/stage'
import { transformFor } from '/geo/crs/transform'
import { mapPositions } from '/geo/geometry/positions'
import type { Geometry } from '/geo/types'
import { highlightSource } from '/libs/map/highlight'
import type { MapPress } from '/libs/map/types'
import type { Fact } from '/ui/Facts'
import { toastError } from '/ui/Toast'

export interface Inspected {
  title: string
  layerName: string
  facts: Fact[]
  /** WGS 84. */
  shape: Geometry | null
}

/** Shows a tapped feature inside the player: the feature's own sheet would end the story, and could edit. */
export const useInspection = (
  onTap: () => void
): [inspected: Inspected | null, dismiss: () => void] => {
  const map = useMap()
  const { layers } = useOpenProject()
  const [inspected, setInspected] = useState<Inspected | null>(null)

  const inspect = useCallback(
    async (press: MapPress): Promise<Inspected | null> => {
      const found = await findFeaturesAt(map, layers, press)
      if ('cluster' in found) map.moveTo(found.cluster)
      const [hit] = 'hits' in found ? found.hits : []
      const layer = layers
        .filter(isFeatureLayer)
        .find(({ id }) => id === hit?.layerId)
      const [feature] =
        hit && layer ? await readFeatures(layer, [hit.featureId]) : []
      if (!layer || !feature) return null
      return {
        title: featureTitle(layer, feature),
        layerName: layer.name,
        facts: attributeFacts(layer, feature),
        shape:
          feature.geometry &&
          mapPositions(feature.geometry, transformFor(layer.table.crs).toWgs84)
      }
    },
    [map, layers]
  )
  useMapPress(
    useCallback(
      (press: MapPress) => {
        onTap()
        inspect(press).then(setInspected, toastError)
      },
      [inspect, onTap]
    )
  )
  const shape = inspected?.shape
  useMapSources(
    'highlight',
    useMemo(() => (shape ? [highlightSource(shape)] : []), [shape])
  )

  return [inspected, () => setInspected(null)]
}
