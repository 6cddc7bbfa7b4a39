import type { FieldDefinition, FieldValue } from '/geo/fields'

import type { DrawingNeeds, DrawnProperties } from './drawnFeature'
import { labelFormatter } from './labelText'

/** Every field that must be read to meet these needs, once each. */
export const neededFields = <Field extends FieldDefinition>(
  needs: DrawingNeeds,
  fields: Field[]
): Field[] => {
  const ids = [...needs.fieldIds, needs.weightField, needs.label?.fieldId]
  return fields.filter(field => ids.includes(field.id))
}

/** Gives a feature's label from its value of the label's field; null where it has none. */
export const labeller = (
  { label }: DrawingNeeds,
  fields: FieldDefinition[]
): ((value: FieldValue | undefined) => string | null) => {
  const field = fields.find(({ id }) => id === label?.fieldId)
  if (!label || !field) return () => null
  const format = labelFormatter(field.type, label)
  return value =>
    value === null || value === undefined || value === '' ? null : format(value)
}

/** A null or a negative value adds no heat. */
export const weightOf = (value: FieldValue | undefined): number =>
  Math.max(0, Number(value) || 0)

/** Gives what one drawn feature carries, from a way to read its values. */
export const propertyReader = (
  needs: DrawingNeeds,
  allFields: FieldDefinition[]
): ((valueOf: (field: FieldDefinition) => FieldValue) => DrawnProperties) => {
  const fields = neededFields(needs, allFields)
  const labelOf = labeller(needs, fields)
  return valueOf => {
    const properties: DrawnProperties = {}
    for (const field of fields) {
      const value = valueOf(field)
      const label = field.id === needs.label?.fieldId ? labelOf(value) : null
      if (label !== null) properties.label = label
      if (field.id === needs.weightField) properties.weight = weightOf(value)
      if (value !== null && needs.fieldIds.includes(field.id))
        properties[field.id] = value
    }
    return properties
  }
}
