import type { Feature } from '/app/domain/features/models/Feature'
import { readFeatureByKey } from '/app/domain/features/services'
import { featureTitle } from '/app/domain/inspecting/services/describeFeature'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useLayerQuery } from '/app/view/data'
import { useFeatureLayer } from '/app/view/Map/stage'

interface Parent {
  layer: FeatureLayer
  /** Null once it is deleted, as is the title. */
  feature: Feature | null
  title: string | null
}

/** The feature that a visit belongs to. Null for any other record, and while it is read. */
export const useParent = (
  { table }: FeatureLayer,
  parentKey: string | null
): Parent | null => {
  const layer = useFeatureLayer(table.parentLayerId ?? undefined)
  const { data: feature } = useLayerQuery(
    layer,
    ['byKey', parentKey],
    async () => (layer && parentKey ? readFeatureByKey(layer, parentKey) : null)
  )
  if (!layer || !parentKey || feature === undefined) return null
  return {
    layer,
    feature,
    title: feature && `${layer.name} · ${featureTitle(layer, feature)}`
  }
}
