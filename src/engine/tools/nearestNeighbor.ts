import { addFields } from '/engine/tools/InputLayer'
import { centreOf, eastward } from '/engine/tools/shapes'
import type { FeatureTool, ToolContext } from '/engine/tools/types'
import { UserError } from '/errors/UserError'
import { GlobeIndex } from '/geo/analysis/GlobeIndex'
import { clarkEvans, requireEnough } from '/geo/analysis/statistics'
import { transformFor } from '/geo/crs/transform'
import { boundingBox, mapPositions } from '/geo/geometry/positions'
import { boxPolygon } from '/geo/gpkg/boxes'
import { areaOf, distanceAndBearing } from '/geo/measure/geodesic'
import type { Geometry, Position } from '/geo/types'

const READING = 0.4
const SIDE_STEPS = 256

/** The box around the points, in their own CRS, with sides that keep their course in any other. */
const studyArea = (
  { geos, layer }: ToolContext,
  coordinates: Position[]
): Geometry => {
  const points: Geometry = { type: 'MultiPoint', coordinates }
  const box = boundingBox(eastward(points, layer.about.crs))!
  const sides = [box[2] - box[0], box[3] - box[1]]
  if (sides.includes(0)) throw new UserError('tools.errors.noArea')
  return geos.apply(
    shape => geos.api.GEOSDensify(shape, Math.max(...sides) / SIDE_STEPS),
    boxPolygon(box)
  )
}

export const nearestNeighbor: FeatureTool<'nearestNeighbor'> = {
  write: (sink, context) => {
    const { geos, layer } = context
    const { crs } = layer.about
    const { toWgs84 } = transformFor(crs)
    const points = Array.from(
      layer.shapes({ fields: [], progress: [0, READING] }),
      ({ geometry }) => centreOf(geos, geometry, crs)
    )
    requireEnough(points.length)
    const area = studyArea(context, points)

    const places = points.map(toWgs84)
    const nearest = new GlobeIndex(places).nearest().places
    const totalM = places.reduce((sum, place, index) => {
      if (index % 4096 === 0)
        sink.progress(READING + ((1 - READING) * index) / places.length)
      return sum + distanceAndBearing(place, places[nearest[index]!]!).distanceM
    }, 0)

    const figures = clarkEvans(
      places.length,
      totalM / places.length,
      areaOf(mapPositions(area, toWgs84))
    )
    addFields(sink, [
      ...Object.keys(figures).map(name => ({ name, type: 'number' as const })),
      { name: 'points', type: 'integer' }
    ])
    sink.add(area, [...Object.values(figures), places.length])
  }
}
