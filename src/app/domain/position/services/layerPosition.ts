import type { FeatureTable } from '/app/domain/layers/models/Layer'
import { UserError } from '/errors/UserError'
import { transformFor } from '/geo/crs/transform'
import type { LonLat, Position } from '/geo/types'

export type LayerSpace = Pick<FeatureTable, 'crs' | 'hasZ' | 'hasM'>

/** A WGS 84 place in the layer's CRS and dimensions. A Z or M that nobody measured is 0. */
export const layerPosition = (
  { crs, hasZ, hasM }: LayerSpace,
  lonLat: LonLat,
  altitudeM?: number | null
): Position => {
  const flat = transformFor(crs).fromWgs84(lonLat)
  if (!flat.every(Number.isFinite)) {
    throw new UserError('collecting.position.outsideCrs', { crs: crs.name })
  }
  return [...flat, ...(hasZ ? [altitudeM ?? 0] : []), ...(hasM ? [0] : [])]
}
