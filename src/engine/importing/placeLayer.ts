import type { BatchStore } from '/engine/importing/BatchStore'
import type { GeometrySummary } from '/engine/importing/GeometrySummary'
import { assertPlausible } from '/engine/importing/layerCrs'
import {
  findOutline,
  plainExtent,
  reprojectedExtent
} from '/engine/importing/layerExtent'
import { localizeCrs } from '/geo/crs/resolve'
import { transformFor } from '/geo/crs/transform'
import type { Box, Crs } from '/geo/types'

export interface Placement {
  /** With the datum shift of the region that the layer lies in. */
  crs: Crs
  extent: Box | null
}

export const placeLayer = async (
  given: Crs,
  summary: GeometrySummary,
  store: BatchStore
): Promise<Placement> => {
  const { box } = summary
  if (!box) return { crs: given, extent: null }
  assertPlausible(given, box)
  if (transformFor(given).isIdentity) {
    return { crs: given, extent: plainExtent(box, summary) }
  }

  const outline = findOutline(box, store.read('geometries'))
  const extent = reprojectedExtent(outline, given, summary)
  const crs = await localizeCrs(given, extent)
  return crs.proj === given.proj
    ? { crs, extent }
    : { crs, extent: reprojectedExtent(outline, crs, summary) }
}
