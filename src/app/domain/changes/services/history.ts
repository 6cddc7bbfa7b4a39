import { z } from 'zod'

import type {
  FeatureChange,
  HistoryEntry
} from '/app/domain/changes/models/Edit'
import { EXISTS_SLOT, LAYER_ROW } from '/app/domain/changes/models/slots'
import { exactSql } from '/app/domain/features/services/fieldValues'
import { valuesOfSlots } from '/app/domain/features/services/slotValues'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { layerDatabase } from '/app/domain/layers/services/layerFile'
import { readLayerState } from '/app/domain/layers/services/layerState'
import type { Message } from '/errors/UserError'
import { CHANGES_TABLE, EDITS_TABLE } from '/geo/gpkg/logLayout'
import type { SqlValue } from '/libs/database/types'

const PAGE = 50

export const labelSchema = z.object({
  key: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional()
})

export const parseLabel = (text: string): Message =>
  labelSchema.parse(JSON.parse(text)) as Message

/** The latest first. For the next page, pass the last entry's revision as `before`. */
export const listHistory = async (
  layer: LayerRef,
  {
    featureId,
    before = Number.MAX_SAFE_INTEGER,
    limit = PAGE
  }: { featureId?: number; before?: number; limit?: number } = {}
): Promise<HistoryEntry[]> => {
  const db = await layerDatabase(layer)
  const ofFeature = featureId === undefined ? [] : [featureId]
  const rows = await db.query<
    Omit<HistoryEntry, 'label' | 'isLocal'> & { label: string; isLocal: number }
  >(
    `SELECT revision, kind, label, time, author, is_local AS isLocal, feature_count AS featureCount
      FROM ${EDITS_TABLE} WHERE revision < ?
      ${ofFeature.length > 0 ? `AND revision IN (SELECT revision FROM ${CHANGES_TABLE} WHERE fid = ?)` : ''}
      ORDER BY revision DESC LIMIT ?`,
    [before, ...ofFeature, limit]
  )
  return rows.map(row => ({
    ...row,
    label: parseLabel(row.label),
    isLocal: row.isLocal === 1
  }))
}

interface ChangeRow {
  fid: number
  slot: string
  oldValue: SqlValue
  newValue: SqlValue
}

const actionOf = (rows: ChangeRow[]): FeatureChange['action'] => {
  const life = rows.find(row => row.slot === EXISTS_SLOT)
  if (!life) return 'update'
  if (life.newValue === 0) return 'delete'
  return life.oldValue === null ? 'create' : 'restore'
}

/** What one edit did to each feature, by id. For the next page, pass the last id as `after`. */
export const listFeatureChanges = async (
  layer: LayerRef,
  revision: number,
  {
    featureId,
    after = LAYER_ROW,
    limit = PAGE
  }: { featureId?: number; after?: number; limit?: number } = {}
): Promise<FeatureChange[]> => {
  const db = await layerDatabase(layer)
  const state = await readLayerState(db)
  const rows = await db.scan<ChangeRow>(
    `SELECT fid, slot, ${exactSql('old_value')} AS oldValue, ${exactSql('new_value')} AS newValue
      FROM ${CHANGES_TABLE} WHERE +revision = ? AND fid IN (
        SELECT DISTINCT fid FROM ${CHANGES_TABLE}
        WHERE revision = ? AND fid ${featureId === undefined ? '>' : '='} ? ORDER BY +fid LIMIT ?
      ) ORDER BY fid`,
    [revision, revision, featureId ?? after, limit]
  )
  return [...new Set(rows.map(row => row.fid))].map(fid => {
    const own = rows.filter(row => row.fid === fid)
    return {
      featureId: fid,
      action: actionOf(own),
      before: valuesOfSlots(
        state,
        own.map(row => [row.slot, row.oldValue])
      ),
      after: valuesOfSlots(
        state,
        own.map(row => [row.slot, row.newValue])
      )
    }
  })
}
