import type { SqlTable } from '/engine/jobs/types/sql'
import { type Geom, sridOf } from '/engine/sql/geometryValues'
import { type Systems, WGS84_SRID } from '/engine/sql/Systems'
import { transformFor } from '/geo/crs/transform'
import { wgs84Extent, widthOf } from '/geo/geometry/extent'
import { blobBox } from '/geo/gpkg/blob'
import { boxOutline } from '/geo/gpkg/boxes'
import { layerBoxes } from '/geo/gpkg/layerBoxes'
import type { Box, Crs } from '/geo/types'

/** A degree of latitude is never shorter. */
const DEGREE_M = 110_500
/** How far a side may bulge between two points of its outline. */
const BULGE = 0.02
/** Covers what a datum shift loses on the way there and back. */
const SLACK_M = 0.05

const holdsPole = (box: Box, crs: Crs, lat: number): boolean => {
  const [x, y] = transformFor(crs).fromWgs84([0, lat])
  return x! >= box[0] && x! <= box[2] && y! >= box[1] && y! <= box[3]
}

const inDegrees = (box: Box, crs: Crs): Box | null => {
  const extent = wgs84Extent(boxOutline(box), crs)
  if (!extent) return null
  const [west, south, , north] = extent
  const width = widthOf(extent)
  if (width > 180 && holdsPole(box, crs, 90)) return [-180, south - 5, 180, 90]
  if (width > 180 && holdsPole(box, crs, -90))
    return [-180, -90, 180, north + 5]
  const margin = BULGE * Math.max(width, north - south)
  return [west - margin, south - margin, west + width + margin, north + margin]
}

const widen = ([west, south, east, north]: Box, metres: number): Box => {
  const up = metres / DEGREE_M
  const [low, high] = [Math.max(south - up, -90), Math.min(north + up, 90)]
  const furthest = (Math.max(-low, high) * Math.PI) / 180
  const across = Math.min(up / Math.cos(furthest), 360)
  return [west - across, low, east + across, high]
}

/** Boxes in a table's CRS that hold everything within `metres` of a geometry. */
export const searchBoxes = (
  systems: Systems,
  table: Pick<SqlTable, 'extent'> & { crs: Crs; srid: number },
  geom: Geom,
  metres: number
): Box[] => {
  const box = blobBox(geom)
  const srid = sridOf(geom)
  if (!box) return []
  if (srid === table.srid && metres === 0) return [box]

  const degrees =
    srid === WGS84_SRID ? box : inDegrees(box, systems.crsOf(srid))
  return degrees
    ? layerBoxes(table.crs, table.extent, widen(degrees, metres + SLACK_M))
    : []
}
