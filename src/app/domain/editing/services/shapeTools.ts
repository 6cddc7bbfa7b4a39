import type { Sketch } from '/app/domain/editing/models/Sketch'
import { whyNotAddHole } from '/geo/edits/addHole'
import { endToContinue, whyNotContinueLine } from '/geo/edits/continueLine'
import { type Refusal, refuseIf } from '/geo/edits/parts'
import { removeHole, whyNotRemoveHole } from '/geo/edits/removeHole'
import { removePart, whyNotRemovePart } from '/geo/edits/removePart'
import { whyNotReshape } from '/geo/edits/reshape'
import { whyNotSplit } from '/geo/edits/splitShape'
import { partsOf, type ShapeKind } from '/geo/geometry/paths'
import type { Geometry } from '/geo/types'

import { finishTrace, sketchOf, startTrace } from './trace'

type Finished = Sketch & { geometry: Geometry }

interface ShapeTool {
  /** The shapes on which it is offered at all. */
  kinds: ShapeKind[]
  /** It needs a stored feature, whose values it copies. */
  needsFeature?: boolean
  whyNot?: (sketch: Finished) => Refusal
  run: (sketch: Finished) => Sketch
}

const ALL: ShapeKind[] = ['point', 'line', 'polygon']

export const kindOf = ({ trace, geometry }: Sketch): ShapeKind =>
  (geometry && partsOf(geometry)[0]?.kind) ?? trace?.kind ?? 'point'

const TOOLS = {
  move: {
    kinds: ALL,
    run: sketch => ({ ...sketch, isMoving: true, selected: null })
  },
  continue: {
    kinds: ['line'],
    whyNot: ({ geometry, selected }) =>
      whyNotContinueLine(geometry, endToContinue(geometry, selected)),
    run: sketch =>
      startTrace(
        sketch,
        'continue',
        'line',
        endToContinue(sketch.geometry, sketch.selected)
      )
  },
  split: {
    kinds: ['line', 'polygon'],
    needsFeature: true,
    whyNot: ({ geometry }) => whyNotSplit(geometry),
    run: sketch => startTrace(sketch, 'split', 'line')
  },
  reshape: {
    kinds: ['line', 'polygon'],
    whyNot: ({ geometry }) => whyNotReshape(geometry),
    run: sketch => startTrace(sketch, 'reshape', 'line')
  },
  addHole: {
    kinds: ['polygon'],
    whyNot: ({ geometry }) => whyNotAddHole(geometry),
    run: sketch => startTrace(sketch, 'hole', 'polygon')
  },
  removeHole: {
    kinds: ['polygon'],
    whyNot: ({ geometry, selected }) => whyNotRemoveHole(geometry, selected),
    run: sketch => ({
      ...sketch,
      selected: null,
      geometry: removeHole(sketch.geometry, sketch.selected)
    })
  },
  addPart: {
    kinds: ALL,
    run: sketch => startTrace(sketch, 'part', kindOf(sketch))
  },
  removePart: {
    kinds: ALL,
    whyNot: ({ geometry, selected }) => whyNotRemovePart(geometry, selected),
    run: sketch => ({
      ...sketch,
      selected: null,
      geometry: removePart(sketch.geometry, sketch.selected)
    })
  },
  duplicate: {
    kinds: ALL,
    needsFeature: true,
    whyNot: ({ isCopy, pieces, neighbours }) =>
      isCopy || pieces.length + neighbours.length > 0
        ? 'editing.refused.saveFirst'
        : null,
    run: ({ geometry }) => ({
      ...sketchOf(geometry),
      isCopy: true,
      isMoving: true
    })
  }
} satisfies Record<string, ShapeTool>

export type ToolName = keyof typeof TOOLS

/** A new shape's trace is finished on the way, so that a tool needs no step before it. */
const finished = (sketch: Sketch): Finished => finishTrace(sketch) as Finished

const whyNotTool = (
  name: ToolName,
  sketch: Sketch,
  isStored: boolean
): Refusal => {
  const tool: ShapeTool = TOOLS[name]
  if (tool.needsFeature && !isStored) return 'editing.refused.saveFirst'
  if (sketch.trace && sketch.trace.purpose !== 'shape')
    return 'editing.refused.finishFirst'
  try {
    const ready = finished(sketch)
    return tool.whyNot?.(ready) ?? null
  } catch {
    return 'editing.refused.drawFirst'
  }
}

/** The tools for this kind of shape, each with the reason why it is unavailable, if it is. */
export const listTools = (
  sketch: Sketch,
  isStored: boolean
): { name: ToolName; refusal: Refusal }[] =>
  (Object.keys(TOOLS) as ToolName[])
    .filter(name => (TOOLS[name] as ShapeTool).kinds.includes(kindOf(sketch)))
    .map(name => ({ name, refusal: whyNotTool(name, sketch, isStored) }))

export const runTool = (
  name: ToolName,
  sketch: Sketch,
  isStored: boolean
): Sketch => {
  refuseIf(whyNotTool(name, sketch, isStored))
  return TOOLS[name].run(finished(sketch))
}
