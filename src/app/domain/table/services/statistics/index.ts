import {
  decodeValue,
  exactSql,
  selectValueSql
} from '/app/domain/features/services'
import type { Bar, Statistics } from '/app/domain/table/models/Statistics'
import type { FieldDefinition } from '/geo/fields'
import type { SqlValue } from '/libs/database/types'

import { conditionText } from '../conditions'
import { fromSql, type Rows, scanAll, scanOne } from '../scanRows'
import { scaleOf } from './scales'
import { type Range, rangeSql, readSpread } from './spread'

const TOP_CATEGORIES = 20

interface Totals extends Range {
  total: number
  count: number
  unique: number
  min: SqlValue
  max: SqlValue
}

const readCategories = async (
  rows: Rows,
  field: FieldDefinition
): Promise<Bar[]> => {
  const groups = await scanAll<{ value: SqlValue; count: number }>(
    rows,
    `SELECT ${selectValueSql(field)} AS value, count(*) AS count ${fromSql(rows, `${field.id} IS NOT NULL`)}
    GROUP BY ${field.id} ORDER BY count DESC, ${field.id} LIMIT ${TOP_CATEGORIES}`
  )
  return groups.map(group => {
    const value = decodeValue(field, group.value)
    const filterText = conditionText(field, 'is', value)
    return { value, count: group.count, filterText }
  })
}

const readShape = async (
  rows: Rows,
  field: FieldDefinition,
  range: Range
): Promise<Pick<Statistics, 'spread' | 'bars'>> => {
  const scale = scaleOf(field)
  if (scale && range.placed > 0) return readSpread(rows, field, scale, range)
  const bars = field.type === 'binary' ? [] : await readCategories(rows, field)
  return { spread: null, bars }
}

/** Nulls count towards nothing but `nulls`. */
export const readStatistics = async (
  rows: Rows,
  field: FieldDefinition
): Promise<Statistics> => {
  const { id } = field
  const scale = scaleOf(field)
  const totals = await scanOne<Totals>(
    rows,
    `SELECT count(*) AS total, count(${id}) AS count, count(DISTINCT ${id}) AS "unique",
      ${exactSql(`min(${id} COLLATE NOCASE)`)} AS min, ${exactSql(`max(${id} COLLATE NOCASE)`)} AS max
      ${scale ? `, ${rangeSql(scale)}` : ''} ${fromSql(rows)}`
  )
  const { spread, bars } = await readShape(rows, field, totals)
  const nulls = totals.total - totals.count
  const filterText = conditionText(field, 'isNull')

  return {
    count: totals.count,
    nulls,
    unique: totals.unique,
    min: decodeValue(field, totals.min),
    max: decodeValue(field, totals.max),
    spread,
    bars: nulls ? [...bars, { value: null, count: nulls, filterText }] : bars
  }
}
