import { useMemo } from 'react'

import { positionSource } from '/app/view/Locate/positionSource'
import { useMapSources, useViewport } from '/app/view/Map/stage'
import type { Fix } from '/libs/location/types'

/** Shows where the collector stands, whether or not Locate is on. */
export const useOwnPosition = (fix: Fix | null): void => {
  const camera = useViewport()?.camera
  useMapSources(
    'position',
    useMemo(() => {
      if (!fix || !camera) return []
      const { id, data, layers } = positionSource(fix, true, null, camera)
      const renamed = layers.map(layer => ({ ...layer, id: `own-${layer.id}` }))
      return [{ id: `own-${id}`, data, layers: renamed }]
    }, [fix, camera])
  )
}
