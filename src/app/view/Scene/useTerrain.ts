import { useMemo } from 'react'

import type { Ground } from '/app/domain/scene/services/sceneSolids'
import { useOpenProject } from '/app/view/Map/stage'
import type { MapSource } from '/libs/map/types'
import type { SceneTerrain } from '/libs/scene/types'

/** From the topmost visible layer that is used as terrain. */
export const useTerrain = (
  sources: MapSource[]
): (SceneTerrain & Ground) | null => {
  const layer = useOpenProject()
    .layers.filter(({ visible, style }) => visible && style.terrain)
    .at(-1)
  const encoding = layer?.style.terrain
  const extent = layer?.extent ?? null
  // Its tiles as the map has them: from the server, or from an area saved for offline use.
  const data = sources
    .filter(({ id }) => id.startsWith(`tiles-${layer?.id}`))
    .at(-1)?.data

  return useMemo(
    () =>
      data && encoding && encoding !== 'values'
        ? { data, encoding, extent, datum: 0 }
        : null,
    [data, encoding, extent]
  )
}
