import type { Recipe } from '/app/domain/drawing/models/Recipe'
import {
  decodeValue,
  idsInBoxSql,
  selectValueSql
} from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services'
import { JSON_LIST } from '/app/domain/storage/services/sql'
import { neededFields, propertyReader } from '/geo/drawing/drawnValues'
import { type ExactShape, toExactShape } from '/geo/drawing/exactShape'
import { decodeGeometry } from '/geo/gpkg/blob'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import { FLAT } from '/geo/gpkg/wkbTypes'
import type { Box } from '/geo/types'
import type { SqlRow } from '/libs/database/types'

import { reprojectInPlace } from './reproject'

/** The whole layer, what meets a WGS 84 box, or some features. */
export type Scope = { box: Box | null } | { ids: number[] }

export interface ShapeEntry {
  id: number
  bytes: number
}

/** A read of this much leaves the UI thread its turn. */
const BATCH = { features: 1500, bytes: 400_000 }

const sourceSql = (layer: FeatureLayer, scope: Scope): string => {
  if ('ids' in scope)
    return `${FEATURE_TABLE} WHERE fid IN (${scope.ids.join()})`
  if (!scope.box) return `${FEATURE_TABLE} WHERE geom IS NOT NULL`
  return `(${idsInBoxSql(layer, scope.box)}) AS hit CROSS JOIN ${FEATURE_TABLE} WHERE fid = hit.id`
}

/** The features that pass the filter, without reading their geometry. A box may give one twice. */
export const listShapes = async (
  layer: FeatureLayer,
  { filterSql }: Recipe,
  scope: Scope,
  limit: number
): Promise<ShapeEntry[]> =>
  (await layerDatabase(layer)).scan<ShapeEntry>(
    `SELECT fid AS id, coalesce(length(geom), 0) AS bytes FROM ${sourceSql(layer, scope)} AND (${filterSql ?? 1}\n) LIMIT ?`,
    [limit]
  )

const inBatches = (entries: ShapeEntry[]): number[][] => {
  const batches: number[][] = []
  let batch: number[] = []
  let bytes = Infinity
  for (const entry of entries) {
    if (batch.length === BATCH.features || bytes + entry.bytes > BATCH.bytes) {
      batches.push((batch = []))
      bytes = 0
    }
    batch.push(entry.id)
    bytes += entry.bytes
  }
  return batches
}

export const readShapes = async (
  layer: FeatureLayer,
  recipe: Recipe,
  entries: ShapeEntry[]
): Promise<ExactShape[]> => {
  const db = await layerDatabase(layer)
  const columns = neededFields(recipe.needs, layer.table.fields).map(
    field => `, ${selectValueSql(field)} AS ${field.id}`
  )
  const propertiesOf = propertyReader(recipe.needs, layer.table.fields)
  const shapes: ExactShape[] = []

  for (const ids of inBatches(entries)) {
    const rows = await db.scan<SqlRow & { fid: number; geom: Uint8Array }>(
      `SELECT fid, geom${columns.join('')} FROM ${FEATURE_TABLE} WHERE geom IS NOT NULL AND fid IN ${JSON_LIST}`,
      [JSON.stringify(ids)]
    )
    const read = rows.map(row => ({
      row,
      geometry: decodeGeometry(row.geom, FLAT)
    }))
    await reprojectInPlace(
      read.map(({ geometry }) => geometry),
      layer.table.crs
    )
    for (const { row, geometry } of read) {
      const properties = propertiesOf(field =>
        decodeValue(field, row[field.id])
      )
      const shape = toExactShape(row.fid, geometry, properties)
      if (shape) shapes.push(shape)
    }
  }
  return shapes
}
