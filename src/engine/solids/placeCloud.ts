import { assertPlausible } from '/engine/importing/layerCrs'
import { UserError } from '/errors/UserError'
import { localizeCrs } from '/geo/crs/resolve'
import { transformFor } from '/geo/crs/transform'
import { longitudeNear } from '/geo/geometry/longitude'
import { boxAround } from '/geo/solids/footprint'
import type { Box, Crs } from '/geo/types'

const STEPS = [0, 0.25, 0.5, 0.75, 1]

const extentOf = ([left, bottom, right, top]: Box, crs: Crs): Box => {
  const { toWgs84 } = transformFor(crs)
  const places = STEPS.flatMap(across =>
    STEPS.map(up =>
      toWgs84([left + across * (right - left), bottom + up * (top - bottom)])
    )
  )
  if (!places.every(([lon, lat]) => isFinite(lon!) && Math.abs(lat!) <= 90))
    throw new UserError('importing.outsideCrs', { name: crs.name })
  return boxAround(
    places.map(([lon, lat]) => [longitudeNear(lon!, places[0]![0]!), lat!])
  )
}

/** The CRS comes back with the datum shift of the region that the cloud lies in. */
export const placeCloud = async (
  box: Box,
  given: Crs
): Promise<{ crs: Crs; extent: Box }> => {
  assertPlausible(given, box)
  const crs = await localizeCrs(given, extentOf(box, given))
  return { crs, extent: extentOf(box, crs) }
}
