import { v4 as uuid } from 'uuid'

import {
  commonVersions,
  hasSeen,
  type Versions
} from '/app/domain/changes/models/Versions'
import {
  type LayerData,
  type PackedLayer,
  type ReceivedPackage,
  receivedPath
} from '/app/domain/exchange/models/Manifest'
import {
  emptyPreview,
  type LayerMerge
} from '/app/domain/exchange/models/Merge'
import { arrivedRecord } from '/app/domain/exchange/services/packing/arrivals'
import { blaming } from '/app/domain/exchange/services/packing/readPackage'
import {
  isPresent,
  type LayerRecord,
  type LayerRef
} from '/app/domain/layers/models/LayerRecord'
import {
  claimLayerFile,
  layerDatabase,
  layerPath,
  openLayerFile
} from '/app/domain/layers/services/layerFile'
import {
  readLayerState,
  readVersions
} from '/app/domain/layers/services/layerState'
import { readLayer } from '/app/domain/layers/services/readLayers'
import { layerFilePath } from '/app/domain/storage/services/paths'
import { type Message, UserError } from '/errors/UserError'
import { EDITS_TABLE } from '/geo/gpkg/logLayout'
import type { WorkOptions } from '/libs/async/work'
import { databases } from '/libs/database'
import type { Queryable } from '/libs/database/types'

import { mergeLog } from './mergeLog'
import { gainsFile, presenceConflict, previewRecord } from './mergeRecords'
import { previewNewLayer } from './previewChanges'

export interface Preparation {
  projectId: string
  received: ReceivedPackage
  /** Gives the id of a new layer file, which is deleted unless the merge is committed. */
  reserveFile: () => Promise<string>
}

type Plan = Partial<LayerMerge>

const noting = (key: Message['key']): Plan => ({ notes: [{ key }] })

/** A phone that was restored from a system backup numbers new edits like those that it lost. */
const checkSamePast = async (
  mine: Queryable,
  theirs: Queryable,
  common: Versions,
  name: string
): Promise<void> => {
  for (const [replica, seq] of Object.entries(common)) {
    const timeIn = async (db: Queryable): Promise<unknown> =>
      (
        await db.query(
          `SELECT time FROM ${EDITS_TABLE} WHERE replica = ? AND seq = ?`,
          [replica, seq]
        )
      )[0]?.time
    if ((await timeIn(mine)) !== (await timeIn(theirs)))
      throw new UserError('exchange.errors.diverged', { name })
  }
}

const prepareArrival = async (
  { projectId, received, reserveFile }: Preparation,
  { record, data }: PackedLayer
): Promise<Plan> => {
  if (!data) return {}
  const fileId = await reserveFile()
  const path = layerFilePath(projectId, fileId)
  await databases.copy(receivedPath(received, record.id), path)
  // Not the project's own replica: that may have signed edits which went with an earlier copy of this layer.
  await claimLayerFile(path, uuid())
  const db = await openLayerFile(path)
  return {
    fileId,
    ...(await blaming(record.name, async () =>
      previewNewLayer(db, await readLayerState(db))
    ))
  }
}

const prepareEdits = async (
  { received, reserveFile }: Preparation,
  layer: LayerRef & { name: string },
  data: LayerData,
  options: WorkOptions
): Promise<Plan> => {
  const live = await layerDatabase(layer)
  const versions = await readVersions(live)
  if (!hasSeen(versions, data.since))
    throw new UserError('exchange.errors.gap', { name: layer.name })
  if (!data.file) return {}

  const log = await databases.open(receivedPath(received, layer.id))
  const common = Object.entries(commonVersions(versions, data.versions))
  const inBothLogs = common.filter(
    ([replica, seq]) => seq > (data.since[replica] ?? 0)
  )
  await checkSamePast(live, log, Object.fromEntries(inBothLogs), layer.name)
  if (hasSeen(versions, data.versions)) return {}

  const fileId = await reserveFile()
  const path = layerFilePath(layer.projectId, fileId)
  await databases.copy(await layerPath(layer), path)
  const copy = await openLayerFile(path)
  const preview = await blaming(layer.name, () =>
    copy.transaction(tx =>
      mergeLog(tx, layer, { log, versions: data.versions }, options)
    )
  )
  return { ...preview, fileId, versions }
}

/** For a layer that is not in the project, or no longer. Null leaves it out of the merge. */
const planAbsent = async (
  preparation: Preparation,
  packed: PackedLayer,
  mine: LayerRecord | undefined
): Promise<Plan | null> => {
  const { record, data } = packed
  if (!isPresent(record)) return {}
  const isNewer = !mine || record.presence > mine.presence
  if (!isNewer && hasSeen(mine.removedAt, data?.versions ?? {})) return null

  if (data?.kind === 'changes') {
    if (!mine && data.file)
      throw new UserError('exchange.errors.gap', { name: record.name })
    return { ...noting('exchange.notes.layerNotHere'), isSkipped: true }
  }
  const arrival = await prepareArrival(preparation, packed)
  return {
    ...arrival,
    ...(isNewer
      ? noting('exchange.notes.layerAdded')
      : { conflicts: [presenceConflict(mine)] })
  }
}

const planPresent = async (
  preparation: Preparation,
  { record, data }: PackedLayer,
  mine: LayerRecord,
  options: WorkOptions
): Promise<Plan | null> => {
  const layer = {
    projectId: preparation.projectId,
    id: mine.id,
    name: mine.name
  }
  if (mine.fileId && !(await readLayer(layer.projectId, mine.id)).table) {
    return { ...noting('exchange.notes.layerDamaged'), isSkipped: true }
  }
  if (!isPresent(record)) {
    if (record.presence < mine.presence) return null
    return {
      conflicts: [presenceConflict(mine)],
      versions: mine.fileId
        ? await readVersions(await layerDatabase(layer))
        : null
    }
  }
  const own = previewRecord(mine, record)
  if (gainsFile(mine, arrivedRecord(preparation.received, record, null)))
    own.notes.push({ key: 'exchange.notes.file' })
  const edits =
    data && mine.fileId
      ? await prepareEdits(preparation, layer, data, options)
      : {}
  return {
    ...edits,
    notes: [...own.notes, ...(edits.notes ?? [])],
    conflicts: [...own.conflicts, ...(edits.conflicts ?? [])]
  }
}

export const prepareLayer = async (
  preparation: Preparation,
  packed: PackedLayer,
  mine: LayerRecord | undefined,
  options: WorkOptions
): Promise<LayerMerge[]> => {
  const { record } = packed
  const plan = await (mine && isPresent(mine)
    ? planPresent(preparation, packed, mine, options)
    : planAbsent(preparation, packed, mine))
  if (!plan) return []
  return [
    {
      ...emptyPreview(),
      layerId: record.id,
      name: mine?.name ?? record.name,
      mine: mine ?? null,
      theirs: record,
      fileId: null,
      versions: null,
      isSkipped: false,
      ...plan
    }
  ]
}
