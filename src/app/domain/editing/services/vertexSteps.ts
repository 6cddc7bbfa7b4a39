import type { Sketch } from '/app/domain/editing/models/Sketch'
import { deleteVertex, whyNotDeleteVertex } from '/geo/edits/deleteVertex'
import { insertVertex } from '/geo/edits/insertVertex'
import { moveShape } from '/geo/edits/moveShape'
import { moveVertex } from '/geo/edits/moveVertex'
import {
  type Refusal,
  refuseIf,
  type VertexRef,
  verticesOf
} from '/geo/edits/parts'
import { partsOf } from '/geo/geometry/paths'
import type { Geometry, Position } from '/geo/types'

import { traceGeometry } from './trace'

/** What the handles are on: the trace while there is one. */
export const activeShape = ({
  trace,
  geometry
}: Pick<Sketch, 'trace' | 'geometry'>): Geometry | null =>
  trace ? traceGeometry(trace) : geometry

const changeActiveShape = (
  sketch: Sketch,
  change: (shape: Geometry) => Geometry
): Sketch => {
  const shape = activeShape(sketch)
  if (!shape) return sketch
  const changed = change(shape)
  if (!sketch.trace) return { ...sketch, geometry: changed }
  const vertices = partsOf(changed).flatMap(part => verticesOf(part, 0))
  return { ...sketch, trace: { ...sketch.trace, vertices } }
}

const isSameVertex = (a: VertexRef, b: VertexRef): boolean =>
  a.part === b.part && a.path === b.path && a.index === b.index

export const toggleVertex = (sketch: Sketch, ref: VertexRef): Sketch => ({
  ...sketch,
  selected: sketch.selected && isSameVertex(sketch.selected, ref) ? null : ref
})

/** Goes around the selected vertex's ring or line, which reaches vertices too close to tap. */
export const selectNextVertex = (sketch: Sketch, direction: 1 | -1): Sketch => {
  const shape = activeShape(sketch)
  const ref = sketch.selected ?? { part: 0, path: 0, index: -direction }
  const part = shape && partsOf(shape)[ref.part]
  if (!part) return sketch
  const count = verticesOf(part, ref.path).length
  return {
    ...sketch,
    selected: { ...ref, index: (ref.index + direction + count) % count }
  }
}

/** While tracing nothing stays selected, so that the next tap or fix adds a vertex. */
export const moveVertexStep = (
  sketch: Sketch,
  ref: VertexRef,
  to: Position
): Sketch => ({
  ...changeActiveShape(sketch, shape => moveVertex(shape, ref, to)),
  selected: sketch.trace ? null : ref
})

export const insertVertexStep = (
  sketch: Sketch,
  edge: VertexRef
): Sketch & { selected: VertexRef } => ({
  ...changeActiveShape(sketch, shape => insertVertex(shape, edge)),
  selected: { ...edge, index: edge.index + 1 }
})

export const moveShapeStep = (
  sketch: Sketch,
  from: Position,
  to: Position
): Sketch => changeActiveShape(sketch, shape => moveShape(shape, from, to))

const whyNotDeleteSelected = ({
  trace,
  geometry,
  selected
}: Sketch): Refusal => {
  if (trace) {
    const index = selected?.index ?? trace.vertices.length - 1
    return index < (trace.from ? 1 : 0) ? 'editing.refused.selectVertex' : null
  }
  return geometry && selected
    ? whyNotDeleteVertex(geometry, selected)
    : 'editing.refused.selectVertex'
}

/** With nothing selected in a trace, its last vertex goes. */
export const deleteVertexStep = (sketch: Sketch): Sketch => {
  refuseIf(whyNotDeleteSelected(sketch))
  const { trace, selected } = sketch
  if (!trace)
    return {
      ...changeActiveShape(sketch, shape =>
        deleteVertex(shape, selected as VertexRef)
      ),
      selected: null
    }

  const doomed = selected?.index ?? trace.vertices.length - 1
  const vertices = trace.vertices.filter((_, index) => index !== doomed)
  return { ...sketch, selected: null, trace: { ...trace, vertices } }
}
