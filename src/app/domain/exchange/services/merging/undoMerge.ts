import { v4 as uuid } from 'uuid'

import {
  copyEdits,
  type EditRow,
  keepIds
} from '/app/domain/exchange/services/log/copyEdits'
import {
  isPresent,
  type LayerRecord
} from '/app/domain/layers/models/LayerRecord'
import { openLayerFile } from '/app/domain/layers/services/layerFile'
import { readAllRecords } from '/app/domain/layers/services/layerRecords'
import {
  readLayerState,
  writeSummary
} from '/app/domain/layers/services/layerState'
import {
  finishUnused,
  writeOrDiscard
} from '/app/domain/storage/services/discards'
import { layerFilePath } from '/app/domain/storage/services/paths'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { inTurnOfAll } from '/app/domain/storage/services/turns'
import { UserError } from '/errors/UserError'
import { DRAFTS_TABLE, EDITS_TABLE, UNDO_TABLE } from '/geo/gpkg/logLayout'
import { databases } from '/libs/database'
import type { Queryable, Transaction } from '/libs/database/types'

import { applyHeads, areHeadsGrounded, findHeads } from './heads'
import {
  carryDrafts,
  type LastMerge,
  readLastMerge,
  switchLayers
} from './lastMerge'

type MergedLayer = LastMerge['layers'][number]

const builtOn = ({ name }: LayerRecord): UserError =>
  new UserError('exchange.errors.builtOn', { name })

const editsAfter = (db: Queryable, revision: number): Promise<EditRow[]> =>
  db.query(
    `SELECT * FROM ${EDITS_TABLE} WHERE revision > ? ORDER BY revision`,
    [revision]
  )

/**
 * Brings the file from before the merge up to date with what was saved since. Those edits are signed
 * anew, since the old signature says that they come after the merge, and a package may have told others so.
 */
const replayEdits = async (
  from: Queryable,
  to: Transaction,
  { after, revision }: MergedLayer
): Promise<void> => {
  const state = await readLayerState(to)
  const latest = (await readLayerState(from)).summary
  const replica = uuid()
  const edits = (await editsAfter(from, revision)).map(edit => ({
    ...edit,
    replica
  }))
  const base = latest.revision + 1
  state.summary = {
    ...state.summary,
    replica,
    revision: base,
    seq: latest.seq,
    nextId: latest.nextId
  }

  await copyEdits({ from, to, edits, firstRevision: base + 1 }, keepIds(to))
  await findHeads(to, base)
  if (!(await areHeadsGrounded(to, state))) throw builtOn(after)
  const summary = await applyHeads(to, state, edits)
  await to.batch([
    writeSummary({ ...summary, rebuiltAt: summary.revision }),
    ...(edits.length > 0 ? [{ sql: `DELETE FROM ${UNDO_TABLE}` }] : [])
  ])
  await carryDrafts(from, to)
}

/** The name and the style go back too, unless they were changed again since. */
const recordBefore = (
  current: LayerRecord,
  before: LayerRecord,
  after: LayerRecord
): LayerRecord =>
  (['name', 'style'] as const)
    .filter(key => JSON.stringify(current[key]) === JSON.stringify(after[key]))
    .reduce(
      (record, key) => ({
        ...record,
        [key]: before[key],
        versions: { ...record.versions, [key]: before.versions[key] }
      }),
      { ...current, presence: before.presence }
    )

/** Does the work on files, and gives how the layer's record changes. */
const undoLayer = async (
  projectId: string,
  merged: MergedLayer,
  fileId: string
): Promise<(current: LayerRecord) => LayerRecord | null> => {
  const { before, after, revision } = merged
  if (!isPresent(after)) return () => before
  if (before && isPresent(before) && before.fileId === after.fileId)
    return current => recordBefore(current, before, after)
  // Nobody edits downloaded features, and a refresh may have replaced their file.
  if (!after.fileId || after.source.remote) return () => before

  const live = await openLayerFile(layerFilePath(projectId, after.fileId))
  if (!before?.fileId || !isPresent(before)) {
    const drafts = await live.query(`SELECT 1 FROM ${DRAFTS_TABLE} LIMIT 1`)
    if (drafts.length > 0 || (await editsAfter(live, revision)).length > 0)
      throw builtOn(after)
    return () => before
  }
  const path = layerFilePath(projectId, fileId)
  await databases.copy(layerFilePath(projectId, before.fileId), path)
  await (
    await openLayerFile(path)
  ).transaction(tx => replayEdits(live, tx, merged))
  return current => ({ ...recordBefore(current, before, after), fileId })
}

/**
 * Takes the last merge out as if it had never been, so that the package can be merged again.
 * What was saved since is kept. If some of that builds on the merge, nothing is undone.
 */
export const undoMerge = async (projectId: string): Promise<void> => {
  const merge = await readLastMerge(projectId)
  if (!merge) return

  await inTurnOfAll(
    projectId,
    merge.layers.map(({ after }) => after.id),
    async () => {
      if ((await readLastMerge(projectId))?.time !== merge.time) return
      const db = await projectDatabase(projectId)
      const stored = await readAllRecords(db)
      // A layer that the user has removed since stays removed.
      const layers = merge.layers
        .filter(({ after }) =>
          stored.some(
            record =>
              record.id === after.id && isPresent(record) === isPresent(after)
          )
        )
        .map(merged => ({ merged, fileId: uuid() }))
      const paths = layers.map(({ fileId }) => layerFilePath(projectId, fileId))

      await writeOrDiscard(db, paths, async () => {
        const changes = new Map<string, Awaited<ReturnType<typeof undoLayer>>>()
        for (const { merged, fileId } of layers)
          changes.set(
            merged.after.id,
            await undoLayer(projectId, merged, fileId)
          )
        await switchLayers(projectId, async tx => ({
          lastMerge: null,
          records: new Map(
            (await readAllRecords(tx)).flatMap(record => {
              const change = changes.get(record.id)
              return change ? [[record.id, change(record)] as const] : []
            })
          )
        }))
      })
      await finishUnused(db, paths)
    }
  )
}
