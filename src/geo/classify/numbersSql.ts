import { FEATURE_TABLE } from '/geo/gpkg/layout'

/** A column may hold text or infinity whatever its type, and those have no place on a scale. */
export const numbersSql = (fieldId: string): string =>
  `SELECT ${fieldId} AS value FROM ${FEATURE_TABLE} WHERE ${fieldId} BETWEEN -1e308 AND 1e308`
