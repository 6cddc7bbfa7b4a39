import { partsOf } from '/geo/geometry/paths'
import type { Geometry, Position } from '/geo/types'

import { fillOrdinates } from './ordinates'
import { changeVertices, type Refusal, refuseIf, type VertexRef } from './parts'

/** The end to go on from: the selected vertex, or without one the last of the last part. */
export const endToContinue = (
  geometry: Geometry,
  selected: VertexRef | null
): VertexRef => {
  const parts = partsOf(geometry)
  return (
    selected ?? {
      part: parts.length - 1,
      path: 0,
      index: parts.at(-1)!.paths[0]!.length - 1
    }
  )
}

export const whyNotContinueLine = (
  geometry: Geometry,
  end: VertexRef
): Refusal => {
  const { kind, paths } = partsOf(geometry)[end.part]!
  if (kind !== 'line') return 'editing.refused.onlyLines'
  const isEnd = end.index === 0 || end.index === paths[0]!.length - 1
  return isEnd ? null : 'editing.refused.notAnEnd'
}

/** `added` leads away from `end`. The line keeps its direction. */
export const continueLine = (
  geometry: Geometry,
  end: VertexRef,
  added: Position[]
): Geometry => {
  refuseIf(whyNotContinueLine(geometry, end))
  return changeVertices(geometry, end, vertices => {
    const filled = added.map(position =>
      fillOrdinates(position, vertices[end.index]!)
    )
    return end.index === 0
      ? filled.reverse().concat(vertices)
      : vertices.concat(filled)
  })
}
