import { announceChange } from '/app/domain/changes/services/changeEvents'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { queryRow } from '/app/domain/storage/services/sql'
import {
  EDITS_TABLE,
  STATE_TABLE,
  UNSENT_REVISIONS_SQL
} from '/geo/gpkg/logLayout'

import { inLayerTransaction, layerDatabase } from './layerFile'

export interface LayerActivity {
  unsent: number
  /** When this device last edited the layer. */
  editedAt: string | null
}

export const readActivity = async (layer: LayerRef): Promise<LayerActivity> =>
  queryRow(
    await layerDatabase(layer),
    `SELECT (SELECT count(*) FROM (${UNSENT_REVISIONS_SQL})) AS unsent,
      (SELECT time FROM ${EDITS_TABLE} WHERE is_local ORDER BY revision DESC LIMIT 1) AS editedAt`
  )

export const unsentEdits = async (layer: LayerRef): Promise<number> =>
  (await readActivity(layer)).unsent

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
