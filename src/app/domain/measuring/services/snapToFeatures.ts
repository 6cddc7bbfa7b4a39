import { createSnapper } from '/app/domain/editing/services/snapper'
import { sketchOf } from '/app/domain/editing/services/trace'
import { isFeatureLayer, type Layer } from '/app/domain/layers/models/Layer'
import type { ScreenView } from '/geo/geometry/screenView'
import type { LonLat } from '/geo/types'

/** The vertex or edge under a finger, so that a distance between two features is exact. */
export const snapToFeatures = async (
  lonLat: LonLat,
  layers: Layer[],
  view: ScreenView
): Promise<LonLat> => {
  const targets = layers
    .filter(isFeatureLayer)
    .filter(({ visible, extent }) => visible && extent)
  const [layer] = targets
  if (!layer) return lonLat
  const { snap } = await createSnapper({
    layer,
    targets,
    featureId: null,
    sketch: sketchOf(null),
    view
  })(lonLat)
  return (snap?.lonLat as LonLat | undefined) ?? lonLat
}
