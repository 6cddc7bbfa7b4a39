import { format, isValid, parseISO } from 'date-fns'

import type { Entry } from '/app/domain/collecting/models/Answer'
import { decimalMark } from '/app/domain/collecting/services/parseValue'
import type { FieldType, FieldValue } from '/geo/fields'
import { t } from '/locales/translate'

const DEVICE_MARK = decimalMark()

/** A value as text to edit: every digit, with no grouping. */
export const entryText = (entry: Entry): string =>
  typeof entry === 'number'
    ? String(entry).replace('.', DEVICE_MARK)
    : String(entry ?? '')

/** The calendar day that the device is in at that moment. */
export const localDay = (moment: Date): string => format(moment, 'yyyy-MM-dd')

const formatInstant = (text: string): string => {
  const instant = parseISO(text)
  return isValid(instant) ? format(instant, 'yyyy-MM-dd HH:mm') : text
}

/** For reading. Null is empty text, a day is never shifted, an instant is in the device's zone. */
export const formatValue = (type: FieldType, value: FieldValue): string => {
  if (value === null) return ''
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no')
  if (type === 'datetime') return formatInstant(String(value))
  if (type === 'binary') {
    return t('collecting.bytes', { count: String(value).length / 2 })
  }
  return entryText(value)
}
