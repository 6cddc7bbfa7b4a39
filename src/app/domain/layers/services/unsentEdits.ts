import { announceChange } from '/app/domain/changes/services/changeEvents'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { queryRow } from '/app/domain/storage/services/sql'
import { inLayerTurn } from '/app/domain/storage/services/turns'
import {
  EDITS_TABLE,
  STATE_TABLE,
  UNSENT_REVISIONS_SQL
} from '/geo/gpkg/logLayout'

import { type LayerActivity, notedActivity } from './activityNotes'
import { inLayerTransaction, layerDatabase, layerPath } from './layerFile'

const countActivity = async (layer: LayerRef): Promise<LayerActivity> =>
  queryRow(
    await layerDatabase(layer),
    `SELECT (SELECT count(*) FROM (${UNSENT_REVISIONS_SQL})) AS unsent,
      (SELECT time FROM ${EDITS_TABLE} WHERE is_local ORDER BY revision DESC LIMIT 1) AS editedAt`
  )

export const readActivity = (layer: LayerRef): Promise<LayerActivity> =>
  inLayerTurn(layer, async () =>
    notedActivity(
      await projectDatabase(layer.projectId),
      await layerPath(layer),
      () => countActivity(layer)
    )
  )

export const unsentEdits = async (layer: LayerRef): Promise<number> =>
  (await countActivity(layer)).unsent

/** `revision` is the one read before the export began, so that a save made meanwhile stays unsent. */
export const markSent = async (
  layer: LayerRef,
  revision: number
): Promise<void> => {
  await inLayerTransaction(layer, tx =>
    tx.query(
      `UPDATE ${STATE_TABLE} SET sent_revision = max(sent_revision, ?)`,
      [revision]
    )
  )
  announceChange({
    topic: 'features',
    projectId: layer.projectId,
    layerId: layer.id
  })
  announceChange({ topic: 'projects', projectId: layer.projectId })
}
