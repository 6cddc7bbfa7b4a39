import { EXISTS_SLOT } from '/app/domain/changes/models/slots'
import { logChanges } from '/app/domain/changes/services/logChanges'
import { saveEdit } from '/app/domain/changes/services/saveEdit'
import {
  type Direction,
  readTarget,
  step
} from '/app/domain/changes/services/undo'
import { childTables } from '/app/domain/collecting/services/collectLayers'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { layerDatabase, listLayers } from '/app/domain/layers/services'
import { JSON_LIST } from '/app/domain/storage/services/sql'
import type { Message } from '/errors/UserError'
import { CHANGES_TABLE, EDITS_TABLE, RECORDS_TABLE } from '/geo/gpkg/logLayout'
import type { Statement } from '/libs/database/types'

// Child records live in files of their own, and no transaction spans files. So they leave a feature
// before it is deleted and return after it is restored: a crash between leaves none without a parent.

/** By feature key. */
export interface Merge {
  into: string
  from: string[]
}

const MOVE: Message = { key: 'editing.labels.moveChildren' }

export const mergeLabel = ({ into, from }: Merge): Message => ({
  key: 'editing.labels.merge',
  values: { count: from.length + 1, into }
})

/** `parents` gives the `fid` of each record to move, and its new parent as `value`. */
const setParents = async (
  layer: LayerRef,
  label: Message,
  parents: Statement
): Promise<void> => {
  for (const table of childTables(await listLayers(layer.projectId), layer))
    await saveEdit(table, { label, isUndoable: false }, ({ tx }) =>
      tx.batch([logChanges('parent', parents)])
    )
}

export const moveChildren = (
  layer: LayerRef,
  { into, from }: Merge
): Promise<void> =>
  setParents(layer, MOVE, {
    sql: `SELECT fid, ? AS value FROM ${RECORDS_TABLE} WHERE parent IN ${JSON_LIST}`,
    params: [into, JSON.stringify(from)]
  })

/** Each goes back to the parent that a merge last took it from, if that is one of the merged features. */
export const returnChildren = (
  layer: LayerRef,
  { into, from }: Merge
): Promise<void> =>
  setParents(
    layer,
    { key: 'editing.labels.returnChildren' },
    {
      sql: `SELECT fid, (
          SELECT old_value FROM ${CHANGES_TABLE} JOIN ${EDITS_TABLE} USING (revision)
          WHERE fid = record.fid AND new_value = record.parent AND label ->> 'key' = '${MOVE.key}'
          ORDER BY revision DESC LIMIT 1
        ) AS value FROM ${RECORDS_TABLE} AS record WHERE parent = ? AND value IN ${JSON_LIST}`,
      params: [into, JSON.stringify(from)]
    }
  )

const readMerge = async (
  layer: LayerRef,
  direction: Direction
): Promise<Merge | null> => {
  const db = await layerDatabase(layer)
  const target = await readTarget(db, direction)
  const into = target?.label.values?.into
  if (target?.label.key !== 'editing.labels.merge' || !into) return null
  const deleted = await db.query<{ key: string }>(
    `SELECT coalesce(key, CAST(fid AS TEXT)) AS key
      FROM ${CHANGES_TABLE} LEFT JOIN ${RECORDS_TABLE} USING (fid)
      WHERE revision = ${target.revision} AND slot = '${EXISTS_SLOT}'`
  )
  return { into: String(into), from: deleted.map(({ key }) => key) }
}

/** Undoes or redoes the layer's last edit. If that is a merge, the child records follow. */
export const stepWithChildren = async (
  layer: LayerRef,
  direction: Direction
): Promise<Message | null> => {
  const merge = await readMerge(layer, direction)
  if (merge && direction === 'redo') await moveChildren(layer, merge)
  const label = await step(layer, direction)
  if (merge && direction === 'undo') await returnChildren(layer, merge)
  return label
}
