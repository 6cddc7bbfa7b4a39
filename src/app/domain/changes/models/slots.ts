import { GEOMETRY_COLUMN } from '/geo/gpkg/layout'

/**
 * A change sets one slot of one feature. A slot is a field id or one of these.
 * `exists` is null before a feature is made, 1 while it lives and 0 once it is deleted.
 */
export const EXISTS_SLOT = 'exists'
export const GEOMETRY_SLOT = GEOMETRY_COLUMN
export const RECORD_SLOTS = ['observation', 'photos', 'parent']

/** The layer's own slots are logged under this row id, which no feature has. */
export const LAYER_ROW = -(2 ** 53 - 1)
export const FORM_SLOT = 'form'
export const FIELD_SLOT_PREFIX = 'field:'

export const fieldSlot = (fieldId: string): string =>
  FIELD_SLOT_PREFIX + fieldId

export const isFieldId = (slot: string): boolean =>
  /^f[0-9a-f]{1,32}$/.test(slot)

export const isColumnSlot = (slot: string): boolean =>
  slot === GEOMETRY_SLOT || isFieldId(slot)

/** The id of the field that a `field:` slot defines, or null for any other slot. */
export const definedFieldId = (slot: string): string | null => {
  const fieldId = slot.slice(FIELD_SLOT_PREFIX.length)
  return slot.startsWith(FIELD_SLOT_PREFIX) && isFieldId(fieldId)
    ? fieldId
    : null
}

export const isLayerSlot = (slot: string): boolean =>
  slot === FORM_SLOT || definedFieldId(slot) !== null

export const isFeatureSlot = (slot: string): boolean =>
  slot === EXISTS_SLOT || isColumnSlot(slot) || RECORD_SLOTS.includes(slot)
