import type {
  Sketch,
  Trace,
  TracePurpose
} from '/app/domain/editing/models/Sketch'
import { addHole } from '/geo/edits/addHole'
import { addPart } from '/geo/edits/addPart'
import { continueLine } from '/geo/edits/continueLine'
import { fillOrdinates } from '/geo/edits/ordinates'
import { closeRing, vertexAt, type VertexRef } from '/geo/edits/parts'
import { reshape } from '/geo/edits/reshape'
import { splitShape } from '/geo/edits/splitShape'
import { isSamePlace, type ShapeKind } from '/geo/geometry/paths'
import {
  assertValid,
  FEWEST_VERTICES,
  GeometryProblem
} from '/geo/geometry/validateGeometry'
import type { Geometry, Position } from '/geo/types'

export const sketchOf = (geometry: Geometry | null): Sketch => ({
  geometry,
  trace: null,
  selected: null,
  isMoving: false,
  isCopy: false,
  pieces: [],
  neighbours: [],
  fix: null
})

export const startTrace = (
  sketch: Sketch,
  purpose: TracePurpose,
  kind: ShapeKind,
  from: VertexRef | null = null
): Sketch => ({
  ...sketch,
  selected: null,
  isMoving: false,
  trace: {
    purpose,
    kind,
    from,
    vertices: from && sketch.geometry ? [vertexAt(sketch.geometry, from)] : []
  }
})

export const cancelTrace = (sketch: Sketch): Sketch => ({
  ...sketch,
  trace: null,
  selected: null
})

/** The trace as it looks so far: a polygon closes itself from its third vertex on. */
export const traceGeometry = ({ kind, vertices }: Trace): Geometry | null => {
  const [first] = vertices
  if (!first) return null
  if (kind === 'point') return { type: 'Point', coordinates: first }
  return kind === 'polygon' && vertices.length >= FEWEST_VERTICES.polygon
    ? { type: 'Polygon', coordinates: [closeRing(vertices)] }
    : { type: 'LineString', coordinates: vertices }
}

/** A point is placed anew each time. Placing the last vertex again, or a ring's first, adds nothing. */
export const extendTrace = (sketch: Sketch, position: Position): Sketch => {
  const { trace } = sketch
  if (!trace) return sketch
  const kept = trace.kind === 'point' ? [] : trace.vertices
  const ends = [kept.at(-1), trace.kind === 'polygon' ? kept[0] : undefined]
  if (ends.some(end => end && isSamePlace(end, position))) return sketch

  const vertices = [...kept, fillOrdinates(position, kept.at(-1) ?? position)]
  return { ...sketch, selected: null, trace: { ...trace, vertices } }
}

const APPLY: Record<
  Exclude<TracePurpose, 'shape'>,
  (geometry: Geometry, trace: Trace, drawn: Geometry) => Geometry[]
> = {
  continue: (geometry, { from, vertices }) => [
    continueLine(geometry, from as VertexRef, vertices.slice(1))
  ],
  hole: (geometry, { vertices }) => [addHole(geometry, vertices)],
  part: (geometry, _, drawn) => [addPart(geometry, drawn)],
  split: (geometry, { vertices }) => splitShape(geometry, vertices),
  reshape: (geometry, { vertices }) => [reshape(geometry, vertices)]
}

/** Does what the trace was drawn for, or throws the reason why it cannot. */
export const finishTrace = (sketch: Sketch): Sketch => {
  const { trace } = sketch
  if (!trace) return sketch
  const drawn = traceGeometry(trace)
  if (!drawn || trace.vertices.length < FEWEST_VERTICES[trace.kind])
    throw new GeometryProblem(`editing.invalid.tooFew.${trace.kind}`)
  assertValid(drawn)

  const [geometry = drawn, ...pieces] =
    trace.purpose === 'shape' || !sketch.geometry
      ? []
      : APPLY[trace.purpose](sketch.geometry, trace, drawn)
  return {
    ...cancelTrace(sketch),
    geometry,
    pieces: [...sketch.pieces, ...pieces]
  }
}
