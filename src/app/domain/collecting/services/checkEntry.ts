import { RE2JS } from 're2js'

import type {
  Answer,
  Entry,
  FormField
} from '/app/domain/collecting/models/Answer'
import type { Question } from '/app/domain/collecting/models/Form'
import { entryText } from '/app/domain/collecting/services/formatValue'
import { parseValue } from '/app/domain/collecting/services/parseValue'
import { hasPattern, hasRange } from '/app/domain/collecting/services/widgets'
import type { Message } from '/errors/UserError'

/**
 * Null for a pattern that is not a regular expression. It runs on the UI thread at every key, and
 * RE2 takes linear time where a `RegExp` such as `(\w+ ?)*` can take hours.
 */
export const compilePattern = (pattern: string): RE2JS | null => {
  try {
    return RE2JS.compile(pattern)
  } catch {
    return null
  }
}

export const rangeMessage = ({ min, max }: Question): Message | null => {
  const values = { min: entryText(min), max: entryText(max) }
  if (min !== null && max !== null) {
    return { key: 'collecting.range.between', values }
  }
  if (min !== null) return { key: 'collecting.range.atLeast', values }
  return max === null ? null : { key: 'collecting.range.atMost', values }
}

const brokenRule = (question: Question, value: Entry): Message | null => {
  const { widget, required, min, max, pattern, hint } = question
  if (value === null) {
    // Nobody could fill a required field that cannot be typed in.
    return required && widget !== 'readOnly'
      ? { key: 'collecting.errors.required' }
      : null
  }
  if (hasRange(widget)) {
    const number = Number(value)
    const outside = number < (min ?? -Infinity) || number > (max ?? Infinity)
    return outside ? rangeMessage(question) : null
  }
  if (hasPattern(widget) && pattern) {
    if (compilePattern(pattern)?.matches(String(value)) === false) {
      const values = { expected: hint || pattern }
      return { key: 'collecting.errors.pattern', values }
    }
  }
  return null
}

/** Reads one entry by its field's type and its question's rules. */
export const checkEntry = (
  { field, question }: FormField,
  entry: Entry
): Answer => {
  const answer = parseValue(field.type, entry)
  if (answer.error) return answer
  const error = brokenRule(question, answer.value)
  return error ? { error } : answer
}
