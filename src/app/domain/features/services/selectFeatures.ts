import { GEOMETRY_SLOT, RECORD_SLOTS } from '/app/domain/changes/models/slots'
import type { Feature } from '/app/domain/features/models/Feature'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import type { LayerState } from '/app/domain/layers/models/LayerState'
import { liveFields } from '/app/domain/layers/services/layerState'
import { JSON_LIST } from '/app/domain/storage/services/sql'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import {
  CHANGES_TABLE,
  DELETED_TABLE,
  EDITS_TABLE,
  RECORDS_TABLE,
  STATE_TABLE
} from '/geo/gpkg/logLayout'
import type { Queryable, SqlRow } from '/libs/database/types'

import { selectValueSql } from './fieldValues'
import { valuesOfSlots } from './slotValues'

type FeatureRow = SqlRow &
  Pick<Feature, 'id' | 'key' | 'createdAt' | 'updatedAt'>

const OWN_EDITS = `FROM ${CHANGES_TABLE} AS change JOIN ${EDITS_TABLE} AS edit USING (revision)
  WHERE change.fid = feature.fid`

const featureSql = (table: string, columns: string[]): string =>
  `SELECT feature.fid AS id, coalesce(key, CAST(feature.fid AS TEXT)) AS key, created_at AS createdAt,
    (SELECT time ${OWN_EDITS} ORDER BY change.revision DESC LIMIT 1) AS updatedAt,
    EXISTS (SELECT 1 ${OWN_EDITS} AND is_local
      AND change.revision > (SELECT sent_revision FROM ${STATE_TABLE})) AS dirty,
    ${columns.join()}
  FROM ${table} AS feature LEFT JOIN ${RECORDS_TABLE} AS record ON record.fid = feature.fid
  WHERE feature.fid IN ${JSON_LIST}`

/** Whole features in the order of `ids`, without those that are not there. */
export const selectFeatures = async (
  db: Queryable,
  layer: LayerRef,
  state: LayerState,
  ids: number[],
  { withDeleted = false } = {}
): Promise<Feature[]> => {
  const fields = liveFields(state)
  const ownSlots = [GEOMETRY_SLOT, ...RECORD_SLOTS]
  const slots = [...ownSlots, ...fields.map(field => field.id)]
  const columns = [
    ...ownSlots,
    ...fields.map(field => `${selectValueSql(field)} AS ${field.id}`)
  ]
  const tables = withDeleted ? [FEATURE_TABLE, DELETED_TABLE] : [FEATURE_TABLE]
  const rows = await db.query<FeatureRow>(
    tables.map(table => featureSql(table, columns)).join(' UNION ALL '),
    tables.map(() => JSON.stringify(ids))
  )

  const toFeature = (row: FeatureRow): Feature => ({
    id: row.id,
    key: row.key,
    layerId: layer.id,
    geometry: null,
    props: {},
    observation: null,
    photos: [],
    parentKey: null,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    dirty: row.dirty === 1,
    ...valuesOfSlots(
      state,
      slots.map(slot => [slot, row[slot] ?? null])
    )
  })
  const byId = new Map(rows.map(row => [row.id, toFeature(row)]))
  return ids.flatMap(id => byId.get(id) ?? [])
}
