import { UserError } from '/errors/UserError'
import { planarArea } from '/geo/geometry/jsts'
import { partsOf, singleShape } from '/geo/geometry/paths'
import {
  assertValid,
  GeometryProblem,
  validateGeometry
} from '/geo/geometry/validateGeometry'
import type { Geometry } from '/geo/types'

import { restoreOrdinates } from './ordinates'
import { differenceOf } from './overlay'
import { isAllOfKind, type Refusal, refuseIf, withParts } from './parts'

/** Pieces under this share of the drawn area are rounding slivers along a shared edge. */
const SLIVER_SHARE = 1e-9

export const whyNotTrim = (geometry: Geometry): Refusal =>
  isAllOfKind(geometry, 'polygon') ? null : 'editing.refused.onlyPolygons'

/** What is left of a polygon outside its neighbours. It takes their vertices along shared edges. */
export const trimOverlaps = (
  geometry: Geometry,
  neighbours: Geometry[]
): Geometry => {
  refuseIf(whyNotTrim(geometry))
  assertValid(geometry)
  const others = neighbours
    .flatMap(partsOf)
    .filter(part => part.kind === 'polygon')
    .map(singleShape)
  if (others.length === 0) return geometry
  for (const other of others) {
    const problem = validateGeometry(other)
    if (problem)
      throw new GeometryProblem('editing.refused.invalidNeighbour', problem.at)
  }

  const least = planarArea(geometry) * SLIVER_SHARE
  const rest = differenceOf(geometry, others).filter(
    part => planarArea(singleShape(part)) > least
  )
  if (rest.length === 0) throw new UserError('editing.refused.fullyCovered')
  return restoreOrdinates(withParts(geometry, rest), [geometry, ...others])
}
