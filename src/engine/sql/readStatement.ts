import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import type { ResultColumn } from '/engine/jobs/types/sql'
import { UserError } from '/errors/UserError'
import { FIELD_TYPES } from '/geo/fields'
import { COLUMN_TYPES } from '/geo/gpkg/schema'

const NOTHING = /\s+|;|--.*|\/\*[^]*?(?:\*\/|$)/y

/** Without the comments, spaces and semicolons at its start. */
const fromFirstWord = (sql: string): string => {
  let start = (NOTHING.lastIndex = 0)
  while (NOTHING.test(sql)) start = NOTHING.lastIndex
  return sql.slice(start)
}

const typeOf = (declared: string | null): ResultColumn['type'] =>
  declared === 'GEOMETRY'
    ? 'geometry'
    : (FIELD_TYPES.find(type => COLUMN_TYPES[type] === declared) ?? null)

/** The one query in a text, and its columns. Anything else is refused before it can act. */
export const readStatement = (
  { capi }: Sqlite3Static,
  db: Database,
  text: string
): { sql: string; columns: ResultColumn[] } => {
  const typed = fromFirstWord(text)
  // Some PRAGMAs take effect as soon as they are prepared.
  if (!/^(select|with|values)\b/i.test(typed))
    throw new UserError('sql.onlyQueries')

  const statement = db.prepare(typed)
  try {
    const sql = capi.sqlite3_sql(statement)
    if (!capi.sqlite3_stmt_readonly(statement))
      throw new UserError('sql.onlyQueries')
    if (fromFirstWord(typed.slice(sql.length)))
      throw new UserError('sql.oneQuery')
    const columns = statement.getColumnNames().map((name, at) => ({
      name,
      type: typeOf(capi.sqlite3_column_decltype(statement, at))
    }))
    return { sql, columns }
  } finally {
    statement.finalize()
  }
}
