import type { Sketch } from '/app/domain/editing/models/Sketch'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { Capture } from '/app/domain/position/models/Capture'
import { layerPosition } from '/app/domain/position/services/layerPosition'
import { UserError } from '/errors/UserError'
import { isGeographic } from '/geo/crs/transform'
import { adjacentVertices, vertexAt, type VertexRef } from '/geo/edits/parts'
import { followDelete, followMove } from '/geo/edits/sharedBoundary'
import { longitudeNear } from '/geo/geometry/longitude'
import { boundingBox } from '/geo/geometry/positions'
import type { Geometry, Position } from '/geo/types'

import type { Handle } from './handles'
import { carryNeighbours } from './neighbours'
import { kindOf } from './shapeTools'
import { extendTrace } from './trace'
import {
  activeShape,
  deleteVertexStep,
  insertVertexStep,
  moveShapeStep,
  moveVertexStep
} from './vertexSteps'

export interface EditContext {
  layer: FeatureLayer
  featureId: number | null
  sharedBoundaries: boolean
}

export const FIRST_VERTEX: VertexRef = { part: 0, path: 0, index: 0 }

/** Shapes are planar, so one that crosses the antimeridian has longitudes that run on past 180. */
const beside = (
  { layer }: EditContext,
  sketch: Sketch,
  position: Position,
  reference: Position | undefined
): Position => {
  if (!isGeographic(layer.table.crs)) return position
  const near = kindOf(sketch) === 'point' ? 0 : (reference?.[0] ?? 0)
  return [longitudeNear(position[0] as number, near), ...position.slice(1)]
}

/** Only a stored feature's own vertices have a boundary to share. */
export const carriesNeighbours = (
  { sharedBoundaries, featureId }: EditContext,
  sketch: Sketch
): boolean =>
  sharedBoundaries &&
  featureId !== null &&
  !sketch.trace &&
  !sketch.isCopy &&
  !sketch.isMoving &&
  kindOf(sketch) !== 'point'

export const centreOf = (geometry: Geometry): Position => {
  const [minX, minY, maxX, maxY] = boundingBox(geometry) ?? [0, 0, 0, 0]
  return [(minX + maxX) / 2, (minY + maxY) / 2]
}

const moveVertexTo = async (
  context: EditContext,
  sketch: Sketch,
  ref: VertexRef,
  position: Position
): Promise<Sketch> => {
  const shape = activeShape(sketch) as Geometry
  const from = vertexAt(shape, ref)
  const to = beside(context, sketch, position, from)
  const moved = moveVertexStep(sketch, ref, to)
  if (!carriesNeighbours(context, sketch)) return moved
  const pins = adjacentVertices(shape, ref)
  return carryNeighbours(context, moved, from, neighbour =>
    followMove(neighbour, from, to, pins)
  )
}

/** What a position from the crosshair, the GPS or the keyboard would go to. */
export const placingTarget = (
  sketch: Sketch
): 'newVertex' | 'shape' | VertexRef | null => {
  if (sketch.trace) return sketch.selected ?? 'newVertex'
  if (sketch.geometry?.type === 'Point') return FIRST_VERTEX
  return sketch.isMoving ? 'shape' : sketch.selected
}

export const placePosition = async (
  context: EditContext,
  sketch: Sketch,
  position: Position
): Promise<Sketch> => {
  const target = placingTarget(sketch)
  if (!target) throw new UserError('editing.refused.selectVertex')
  if (typeof target === 'object')
    return moveVertexTo(context, sketch, target, position)

  const centre = sketch.geometry ? centreOf(sketch.geometry) : undefined
  const to = beside(
    context,
    sketch,
    position,
    sketch.trace?.vertices.at(-1) ?? centre
  )
  return target === 'shape'
    ? moveShapeStep(sketch, centre as Position, to)
    : extendTrace(sketch, to)
}

/** A fix is never snapped, and gives its height too where it has one and the layer has Z. */
export const placeCapture = async (
  context: EditContext,
  sketch: Sketch,
  { lonLat, observation }: Capture
): Promise<Sketch> => {
  const { table } = context.layer
  const hasHeight = table.hasZ && observation.altitudeM !== undefined
  const position = layerPosition(table, lonLat, observation.altitudeM).slice(
    0,
    hasHeight ? 3 : 2
  )
  return {
    ...(await placePosition(context, sketch, position)),
    fix: { position, observation }
  }
}

/** A drag changes x and y alone. A midpoint becomes a vertex in the same step. */
export const dropHandle = async (
  context: EditContext,
  sketch: Sketch,
  handle: Handle,
  position: Position
): Promise<Sketch> => {
  const to = position.slice(0, 2)
  if (sketch.isMoving)
    return moveShapeStep(
      sketch,
      handle.stored,
      beside(context, sketch, to, handle.stored)
    )
  if (handle.role !== 'midpoint')
    return moveVertexTo(context, sketch, handle.ref, to)
  const divided = insertVertexStep(sketch, handle.ref)
  return moveVertexTo(context, divided, divided.selected, to)
}

export const deleteSelectedVertex = async (
  context: EditContext,
  sketch: Sketch
): Promise<Sketch> => {
  const next = deleteVertexStep(sketch)
  const { geometry, selected } = sketch
  if (!geometry || !selected || !carriesNeighbours(context, sketch)) return next
  const place = vertexAt(geometry, selected)
  const pins = adjacentVertices(geometry, selected)
  return carryNeighbours(context, next, place, neighbour =>
    followDelete(neighbour, place, pins)
  )
}
