import type { FormState } from '/app/domain/collecting/models/FormState'
import { checkForm } from '/app/domain/collecting/services/checkForm'
import { formOf } from '/app/domain/collecting/services/layerForm'
import { discardDraft } from '/app/domain/drafts/services'
import type { FeatureValues } from '/app/domain/features/models/Feature'
import { commitEdits } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { lockedKey } from '/app/domain/layers/services/lockedKey'
import { unmeasured } from '/app/domain/position/services/capture'
import { layerPosition } from '/app/domain/position/services/layerPosition'
import { shownCapture } from '/app/domain/position/services/positioning'
import { UserError } from '/errors/UserError'

const placeOf = (
  { table }: FeatureLayer,
  { shape, positioning }: FormState
): FeatureValues => {
  if (shape) return shape
  const capture = positioning && shownCapture(positioning)
  if (capture) {
    const { lonLat, observation } = capture
    const coordinates = layerPosition(table, lonLat, observation.altitudeM)
    return { geometry: { type: 'Point', coordinates }, observation }
  }
  if (positioning && !formOf(table).positionOptional) {
    throw new UserError('collecting.position.needed')
  }
  return { observation: unmeasured('none') }
}

/** Commits the feature and removes its draft in one transaction. Gives the feature's id. */
export const saveForm = async (
  layer: FeatureLayer,
  state: FormState
): Promise<number> => {
  if (!layer.editable) throw new UserError(lockedKey(layer))
  const { draftId, stored, entries, photos, parentKey } = state
  const { props, errors } = checkForm(layer.table, entries, stored?.props)
  const [error] = Object.values(errors)
  if (error) throw new UserError(error.key, error.values)

  if (!stored) {
    const values = { ...placeOf(layer, state), props, photos, parentKey }
    const [id = 0] = await commitEdits(layer, [{ action: 'create', values }], {
      label: { key: 'collecting.labels.add' },
      draftId
    })
    return id
  }

  const hasNewPhotos = photos.join() !== stored.photos.join()
  if (hasNewPhotos || Object.keys(props).length > 0) {
    const values = { props, ...(hasNewPhotos && { photos }) }
    await commitEdits(layer, [{ action: 'update', id: stored.id, values }], {
      label: { key: 'collecting.labels.edit' },
      draftId
    })
  } else await discardDraft(layer, draftId)
  return stored.id
}
