import { announceChange } from '/app/domain/changes/services/changeEvents'
import type {
  LayerRecord,
  LayerRef
} from '/app/domain/layers/models/LayerRecord'
import { touchProject } from '/app/domain/projects/services/projectRecord'
import {
  finishDiscards,
  markDiscard
} from '/app/domain/storage/services/discards'
import {
  layerFilePath,
  overviewFolder,
  projectFolder
} from '/app/domain/storage/services/paths'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { inLayerTurn, inProjectTurn } from '/app/domain/storage/services/turns'
import { dropFromSlides } from '/app/domain/stories/services/dropFromSlides'

import { forgetLayerPaths, layerDatabase } from './layerFile'
import { readRecord, readRecords, writeRecord } from './layerRecords'
import { readVersions } from './layerState'

/** The files that no other layer needs. */
const ownPaths = (
  projectId: string,
  record: LayerRecord,
  records: LayerRecord[]
): string[] => {
  const { cachedPath } = record.source
  const isShared = records.some(
    ({ id, source }) => id !== record.id && source.cachedPath === cachedPath
  )
  return [
    overviewFolder(projectId, record.id),
    ...(record.fileId ? [layerFilePath(projectId, record.fileId)] : []),
    ...(cachedPath?.startsWith('files/') && !isShared
      ? [`${projectFolder(projectId)}/${cachedPath}`]
      : [])
  ]
}

/** Deletes the layer's files for good. Its record stays, so that a merge does not bring it back. */
export const removeLayer = (layer: LayerRef): Promise<void> =>
  inProjectTurn(layer.projectId, () =>
    inLayerTurn(layer, async () => {
      const { projectId } = layer
      const db = await projectDatabase(projectId)
      // Tiles and damaged files have no log to read.
      const removedAt = await layerDatabase(layer)
        .then(readVersions)
        .catch(() => ({}))

      const paths = await db.transaction(async tx => {
        const record = await readRecord(tx, layer)
        const unused = ownPaths(projectId, record, await readRecords(tx))
        await tx.batch([
          writeRecord({ ...record, presence: record.presence + 1, removedAt }),
          dropFromSlides(layer.id),
          touchProject(),
          ...unused.map(markDiscard)
        ])
        return unused
      })
      forgetLayerPaths(db)
      announceChange({ topic: 'layers', projectId })
      announceChange({ topic: 'items', projectId })
      await finishDiscards(db, paths)
    })
  )
