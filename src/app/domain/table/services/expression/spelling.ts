import type { FieldDefinition, FieldValue } from '/geo/fields'

import { WORD } from './tokens'
import { KEYWORDS } from './vocabulary'

const PLAIN_NAME = new RegExp(`^${WORD}$`)

/** The same in an expression and in SQL. */
export const quoteText = (text: string): string =>
  `'${text.replace(/'/g, "''")}'`

/** SQLite would end the statement at a NUL. */
export const textSql = (text: string): string =>
  text.includes('\0')
    ? `(${text.split('\0').map(quoteText).join(' || char(0) || ')})`
    : quoteText(text)

/** How an expression names a field. */
export const spellName = (name: string): string =>
  PLAIN_NAME.test(name) && !KEYWORDS.has(name.toUpperCase())
    ? name
    : `"${name.replace(/"/g, '""')}"`

export const spellValue = (
  { type }: Pick<FieldDefinition, 'type'>,
  value: FieldValue
): string => {
  if (typeof value !== 'string') return String(value).toUpperCase()
  return type === 'integer' && /^-?\d+$/.test(value) ? value : quoteText(value)
}
