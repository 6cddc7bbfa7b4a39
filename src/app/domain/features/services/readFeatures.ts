import { LAYER_ROW } from '/app/domain/changes/models/slots'
import type { Feature } from '/app/domain/features/models/Feature'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { layerDatabase } from '/app/domain/layers/services/layerFile'
import { readLayerState } from '/app/domain/layers/services/layerState'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import { CHANGES_TABLE, RECORDS_TABLE } from '/geo/gpkg/logLayout'
import type { SqlValue } from '/libs/database/types'

import { selectFeatures } from './selectFeatures'

/** In the order of `ids`, without those that are deleted. */
export const readFeatures = async (
  layer: LayerRef,
  ids: number[]
): Promise<Feature[]> => {
  const db = await layerDatabase(layer)
  return selectFeatures(db, layer, await readLayerState(db), ids)
}

export const readFeature = async (
  layer: LayerRef,
  id: number
): Promise<Feature | null> => (await readFeatures(layer, [id]))[0] ?? null

const readNewest = async (
  layer: LayerRef,
  condition: string,
  params: SqlValue[],
  limit = -1
): Promise<Feature[]> => {
  const db = await layerDatabase(layer)
  const rows = await db.query<{ fid: number }>(
    `SELECT fid FROM ${RECORDS_TABLE} AS record WHERE ${condition}
      AND EXISTS (SELECT 1 FROM ${FEATURE_TABLE} WHERE fid = record.fid)
      ORDER BY created_at DESC, fid DESC LIMIT ?`,
    [...params, limit]
  )
  return readFeatures(
    layer,
    rows.map(row => row.fid)
  )
}

/** A child table's records for one parent, the newest first. */
export const readChildren = (
  childLayer: LayerRef,
  parentKey: string
): Promise<Feature[]> => readNewest(childLayer, 'parent = ?', [parentKey])

/** Features made on a device, the newest first. For the next page, pass the last one as `before`. */
export const listObservations = (
  layer: LayerRef,
  {
    limit,
    before
  }: { limit: number; before?: Pick<Feature, 'id' | 'createdAt'> }
): Promise<Feature[]> =>
  before
    ? readNewest(
        layer,
        'created_at IS NOT NULL AND (created_at, fid) < (?, ?)',
        [before.createdAt, before.id],
        limit
      )
    : readNewest(layer, 'created_at IS NOT NULL', [], limit)

export const readFeatureByKey = async (
  layer: LayerRef,
  key: string
): Promise<Feature | null> => {
  const [feature] = /^-?\d+$/.test(key)
    ? await readFeatures(layer, [Number(key)])
    : await readNewest(layer, 'key = ?', [key])
  return feature?.key === key ? feature : null
}

/** Made, changed or deleted after that revision. Null for more than `limit`, or if the log cannot tell. */
export const changedFeatureIds = async (
  layer: LayerRef,
  sinceRevision: number,
  limit = 10_000
): Promise<number[] | null> => {
  const db = await layerDatabase(layer)
  const { summary } = await readLayerState(db)
  if (sinceRevision < summary.rebuiltAt) return null

  const rows = await db.query<{ id: number }>(
    `SELECT DISTINCT +fid AS id FROM ${CHANGES_TABLE} WHERE revision > ? AND fid <> ${LAYER_ROW} LIMIT ?`,
    [sinceRevision, limit + 1]
  )
  return rows.length > limit ? null : rows.map(row => row.id)
}
