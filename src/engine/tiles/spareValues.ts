import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import type { FieldDefinition, FieldValue } from '/geo/fields'
import { FEATURE_TABLE, ID_COLUMN } from '/geo/gpkg/layout'

import type { Drawable } from './Drawable'
import { columnSql, RowReader } from './RowReader'
import type { Shapes } from './Shapes'

/** Texts that are longer on average are notes, which nobody classifies by. */
const LONGEST_CLASS = 40
const SAMPLED_ROWS = 1000

const shortFields = (
  db: Database,
  fields: FieldDefinition[]
): FieldDefinition[] => {
  const lengths = db.selectArray(
    `SELECT ${fields.map(({ id }) => `avg(length(${id}))`).join()} FROM (SELECT * FROM ${FEATURE_TABLE} LIMIT ${SAMPLED_ROWS})`
  )
  return fields.filter((_, index) => Number(lengths?.[index]) <= LONGEST_CLASS)
}

/** Far out only one feature of each dot is drawn, so rows are looked up as they are asked for. */
export const withSpareValues = <Result>(
  sqlite: Sqlite3Static,
  db: Database,
  { shapes, candidates }: { shapes: Shapes; candidates: FieldDefinition[] },
  cut: (values: Drawable['values']) => Result
): Result => {
  const fields = shortFields(db, candidates)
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
