import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import type { Cell } from '/engine/exporting/LayerRows'
import { loadGeos } from '/engine/geos/loadGeos'
import type { Job } from '/engine/jobs/jobList'
import {
  RESULT_TABLE,
  type ResultColumn,
  resultColumnName
} from '/engine/jobs/types/sql'
import { addFunctions } from '/engine/sql/addFunctions'
import { addIndexFunction } from '/engine/sql/addIndexFunction'
import { attachTables } from '/engine/sql/attachTables'
import { Callbacks } from '/engine/sql/Callbacks'
import { isGeom } from '/engine/sql/geometryValues'
import { indexLookup } from '/engine/sql/indexLookup'
import { readStatement } from '/engine/sql/readStatement'
import { createResultTable, MAX_RESULT_MB } from '/engine/sql/resultFile'
import { Systems } from '/engine/sql/Systems'
import { UserError } from '/errors/UserError'
import { loadCrsTable } from '/geo/crs/loadTable'
import type { FieldType } from '/geo/fields'

const TYPES: Record<string, FieldType> = {
  integer: 'integer',
  real: 'number',
  text: 'string',
  blob: 'binary'
}

/** A computed column has the type of its first value. */
const settle = (
  db: Database,
  column: ResultColumn,
  at: number
): ResultColumn => {
  if (column.type) return column
  const name = resultColumnName(at)
  const [first = null, kind = 'null'] = (db.selectArray(
    `SELECT ${name}, typeof(${name}) FROM main.${RESULT_TABLE} WHERE ${name} NOTNULL LIMIT 1`
  ) ?? []) as [Cell?, string?]
  return { ...column, type: isGeom(first) ? 'geometry' : (TYPES[kind] ?? null) }
}

const explain = (
  { capi, SQLite3Error }: Sqlite3Static,
  error: unknown
): unknown => {
  if (!(error instanceof SQLite3Error)) return error
  if (error.resultCode === capi.SQLITE_FULL)
    return new UserError('sql.resultTooLarge', { limit: MAX_RESULT_MB })
  const reason = error.message.replace(
    /^SQLITE_\w+: sqlite3 result code \d+: /,
    ''
  )
  return reason.startsWith('cannot modify')
    ? new UserError('sql.onlyQueries')
    : new UserError('sql.failed', { reason })
}

export const runSql: Job<'runSql'> = async (files, { sql, tables }, host) => {
  const [geos, crsTable, { db, stageAsDatabase }] = await Promise.all([
    loadGeos(),
    loadCrsTable(),
    host.createDatabase()
  ])
  const systems = new Systems(crsTable)
  const callbacks = new Callbacks(host.sqlite)
  try {
    addFunctions(db, { geos, systems }, callbacks)
    const attached = await attachTables(db, files, tables, systems)
    addIndexFunction(db, indexLookup(attached, systems, callbacks), callbacks)
    const query = readStatement(host.sqlite, db, sql)
    createResultTable(db, query.columns.length)

    host.emit(null)
    db.exec(`INSERT INTO main.${RESULT_TABLE} ${query.sql}`)
    return {
      rowCount: Number(db.changes()),
      columns: query.columns.map((column, at) => settle(db, column, at)),
      systems: systems.known,
      database: await stageAsDatabase()
    }
  } catch (error) {
    throw callbacks.failure ?? explain(host.sqlite, error)
  } finally {
    db.close()
    callbacks.end()
  }
}
