/** `date` is a calendar day and `datetime` an instant. */
export const FIELD_TYPES = [
  'string',
  'number',
  'integer',
  'boolean',
  'date',
  'datetime',
  'json',
  'binary'
] as const
export type FieldType = (typeof FIELD_TYPES)[number]

/**
 * Always safe in JSON. An integer beyond 2^53 is its decimal text, a day is `YYYY-MM-DD`,
 * an instant is ISO 8601 in UTC, `json` is its text and `binary` is hexadecimal.
 */
export type FieldValue = null | string | number | boolean

export interface FieldDefinition {
  /** Never changes. It is also the column's name in the layer file and the key in drawn features. */
  id: string
  name: string
  type: FieldType
}

export const isNumeric = ({ type }: Pick<FieldDefinition, 'type'>): boolean =>
  type === 'number' || type === 'integer'
