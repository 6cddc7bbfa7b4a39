import { isFieldId } from '/app/domain/changes/models/slots'
import type { Filter } from '/app/domain/table/models/TableView'
import type { FieldDefinition } from '/geo/fields'
import { ID_COLUMN } from '/geo/gpkg/layout'
import { isMeasureName, type MeasureName } from '/geo/measure/shapeMeasures'

import { spellName } from './spelling'
import { ExpressionError, type Token, tokenize } from './tokens'
import { type Scope, translate } from './translate'

const findField = (fields: FieldDefinition[], token: Token): string => {
  const name = token.value
  const field =
    fields.find(other => other.name === name) ??
    fields.find(other => other.name.toLowerCase() === name.toLowerCase())
  if (field) return field.id
  throw new ExpressionError('table.mistakes.unknownField', token, { name })
}

const scopeOf = (
  fields: FieldDefinition[],
  measureSql?: (name: MeasureName) => string
): Scope => ({
  field: token => findField(fields, token),
  variable: token => {
    const name = token.value.slice(1).toLowerCase()
    if (name === 'id') return ID_COLUMN
    if (measureSql && isMeasureName(name)) return measureSql(name)
    throw new ExpressionError(
      isMeasureName(name)
        ? 'table.mistakes.measureInFilter'
        : 'table.mistakes.unknownVariable',
      token,
      { name: token.value }
    )
  }
})

/** Null for a blank. Throws an `ExpressionError`. */
export const compileFilter = (
  text: string,
  fields: FieldDefinition[]
): Filter | null =>
  text.trim()
    ? { text: text.trim(), sql: translate(text, scopeOf(fields)) }
    : null

export const compileFormula = (
  text: string,
  fields: FieldDefinition[],
  measureSql: (name: MeasureName) => string
): string => translate(text, scopeOf(fields, measureSql))

/** The filter's text with each field under its present name. */
export const currentText = (
  { text, sql }: Filter,
  fields: FieldDefinition[]
): string => {
  // The SQL names the same fields in the same order, by their ids.
  const ids = tokenize(sql).filter(
    ({ kind, value }) => kind === 'word' && isFieldId(value)
  )
  let spelled = ''
  let copied = 0
  translate(text, {
    variable: () => '',
    field: ({ start, end, value }) => {
      const id = ids.shift()?.value
      const name = fields.find(field => field.id === id)?.name ?? value
      if (name.toLowerCase() !== value.toLowerCase()) {
        spelled += text.slice(copied, start) + spellName(name)
        copied = end
      }
      return ''
    }
  })
  return spelled + text.slice(copied)
}
