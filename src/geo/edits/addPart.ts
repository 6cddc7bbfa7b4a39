import { partsOf } from '/geo/geometry/paths'
import {
  assertValid,
  GeometryProblem,
  validateGeometry
} from '/geo/geometry/validateGeometry'
import type { Geometry } from '/geo/types'

import { restoreOrdinates } from './ordinates'
import { withParts } from './parts'

export const addPart = (geometry: Geometry, part: Geometry): Geometry => {
  assertValid(part)
  const added = partsOf(restoreOrdinates(part, [geometry]))
  const result = withParts(geometry, [...partsOf(geometry), ...added])

  const problem = validateGeometry(result)
  if (!problem) return result
  assertValid(geometry)
  throw new GeometryProblem('editing.refused.partOverlaps', problem.at)
}
