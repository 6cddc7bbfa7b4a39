import { resolveCrs } from '/geo/crs/resolve'
import { transformFor } from '/geo/crs/transform'
import { latitudeAt, longitudeAt } from '/geo/drawing/mercator'
import { distanceAndBearing } from '/geo/measure'
import type { LonLat } from '/geo/types'
import { seededRandom } from '/tests/overviews'

import { Projector } from './Projector'

it.each<[string, LonLat]>([
  ['EPSG:27700', [-1.5, 53]],
  ['EPSG:2263', [-74, 40.7]],
  ['EPSG:32633', [15, 78]],
  ['EPSG:4230', [2, 41]],
  ['EPSG:3460', [179.99, -16.8]]
])('interpolates %s to within 30 cm of proj4', async (code, [lon, lat]) => {
  const crs = await resolveCrs(code)
  const { fromWgs84, toWgs84 } = transformFor(crs)
  const projector = new Projector(crs)
  const random = seededRandom(7)

  let worst = 0
  for (let index = 0; index < 1500; index++) {
    const [x, y] = fromWgs84([
      lon + 0.04 * random(),
      lat + 0.02 * random()
    ]) as LonLat
    projector.project(x, y)
    const drawn: LonLat = [longitudeAt(projector.x), latitudeAt(projector.y)]
    worst = Math.max(
      worst,
      distanceAndBearing(drawn, toWgs84([x, y]) as LonLat).distanceM
    )
  }
  expect(worst).toBeLessThan(0.3)
})
