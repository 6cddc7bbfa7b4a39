import {
  definedFieldId,
  EXISTS_SLOT,
  GEOMETRY_SLOT,
  isColumnSlot,
  isLayerSlot,
  RECORD_SLOTS
} from '/app/domain/changes/models/slots'
import {
  fieldRecordSchema,
  type LayerState,
  type LayerSummary
} from '/app/domain/layers/models/LayerState'
import { statementsOf } from '/app/domain/storage/services/sql'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import { DELETED_TABLE, RECORDS_TABLE, VALUES_TABLE } from '/geo/gpkg/logLayout'
import { COLUMN_TYPES } from '/geo/gpkg/schema'
import type { Transaction } from '/libs/database/types'

import { indexShapes } from './indexShapes'
import { readExtent } from './layerExtent'

interface SlotUse {
  slot: string
  /** JSON; only for the slots that move a shape. */
  fids: string
  reachesDeleted: number
  /** Only for a slot that defines a field. */
  definition: string | null
}

const readSlotUses = (tx: Transaction, source: string): Promise<SlotUse[]> =>
  tx.query(
    `SELECT slot,
      json_group_array(fid) FILTER (WHERE slot IN ('${EXISTS_SLOT}', '${GEOMETRY_SLOT}')) AS fids,
      max(fid IN (SELECT fid FROM ${DELETED_TABLE})) AS reachesDeleted,
      max(value) FILTER (WHERE slot GLOB 'field:*') AS definition
    FROM ${source} GROUP BY slot`
  )

const addColumn = (
  { slot, definition }: SlotUse,
  { fields }: LayerState
): string[] => {
  const fieldId = definedFieldId(slot)
  if (!fieldId || fields.has(fieldId)) return []
  const { type } = fieldRecordSchema.parse(JSON.parse(definition ?? 'null'))
  return [
    `ALTER TABLE ${FEATURE_TABLE} ADD COLUMN ${fieldId} ${COLUMN_TYPES[type]}`,
    `ALTER TABLE ${DELETED_TABLE} ADD COLUMN ${fieldId} BLOB`
  ]
}

const setSlot = (
  { slot, reachesDeleted }: SlotUse,
  source: string
): string[] => {
  const given = `${source} AS given WHERE given.slot = '${slot}'`
  if (isColumnSlot(slot)) {
    return [FEATURE_TABLE, ...(reachesDeleted ? [DELETED_TABLE] : [])].map(
      table =>
        `UPDATE ${table} SET ${slot} = given.value FROM ${given} AND ${table}.fid = given.fid`
    )
  }
  if (RECORD_SLOTS.includes(slot)) {
    return [
      `INSERT INTO ${RECORDS_TABLE} (fid, ${slot}) SELECT fid, value FROM ${given}
        ON CONFLICT (fid) DO UPDATE SET ${slot} = excluded.${slot}`
    ]
  }
  return isLayerSlot(slot)
    ? [
        `INSERT OR REPLACE INTO ${VALUES_TABLE} SELECT slot, value FROM ${given}`
      ]
    : []
}

const withExistence = (source: string, sqls: string[]): string[] => {
  const given = `SELECT fid FROM ${source} WHERE slot = '${EXISTS_SLOT}'`
  const move = (from: string, to: string, exists: number): string[] => [
    `INSERT INTO ${to} SELECT * FROM ${from} WHERE fid IN (${given} AND value = ${exists})`,
    `DELETE FROM ${from} WHERE fid IN (${given} AND value = ${exists})`
  ]
  return [
    `INSERT OR IGNORE INTO ${FEATURE_TABLE} (fid) ${given} AND fid NOT IN (SELECT fid FROM ${DELETED_TABLE})`,
    ...sqls,
    ...move(DELETED_TABLE, FEATURE_TABLE, 1),
    ...move(FEATURE_TABLE, DELETED_TABLE, 0)
  ]
}

/**
 * The only code that writes features. `source` is a subquery of `slot`, `fid` and `value`, with each
 * slot of a feature at most once. Gives the layer's new totals, or null if `source` is empty.
 */
export const applyValues = async (
  tx: Transaction,
  state: LayerState,
  source: string
): Promise<LayerSummary | null> => {
  const uses = await readSlotUses(tx, source)
  if (uses.length === 0) return null

  const movedIds = new Set(
    uses.flatMap(use => JSON.parse(use.fids) as number[])
  )
  const { summary, mayHaveShrunk } = await indexShapes(
    tx,
    state.summary,
    source,
    [...movedIds]
  )

  const setSlots = uses.flatMap(use => setSlot(use, source))
  tx.defer(
    statementsOf([
      ...uses.flatMap(use => addColumn(use, state)),
      ...(uses.some(use => use.slot === EXISTS_SLOT)
        ? withExistence(source, setSlots)
        : setSlots)
    ])
  )
  return mayHaveShrunk
    ? { ...summary, extent: await readExtent(tx, summary) }
    : summary
}
