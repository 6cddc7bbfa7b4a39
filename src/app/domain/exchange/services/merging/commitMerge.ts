import { hasSeen, type Versions } from '/app/domain/changes/models/Versions'
import {
  type Choices,
  countUndecided,
  hasNews,
  type LayerMerge,
  type PreparedMerge
} from '/app/domain/exchange/models/Merge'
import {
  arrivedRecord,
  unpackFiles
} from '/app/domain/exchange/services/packing/arrivals'
import { noteArrivals } from '/app/domain/exchange/services/packing/milestones'
import {
  isPresent,
  type LayerRecord
} from '/app/domain/layers/models/LayerRecord'
import {
  layerDatabase,
  openLayerFile
} from '/app/domain/layers/services/layerFile'
import { readAllRecords } from '/app/domain/layers/services/layerRecords'
import {
  readLayerState,
  readVersions
} from '/app/domain/layers/services/layerState'
import { readProjectRecord } from '/app/domain/projects/services/projectRecord'
import { layerFilePath } from '/app/domain/storage/services/paths'
import { inTurnOfAll } from '/app/domain/storage/services/turns'
import { UserError } from '/errors/UserError'
import type { Queryable } from '/libs/database/types'

import {
  carryDrafts,
  carrySentRevision,
  type Switch,
  switchLayers
} from './lastMerge'
import { settleConflicts } from './mergeLog'
import { mergedRecord } from './mergeRecords'
import { abandonMerge } from './prepareMerge'

/** The project changed after the preview was made. Prepare the merge again. */
const stale = (): UserError => new UserError('exchange.errors.stale')

export const isStale = (error: unknown): boolean =>
  error instanceof UserError && error.key === 'exchange.errors.stale'

const sharedPart = (record: LayerRecord | null | undefined): string =>
  JSON.stringify(
    record ? [record.presence, record.fileId, record.versions] : null
  )

/** Finishes the layer's new file, and gives its revision. */
const finishFile = async (
  projectId: string,
  { layerId, fileId, versions }: LayerMerge,
  choices: Choices
): Promise<number> => {
  const live = versions && (await layerDatabase({ projectId, id: layerId }))
  if (live && !hasSeen(versions, await readVersions(live))) throw stale()
  if (!fileId) return 0

  const db = await openLayerFile(layerFilePath(projectId, fileId))
  if (live) {
    await db.transaction(async tx => {
      await settleConflicts(tx, layerId, choices)
      await carryDrafts(live, tx)
      await carrySentRevision(live, tx)
    })
  }
  return (await readLayerState(db)).summary.revision
}

const planSwitch = async (
  tx: Queryable,
  { received, layers }: PreparedMerge,
  choices: Choices,
  revisions: number[]
): Promise<Switch> => {
  const stored = await readAllRecords(tx)
  const { replicaId } = await readProjectRecord(tx)
  const top = Math.max(-1, ...stored.map(({ order }) => order))
  const arrivals: Record<string, Versions> = {}

  const changes = layers.map((layer, index) => {
    const before = stored.find(({ id }) => id === layer.layerId)
    if (sharedPart(before) !== sharedPart(layer.mine)) throw stale()

    const theirVersions =
      received.manifest.layers.find(({ record }) => record.id === layer.layerId)
        ?.data?.versions ?? {}
    const arrived = {
      ...arrivedRecord(received, layer.theirs, layer.fileId),
      order: top + 1 + index
    }
    const after = mergedRecord(
      layer,
      before,
      { arrived, theirVersions },
      choices,
      replicaId
    )
    if (isPresent(after) && !(before && isPresent(before)))
      arrivals[after.id] = theirVersions
    return { before: before ?? null, after, revision: revisions[index] ?? 0 }
  })
  return {
    records: new Map(changes.map(({ after }) => [after.id, after])),
    lastMerge: {
      time: new Date().toISOString(),
      author: received.manifest.author,
      layers: changes
    },
    also: [await noteArrivals(tx, arrivals)]
  }
}

/** All or nothing. It uses the prepared merge up, whether or not it succeeds. */
export const commitMerge = async (
  prepared: PreparedMerge,
  choices: Choices
): Promise<void> => {
  if (countUndecided(prepared, choices) > 0)
    throw new UserError('exchange.errors.undecided')
  const merge = {
    ...prepared,
    layers: prepared.layers.filter(layer => !layer.isSkipped)
  }
  const { projectId, received, layers } = merge

  try {
    // No record names these yet, so saves need not wait for them.
    await inTurnOfAll(projectId, [], () => unpackFiles(projectId, received, {}))
    if (!layers.some(hasNews)) return
    await inTurnOfAll(
      projectId,
      layers.map(layer => layer.layerId),
      async () => {
        const revisions: number[] = []
        for (const layer of layers)
          revisions.push(await finishFile(projectId, layer, choices))
        await switchLayers(projectId, tx =>
          planSwitch(tx, merge, choices, revisions)
        )
      }
    )
  } finally {
    await abandonMerge(prepared)
  }
}
