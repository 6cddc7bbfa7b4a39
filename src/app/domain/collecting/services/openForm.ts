import { v4 as uuid } from 'uuid'

import type {
  FormDraft,
  FormState,
  Shape
} from '/app/domain/collecting/models/FormState'
import { momentEntries } from '/app/domain/collecting/services/defaults'
import {
  listFormDrafts,
  storeFormDraft
} from '/app/domain/collecting/services/formDrafts'
import type { FormSource } from '/app/domain/collecting/services/layerForm'
import { readDefaults } from '/app/domain/collecting/services/readDefaults'
import type { Feature } from '/app/domain/features/models/Feature'
import { readFeature } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import {
  holdPosition,
  type Positioning,
  startPositioning
} from '/app/domain/position/services/positioning'
import { UserError } from '/errors/UserError'

export interface FormRequest {
  featureId?: number
  shape?: Shape
  parentKey?: string
  /** A form's draft to go on with, or a shape's draft to take over. */
  draftId?: string
  mode?: Positioning['mode']
}

export const takesPoints = ({ table }: FeatureLayer): boolean =>
  table.geometryFamily === 'point' || table.geometryFamily === 'mixed'

const readStored = async (
  layer: FeatureLayer,
  id: number
): Promise<Feature> => {
  const feature = await readFeature(layer, id)
  if (!feature) throw new UserError('storage.featureGone')
  return feature
}

const resumeForm = async (
  layer: FeatureLayer,
  draftId: string,
  { featureId, capture, offset, ...content }: FormDraft
): Promise<FormState> => ({
  ...content,
  draftId,
  stored: featureId === null ? null : await readStored(layer, featureId),
  positioning:
    featureId === null && !content.shape && takesPoints(layer)
      ? startPositioning('held', capture, offset)
      : null,
  isChanged: true
})

/** An edit that was left unfinished is taken up again, so a feature never has two drafts. */
export const openForm = async (
  layer: FeatureLayer,
  { featureId, shape, parentKey, draftId, mode = 'settling' }: FormRequest
): Promise<FormState> => {
  const drafts = await listFormDrafts(layer)
  const left = drafts.find(({ id, draft }) =>
    draftId ? id === draftId : draft && draft.featureId === featureId
  )
  if (left?.draft) return resumeForm(layer, left.id, left.draft)

  const stored =
    featureId === undefined ? null : await readStored(layer, featureId)
  const state: FormState = {
    draftId: draftId ?? uuid(),
    stored,
    parentKey: parentKey ?? null,
    shape: shape ?? null,
    positioning:
      !stored && !shape && takesPoints(layer) ? startPositioning(mode) : null,
    entries: stored ? {} : await readDefaults(layer, drafts),
    photos: stored?.photos ?? [],
    isChanged: Boolean(shape)
  }
  if (shape) await storeFormDraft(layer, state)
  return state
}

/** The first touch fixes the place and time of a form that was waiting for the next thing. */
export const beginForm = (source: FormSource, state: FormState): FormState => {
  if (state.isChanged) return state
  const { positioning, entries } = state
  return {
    ...state,
    isChanged: true,
    positioning: positioning && holdPosition(positioning),
    entries:
      positioning?.mode === 'following'
        ? { ...entries, ...momentEntries(source, new Date()) }
        : entries
  }
}
