import { transformFor } from '/geo/crs/transform'
import { longitudeNear } from '/geo/geometry/longitude'
import { partsOf } from '/geo/geometry/paths'
import type { Crs, Geometry } from '/geo/types'
import { delay } from '/libs/async/delay'

const TURN_MS = 25

/** To WGS 84, in turns that let the UI thread answer, as one shape may have a million vertices. */
export const reprojectInPlace = async (
  geometries: Geometry[],
  crs: Crs
): Promise<void> => {
  const { isIdentity, toWgs84 } = transformFor(crs)
  if (isIdentity) return

  let turnEnd = Date.now() + TURN_MS
  for (const { paths } of geometries.flatMap(partsOf)) {
    let previous: number | null = null
    for (const position of paths.flat()) {
      const [lon = NaN, lat = NaN] = toWgs84(position)
      // Reprojection wraps at the antimeridian, which would draw a band around the world.
      previous = longitudeNear(lon, previous ?? lon)
      position[0] = previous
      position[1] = lat
      if (Date.now() > turnEnd) {
        await delay(0)
        turnEnd = Date.now() + TURN_MS
      }
    }
  }
}
