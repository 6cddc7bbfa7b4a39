import { Cutter, type Piece } from '/engine/tools/Cutter'
import type { Row } from '/engine/tools/InputLayer'
import { joinParts, partsOfKind, repairedGeometry } from '/engine/tools/shapes'
import type { ToolContext } from '/engine/tools/types'
import { isGeographic, transformFor } from '/geo/crs/transform'
import type { FieldDefinition } from '/geo/fields'
import { middleOf, widthOf } from '/geo/geometry/extent'
import { longitudeNear } from '/geo/geometry/longitude'
import { boundingBox, mapPositions } from '/geo/geometry/positions'
import { boxPolygon } from '/geo/gpkg/boxes'
import type { Box, Geometry } from '/geo/types'

const READING = 0.2
const MARGIN_DEGREES = 5
const SIDE_STEP_DEGREES = 1

/** Far from its own area a grid gives nonsense, so a polygon loses what lies far from the layer. */
const nearLayer = (
  { geos, layer }: ToolContext,
  degrees: Geometry
): Geometry => {
  const { extent, crs } = layer.about
  if (!extent || isGeographic(crs)) return degrees
  const [lon] = middleOf(extent)
  const [west, south, east, north] = boundingBox(degrees)!
  const middle = longitudeNear(lon, (west + east) / 2)
  const reach = widthOf(extent) / 2 + MARGIN_DEGREES
  const area: Box = [
    middle - reach,
    extent[1] - MARGIN_DEGREES,
    middle + reach,
    extent[3] + MARGIN_DEGREES
  ]
  const isWithin =
    west >= area[0] && south >= area[1] && east <= area[2] && north <= area[3]
  if (isWithin || extent[0] > extent[2]) return degrees
  const { api } = geos
  return geos.apply(
    (shape, box) =>
      api.GEOSDensify(
        geos.own(api.GEOSIntersection(shape, box)),
        SIDE_STEP_DEGREES
      ),
    repairedGeometry(geos, degrees),
    boxPolygon(area)
  )
}

/** The polygons of the second layer, valid and in the CRS of the first. */
export const readOverlay = (
  context: ToolContext,
  fields: FieldDefinition[]
): Row[] => {
  const { geos, layer, other } = context
  const [from, to] = [other.about.crs, layer.about.crs]
  const moved = (geometry: Geometry): Geometry =>
    from.proj === to.proj
      ? geometry
      : mapPositions(
          nearLayer(
            context,
            mapPositions(geometry, transformFor(from).toWgs84)
          ),
          transformFor(to).fromWgs84
        )

  const rows: Row[] = []
  for (const row of other.shapes({ fields, progress: [0, READING] })) {
    const valid = repairedGeometry(geos, moved(row.geometry))
    const geometry = joinParts(partsOfKind(valid, 'polygon'))
    if (geometry) rows.push({ geometry, values: row.values })
  }
  return rows
}

/** Gives each row of the first layer with the pieces that `polygons` hold of it. */
export const cutRows = (
  { geos, layer }: ToolContext,
  polygons: Geometry[],
  take: (row: Row, pieces: Piece[]) => void
): void => {
  const cutter = new Cutter(geos, polygons)
  try {
    for (const row of layer.shapes({ progress: [READING, 1] }))
      take(row, cutter.cut(row.geometry, layer.dimensions))
  } finally {
    cutter.release()
  }
}
