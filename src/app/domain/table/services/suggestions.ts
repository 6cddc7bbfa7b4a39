import { decodeValue, selectValueSql } from '/app/domain/features/services'
import type { FieldDefinition, FieldValue } from '/geo/fields'
import type { SqlValue } from '/libs/database/types'

import { escapeLike, LIKE_ESCAPE, likeSql } from './expression/like'
import { fromSql, type Rows, scanAll } from './scanRows'

const SUGGESTIONS = 8
const ROWS_LOOKED_AT = 20_000
const LONGEST = 80

/** Common values of a field that contain what was typed. */
export const suggestValues = async (
  rows: Rows,
  field: FieldDefinition,
  typed: string
): Promise<FieldValue[]> => {
  const like = likeSql(`%${escapeLike(typed.trim())}%`, LIKE_ESCAPE)
  const fits = `length(${field.id}) BETWEEN 1 AND ${LONGEST} AND ${field.id} ${like}`
  const found = await scanAll<{ value: SqlValue }>(
    rows,
    `SELECT ${selectValueSql(field)} AS value
    FROM (SELECT ${field.id} ${fromSql(rows, fits)} LIMIT ${ROWS_LOOKED_AT})
    GROUP BY ${field.id} ORDER BY count(*) DESC, ${field.id} LIMIT ${SUGGESTIONS}`
  )
  return found.map(({ value }) => decodeValue(field, value))
}
