import type { Feature } from '/app/domain/features/models/Feature'
import { listObservations } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'

export interface LayerFeature {
  layer: FeatureLayer
  feature: Feature
}

/** The features of these layers that were made on a device, the newest first. */
export const newestObservations = async (
  layers: FeatureLayer[],
  limit: number
): Promise<LayerFeature[]> => {
  const found = await Promise.all(
    layers.map(async layer =>
      (await listObservations(layer, { limit })).map(feature => ({
        layer,
        feature
      }))
    )
  )
  const timeOf = ({ feature }: LayerFeature): number =>
    Date.parse(feature.createdAt ?? '')
  return found
    .flat()
    .sort((a, b) => timeOf(b) - timeOf(a))
    .slice(0, limit)
}
