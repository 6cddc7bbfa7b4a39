import { partsOf } from '/geo/geometry/paths'
import type { Geometry } from '/geo/types'

import { type Refusal, refuseIf, type VertexRef, withParts } from './parts'

export const whyNotRemovePart = (
  geometry: Geometry,
  selected: VertexRef | null
): Refusal => {
  if (partsOf(geometry).length < 2) return 'editing.refused.onlyPart'
  return selected ? null : 'editing.refused.selectPart'
}

/** Removes the part that has the selected vertex. */
export const removePart = (
  geometry: Geometry,
  selected: VertexRef | null
): Geometry => {
  refuseIf(whyNotRemovePart(geometry, selected))
  return withParts(
    geometry,
    partsOf(geometry).filter((_, part) => part !== selected!.part)
  )
}
