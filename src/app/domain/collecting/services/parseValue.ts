import { isValid, parseISO } from 'date-fns'

import type { Answer, Entry } from '/app/domain/collecting/models/Answer'
import type { FieldType } from '/geo/fields'

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i
const LIKE_THOUSANDS = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/
const INT64_LIMIT = BigInt('9223372036854775808')

export const decimalMark = (locale?: string): string =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.'

const withPlainMinus = (text: string): string => text.replace(/^[−–]/, '-')

/** Either mark is a decimal mark, since keypads offer only one. Neither ever groups digits. */
const parseNumber = (typed: string, locale?: string): Answer => {
  const text = withPlainMinus(typed)
  const value = Number(text.replace(',', '.'))
  if (!DECIMAL.test(text) || !Number.isFinite(value)) {
    return { error: { key: 'collecting.errors.number' } }
  }

  const mark = LIKE_THOUSANDS.exec(text)?.[1]
  if (mark && mark !== decimalMark(locale)) {
    const values = { whole: text.replace(mark, ''), decimal: `${text}0` }
    return { error: { key: 'collecting.errors.ambiguous', values } }
  }
  return { value }
}

const parseInteger = (typed: string): Answer => {
  const text = withPlainMinus(typed).replace(/^\+/, '')
  if (!/^-?\d+$/.test(text)) {
    return { error: { key: 'collecting.errors.integer' } }
  }
  if (Number.isSafeInteger(Number(text))) return { value: Number(text) || 0 }

  const exact = BigInt(text)
  return exact < -INT64_LIMIT || exact >= INT64_LIMIT
    ? { error: { key: 'collecting.errors.tooManyDigits' } }
    : { value: exact.toString() }
}

const parseBoolean = (text: string): Answer => {
  if (/^(true|yes|1)$/i.test(text)) return { value: true }
  if (/^(false|no|0)$/i.test(text)) return { value: false }
  return { error: { key: 'collecting.errors.boolean' } }
}

const parseDay = (text: string): Answer =>
  /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text))
    ? { value: text }
    : { error: { key: 'collecting.errors.day' } }

/** Text with no zone is the device's local time. */
const parseInstant = (text: string): Answer => {
  const instant = parseISO(text)
  return /^\d{4}-\d\d-\d\d/.test(text) && isValid(instant)
    ? { value: instant.toISOString() }
    : { error: { key: 'collecting.errors.dateTime' } }
}

const parseJson = (text: string): Answer => {
  try {
    JSON.parse(text)
    return { value: text }
  } catch {
    return { error: { key: 'collecting.errors.json' } }
  }
}

const PARSERS: Record<FieldType, (text: string, locale?: string) => Answer> = {
  string: value => ({ value }),
  number: parseNumber,
  integer: parseInteger,
  boolean: parseBoolean,
  date: parseDay,
  datetime: parseInstant,
  json: parseJson,
  binary: text =>
    /^([0-9a-f]{2})+$/i.test(text)
      ? { value: text }
      : { error: { key: 'collecting.errors.binary' } }
}

/** A blank is always null, never 0 or empty text. `locale` is the device's unless given. */
export const parseValue = (
  type: FieldType,
  entry: Entry,
  locale?: string
): Answer => {
  if (typeof entry === 'number' && type === 'number') return { value: entry }
  const text = String(entry ?? '').trim()
  return text === '' ? { value: null } : PARSERS[type](text, locale)
}
