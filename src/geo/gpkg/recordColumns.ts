import type { FieldType } from '/geo/fields'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import { RECORDS_TABLE } from '/geo/gpkg/logLayout'

/** Where an export's photos are, seen from its data file. */
export const PHOTO_FOLDER = 'photos'

export interface RecordColumn {
  name: string
  type: FieldType
  /** An expression for a query on the feature table. It needs no join. */
  sql: string
}

const recorded = (sql: string): string =>
  `(SELECT ${sql} FROM ${RECORDS_TABLE} WHERE ${RECORDS_TABLE}.fid = ${FEATURE_TABLE}.fid)`

const observed = (
  name: string,
  type: FieldType,
  key: string
): RecordColumn => ({
  name,
  type,
  sql: recorded(`observation ->> '${key}'`)
})

/** What an export with photos adds after a layer's own fields. */
export const RECORD_COLUMNS: RecordColumn[] = [
  observed('captured_at', 'datetime', 'capturedAt'),
  observed('accuracy_m', 'number', 'accuracyM'),
  observed('position_method', 'string', 'method'),
  observed('altitude_m', 'number', 'altitudeM'),
  observed('altitude_datum', 'string', 'altitudeDatum'),
  ...[0, 1, 2, 3, 4].map((index): RecordColumn => ({
    name: `photo_${index + 1}`,
    type: 'string',
    sql: recorded(`'${PHOTO_FOLDER}/' || (photos ->> ${index})`)
  })),
  {
    name: 'feature_key',
    type: 'string',
    sql: `coalesce(${recorded('key')}, CAST(${FEATURE_TABLE}.fid AS TEXT))`
  },
  { name: 'parent_key', type: 'string', sql: recorded('parent') }
]
