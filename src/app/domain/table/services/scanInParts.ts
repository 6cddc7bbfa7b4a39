import { layerDatabase } from '/app/domain/layers/services'
import { JSON_LIST, queryRow } from '/app/domain/storage/services/sql'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import { STATE_TABLE } from '/geo/gpkg/logLayout'
import type { Statement } from '/libs/database/types'

import { fromSql, type Rows, scanOne } from './scanRows'

/** SQLite sorts or groups this many in a step short enough not to be felt by a save. */
const ROWS_PER_BATCH = 25_000
const ID_RANGE = 'fid BETWEEN ? AND ?'

/** `least` exceeds `most` in an empty layer. */
const readIdSpan = async ({
  layer
}: Rows): Promise<{ least: number; most: number; count: number }> =>
  queryRow(
    await layerDatabase(layer),
    `SELECT coalesce((SELECT min(fid) FROM ${FEATURE_TABLE}), 1) AS least,
      coalesce((SELECT max(fid) FROM ${FEATURE_TABLE}), 0) AS most,
      summary ->> 'featureCount' AS count FROM ${STATE_TABLE}`
  )

/**
 * Runs an aggregate over the rows, and gives one result for each range of ids. That is a single
 * range unless the scan must give way to writes: then it takes shorter ones, and keeps those done.
 */
export const scanRanges = async <Result>(
  rows: Rows,
  sqlOver: (fromSql: string) => string,
  isEnough?: (results: Result[]) => boolean
): Promise<Result[]> => {
  const { least, most } = await readIdSpan(rows)
  const sql = sqlOver(fromSql(rows, ID_RANGE))
  const results: Result[] = []
  let [from, width] = [least, most - least + 1]

  const range = (): number[] => [from, from + width - 1]
  const retryWith = (): number[] => {
    width = Math.ceil(width / 4)
    return range()
  }
  while (from <= most && !isEnough?.(results)) {
    results.push(
      await scanOne(rows, sql, range(), {
        retryWith,
        waitsForQuiet: results.length > 0
      })
    )
    from += width
    width = Math.ceil(width * 1.25)
  }
  return results
}

export const countRows = async (rows: Rows): Promise<number> => {
  if (!rows.whereSql) return (await readIdSpan(rows)).count
  const parts = await scanRanges<{ count: number }>(
    rows,
    from => `SELECT count(*) AS count ${from}`
  )
  return parts.reduce((sum, { count }) => sum + count, 0)
}

/** Cuts a text of ids at its commas, since unpacking a million would block the UI. */
const cutIdList = (ids: string): Statement[] => {
  const batches: Statement[] = []
  const characters = ROWS_PER_BATCH * (ids.length - ids.lastIndexOf(','))
  for (let start = 0; start < ids.length;) {
    const comma = ids.indexOf(',', start + characters)
    const end = comma < 0 ? ids.length : comma
    batches.push({
      sql: `fid IN ${JSON_LIST}`,
      params: [`[${ids.slice(start, end)}]`]
    })
    start = end + 1
  }
  return batches
}

/** Cheap conditions that share the rows out among them, so that a slow filter runs only once. */
const planBatches = async (rows: Rows): Promise<Statement[]> => {
  const { least, most, count } = await readIdSpan(rows)
  const span = most - least + 1
  if (!rows.whereSql && span <= 2 * count)
    return Array.from(
      { length: Math.ceil(span / ROWS_PER_BATCH) },
      (_, at) => ({
        sql: ID_RANGE,
        params: [
          least + at * ROWS_PER_BATCH,
          least + (at + 1) * ROWS_PER_BATCH - 1
        ]
      })
    )

  const lists = await scanRanges<{ ids: string | null }>(
    rows,
    from => `SELECT group_concat(fid) AS ids ${from}`
  )
  return cutIdList(lists.flatMap(({ ids }) => ids ?? []).join())
}

/** For an aggregate that sorts or groups, which SQLite cannot interrupt: runs it on one batch at a time. */
export const scanBatches = async <Result>(
  rows: Rows,
  sqlOver: (fromSql: string) => string,
  take: (result: Result) => unknown
): Promise<void> => {
  for (const { sql, params } of await planBatches(rows))
    await take(
      await scanOne(
        rows,
        sqlOver(fromSql({ ...rows, whereSql: sql })),
        params,
        { waitsForQuiet: true }
      )
    )
}
