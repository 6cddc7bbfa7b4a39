import type { Entry, FormField } from '/app/domain/collecting/models/Answer'
import { checkEntry } from '/app/domain/collecting/services/checkEntry'
import { commitEdits } from '/app/domain/features/services'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { UserError } from '/errors/UserError'
import type { FieldValue } from '/geo/fields'

/** Reads an entry by the form's rules, or throws the rule that it breaks. */
export const valueOfEntry = (
  formField: FormField,
  entry: Entry
): FieldValue => {
  const { value, error } = checkEntry(formField, entry)
  if (error) throw new UserError(error.key, error.values)
  return value
}

export const editCell = async (
  layer: LayerRef,
  id: number,
  formField: FormField,
  entry: Entry
): Promise<void> => {
  const { field } = formField
  const props = { [field.id]: valueOfEntry(formField, entry) }
  await commitEdits(layer, [{ action: 'update', id, values: { props } }], {
    label: { key: 'table.labels.editCell', values: { name: field.name } }
  })
}
