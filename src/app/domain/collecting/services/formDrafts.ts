import {
  FORM_DRAFT,
  type FormDraft,
  formDraftSchema,
  type FormState
} from '/app/domain/collecting/models/FormState'
import { listDrafts, saveDraft } from '/app/domain/drafts/services'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'

export interface LeftForm {
  id: string
  updatedAt: string
  /** Null when damaged. */
  draft: FormDraft | null
}

export const storeFormDraft = (
  layer: LayerRef,
  { draftId, stored, positioning, parentKey, shape, entries, photos }: FormState
): Promise<void> => {
  const content: FormDraft = {
    featureId: stored?.id ?? null,
    capture: positioning?.capture ?? null,
    offset: positioning?.offset ?? null,
    parentKey,
    shape,
    entries,
    photos
  }
  return saveDraft(layer, { id: draftId, kind: FORM_DRAFT, content })
}

export const listFormDrafts = async (layer: LayerRef): Promise<LeftForm[]> =>
  (await listDrafts(layer, FORM_DRAFT)).map(({ id, updatedAt, content }) => ({
    id,
    updatedAt,
    draft: formDraftSchema.safeParse(content).data ?? null
  }))
