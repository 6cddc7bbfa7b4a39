import { addFields } from '/engine/tools/InputLayer'
import type { FeatureTool } from '/engine/tools/types'
import { Network } from '/geo/analysis/Network'
import { transformFor } from '/geo/crs/transform'
import { WGS84 } from '/geo/crs/wgs84'
import { unwrapPath } from '/geo/geometry/longitude'
import { pathsOf } from '/geo/geometry/paths'
import { distanceAndBearing, lengthOf } from '/geo/measure/geodesic'
import type { Geometry } from '/geo/types'

export const shortestPath: FeatureTool<'shortestPath'> = {
  crs: WGS84,
  write: (sink, { layer }, { start, end }) => {
    const { toWgs84 } = transformFor(layer.about.crs)
    const network = new Network()
    for (const { geometry } of layer.shapes({ fields: [], progress: [0, 0.8] }))
      for (const path of pathsOf(geometry)) network.addLine(path.map(toWgs84))

    const route = network.route(start, end)
    // The line carries on past the antimeridian, and not back around the world.
    const line: Geometry = {
      type: 'LineString',
      coordinates: unwrapPath(route)
    }
    addFields(sink, [
      { name: 'length_m', type: 'number' },
      { name: 'start_gap_m', type: 'number' },
      { name: 'end_gap_m', type: 'number' }
    ])
    sink.add(line, [
      lengthOf(line),
      distanceAndBearing(start, route[0]!).distanceM,
      distanceAndBearing(end, route.at(-1)!).distanceM
    ])
  }
}
