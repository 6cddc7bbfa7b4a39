import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services'
import { transformFor } from '/geo/crs/transform'
import { FEATURE_TABLE, ID_COLUMN, RTREE_TABLE } from '/geo/gpkg/layout'
import type { LonLat } from '/geo/types'

const SAMPLE_SIZE = 500

/** The middles of features from all through the layer. Takes the same time at any size. */
export const samplePlaces = async (layer: FeatureLayer): Promise<LonLat[]> => {
  const database = await layerDatabase(layer)
  const rows = await database.query<{ x: number; y: number }>(
    `SELECT (minx + maxx) / 2 AS x, (miny + maxy) / 2 AS y FROM ${RTREE_TABLE} WHERE id IN (
       SELECT 1 + value * (SELECT max(${ID_COLUMN}) FROM ${FEATURE_TABLE}) / ${SAMPLE_SIZE} FROM json_each(?))`,
    [JSON.stringify([...Array(SAMPLE_SIZE).keys()])]
  )
  const { toWgs84 } = transformFor(layer.table.crs)
  return rows
    .map(({ x, y }) => toWgs84([x, y]) as LonLat)
    .filter(place => place.every(Number.isFinite))
}
