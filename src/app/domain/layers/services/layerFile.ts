import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { migrated } from '/app/domain/storage/services/migrate'
import { layerFilePath } from '/app/domain/storage/services/paths'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { queryRow } from '/app/domain/storage/services/sql'
import { inLayerTurn } from '/app/domain/storage/services/turns'
import type { JobFile } from '/engine/jobs/types'
import { UserError } from '/errors/UserError'
import { DRAFTS_TABLE, STATE_TABLE } from '/geo/gpkg/logLayout'
import { databases } from '/libs/database'
import type { Database, Transaction } from '/libs/database/types'

import { dropActivityNote } from './activityNotes'
import { readRecord } from './layerRecords'
import { readLayerState, writeSummary } from './layerState'
import { LAYER_FORMAT } from './layerTables'
import { forgetReads } from './remembered'

/** Spares each save a read of `project.sqlite`. By connection, so that it ends with the project. */
const knownPaths = new WeakMap<Database, Map<string, string>>()

/** Call it after a commit that removes layers or gives them other files. */
export const forgetLayerPaths = (project: Database): void =>
  void knownPaths.delete(project)

export const layerPath = async (layer: LayerRef): Promise<string> => {
  const project = await projectDatabase(layer.projectId)
  const paths = knownPaths.get(project) ?? new Map<string, string>()
  knownPaths.set(project, paths)
  const known = paths.get(layer.id)
  if (known) return known

  const { fileId } = await readRecord(project, layer)
  if (!fileId) throw new UserError('storage.noFeatures')
  const path = layerFilePath(layer.projectId, fileId)
  paths.set(layer.id, path)
  return path
}

export const openLayerFile = async (path: string): Promise<Database> =>
  migrated(await databases.open(path), LAYER_FORMAT)

/** For reading. Ask again each time: a merge gives the layer another file. */
export const layerDatabase = async (layer: LayerRef): Promise<Database> =>
  openLayerFile(await layerPath(layer))

/** One durable transaction in the layer's current file. */
export const inLayerTransaction = <Result>(
  layer: LayerRef,
  work: (tx: Transaction) => Promise<Result>
): Promise<Result> =>
  inLayerTurn(layer, async () => {
    const path = await layerPath(layer)
    await dropActivityNote(await projectDatabase(layer.projectId), path)
    const db = await openLayerFile(path)
    return db.transaction(work).finally(() => forgetReads(db))
  })

const readRevision = async (db: Database): Promise<number> =>
  (
    await queryRow<{ revision: number }>(
      db,
      `SELECT summary ->> 'revision' AS revision FROM ${STATE_TABLE}`
    )
  ).revision

export const layerRevision = async (layer: LayerRef): Promise<number> =>
  readRevision(await layerDatabase(layer))

/** The layer as an engine job's input. Its copy holds at least `revision`. */
export const layerJobFile = async (
  layer: LayerRef
): Promise<JobFile & { revision: number }> => {
  const path = await layerPath(layer)
  const revision = await readRevision(await openLayerFile(path))
  return {
    name: `${layer.id}.gpkg`,
    path,
    databaseStamp: `${path}@${revision}`,
    revision
  }
}

/** Makes a copy of a layer file sign its edits as another replica, and drops the original's drafts. */
export const claimLayerFile = async (
  path: string,
  replica: string
): Promise<void> => {
  const db = await openLayerFile(path)
  await db.transaction(async tx => {
    const { summary } = await readLayerState(tx)
    await tx.batch([
      writeSummary({ ...summary, replica }),
      { sql: `DELETE FROM ${DRAFTS_TABLE}` }
    ])
  })
}
