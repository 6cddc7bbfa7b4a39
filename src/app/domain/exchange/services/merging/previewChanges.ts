import {
  EXISTS_SLOT,
  fieldSlot,
  FORM_SLOT,
  GEOMETRY_SLOT,
  LAYER_ROW
} from '/app/domain/changes/models/slots'
import { currentValueSql } from '/app/domain/changes/services/logChanges'
import {
  emptyPreview,
  type MergePreview,
  type Outcome
} from '/app/domain/exchange/models/Merge'
import type { LayerState } from '/app/domain/layers/models/LayerState'
import { liveFields } from '/app/domain/layers/services/layerState'
import type { Message } from '/errors/UserError'
import { transformFor } from '/geo/crs/transform'
import { mapPositions } from '/geo/geometry/positions'
import { decodeGeometry } from '/geo/gpkg/blob'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import { FLAT } from '/geo/gpkg/wkbTypes'
import type { Queryable } from '/libs/database/types'

import { CONFLICTS } from './findConflicts'
import { HEADS, isAliveSql } from './heads'

/** What the map is given of one layer, at most. */
const MAX_SHAPES = 2000
const MAX_SHAPE_BYTES = 4e6

/** Null for a feature that is deleted both before and after. */
const OUTCOMES_SQL = `SELECT fid, CASE
    WHEN fid IN (SELECT fid FROM ${CONFLICTS}) THEN 'conflict'
    WHEN ${isAliveSql('fid')} THEN iif(life = 0, 'deleted', iif(sets_values, 'changed', NULL))
    WHEN life = 1 THEN 'added'
  END AS outcome FROM (
    SELECT fid, max(value) FILTER (WHERE slot = '${EXISTS_SLOT}' AND wins) AS life,
      max(slot <> '${EXISTS_SLOT}' AND wins) AS sets_values
    FROM ${HEADS} WHERE fid <> ${LAYER_ROW} GROUP BY fid
  )`

/** `sql` gives `outcome` and `geom`, the most important first. */
const readShapes = async (
  db: Queryable,
  { summary }: LayerState,
  sql: string
): Promise<MergePreview['shapes']> => {
  const rows = await db.query<{ outcome: Outcome; geom: Uint8Array }>(
    `SELECT outcome, geom FROM (
      SELECT *, sum(length(geom)) OVER (ROWS UNBOUNDED PRECEDING) AS bytes FROM (${sql} LIMIT ${MAX_SHAPES})
    ) WHERE geom IS NOT NULL AND bytes <= ${MAX_SHAPE_BYTES}`
  )
  const { toWgs84 } = transformFor(summary.crs)
  return rows.map(({ outcome, geom }) => ({
    outcome,
    geometry: mapPositions(decodeGeometry(geom, FLAT), toWgs84)
  }))
}

/** Run it once the conflicts are found, and before the heads are applied. */
export const previewFeatures = async (
  tx: Queryable,
  state: LayerState
): Promise<Pick<MergePreview, 'counts' | 'shapes'>> => {
  const outcomes = 'temp.merge_outcomes'
  await tx.query(
    `CREATE TABLE ${outcomes} AS SELECT * FROM (${OUTCOMES_SQL}) WHERE outcome IS NOT NULL`
  )
  const { counts } = emptyPreview()
  const rows = await tx.query<{ outcome: Outcome; count: number }>(
    `SELECT outcome, count(*) AS count FROM ${outcomes} GROUP BY outcome`
  )
  for (const { outcome, count } of rows) counts[outcome] = count

  const shapes = await readShapes(
    tx,
    state,
    `SELECT outcome, coalesce(
      (SELECT value FROM ${HEADS} WHERE slot = '${GEOMETRY_SLOT}' AND fid = shown.fid),
      ${currentValueSql(GEOMETRY_SLOT, 'shown.fid')}
    ) AS geom FROM (SELECT * FROM ${outcomes} ORDER BY outcome = 'changed', outcome <> 'conflict' LIMIT ${MAX_SHAPES}) AS shown`
  )
  await tx.query(`DROP TABLE ${outcomes}`)
  return { counts, shapes }
}

export const previewNewLayer = async (
  db: Queryable,
  state: LayerState
): Promise<Pick<MergePreview, 'counts' | 'shapes'>> => ({
  counts: { ...emptyPreview().counts, added: state.summary.featureCount },
  shapes: await readShapes(
    db,
    state,
    `SELECT 'added' AS outcome, geom FROM ${FEATURE_TABLE}`
  )
})

/** What changes in the fields and the form, apart from what is in dispute. */
export const previewFields = (
  before: LayerState,
  after: LayerState,
  isDisputed: (slot: string) => boolean
): Message[] => {
  const old = new Map(liveFields(before).map(({ id, name }) => [id, name]))
  const next = new Map(liveFields(after).map(({ id, name }) => [id, name]))
  const notes = [...new Set([...old.keys(), ...next.keys()])].flatMap(
    (id): Message[] => {
      const [from, name] = [old.get(id), next.get(id)]
      if (from === name || isDisputed(fieldSlot(id))) return []
      if (name === undefined)
        return [
          { key: 'exchange.notes.fieldDeleted', values: { name: from ?? '' } }
        ]
      return [
        from === undefined
          ? { key: 'exchange.notes.fieldAdded', values: { name } }
          : { key: 'exchange.notes.fieldRenamed', values: { from, name } }
      ]
    }
  )
  const isFormChanged =
    JSON.stringify(before.form) !== JSON.stringify(after.form) &&
    !isDisputed(FORM_SLOT)
  return isFormChanged ? [...notes, { key: 'exchange.notes.form' }] : notes
}
