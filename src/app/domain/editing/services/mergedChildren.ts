import type { VersionRef } from '/app/domain/changes/models/Edit'
import { EXISTS_SLOT } from '/app/domain/changes/models/slots'
import { logChanges } from '/app/domain/changes/services/logChanges'
import { saveEdit } from '/app/domain/changes/services/saveEdit'
import {
  type Direction,
  readTarget,
  step
} from '/app/domain/changes/services/undo'
import { restoreVersion } from '/app/domain/changes/services/versions'
import { childTables } from '/app/domain/collecting/services/collectLayers'
import { readFeatures } from '/app/domain/features/services'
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
const RETURN: Message = { key: 'editing.labels.returnChildren' }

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

/** A record's parent before the first move with that label that `which` picks and orders. */
const formerParentSql = ({ key }: Message, which: string): string =>
  `SELECT old_value FROM ${CHANGES_TABLE} JOIN ${EDITS_TABLE} USING (revision)
    WHERE fid = record.fid AND slot = 'parent' AND label ->> 'key' = '${key}' AND ${which} LIMIT 1`

/** Each goes back to the parent that a merge last took it from, if that is one of the merged features. */
export const returnChildren = (
  layer: LayerRef,
  { into, from }: Merge
): Promise<void> =>
  setParents(layer, RETURN, {
    sql: `SELECT fid, (${formerParentSql(MOVE, 'new_value = record.parent ORDER BY revision DESC')}) AS value
      FROM ${RECORDS_TABLE} AS record WHERE parent = ? AND value IN ${JSON_LIST}`,
    params: [into, JSON.stringify(from)]
  })

/** A restored feature takes back what merges took from it, unless an earlier owner has it again. */
const reclaimChildren = (layer: LayerRef, key: string): Promise<void> =>
  setParents(layer, RETURN, {
    sql: `SELECT fid, (${formerParentSql(MOVE, 'old_value IN (?, record.parent) ORDER BY revision')}) AS value
      FROM ${RECORDS_TABLE} AS record WHERE parent <> ? AND value = ?`,
    params: [key, key, key]
  })

/** The reverse, for when the restoring is undone. */
const releaseChildren = (layer: LayerRef, key: string): Promise<void> =>
  setParents(layer, MOVE, {
    sql: `SELECT fid, (${formerParentSql(RETURN, 'new_value = record.parent ORDER BY revision DESC')}) AS value
      FROM ${RECORDS_TABLE} AS record WHERE parent = ? AND value IS NOT NULL`,
    params: [key]
  })

/** Restores a version. A feature that a merge deleted gets its child records back. */
export const restoreWithChildren = async (
  layer: LayerRef,
  version: VersionRef
): Promise<void> => {
  await restoreVersion(layer, version)
  for (const { key } of await readFeatures(layer, [version.featureId]))
    await reclaimChildren(layer, key)
}

/** How child records follow an edit, when it is done and when it is taken back. */
interface Following {
  beforeDelete: () => Promise<void>
  afterRestore: () => Promise<void>
  /** The step that deletes features. */
  deletesOn: Direction
}

const readFollowing = async (
  layer: LayerRef,
  direction: Direction
): Promise<Following | null> => {
  const db = await layerDatabase(layer)
  const target = await readTarget(db, direction)
  const into = target?.label.values?.into
  const isMerge = target?.label.key === 'editing.labels.merge' && !!into
  if (!target || !(isMerge || target.label.key === 'storage.labels.restore'))
    return null
  const rows = await db.query<{ key: string }>(
    `SELECT coalesce(key, CAST(fid AS TEXT)) AS key
      FROM ${CHANGES_TABLE} LEFT JOIN ${RECORDS_TABLE} USING (fid)
      WHERE revision = ${target.revision} AND slot = '${EXISTS_SLOT}'`
  )
  const [first] = rows
  if (!first) return null
  const merge = { into: String(into), from: rows.map(({ key }) => key) }
  return isMerge
    ? {
        deletesOn: 'redo',
        beforeDelete: () => moveChildren(layer, merge),
        afterRestore: () => returnChildren(layer, merge)
      }
    : {
        deletesOn: 'undo',
        beforeDelete: () => releaseChildren(layer, first.key),
        afterRestore: () => reclaimChildren(layer, first.key)
      }
}

/** Undoes or redoes the layer's last edit. If that is a merge or a restoring, the child records follow. */
export const stepWithChildren = async (
  layer: LayerRef,
  direction: Direction
): Promise<Message | null> => {
  const following = await readFollowing(layer, direction)
  const deletes = following?.deletesOn === direction
  if (deletes) await following.beforeDelete()
  const label = await step(layer, direction)
  if (!deletes) await following?.afterRestore()
  return label
}
