import type { Versions } from '/app/domain/changes/models/Versions'
import { logChanges } from '/app/domain/changes/services/logChanges'
import { closeEdit, openEdit } from '/app/domain/changes/services/saveEdit'
import type { Choices, MergePreview } from '/app/domain/exchange/models/Merge'
import {
  copyEdits,
  listUnseenEdits
} from '/app/domain/exchange/services/log/copyEdits'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import {
  readLayerState,
  readVersions,
  writeSummary
} from '/app/domain/layers/services/layerState'
import { partOf, type WorkOptions } from '/libs/async/work'
import type { Queryable, Transaction } from '/libs/database/types'

import { CONFLICTS, findConflicts } from './findConflicts'
import { applyHeads, areHeadsGrounded, findHeads, placeByKey } from './heads'
import { listConflicts, QUESTION_SQL } from './listConflicts'
import { previewFeatures, previewFields } from './previewChanges'

const BOTH_LISTS = `(SELECT json_group_array(value) FROM (
  SELECT value FROM json_each(mine)
  UNION ALL SELECT value FROM json_each(theirs) WHERE value NOT IN (SELECT value FROM json_each(mine))))`

/** Adds what another log has to a copy of a layer file. The conflicts stay on its connection, to be settled. */
export const mergeLog = async (
  tx: Transaction,
  layer: LayerRef,
  theirs: { log: Queryable; versions: Versions },
  options: WorkOptions
): Promise<MergePreview> => {
  const state = await readLayerState(tx)
  const base = state.summary.revision
  const unseen = await listUnseenEdits(theirs.log, await readVersions(tx))
  const edits = unseen.map(edit => ({ ...edit, is_local: 0 }))
  await copyEdits(
    { from: theirs.log, to: tx, edits, firstRevision: base + 1 },
    placeByKey(tx, state.summary),
    partOf(options, 0, 0.7)
  )

  await findHeads(tx, base)
  if (!(await areHeadsGrounded(tx, state))) throw new Error('incomplete log')
  await findConflicts(tx, base, theirs.versions)
  const disputes = await listConflicts(tx, layer, state)
  const features = await previewFeatures(tx, state)
  await tx.batch([writeSummary(await applyHeads(tx, state, edits))])

  const isDisputed = (slot: string): boolean =>
    disputes.conflicts.some(({ id }) => id.endsWith(`/${slot}`))
  return {
    ...disputes,
    ...features,
    notes: previewFields(state, await readLayerState(tx), isDisputed)
  }
}

/**
 * The choices become one more edit. It is logged even where the chosen value is in place already,
 * since it has seen both sides, and so tells every other device that the question is settled.
 */
export const settleConflicts = async (
  tx: Transaction,
  layerId: string,
  { picks, rest }: Choices
): Promise<void> => {
  const edit = await openEdit(tx)
  const slots = await tx.query<{ slot: string }>(
    `SELECT DISTINCT slot FROM ${CONFLICTS}`
  )
  await tx.batch([
    {
      sql: `UPDATE ${CONFLICTS} AS conflict SET choice = coalesce(? ->> ('$."' || ? || '/' || ${QUESTION_SQL} || '"'), ?)`,
      params: [JSON.stringify(picks), layerId, rest ?? null]
    },
    ...slots.map(({ slot }) =>
      logChanges(
        slot,
        {
          sql: `SELECT fid, CASE choice WHEN 'theirs' THEN theirs WHEN 'both' THEN ${BOTH_LISTS} ELSE mine END AS value FROM ${CONFLICTS} WHERE slot = ?`,
          params: [slot]
        },
        { always: true }
      )
    ),
    { sql: `DROP TABLE ${CONFLICTS}` }
  ])
  await closeEdit(edit, 'resolve', { key: 'storage.labels.resolve' })
}
