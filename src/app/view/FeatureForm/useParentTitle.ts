import { readFeatureByKey } from '/app/domain/features/services'
import { featureTitle } from '/app/domain/inspecting/services/describeFeature'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useLayerQuery } from '/app/view/data'
import { useFeatureLayer } from '/app/view/Map/stage'

/** Names the feature that a visit belongs to. Null for any other form. */
export const useParentTitle = (
  { table }: FeatureLayer,
  parentKey: string | null
): string | null => {
  const parent = useFeatureLayer(table.parentLayerId ?? undefined)
  const { data } = useLayerQuery(parent, ['title', parentKey], async () => {
    const feature =
      parent && parentKey && (await readFeatureByKey(parent, parentKey))
    return feature ? `${parent.name} · ${featureTitle(parent, feature)}` : null
  })
  return data ?? null
}
