import type { Geometry, Position } from '/geo/types'

import { fillOrdinates } from './ordinates'
import { changeVertices, replaceAt, type VertexRef } from './parts'

/** The vertex keeps its Z and M unless `to` brings its own. */
export const moveVertex = (
  geometry: Geometry,
  ref: VertexRef,
  to: Position
): Geometry =>
  changeVertices(geometry, ref, vertices =>
    replaceAt(vertices, ref.index, fillOrdinates(to, vertices[ref.index]!))
  )
