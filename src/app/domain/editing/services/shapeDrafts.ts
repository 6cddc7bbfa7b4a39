import { listDrafts } from '/app/domain/drafts/services'
import {
  SHAPE_DRAFT,
  type ShapeDraft,
  shapeDraftSchema
} from '/app/domain/editing/models/ShapeDraft'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'

export interface StoredShape {
  id: string
  layer: FeatureLayer
  /** Null when damaged. */
  draft: ShapeDraft | null
}

/** The latest first. */
export const listShapeDrafts = async (
  layer: FeatureLayer
): Promise<StoredShape[]> =>
  (await listDrafts(layer, SHAPE_DRAFT))
    .map(({ id, content }) => ({
      id,
      layer,
      draft: shapeDraftSchema.safeParse(content).data ?? null
    }))
    .reverse()
