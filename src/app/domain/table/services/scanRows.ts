import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { layerDatabase } from '/app/domain/layers/services'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import type { SqlValue } from '/libs/database/types'

/** Some rows of a layer, read in a way that can be cancelled and holds up no save. */
export interface Rows {
  layer: LayerRef
  whereSql?: string
  signal?: AbortSignal
}

export const fromSql = ({ whereSql }: Rows, alsoSql = '1'): string =>
  `FROM ${FEATURE_TABLE} WHERE (${whereSql ?? 1}) AND ${alsoSql}`

export const scanAll = async <Row>(
  { layer, signal }: Rows,
  sql: string,
  params: SqlValue[] = []
): Promise<Row[]> =>
  (await layerDatabase(layer)).scan<Row>(sql, params, { signal })

/** For an aggregate, which always gives one row. */
export const scanOne = async <Row>(
  ...scan: Parameters<typeof scanAll>
): Promise<Row> => (await scanAll<Row>(...scan))[0] as Row

export const countRows = async (rows: Rows): Promise<number> =>
  (
    await scanOne<{ count: number }>(
      rows,
      `SELECT count(*) AS count ${fromSql(rows)}`
    )
  ).count
