import type { Observation } from '/app/domain/collecting/models/Observation'
import type { VertexRef } from '/geo/edits/parts'
import type { ShapeKind } from '/geo/geometry/paths'
import type { Geometry, Position } from '/geo/types'

export const TRACE_PURPOSES = [
  'shape',
  'continue',
  'hole',
  'part',
  'split',
  'reshape'
] as const
export type TracePurpose = (typeof TRACE_PURPOSES)[number]

/** The vertices being placed, and what they are for. */
export interface Trace {
  purpose: TracePurpose
  kind: ShapeKind
  vertices: Position[]
  /** The end of the line that is being continued. */
  from: VertexRef | null
}

/** Another feature that followed a shared boundary. */
export interface Neighbour {
  id: number
  geometry: Geometry
  /** Of its stored geometry, which tells whether a draft has been overtaken by other edits. */
  fingerprint: number
}

/** Everything that one Save would write, in the layer's CRS. It is never changed in place. */
export interface Sketch {
  /** Null until a new shape's trace is finished. */
  geometry: Geometry | null
  trace: Trace | null
  /** A vertex of the trace while there is one, and otherwise of the geometry. */
  selected: VertexRef | null
  /** Dragging moves the whole shape. */
  isMoving: boolean
  /** Save makes a duplicate and leaves the feature as it is. */
  isCopy: boolean
  /** Split off, to become features of their own. */
  pieces: Geometry[]
  neighbours: Neighbour[]
  /** The last GPS position used. A point that is saved there takes its observation. */
  fix: { position: Position; observation: Observation } | null
}

/** Every step's result, so that no step needs code to undo it. */
export interface Timeline {
  steps: Sketch[]
  at: number
}

/** One stay in the editor, which is also what a draft stores. */
export interface EditSession {
  draftId: string
  /** Null for a new feature. */
  featureId: number | null
  /** Of the stored shape from which the work began; null if there was none. */
  fingerprint: number | null
  timeline: Timeline
}
