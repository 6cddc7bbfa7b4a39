import {
  EXISTS_SLOT,
  isColumnSlot,
  isLayerSlot,
  LAYER_ROW,
  RECORD_SLOTS
} from '/app/domain/changes/models/slots'
import { inChunks, valuesList } from '/app/domain/storage/services/sql'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import {
  CHANGES_TABLE,
  DELETED_TABLE,
  RECORDS_TABLE,
  STATE_TABLE,
  VALUES_TABLE
} from '/geo/gpkg/logLayout'
import type { SqlValue, Statement } from '/libs/database/types'

const ROWS_PER_STATEMENT = 2000

/** The edit in the making. As SQL, so that every save has the same statements and they compile once. */
export const OPEN_REVISION = `(SELECT (summary ->> 'revision') + 1 FROM ${STATE_TABLE})`

/** SQL for what a slot holds now, in a living or a deleted feature. It vouches for the slot's name. */
export const currentValueSql = (slot: string, fid: string): string => {
  const from = (table: string, column: string): string =>
    `(SELECT ${column} FROM ${table} WHERE fid = ${fid})`

  if (slot === EXISTS_SLOT)
    return `coalesce(${from(FEATURE_TABLE, '1')}, ${from(DELETED_TABLE, '0')})`
  if (isColumnSlot(slot))
    return `coalesce(${from(FEATURE_TABLE, slot)}, ${from(DELETED_TABLE, slot)})`
  if (RECORD_SLOTS.includes(slot)) return from(RECORDS_TABLE, slot)
  if (isLayerSlot(slot))
    return `(SELECT value FROM ${VALUES_TABLE} WHERE slot = '${slot}')`
  throw new Error(`Not a slot: ${slot}`)
}

/**
 * Logs new values for one slot, from a query that gives `fid` and `value`. Values stay inside SQLite,
 * so they are exact and may be millions. One that is there already is left out, unless `always` is set.
 */
export const logChanges = (
  slot: string,
  { sql, params }: Statement,
  { always = false } = {}
): Statement => {
  const current = currentValueSql(slot, 'given.fid')
  return {
    // The OFFSET keeps SQLite from working out `value` twice.
    sql: `INSERT INTO ${CHANGES_TABLE} (revision, slot, fid, old_value, new_value)
      SELECT ${OPEN_REVISION}, '${slot}', given.fid, ${current}, given.value
      FROM (SELECT * FROM (${sql}) LIMIT -1 OFFSET 0) AS given
      ${always ? '' : `WHERE ${current} IS NOT +given.value`}`,
    params
  }
}

/** `storedSql` turns a bound value into the one to store. */
export const logValues = (
  slot: string,
  values: [fid: number, value: SqlValue][],
  storedSql: (bound: string) => string = bound => bound
): Statement[] =>
  inChunks(values, ROWS_PER_STATEMENT).map(chunk => {
    const { sql, params } = valuesList(chunk)
    return logChanges(slot, {
      sql: `SELECT CAST(column1 AS INTEGER) AS fid, ${storedSql('column2')} AS value FROM (${sql})`,
      params
    })
  })

export const logLayerValue = (slot: string, value: string | null): Statement =>
  logChanges(slot, {
    sql: `SELECT ${LAYER_ROW} AS fid, ? AS value`,
    params: [value]
  })

/** A subquery with the `slot`, `fid` and `value` that the open edit sets. */
export const OPEN_VALUES = `(SELECT slot, fid, new_value AS value FROM ${CHANGES_TABLE} WHERE revision = ${OPEN_REVISION})`
