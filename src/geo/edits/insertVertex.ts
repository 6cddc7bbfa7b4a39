import { interpolate } from '/geo/geometry/segments'
import type { Geometry } from '/geo/types'

import { changeVertices, type VertexRef } from './parts'

/** Adds a vertex halfway along the edge that starts at `ref`, with Z and M halfway too. */
export const insertVertex = (geometry: Geometry, ref: VertexRef): Geometry =>
  changeVertices(geometry, ref, vertices => {
    const next = ref.index + 1
    const midpoint = interpolate(
      vertices[ref.index]!,
      vertices[next % vertices.length]!,
      0.5
    )
    return vertices.slice(0, next).concat([midpoint], vertices.slice(next))
  })
