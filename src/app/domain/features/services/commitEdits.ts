import { v4 as uuid } from 'uuid'

import { EXISTS_SLOT } from '/app/domain/changes/models/slots'
import { logValues } from '/app/domain/changes/services/logChanges'
import {
  type EditOptions,
  type OpenEdit,
  saveEdit
} from '/app/domain/changes/services/saveEdit'
import type { FeatureEdit } from '/app/domain/features/models/Feature'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import {
  inChunks,
  JSON_LIST,
  valuesList
} from '/app/domain/storage/services/sql'
import { UserError } from '/errors/UserError'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import { RECORDS_TABLE } from '/geo/gpkg/logLayout'
import type { Queryable, SqlValue, Statement } from '/libs/database/types'

import { storedValueSql } from './fieldValues'
import { slotsOfValues, type SlotValue } from './slotValues'

const checkAlive = async (tx: Queryable, ids: number[]): Promise<void> => {
  if (ids.length === 0) return
  const missing = await tx.query(
    `SELECT 1 FROM ${JSON_LIST} WHERE value NOT IN (SELECT fid FROM ${FEATURE_TABLE}) LIMIT 1`,
    [JSON.stringify(ids)]
  )
  if (missing.length > 0) throw new UserError('storage.featureGone')
}

export const insertKeys = (
  rows: [fid: number, key: string, createdAt: string | null][]
): Statement[] =>
  inChunks(rows, 1000).map(chunk => {
    const { sql, params } = valuesList(chunk)
    return {
      sql: `INSERT OR IGNORE INTO ${RECORDS_TABLE} (fid, key, created_at) ${sql}`,
      params
    }
  })

const logEdits = async (
  { tx, state, time }: OpenEdit,
  edits: FeatureEdit[]
): Promise<number[]> => {
  const bySlot = new Map<string, Map<number, SqlValue>>()
  const keys: Parameters<typeof insertKeys>[0] = []

  const ids = edits.map(edit => {
    const id = edit.action === 'create' ? state.summary.nextId++ : edit.id
    const slots: SlotValue[] =
      edit.action === 'delete' ? [] : slotsOfValues(state, edit.values)
    if (edit.action !== 'update')
      slots.push([EXISTS_SLOT, Number(edit.action === 'create')])
    if (edit.action === 'create') keys.push([id, uuid(), time])
    for (const [slot, value] of slots)
      bySlot.set(
        slot,
        (bySlot.get(slot) ?? new Map<number, SqlValue>()).set(id, value)
      )
    return id
  })

  await checkAlive(
    tx,
    edits.flatMap(edit => (edit.action === 'create' ? [] : edit.id))
  )
  tx.defer([
    ...insertKeys(keys),
    ...[...bySlot].flatMap(([slot, values]) => {
      const type =
        slot === EXISTS_SLOT ? 'integer' : state.fields.get(slot)?.type
      return logValues(slot, [...values], type && storedValueSql(type))
    })
  ])
  return ids
}

/**
 * Saves all of the edits or none, as one step of undo, and gives each one's feature id.
 * Geometry is in the layer's CRS, and is not validated here: an imported shape may be invalid.
 */
export const commitEdits = (
  layer: LayerRef,
  edits: FeatureEdit[],
  options: EditOptions
): Promise<number[]> => saveEdit(layer, options, edit => logEdits(edit, edits))
