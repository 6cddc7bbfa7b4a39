import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import type { FieldDefinition, FieldValue } from '/geo/fields'
import { FEATURE_TABLE, ID_COLUMN } from '/geo/gpkg/layout'

import type { Drawable } from './Drawable'
import { columnSql, RowReader } from './RowReader'
import type { Shapes } from './Shapes'

const SAMPLED_ROWS = 1000
const LONGEST_CLASS = 40

/** Nobody classifies by long texts, which are notes, or by texts that hardly repeat, which are names. */
const isClassSql = ({ id, type }: FieldDefinition): string =>
  type === 'string'
    ? `total(length(${id})) <= ${LONGEST_CLASS} * count(${id}) AND count(DISTINCT ${id}) <= ${SAMPLED_ROWS / 2}`
    : '1'

const classFields = (
  db: Database,
  fields: FieldDefinition[]
): FieldDefinition[] => {
  const verdicts = db.selectArray(
    `SELECT ${fields.map(isClassSql).join()} FROM (SELECT * FROM ${FEATURE_TABLE} LIMIT ${SAMPLED_ROWS})`
  )
  return fields.filter((_, index) => verdicts?.[index] === 1)
}

/** Far out only one feature of each dot is drawn, so rows are looked up as they are asked for. */
export const withSpareValues = <Result>(
  sqlite: Sqlite3Static,
  db: Database,
  { shapes, candidates }: { shapes: Shapes; candidates: FieldDefinition[] },
  cut: (values: Drawable['values']) => Result
): Result => {
  const fields = classFields(db, candidates)
  const rows = new RowReader(
    sqlite,
    db,
    `SELECT ${[...fields.map(columnSql), ID_COLUMN].join()} FROM ${FEATURE_TABLE} WHERE ${ID_COLUMN} = ?`
  )
  let current = -1
  const valueAt = (feature: number, column: number): FieldValue => {
    if (feature !== current) {
      rows.restart(shapes.ids.values[feature]!)
      rows.step()
      current = feature
    }
    return rows.value(column, fields[column]!)
  }

  try {
    return cut(
      fields.map(({ id }, column) => ({
        fieldId: id,
        valueAt: feature => valueAt(feature, column)
      }))
    )
  } finally {
    rows.close()
  }
}
