import { formatValue } from '/app/domain/collecting/services/formatValue'
import type { FieldType, FieldValue } from '/geo/fields'
import { t } from '/locales/translate'

/** A word in the place of a value that would show as nothing, or null for any other. */
export const absenceText = (value: FieldValue): string | null => {
  if (value === null) return t('table.null')
  return value === '' ? t('table.emptyText') : null
}

export const valueText = (type: FieldType, value: FieldValue): string =>
  absenceText(value) ?? formatValue(type, value)

/** A page of rows holds a binary value's size, not its bytes. */
export const cellText = (type: FieldType, cell: FieldValue): string =>
  type === 'binary' && cell !== null
    ? t('collecting.bytes', { count: Number(cell) })
    : valueText(type, cell)

export const countText = (count: number): string => count.toLocaleString()
