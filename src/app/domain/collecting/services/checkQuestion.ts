import type { FormField } from '/app/domain/collecting/models/Answer'
import type { Question } from '/app/domain/collecting/models/Form'
import {
  checkEntry,
  compilePattern
} from '/app/domain/collecting/services/checkEntry'
import { parseValue } from '/app/domain/collecting/services/parseValue'
import {
  hasChoices,
  hasPattern,
  hasRange
} from '/app/domain/collecting/services/widgets'
import type { Message } from '/errors/UserError'
import type { FieldType } from '/geo/fields'

export const choicesProblem = (
  type: FieldType,
  { widget, choices }: Pick<Question, 'widget' | 'choices'>
): Message | undefined => {
  if (!hasChoices(widget)) return undefined
  if (choices.length === 0) return { key: 'collecting.designer.noChoices' }
  if (widget === 'multiChoice' && choices.some(one => one.includes(';'))) {
    return { key: 'collecting.designer.semicolon' }
  }
  return choices.map(one => parseValue(type, one).error).find(Boolean)
}

export type QuestionProblems = Partial<
  Record<'choices' | 'max' | 'pattern' | 'defaultValue', Message>
>

/** What would make a question impossible to answer. */
export const questionProblems = ({
  field,
  question
}: FormField): QuestionProblems => {
  const { widget, min, max, pattern, defaultKind, defaultValue } = question
  const problems: QuestionProblems = {
    choices: choicesProblem(field.type, question)
  }
  if (hasRange(widget) && (min ?? -Infinity) > (max ?? Infinity)) {
    problems.max = { key: 'collecting.designer.emptyRange' }
  }
  if (hasPattern(widget) && pattern && !compilePattern(pattern)) {
    problems.pattern = { key: 'collecting.designer.badPattern' }
  }
  if (defaultKind === 'value') {
    const asked = { field, question: { ...question, required: true } }
    problems.defaultValue = checkEntry(asked, defaultValue).error
  }
  if (defaultKind === 'next' && defaultValue !== null) {
    problems.defaultValue = /\d/.test(String(defaultValue))
      ? checkEntry({ field, question }, defaultValue).error
      : { key: 'collecting.designer.noDigits' }
  }
  return problems
}
