import type { Connection } from '/app/domain/connections/models/Connection'
import { runRemoteSql } from '/app/domain/connections/services/remoteSql'
import { layerJobFile, listLayers } from '/app/domain/layers/services'
import type { QueryResult } from '/app/domain/sql/models/QueryResult'
import { MAX_TABLES, type StagedResult } from '/engine/jobs/types/sql'
import { UserError } from '/errors/UserError'
import { withTimeLimit } from '/libs/async/timeLimit'
import { engine } from '/libs/engine'

import { isNamedIn, sqlTables } from './sqlTables'

export const TIMEOUT_MS = 60_000

/** Standard SQL, for any server. */
export const LIST_COLUMNS = `SELECT table_schema, table_name, column_name, data_type
FROM information_schema.columns
WHERE table_schema NOT IN ('information_schema', 'pg_catalog')
ORDER BY table_schema, table_name, ordinal_position`

const resultOf = (
  { database, ...described }: StagedResult,
  isTruncated = false
): QueryResult => ({ ...described, path: database.path, isTruncated })

/** The engine gets copies of the layers that the text names, so no query can change them. */
export const runLocalQuery = async (
  projectId: string,
  sql: string,
  signal?: AbortSignal,
  timeoutMs = TIMEOUT_MS
): Promise<QueryResult> => {
  const named = sqlTables(await listLayers(projectId)).filter(({ name }) =>
    isNamedIn(sql, name)
  )
  if (named.length > MAX_TABLES)
    throw new UserError('sql.tooManyTables', { limit: MAX_TABLES })
  const files = await Promise.all(named.map(({ layer }) => layerJobFile(layer)))
  const tables = named.map(({ layer, ...table }) => table)

  // Nothing can interrupt a long call into GEOS, so the limit ends the worker, as Cancel does.
  const overrun = new UserError('sql.timedOut', { seconds: timeoutMs / 1000 })
  return resultOf(
    await withTimeLimit({ limitMs: timeoutMs, overrun, signal }, clock =>
      engine.run(
        'runSql',
        files,
        { sql, tables },
        { signal: clock.signal, onEvent: clock.start }
      )
    )
  )
}

export const runRemoteQuery = async (
  connection: Connection,
  sql: string,
  signal?: AbortSignal
): Promise<QueryResult> => {
  const { truncated, ...answer } = await runRemoteSql(connection, sql, {
    signal
  })
  if (answer.columns.length === 0)
    return {
      path: null,
      columns: [],
      rowCount: 0,
      systems: {},
      isTruncated: false
    }
  const staged = await engine.run('storeRows', [], answer, { signal })
  return resultOf(staged, truncated)
}
