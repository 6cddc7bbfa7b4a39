import { childTables } from '/app/domain/collecting/services/collectLayers'
import { readFeatures } from '/app/domain/features/services'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { layerDatabase, listLayers } from '/app/domain/layers/services'
import { JSON_LIST } from '/app/domain/storage/services/sql'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import { RECORDS_TABLE } from '/geo/gpkg/logLayout'
import { t } from '/locales/translate'

/** The records of these features in all of their layer's child tables. */
export const countVisits = async (
  layer: LayerRef,
  ids: number[]
): Promise<number> => {
  const tables = childTables(await listLayers(layer.projectId), layer)
  if (tables.length === 0) return 0
  const keys = (await readFeatures(layer, ids)).map(({ key }) => key)
  let total = 0
  for (const table of tables) {
    const db = await layerDatabase(table)
    const [row] = await db.query<{ count: number }>(
      `SELECT count(*) AS count FROM ${RECORDS_TABLE} JOIN ${FEATURE_TABLE} USING (fid) WHERE parent IN ${JSON_LIST}`,
      [JSON.stringify(keys)]
    )
    total += row?.count ?? 0
  }
  return total
}

/** What to say once these features are deleted. Ask before deleting them. */
export const deletionText = async (
  layer: LayerRef,
  ids: number[]
): Promise<string> => {
  const count = await countVisits(layer, ids)
  if (count === 0) return t('editing.deleted', { count: ids.length })
  return t(`collecting.visits.${ids.length > 1 ? 'keptOfMany' : 'kept'}`, {
    count
  })
}
