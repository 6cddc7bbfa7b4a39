import { partsOf } from '/geo/geometry/paths'
import { FEWEST_VERTICES } from '/geo/geometry/validateGeometry'
import type { Geometry } from '/geo/types'

import {
  changeVertices,
  type Refusal,
  refuseIf,
  type VertexRef,
  verticesOf
} from './parts'
import { removePart, whyNotRemovePart } from './removePart'

export const whyNotDeleteVertex = (
  geometry: Geometry,
  ref: VertexRef
): Refusal => {
  const part = partsOf(geometry)[ref.part]!
  if (part.kind === 'point') return whyNotRemovePart(geometry, ref)
  return verticesOf(part, ref.path).length > FEWEST_VERTICES[part.kind]
    ? null
    : `editing.invalid.tooFew.${part.kind}`
}

export const deleteVertex = (geometry: Geometry, ref: VertexRef): Geometry => {
  refuseIf(whyNotDeleteVertex(geometry, ref))
  return partsOf(geometry)[ref.part]!.kind === 'point'
    ? removePart(geometry, ref)
    : changeVertices(geometry, ref, vertices =>
        vertices.filter((_, index) => index !== ref.index)
      )
}
