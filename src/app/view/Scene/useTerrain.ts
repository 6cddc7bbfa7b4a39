import { useLayoutEffect, useMemo } from 'react'

import { isShownRaster } from '/app/domain/rasters/models/RasterLayer'
import { elevationTile } from '/app/domain/rasters/services/pictures'
import {
  elevationTemplate,
  rasterTerrain
} from '/app/domain/scene/services/rasterTerrain'
import type { Ground } from '/app/domain/scene/services/sceneSolids'
import { useOpenProject } from '/app/view/Map/stage'
import type { MapSource } from '/libs/map/types'
import type { SceneTerrain } from '/libs/scene/types'
import { serveTiles } from '/libs/tileCache/servedTiles'

/** From the topmost visible layer that is used as terrain. */
export const useTerrain = (
  sources: MapSource[]
): (SceneTerrain & Ground) | null => {
  const layer = useOpenProject()
    .layers.filter(({ visible, style }) => visible && style.terrain)
    .at(-1)
  // Tiles as the map has them: from the server, or from an area saved for offline use.
  const data = sources
    .filter(({ id }) => id.startsWith(`tiles-${layer?.id}`))
    .at(-1)?.data

  useLayoutEffect(() => {
    if (!layer || !isShownRaster(layer)) return
    return serveTiles(elevationTemplate(layer), (tile, signal) =>
      elevationTile(layer, tile, signal)
    )
  }, [layer])

  return useMemo(() => {
    const encoding = layer?.style.terrain
    if (!layer || !encoding) return null
    if (encoding === 'values')
      return isShownRaster(layer) ? rasterTerrain(layer) : null
    return data ? { data, encoding, extent: layer.extent, datum: 0 } : null
  }, [layer, data])
}
