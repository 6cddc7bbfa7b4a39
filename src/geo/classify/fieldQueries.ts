import { FEATURE_TABLE } from '/geo/gpkg/layout'

/** A column may hold text or infinity whatever its type, and those have no place on a scale. */
export const numbersSql = (fieldId: string): string =>
  `SELECT ${fieldId} AS value FROM ${FEATURE_TABLE} WHERE ${fieldId} BETWEEN -1e308 AND 1e308`

/** Each `value` with its `count`, the commonest first; `filled` adds up all counts. Text keeps every digit of an integer. */
export const valueCountsSql = (fieldId: string, limit: number): string =>
  `SELECT CASE WHEN typeof(${fieldId}) = 'real' THEN ${fieldId} ELSE CAST(${fieldId} AS TEXT) END AS value, count(*) AS count, sum(count(*)) OVER () AS filled
   FROM ${FEATURE_TABLE} WHERE ${fieldId} IS NOT NULL GROUP BY ${fieldId} ORDER BY count DESC, ${fieldId} LIMIT ${limit}`
