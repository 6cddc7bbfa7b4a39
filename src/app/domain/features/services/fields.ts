import { fieldSlot, isFieldId } from '/app/domain/changes/models/slots'
import { logLayerValue } from '/app/domain/changes/services/logChanges'
import { type OpenEdit, saveEdit } from '/app/domain/changes/services/saveEdit'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import type {
  FieldRecord,
  LayerState
} from '/app/domain/layers/models/LayerState'
import { liveFields } from '/app/domain/layers/services/layerState'
import { fieldRecordText } from '/app/domain/layers/services/layerTables'
import { UserError } from '/errors/UserError'
import type { FieldDefinition } from '/geo/fields'

import { checkFieldName, newFieldId } from './fieldNames'

/** SQLite allows 2,000 columns, and deleted fields keep theirs. */
const MAX_COLUMNS = 1990

export const liveField = (state: LayerState, fieldId: string): FieldRecord => {
  const field = state.fields.get(fieldId)
  if (!field || field.isDeleted) throw new UserError('storage.fieldGone')
  return field
}

const logField = (
  { tx }: OpenEdit,
  fieldId: string,
  field: FieldRecord
): Promise<void> =>
  tx.batch([logLayerValue(fieldSlot(fieldId), fieldRecordText(field))])

/** Gives the new field's id. */
export const addField = (
  layer: LayerRef,
  {
    id = newFieldId(),
    name,
    type
  }: Omit<FieldDefinition, 'id'> & { id?: string }
): Promise<string> =>
  saveEdit(
    layer,
    { label: { key: 'storage.labels.addField', values: { name } } },
    async edit => {
      const { fields } = edit.state
      if (!isFieldId(id) || fields.has(id))
        throw new Error(`Not a new field id: ${id}`)
      if (fields.size >= MAX_COLUMNS)
        throw new UserError('storage.tooManyFields', { max: MAX_COLUMNS })

      const checked = checkFieldName(name, liveFields(edit.state))
      await logField(edit, id, {
        name: checked,
        type,
        position: fields.size,
        isDeleted: false
      })
      return id
    }
  )

export const renameField = (
  layer: LayerRef,
  fieldId: string,
  name: string
): Promise<void> =>
  saveEdit(
    layer,
    { label: { key: 'storage.labels.renameField', values: { name } } },
    edit => {
      const others = liveFields(edit.state).filter(
        field => field.id !== fieldId
      )
      return logField(edit, fieldId, {
        ...liveField(edit.state, fieldId),
        name: checkFieldName(name, others)
      })
    }
  )

/** Instant on any layer: the values stay in the file, hidden, and an undo shows them again. */
export const deleteField = (
  layer: LayerRef,
  fieldId: string
): Promise<void> => {
  const values = { name: '' }
  return saveEdit(
    layer,
    { label: { key: 'storage.labels.deleteField', values } },
    edit => {
      const field = liveField(edit.state, fieldId)
      values.name = field.name
      return logField(edit, fieldId, { ...field, isDeleted: true })
    }
  )
}
