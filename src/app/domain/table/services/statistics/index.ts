import { decodeValue, exactSql } from '/app/domain/features/services'
import type { Statistics } from '/app/domain/table/models/Statistics'
import type { FieldDefinition } from '/geo/fields'
import type { SqlValue } from '/libs/database/types'

import { conditionText } from '../conditions'
import { fromSql, type Rows, scanOne } from '../scanRows'
import { readCategories } from './categories'
import { scaleOf } from './scales'
import { type Range, rangeSql, readSpread } from './spread'

interface Totals extends Range {
  total: number
  count: number
  unique: number
  min: SqlValue
  max: SqlValue
}

const readFigures = async (
  rows: Rows,
  field: FieldDefinition
): Promise<Statistics> => {
  const { id } = field
  const scale = scaleOf(field)
  if (!scale && field.type !== 'binary') return readCategories(rows, field)

  const totals = await scanOne<Totals>(
    rows,
    `SELECT count(*) AS total, count(${id}) AS count, count(DISTINCT ${id}) AS "unique",
      ${exactSql(`min(${id} COLLATE NOCASE)`)} AS min, ${exactSql(`max(${id} COLLATE NOCASE)`)} AS max
      ${scale ? `, ${rangeSql(scale)}` : ''} ${fromSql(rows)}`
  )
  // Such as a date field that holds only other text.
  if (scale && totals.placed === 0) return readCategories(rows, field)
  return {
    count: totals.count,
    nulls: totals.total - totals.count,
    unique: totals.unique,
    min: decodeValue(field, totals.min),
    max: decodeValue(field, totals.max),
    ...(scale
      ? await readSpread(rows, field, scale, totals)
      : { spread: null, bars: [] })
  }
}

/** Nulls count towards nothing but `nulls`. */
export const readStatistics = async (
  rows: Rows,
  field: FieldDefinition
): Promise<Statistics> => {
  const figures = await readFigures(rows, field)
  const { nulls, bars } = figures
  const filterText = conditionText(field, 'isNull')
  return nulls
    ? { ...figures, bars: [...bars, { value: null, count: nulls, filterText }] }
    : figures
}
