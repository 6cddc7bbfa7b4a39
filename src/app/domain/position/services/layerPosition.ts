import type { FeatureTable } from '/app/domain/layers/models/Layer'
import { UserError } from '/errors/UserError'
import { transformFor } from '/geo/crs/transform'
import { allowsFlatShapes } from '/geo/gpkg/heights'
import type { LonLat, Position } from '/geo/types'

export type LayerSpace = Pick<FeatureTable, 'crs' | 'hasZ' | 'hasM'>

/** A WGS 84 place in the layer's CRS and dimensions. With no altitude it is flat, or 0 beside an M. */
export const layerPosition = (
  { crs, hasZ, hasM }: LayerSpace,
  lonLat: LonLat,
  altitudeM?: number | null
): Position => {
  const flat = transformFor(crs).fromWgs84(lonLat)
  if (!flat.every(Number.isFinite)) {
    throw new UserError('collecting.position.outsideCrs', { crs: crs.name })
  }
  if (typeof altitudeM !== 'number' && allowsFlatShapes({ hasZ, hasM }))
    return flat
  return [...flat, ...(hasZ ? [altitudeM ?? 0] : []), ...(hasM ? [0] : [])]
}
