import {
  logChanges,
  logValues,
  OPEN_REVISION
} from '/app/domain/changes/services/logChanges'
import {
  type EditOptions,
  type OpenEdit,
  saveEdit
} from '/app/domain/changes/services/saveEdit'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import type { FieldRecord } from '/app/domain/layers/models/LayerState'
import { inChunks, queryRow } from '/app/domain/storage/services/sql'
import type { FieldType, FieldValue } from '/geo/fields'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import { CHANGES_TABLE } from '/geo/gpkg/logLayout'
import { throwIfCancelled } from '/libs/async/cancellable'
import type { Queryable, SqlValue, Statement } from '/libs/database/types'

import { liveField } from './fields'
import {
  decodeValue,
  encodeValue,
  storedValueSql,
  wrongType
} from './fieldValues'

/** Both pieces of SQL are checked expressions over the feature table's columns. */
export type FieldSource =
  | { value: FieldValue; whereSql?: string }
  | { valueSql: string; whereSql?: string }
  | { values: [featureId: number, value: FieldValue][] }

export interface SetFieldOptions extends EditOptions {
  signal?: AbortSignal
  onProgress?: (fraction: number) => void
}

const ROWS_PER_STEP = 20_000
/** The rest of the time goes to applying the log. */
const LOGGING_SHARE = 0.7

/** Converts only where nothing is lost but a fraction. What is left over fails `FITS_SQL`. */
export const CONVERT_SQL: Partial<Record<FieldType, string>> = {
  string: 'CAST(raw AS TEXT)',
  json: 'CAST(raw AS TEXT)',
  number: 'iif(CAST(raw AS NUMERIC) = raw, CAST(raw AS REAL), raw)',
  integer: `CASE WHEN CAST(raw AS INTEGER) = raw THEN CAST(raw AS INTEGER)
    WHEN CAST(raw AS REAL) = raw AND abs(raw) < 9e18 THEN CAST(round(raw) AS INTEGER) ELSE raw END`,
  boolean: `iif(typeof(raw) IN ('integer', 'real'), raw <> 0, raw)`,
  date: `iif(raw GLOB '????-??-??*', coalesce(date(raw), raw), raw)`,
  datetime: `iif(raw GLOB '????-??-??*', coalesce(strftime('%Y-%m-%dT%H:%M:%fZ', raw), raw), raw)`
}

const FITS_SQL: Record<FieldType, string> = {
  string: '1',
  json: 'json_valid(new_value)',
  number: `typeof(new_value) = 'real' AND abs(new_value) < 9e999`,
  integer: `typeof(new_value) = 'integer'`,
  boolean: 'new_value IN (0, 1)',
  date: 'new_value IS date(new_value)',
  datetime: `new_value IS strftime('%Y-%m-%dT%H:%M:%fZ', new_value)`,
  binary: `typeof(new_value) = 'blob'`
}

/** Row ids may have gaps of any size, so the steps are counted out. */
const idRanges = async (tx: Queryable): Promise<string[]> => {
  const starts = await tx.query<{ fid: number | null }>(
    `WITH RECURSIVE start (fid) AS (
      SELECT min(fid) FROM ${FEATURE_TABLE}
      UNION ALL
      SELECT (SELECT fid FROM ${FEATURE_TABLE} WHERE fid >= start.fid ORDER BY fid LIMIT 1 OFFSET ${ROWS_PER_STEP})
      FROM start WHERE fid IS NOT NULL
    ) SELECT fid FROM start WHERE fid IS NOT NULL`
  )
  return starts.map(
    ({ fid }, index) =>
      `fid >= ${fid} AND fid < ${starts[index + 1]?.fid ?? 9e18}`
  )
}

const planSteps = async (
  { tx }: OpenEdit,
  fieldId: string,
  field: FieldRecord,
  source: FieldSource
): Promise<(() => Statement[])[]> => {
  const stored = storedValueSql(field.type)
  if ('values' in source) {
    return inChunks(source.values, ROWS_PER_STEP).map(
      chunk => () =>
        logValues(
          fieldId,
          chunk.map(([id, value]) => [id, encodeValue(field, value)]),
          stored
        )
    )
  }
  const [rawSql, params] =
    'value' in source
      ? [stored('?'), [encodeValue(field, source.value)]]
      : [source.valueSql, []]
  return (await idRanges(tx)).map(range => () => [
    logChanges(fieldId, {
      sql: `SELECT fid, ${CONVERT_SQL[field.type] ?? 'raw'} AS value FROM (
        SELECT fid, (${rawSql}\n) AS raw FROM ${FEATURE_TABLE}
        WHERE ${range} AND (${source.whereSql ?? 1}\n) LIMIT -1 OFFSET 0)`,
      params
    })
  ])
}

/** Sets one field in many rows as one edit, and gives how many changed. One unfit result changes none. */
export const setField = (
  layer: LayerRef,
  fieldId: string,
  source: FieldSource,
  { signal, onProgress, ...options }: SetFieldOptions
): Promise<number> =>
  saveEdit(layer, options, async edit => {
    const { tx, state } = edit
    const field = liveField(state, fieldId)
    const steps = await planSteps(edit, fieldId, field, source)
    for (const [index, step] of steps.entries()) {
      await tx.batch(step())
      throwIfCancelled(signal)
      onProgress?.((LOGGING_SHARE * (index + 1)) / steps.length)
    }

    const { count, misfit } = await queryRow<{
      count: number
      misfit: SqlValue
    }>(
      tx,
      `SELECT count(*) AS count, min(new_value) FILTER (WHERE NOT (${FITS_SQL[field.type]})) AS misfit
        FROM ${CHANGES_TABLE} WHERE revision = ${OPEN_REVISION}`
    )
    if (misfit !== null)
      throw wrongType(field, decodeValue({ type: 'string' }, misfit))
    return count
  })
