import { partsOf, singleShape } from '/geo/geometry/paths'
import {
  assertValid,
  GeometryProblem,
  validateGeometry
} from '/geo/geometry/validateGeometry'
import type { Geometry, Position } from '/geo/types'

import { restoreOrdinates } from './ordinates'
import {
  closeRing,
  type Refusal,
  refuseIf,
  replaceAt,
  withParts
} from './parts'

export const whyNotAddHole = (geometry: Geometry): Refusal =>
  partsOf(geometry).some(part => part.kind === 'polygon')
    ? null
    : 'editing.refused.onlyPolygons'

/** Cuts the hole in whichever part holds all of it. */
export const addHole = (geometry: Geometry, vertices: Position[]): Geometry => {
  refuseIf(whyNotAddHole(geometry))
  const hole: Geometry = { type: 'Polygon', coordinates: [closeRing(vertices)] }
  assertValid(hole)
  const rings = partsOf(restoreOrdinates(hole, [geometry]))[0]!.paths

  const parts = partsOf(geometry)
  for (const [index, part] of parts.entries()) {
    const holed = { ...part, paths: [...part.paths, ...rings] }
    if (part.kind === 'polygon' && !validateGeometry(singleShape(holed)))
      return withParts(geometry, replaceAt(parts, index, holed))
  }
  // A polygon that was invalid already takes no hole, and that is the thing to say.
  assertValid(geometry)
  throw new GeometryProblem('editing.refused.holeNotInside', vertices[0])
}
