import type { Entry } from '/app/domain/collecting/models/Answer'
import type { Question } from '/app/domain/collecting/models/Form'
import { entryText } from '/app/domain/collecting/services/formatValue'
import { parseValue } from '/app/domain/collecting/services/parseValue'

/** One more or one less, within the range. What is not a plain whole number is left alone. */
export const stepEntry = (
  entry: Entry,
  step: 1 | -1,
  { min, max }: Question
): Entry => {
  const { value } = parseValue('integer', entry)
  if (value !== null && typeof value !== 'number') return entry
  const lowest = Math.ceil(min ?? -Number.MAX_SAFE_INTEGER)
  const highest = Math.floor(max ?? Number.MAX_SAFE_INTEGER)
  return Math.min(Math.max((value ?? 0) + step, lowest), highest)
}

export const flipSign = (entry: Entry): Entry => {
  const text = entryText(entry).trim()
  return text.startsWith('-') ? text.slice(1) : `-${text}`
}
