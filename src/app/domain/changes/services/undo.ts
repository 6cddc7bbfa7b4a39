import type { UndoState } from '/app/domain/changes/models/Edit'
import { definedFieldId, EXISTS_SLOT } from '/app/domain/changes/models/slots'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import {
  inLayerTransaction,
  layerDatabase
} from '/app/domain/layers/services/layerFile'
import type { Message } from '/errors/UserError'
import { CHANGES_TABLE, EDITS_TABLE, UNDO_TABLE } from '/geo/gpkg/logLayout'
import type { Queryable, Statement } from '/libs/database/types'

import { parseLabel } from './history'
import { currentValueSql, logChanges } from './logChanges'
import { announceEdit, closeEdit, openEdit } from './saveEdit'

export type Direction = keyof UndoState

const TARGETS: Record<Direction, string> = {
  undo: `SELECT max(revision) FROM ${UNDO_TABLE} WHERE is_undone = 0`,
  redo: `SELECT min(revision) FROM ${UNDO_TABLE} WHERE is_undone = 1`
}

/** The edit that an undo or a redo would act on. */
export const readTarget = async (
  db: Queryable,
  direction: Direction
): Promise<{ revision: number; label: Message } | null> => {
  const [row] = await db.query<{ revision: number; label: string }>(
    `SELECT revision, label FROM ${EDITS_TABLE} WHERE revision = (${TARGETS[direction]})`
  )
  return row ? { revision: row.revision, label: parseLabel(row.label) } : null
}

/** Nothing is ever unmade: undoing a creation deletes the feature or the field, with its values kept. */
const oldValueSql = (slot: string): string => {
  if (slot === EXISTS_SLOT) return 'coalesce(change.old_value, 0)'
  return definedFieldId(slot)
    ? `coalesce(change.old_value, json_set(change.new_value, '$.isDeleted', json('true')))`
    : 'change.old_value'
}

/** A value that someone else has changed since is theirs, and stays. */
const logReversal = (
  target: number,
  slot: string,
  direction: Direction
): Statement => {
  const sides = [oldValueSql(slot), 'change.new_value']
  const [wanted, expected] = direction === 'undo' ? sides : sides.reverse()
  const notCreated = `AND NOT EXISTS (SELECT 1 FROM ${CHANGES_TABLE}
    WHERE revision = ${target} AND slot = '${EXISTS_SLOT}' AND fid = change.fid AND old_value IS NULL)`
  return logChanges(slot, {
    sql: `SELECT fid, ${wanted} AS value FROM ${CHANGES_TABLE} AS change
      WHERE revision = ${target} AND slot = '${slot}' AND ${currentValueSql(slot, 'change.fid')} IS ${expected}
      ${slot === EXISTS_SLOT ? '' : notCreated}`
  })
}

export const step = async (
  layer: LayerRef,
  direction: Direction
): Promise<Message | null> => {
  const label = await inLayerTransaction(layer, async tx => {
    const target = await readTarget(tx, direction)
    if (!target) return null

    const edit = await openEdit(tx)
    const slots = await tx.query<{ slot: string }>(
      `SELECT DISTINCT slot FROM ${CHANGES_TABLE} WHERE revision = ${target.revision}`
    )
    await tx.batch([
      ...slots.map(({ slot }) => logReversal(target.revision, slot, direction)),
      {
        sql: `UPDATE ${UNDO_TABLE} SET is_undone = NOT is_undone WHERE revision = ${target.revision}`
      }
    ])
    await closeEdit(edit, direction, target.label)
    return target.label
  })
  if (label) announceEdit(layer)
  return label
}

/** Takes back this device's last edit with one more edit. Gives its label, or null if there was none. */
export const undo = (layer: LayerRef): Promise<Message | null> =>
  step(layer, 'undo')

export const redo = (layer: LayerRef): Promise<Message | null> =>
  step(layer, 'redo')

export const undoState = async (layer: LayerRef): Promise<UndoState> => {
  const db = await layerDatabase(layer)
  return {
    undo: (await readTarget(db, 'undo'))?.label ?? null,
    redo: (await readTarget(db, 'redo'))?.label ?? null
  }
}
