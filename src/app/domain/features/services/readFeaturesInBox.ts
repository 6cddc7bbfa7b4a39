import type { Feature } from '/app/domain/features/models/Feature'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services/layerFile'
import { transformFor } from '/geo/crs/transform'
import { wrapLongitude } from '/geo/geometry/longitude'
import { boundingBox, mapPositions } from '/geo/geometry/positions'
import { decodeGeometry } from '/geo/gpkg/blob'
import { boxOutline } from '/geo/gpkg/boxes'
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

const EVERYWHERE: Box = [-1e38, -1e38, 1e38, 1e38]
/** How far a side may bulge between two points of its outline. */
const BULGE = 0.02

const splitAtAntimeridian = ([west, south, east, north]: Box): Box[] => {
  if (east - west >= 360) return [[-180, south, 180, north]]
  const [from, to] = [wrapLongitude(west), wrapLongitude(east)]
  return from <= to
    ? [[from, south, to, north]]
    : [
        [from, south, 180, north],
        [-180, south, to, north]
      ]
}

/** A projection may mean nothing far from its data, so only the part over the layer is reprojected. */
const overlaps = (boxes: Box[], extent: Box): Box[] =>
  splitAtAntimeridian(extent)
    .flatMap(own =>
      boxes.map((box): Box => [
        Math.max(box[0], own[0] - 1),
        Math.max(box[1], own[1] - 1),
        Math.min(box[2], own[2] + 1),
        Math.min(box[3], own[3] + 1)
      ])
    )
    .filter(box => box[0] <= box[2] && box[1] <= box[3])

const layerBoxes = ({ table, extent }: FeatureLayer, wgs84Box: Box): Box[] => {
  const { isIdentity, fromWgs84 } = transformFor(table.crs)
  const boxes = splitAtAntimeridian(wgs84Box)
  if (isIdentity) {
    // A shape that crosses the antimeridian is stored with longitudes past 180.
    return boxes.flatMap(([west, south, east, north]) =>
      [0, 360, -360].map((turn): Box => [
        west + turn,
        south,
        east + turn,
        north
      ])
    )
  }
  const near = extent ? overlaps(boxes, extent) : []
  return (near.length > 0 ? near : boxes).map(box => {
    const own = boundingBox(mapPositions(boxOutline(box), fromWgs84))
    if (!own?.every(Number.isFinite))
      return near.length > 0 ? EVERYWHERE : [1e38, 1e38, 1e38, 1e38]
    const margin = BULGE * Math.max(own[2] - own[0], own[3] - own[1])
    return [own[0] - margin, own[1] - margin, own[2] + margin, own[3] + margin]
  })
}

export const idsInBoxSql = (layer: FeatureLayer, wgs84Box: Box): string =>
  layerBoxes(layer, wgs84Box)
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
      geometry: decodeGeometry(row.geom, layer.table),
      props: Object.fromEntries(
        fields.map(field => [field.id, decodeValue(field, row[field.id])])
      )
    }))
}
