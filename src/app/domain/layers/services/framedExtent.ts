import { samplePlaces } from '/app/domain/features/services/samplePlaces'
import { isFeatureLayer, type Layer } from '/app/domain/layers/models/Layer'
import { combineExtents, widthOf } from '/geo/geometry/extent'
import { busiestPart } from '/geo/geometry/spread'
import type { Box } from '/geo/types'

/**
 * What to show of these layers. A map zooms out only until the world fills its height, so an
 * upright phone cannot hold a very wide layer, whose middle may be empty ocean.
 */
export const framedExtent = async (
  layers: Layer[],
  screen: { width: number; height: number }
): Promise<Box | null> => {
  const extent = combineExtents(layers.map(layer => layer.extent))
  const widest = (360 * screen.width) / screen.height
  if (!extent || widthOf(extent) <= widest) return extent
  const places = await Promise.all(
    layers.filter(isFeatureLayer).slice(0, 4).map(samplePlaces)
  )
  return busiestPart(extent, places.flat(), widest * 0.8)
}
