import type { FieldDefinition, FieldType, FieldValue } from '/geo/fields'

import { escapeLike, LIKE_ESCAPE } from './expression/like'
import { quoteText, spellName, spellValue } from './expression/spelling'
import { tokenize } from './expression/tokens'

type Spelling = (field: FieldDefinition, value: FieldValue) => string

const comparing =
  (operator: string): Spelling =>
  (field, value) =>
    `${operator} ${spellValue(field, value)}`

const matching =
  (before: string): Spelling =>
  (_, value) => {
    const escaped = escapeLike(String(value))
    const like = `LIKE ${quoteText(`${before}${escaped}%`)}`
    return escaped === value ? like : `${like} ESCAPE '${LIKE_ESCAPE}'`
  }

const SPELLINGS = {
  is: comparing('='),
  // Unlike `<>`, this keeps the rows that have no value, as people expect.
  isNot: comparing('IS NOT'),
  contains: matching('%'),
  startsWith: matching(''),
  above: comparing('>'),
  atLeast: comparing('>='),
  below: comparing('<'),
  atMost: comparing('<='),
  after: comparing('>'),
  before: comparing('<'),
  isNull: () => 'IS NULL',
  isNotNull: () => 'IS NOT NULL'
} satisfies Record<string, Spelling>

export type Operator = keyof typeof SPELLINGS

const NULL_TESTS: Operator[] = ['isNull', 'isNotNull']
const FOR_NUMBERS: Operator[] = [
  'is',
  'isNot',
  'above',
  'atLeast',
  'below',
  'atMost'
]
const VALUE_TESTS: Record<FieldType, Operator[]> = {
  string: ['is', 'isNot', 'contains', 'startsWith'],
  number: FOR_NUMBERS,
  integer: FOR_NUMBERS,
  boolean: ['is'],
  date: ['is', 'isNot', 'after', 'before'],
  datetime: ['after', 'before'],
  json: ['contains'],
  binary: []
}

export const operatorsFor = (type: FieldType): Operator[] => [
  ...VALUE_TESTS[type],
  ...NULL_TESTS
]

export const takesValue = (operator: Operator): boolean =>
  !NULL_TESTS.includes(operator)

export const conditionText = (
  field: FieldDefinition,
  operator: Operator,
  value: FieldValue = null
): string => `${spellName(field.name)} ${SPELLINGS[operator](field, value)}`

const hasOr = (text: string): boolean =>
  tokenize(text).some(
    ({ kind, value }) => kind === 'word' && value.toUpperCase() === 'OR'
  )

/** Adds a condition to an expression, which may be blank. */
export const joinConditions = (
  text: string,
  joiner: 'AND' | 'OR',
  condition: string
): string => {
  const first = text.trim()
  if (!first) return condition
  const isLoose = joiner === 'AND' && hasOr(first)
  return `${isLoose ? `(${first})` : first} ${joiner} ${condition}`
}
