import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { layerDatabase } from '/app/domain/layers/services'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import type { ScanOptions, SqlValue } from '/libs/database/types'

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
  params: SqlValue[] = [],
  options: ScanOptions = {}
): Promise<Row[]> =>
  (await layerDatabase(layer)).scan<Row>(sql, params, { ...options, signal })

/** For an aggregate, which always gives one row. */
export const scanOne = async <Row>(
  ...scan: Parameters<typeof scanAll>
): Promise<Row> => (await scanAll<Row>(...scan))[0] as Row
