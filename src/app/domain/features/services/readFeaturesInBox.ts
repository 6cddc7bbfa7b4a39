import type { Feature } from '/app/domain/features/models/Feature'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services/layerFile'
import { decodeShapeIn } from '/geo/gpkg/heights'
import { layerBoxes } from '/geo/gpkg/layerBoxes'
import { FEATURE_TABLE, RTREE_TABLE } from '/geo/gpkg/layout'
import type { Box, Geometry } from '/geo/types'
import type { ScanOptions, SqlRow } from '/libs/database/types'

import { decodeValue, selectValueSql } from './fieldValues'

export type FeatureShape = Pick<Feature, 'id' | 'props'> & {
  geometry: Geometry
}

export interface BoxOptions extends ScanOptions {
  limit: number
  /** Every field if left out. */
  fieldIds?: string[]
  /** A checked condition, such as the layer's filter. */
  whereSql?: string
}

export const idsInBoxSql = (layer: FeatureLayer, wgs84Box: Box): string =>
  layerBoxes(layer.table.crs, layer.extent, wgs84Box)
    .map(
      ([minX, minY, maxX, maxY]) =>
        `SELECT id FROM ${RTREE_TABLE} WHERE maxx >= ${minX} AND minx <= ${maxX} AND maxy >= ${minY} AND miny <= ${maxY}`
    )
    .join(' UNION ALL ')

/** A condition on the feature table: the feature's box meets this one. */
export const inBoxSql = (layer: FeatureLayer, wgs84Box: Box): string =>
  `fid IN (${idsInBoxSql(layer, wgs84Box)})`

/** Exact stored shapes, in the layer's CRS, whose boxes meet this one. The lowest id comes first. */
export const readFeaturesInBox = async (
  layer: FeatureLayer,
  wgs84Box: Box,
  { limit, fieldIds, whereSql, signal }: BoxOptions
): Promise<FeatureShape[]> => {
  const fields = layer.table.fields.filter(
    field => fieldIds?.includes(field.id) ?? true
  )
  const columns = [
    'fid',
    'geom',
    ...fields.map(field => `${selectValueSql(field)} AS ${field.id}`)
  ]
  const db = await layerDatabase(layer)
  // A join stops at the limit, where `IN` would first gather every id in the box.
  const rows = await db.scan<SqlRow & { fid: number; geom: Uint8Array }>(
    `SELECT ${columns.join()} FROM (${idsInBoxSql(layer, wgs84Box)}) AS hit
      CROSS JOIN ${FEATURE_TABLE} ON fid = hit.id WHERE (${whereSql ?? 1}\n) LIMIT ?`,
    [limit],
    { signal }
  )
  return [...new Map(rows.map(row => [row.fid, row])).values()]
    .sort((a, b) => a.fid - b.fid)
    .map(row => ({
      id: row.fid,
      geometry: decodeShapeIn(row.geom, layer.table),
      props: Object.fromEntries(
        fields.map(field => [field.id, decodeValue(field, row[field.id])])
      )
    }))
}
