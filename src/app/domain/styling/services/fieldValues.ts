import { decodeValue, selectValueSql } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase, layerJobFile } from '/app/domain/layers/services'
import type { Category } from '/app/domain/styling/models/Style'
import type { StyleField } from '/app/domain/styling/services/activeStyle'
import { MAX_CATEGORIES } from '/app/domain/styling/services/classify'
import { type Distribution, distributionOf } from '/geo/classify/distribution'
import { numbersSql } from '/geo/classify/numbersSql'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import type { SqlRow } from '/libs/database/types'
import { engine } from '/libs/engine'

/** Above this, reading a whole column would be felt on the UI thread or by a save. */
const LARGEST_WITHOUT_ENGINE = 5000

export interface ValueCount {
  value: Category['value']
  count: number
}

const isSmall = (layer: FeatureLayer): boolean =>
  layer.table.featureCount <= LARGEST_WITHOUT_ENGINE

type FieldRead<Result> = (
  layer: FeatureLayer,
  field: StyleField,
  signal?: AbortSignal
) => Promise<Result>

/** Keeps the last answer, which the Style sheet asks for again right after classifying with it. */
const remembered = <Result>(read: FieldRead<Result>): FieldRead<Result> => {
  let last: { key: string; result: Result } | undefined
  return async (layer, field, signal) => {
    const key = [
      layer.projectId,
      layer.id,
      layer.table.revision,
      field.id
    ].join()
    if (last?.key !== key)
      last = { key, result: await read(layer, field, signal) }
    return last.result
  }
}

export const readDistribution = remembered(
  async (layer, field, signal): Promise<Distribution | null> => {
    if (!isSmall(layer)) {
      const params = {
        fieldId: field.id,
        featureCount: layer.table.featureCount
      }
      return engine.run(
        'readDistribution',
        [await layerJobFile(layer)],
        params,
        { signal }
      )
    }
    const rows = await (
      await layerDatabase(layer)
    ).query<{ value: number }>(numbersSql(field.id))
    return distributionOf(Float64Array.from(rows, row => row.value))
  }
)

export interface Tally {
  /** The commonest values of the whole layer, commonest first. */
  values: ValueCount[]
  /** Whether those are all the values there are. */
  complete: boolean
  /** How many features have a value. */
  filled: number
}

export const readValueCounts = remembered(
  async (layer, field, signal): Promise<Tally> => {
    const sql = `SELECT ${selectValueSql(field)} AS value, count(*) AS count, sum(count(*)) OVER () AS filled
      FROM ${FEATURE_TABLE} WHERE ${field.id} IS NOT NULL
      GROUP BY ${field.id} ORDER BY count DESC, ${field.id} LIMIT ${MAX_CATEGORIES}`
    const rows: SqlRow[] = isSmall(layer)
      ? await (await layerDatabase(layer)).query(sql)
      : await engine.run(
          'selectRows',
          [await layerJobFile(layer)],
          { sql },
          { signal }
        )

    const values = rows.flatMap(row => {
      const value = decodeValue(field, row.value)
      return value === null ? [] : [{ value, count: Number(row.count) }]
    })
    return {
      values,
      complete: rows.length < MAX_CATEGORIES,
      filled: Number(rows[0]?.filled ?? 0)
    }
  }
)
