import { v4 as uuid } from 'uuid'

import {
  readLastMerge,
  switchLayers
} from '/app/domain/exchange/services/merging/lastMerge'
import type { Layer } from '/app/domain/layers/models/Layer'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { readProjectRecord } from '/app/domain/projects/services/projectRecord'
import type { Source } from '/app/domain/sources/models/Source'
import { writeOrDiscard } from '/app/domain/storage/services/discards'
import { layerFilePath } from '/app/domain/storage/services/paths'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { inTurnOfAll } from '/app/domain/storage/services/turns'
import { styleForNewLayer } from '/app/domain/styling/services/styleForNewLayer'
import type { ImportedLayer } from '/engine/jobs/types/importing'

import { adoptLayerFile } from './adoptLayerFile'
import { readRecord } from './layerRecords'
import { readLayer } from './readLayers'

/** Styles and filters name fields by their ids, which follow the source's order. */
const stillFits = (
  { table }: Layer,
  { fields }: ImportedLayer,
  setting: unknown
): boolean =>
  (table?.fields ?? [])
    .filter(({ id }) => new RegExp(`\\b${id}\\b`).test(JSON.stringify(setting)))
    .every(old =>
      fields.some(({ id, name }) => id === old.id && name === old.name)
    )

/**
 * Gives a layer that nobody edits a new file, in one commit. A style or a filter that no longer fits
 * the fields is reset.
 */
export const replaceFeatures = (
  { id, projectId }: LayerRef,
  imported: ImportedLayer,
  source: Source
): Promise<{ wasReset: boolean }> =>
  inTurnOfAll(projectId, [id], async () => {
    const db = await projectDatabase(projectId)
    const { replicaId } = await readProjectRecord(db)
    const old = await readLayer(projectId, id)
    const lastMerge = await readLastMerge(projectId)
    const fileId = uuid()
    const path = layerFilePath(projectId, fileId)
    const keepsStyle = stillFits(old, imported, old.style)
    const keepsFilter = stillFits(old, imported, old.table?.filter?.sql ?? '')

    await writeOrDiscard(db, [path], async () => {
      // A later revision tells whatever was made from the old features that it is stale.
      await adoptLayerFile(
        path,
        imported,
        replicaId,
        (old.table?.revision ?? 0) + 1
      )
      await switchLayers(projectId, async tx => {
        const record = {
          ...(await readRecord(tx, { id, projectId })),
          source,
          fileId
        }
        if (!keepsStyle)
          record.style = styleForNewLayer(
            imported.geometryFamily,
            [],
            imported.fields
          )
        if (!keepsFilter) record.filter = null
        return { records: new Map([[id, record]]), lastMerge }
      })
    })
    return { wasReset: !keepsStyle || !keepsFilter }
  })
