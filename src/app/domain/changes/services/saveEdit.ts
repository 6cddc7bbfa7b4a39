import type { EditKind } from '/app/domain/changes/models/Edit'
import { LAYER_ROW } from '/app/domain/changes/models/slots'
import {
  announceDrafts,
  deleteDrafts
} from '/app/domain/drafts/services/drafts'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import type { LayerState } from '/app/domain/layers/models/LayerState'
import { inLayerTransaction } from '/app/domain/layers/services/layerFile'
import {
  readLayerState,
  writeSummary
} from '/app/domain/layers/services/layerState'
import { statementsOf } from '/app/domain/storage/services/sql'
import type { Message } from '/errors/UserError'
import { CHANGES_TABLE, EDITS_TABLE, UNDO_TABLE } from '/geo/gpkg/logLayout'
import type { Transaction } from '/libs/database/types'

import { applyValues } from './applyValues'
import { announceChange } from './changeEvents'
import { editAuthor } from './editAuthor'
import { OPEN_REVISION, OPEN_VALUES } from './logChanges'

export interface EditOptions {
  /** What History and Undo call this edit. */
  label: Message
  /** Removed in the same transaction. */
  draftId?: string | string[]
  /** False for an edit that only follows one in another layer, and is taken back with that. */
  isUndoable?: boolean
}

/** An edit in the making. Its maker logs changes, and writes no feature. */
export interface OpenEdit {
  tx: Transaction
  /** As stored at this moment. */
  state: LayerState
  time: string
}

export const openEdit = async (tx: Transaction): Promise<OpenEdit> => {
  const state = await readLayerState(tx)
  return {
    tx,
    state,
    time: new Date().toISOString()
  }
}

const PUSH_UNDO = statementsOf([
  `DELETE FROM ${UNDO_TABLE} WHERE is_undone = 1`,
  `INSERT INTO ${UNDO_TABLE} VALUES (${OPEN_REVISION}, 0)`
])

/** Applies what was logged and signs it. An edit that logged nothing leaves no trace, and gives false. */
export const closeEdit = async (
  { tx, state, time }: OpenEdit,
  kind: EditKind,
  { key, values }: Message,
  isUndoable = kind === 'edit'
): Promise<boolean> => {
  const summary = await applyValues(tx, state, OPEN_VALUES)
  if (!summary) return false

  const seq = summary.seq + 1
  tx.defer([
    {
      sql: `INSERT INTO ${EDITS_TABLE}
        SELECT ${OPEN_REVISION}, ?, ?, ?, ?, ?, ?, count(DISTINCT fid), 1
        FROM ${CHANGES_TABLE} WHERE revision = ${OPEN_REVISION} AND fid <> ${LAYER_ROW}`,
      params: [
        summary.replica,
        seq,
        kind,
        JSON.stringify({ key, values }),
        time,
        editAuthor()
      ]
    },
    ...(isUndoable ? PUSH_UNDO : []),
    // Last, since it moves the open revision on.
    writeSummary({ ...summary, revision: summary.revision + 1, seq })
  ])
  return true
}

export const announceEdit = ({ projectId, id }: LayerRef): void =>
  announceChange({ topic: 'features', projectId, layerId: id })

/** The features, their index, the log and the draft's removal, in one durable transaction. */
export const saveEdit = async <Result>(
  layer: LayerRef,
  { label, draftId, isUndoable }: EditOptions,
  log: (edit: OpenEdit) => Promise<Result>
): Promise<Result> => {
  const result = await inLayerTransaction(layer, async tx => {
    const edit = await openEdit(tx)
    const logged = await log(edit)
    await closeEdit(edit, 'edit', label, isUndoable)
    if (draftId) tx.defer([deleteDrafts(draftId)])
    return logged
  })
  announceEdit(layer)
  if (draftId) announceDrafts(layer)
  return result
}
