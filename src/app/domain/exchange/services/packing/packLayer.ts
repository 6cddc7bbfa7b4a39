import {
  commonVersions,
  type Versions
} from '/app/domain/changes/models/Versions'
import type { LayerData } from '/app/domain/exchange/models/Manifest'
import {
  copyEdits,
  keepIds,
  listUnseenEdits
} from '/app/domain/exchange/services/log/copyEdits'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { layerDatabase, layerPath } from '/app/domain/layers/services/layerFile'
import {
  readLayerState,
  readVersions
} from '/app/domain/layers/services/layerState'
import { LOG_SCHEMA } from '/app/domain/layers/services/layerTables'
import { statementsOf } from '/app/domain/storage/services/sql'
import { inStagingFolder } from '/app/domain/storage/services/staging'
import { CHANGES_TABLE } from '/geo/gpkg/logLayout'
import type { WorkOptions } from '/libs/async/work'
import { databases } from '/libs/database'
import type { Queryable } from '/libs/database/types'
import { files } from '/libs/files'

import { checkIntegrity } from './checkDatabase'
import { toStandardLayer } from './standardLayer'

export interface PackedData {
  data: LayerData
  photos: string[]
  /** Every edit up to this one is in the package, or was in an earlier one. */
  revision: number
}

/** Where a layer goes: the package's folder, and the layer's name there. */
interface Target {
  folder: string
  fileName: string
}

/** Those in history too, so that any version can be restored. */
const listLoggedPhotos = async (db: Queryable): Promise<string[]> =>
  (
    await db.query<{ name: string }>(
      `SELECT DISTINCT photo.value AS name FROM ${CHANGES_TABLE} AS change, json_each(change.new_value) AS photo
        WHERE change.slot = 'photos'`
    )
  ).map(row => row.name)

const exportDatabase = async (
  staged: string,
  folder: string,
  path: string
): Promise<LayerData['file']> => {
  await databases.exportFile(staged, `${folder}/${path}`)
  return { path, sha256: await files.hash(`${folder}/${path}`) }
}

export const packWholeLayer = (
  layer: LayerRef & { name: string },
  { folder, fileName }: Target
): Promise<PackedData> =>
  inStagingFolder(async scratch => {
    const staged = `${scratch}/layer.gpkg`
    await databases.copy(await layerPath(layer), staged)
    const db = await databases.open(staged)
    // Damage deep in a file shows nowhere else, and would have the whole package refused when it is needed.
    await checkIntegrity(db)
    await db.transaction(tx => toStandardLayer(tx, layer.name))

    const file = await exportDatabase(staged, folder, `layers/${fileName}.gpkg`)
    return {
      data: {
        kind: 'whole',
        file,
        since: {},
        versions: await readVersions(db)
      },
      photos: await listLoggedPhotos(db),
      revision: (await readLayerState(db)).summary.revision
    }
  })

export const packLayerChanges = (
  layer: LayerRef,
  sent: Versions,
  { folder, fileName }: Target,
  options: WorkOptions
): Promise<PackedData> =>
  inStagingFolder(async scratch => {
    const from = await layerDatabase(layer)
    // The log only grows, so it can be copied after this one consistent look, while saves go on.
    const { versions, edits, revision } = await from.transaction(async tx => ({
      versions: await readVersions(tx),
      edits: await listUnseenEdits(tx, sent),
      revision: (await readLayerState(tx)).summary.revision
    }))
    const data: LayerData = {
      kind: 'changes',
      file: null,
      since: commonVersions(versions, sent),
      versions
    }
    if (edits.length === 0) return { data, photos: [], revision }

    const staged = `${scratch}/changes.sqlite`
    const db = await databases.open(staged, { create: true })
    await db.transaction(async to => {
      await to.batch(statementsOf(LOG_SCHEMA))
      await copyEdits(
        { from, to, edits, firstRevision: 1 },
        keepIds(to),
        options
      )
    })
    const file = await exportDatabase(
      staged,
      folder,
      `changes/${fileName}.sqlite`
    )
    return {
      data: { ...data, file },
      photos: await listLoggedPhotos(db),
      revision
    }
  })
