import { partsOf } from '/geo/geometry/paths'
import type { Geometry } from '/geo/types'

import {
  type Refusal,
  refuseIf,
  replaceAt,
  type VertexRef,
  withParts
} from './parts'

/** The hole meant: the one with the selected vertex, or else the only one. */
const holeOf = (
  geometry: Geometry,
  selected: VertexRef | null
): VertexRef | Refusal => {
  if (selected && selected.path > 0) return selected
  const holes = partsOf(geometry).flatMap(({ paths }, part) =>
    paths.slice(1).map((_, hole) => ({ part, path: hole + 1, index: 0 }))
  )
  if (holes.length > 1) return 'editing.refused.selectHole'
  return holes[0] ?? 'editing.refused.noHoles'
}

export const whyNotRemoveHole = (
  geometry: Geometry,
  selected: VertexRef | null
): Refusal => {
  const hole = holeOf(geometry, selected)
  return typeof hole === 'string' ? hole : null
}

export const removeHole = (
  geometry: Geometry,
  selected: VertexRef | null
): Geometry => {
  refuseIf(whyNotRemoveHole(geometry, selected))
  const hole = holeOf(geometry, selected) as VertexRef
  const parts = partsOf(geometry)
  const paths = parts[hole.part]!.paths.filter((_, path) => path !== hole.path)
  return withParts(
    geometry,
    replaceAt(parts, hole.part, { kind: 'polygon', paths })
  )
}
