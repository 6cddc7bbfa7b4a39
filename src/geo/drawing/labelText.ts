import type { DrawingNeeds } from '/geo/drawing/drawnFeature'
import type { FieldType, FieldValue } from '/geo/fields'

type Formatter = (value: NonNullable<FieldValue>) => string

const momentFormatter =
  (format: Intl.DateTimeFormat): Formatter =>
  value => {
    const time = Date.parse(String(value))
    return Number.isNaN(time) ? String(value) : format.format(time)
  }

/** Labels are formatted with the data, since the native map has no such expressions. */
export const labelFormatter = (
  type: FieldType,
  { decimals, locale }: NonNullable<DrawingNeeds['label']>
): Formatter => {
  if (type === 'date') {
    return momentFormatter(
      new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' })
    )
  }
  if (type === 'datetime') {
    return momentFormatter(
      new Intl.DateTimeFormat(locale, {
        dateStyle: 'medium',
        timeStyle: 'short'
      })
    )
  }
  // Integers are often years or codes, which read wrongly with digit groups.
  if (type !== 'number') return String

  const format = new Intl.NumberFormat(
    locale,
    decimals === null
      ? { maximumSignificantDigits: 15 }
      : { minimumFractionDigits: decimals, maximumFractionDigits: decimals }
  )
  return value =>
    typeof value === 'number' ? format.format(value) : String(value)
}
