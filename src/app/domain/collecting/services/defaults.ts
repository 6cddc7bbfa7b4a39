import type { Entries, FormField } from '/app/domain/collecting/models/Answer'
import { localDay } from '/app/domain/collecting/services/formatValue'
import {
  formFields,
  type FormSource
} from '/app/domain/collecting/services/layerForm'
import type { Props } from '/app/domain/features/models/Feature'
import type { FieldDefinition, FieldValue } from '/geo/fields'

export interface DefaultContext {
  now: Date
  collectorName: string
  /** The values of the latest observation. */
  last: Props
  /** What each "next number" field counts on from. */
  highest: Props
}

/** Counts on from the last digits and keeps their padding: `T-009` gives `T-010`. */
export const nextNumber = (highest: FieldValue): FieldValue => {
  if (typeof highest === 'number') return Math.floor(highest) + 1
  const text = String(highest ?? '')
  if (!/\d/.test(text)) return `${text}1`
  return text.replace(/\d+(?=\D*$)/, digits =>
    (BigInt(digits) + BigInt(1)).toString().padStart(digits.length, '0')
  )
}

/** With nothing to count on from, it is the question's first number, if it has one. */
export const numberAfter = (
  { defaultValue }: FormField['question'],
  highest: FieldValue
): FieldValue =>
  highest === null && defaultValue !== null && defaultValue !== ''
    ? defaultValue
    : nextNumber(highest)

const momentValue = ({ type }: FieldDefinition, now: Date): string =>
  type === 'date' ? localDay(now) : now.toISOString()

const defaultOf = (
  { field, question }: FormField,
  { now, collectorName, last, highest }: DefaultContext
): FieldValue => {
  switch (question.defaultKind) {
    case 'value':
      return question.defaultValue
    case 'now':
      return momentValue(field, now)
    case 'last':
      return last[field.id] ?? null
    case 'next':
      return numberAfter(question, highest[field.id] ?? null)
    case 'collector':
      return collectorName || null
    case 'none':
      return null
  }
}

export const defaultEntries = (
  source: FormSource,
  context: DefaultContext
): Entries =>
  Object.fromEntries(
    formFields(source).map(one => [one.field.id, defaultOf(one, context)])
  )

/** The "now" defaults alone. */
export const momentEntries = (source: FormSource, now: Date): Entries =>
  Object.fromEntries(
    formFields(source)
      .filter(({ question }) => question.defaultKind === 'now')
      .map(({ field }) => [field.id, momentValue(field, now)])
  )
