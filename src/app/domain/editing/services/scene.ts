import type { Feature } from 'geojson'

import type { Sketch } from '/app/domain/editing/models/Sketch'
import type { Transform } from '/geo/crs/transform'
import { distanceOffScreen, type ScreenView } from '/geo/geometry/screenView'
import type { Geometry } from '/geo/types'

import { sketchFeatures } from './displayShape'
import { type Handle, layOutHandles } from './handles'
import { centreOf, FIRST_VERTEX } from './placing'
import {
  createShapeProjector,
  outlineOf,
  type ScreenPart
} from './shapeOnScreen'
import { activeShape } from './vertexSteps'

/** A sketch as it shows in one view of the map. */
export interface Scene {
  view: ScreenView
  /** The shape that has the handles. */
  parts: ScreenPart[]
  handles: Handle[]
  /** The shape has no handle in view. */
  isOutOfView: boolean
  /** In WGS 84, each with its `role`. */
  features: Feature[]
}

const centreHandle = (
  shape: Geometry,
  { toWgs84 }: Transform,
  view: ScreenView
): Handle => {
  const stored = centreOf(shape)
  const lonLat = toWgs84(stored)
  return {
    role: 'shape',
    ref: FIRST_VERTEX,
    isSelected: false,
    stored,
    lonLat,
    pixel: view.toScreen(lonLat),
    tethers: []
  }
}

export const createSceneBuilder = (
  transform: Transform
): ((sketch: Sketch, view: ScreenView) => Scene) => {
  const [projectShape, projectTrace, projectOthers] = [
    createShapeProjector(transform),
    createShapeProjector(transform),
    createShapeProjector(transform)
  ]

  return (sketch, view) => {
    const { geometry, trace, pieces, neighbours, isMoving } = sketch
    const active = activeShape(sketch)
    const own = projectShape(geometry, view)
    const parts = trace ? projectTrace(active, view) : own
    const geometries = [
      ...pieces,
      ...neighbours.map(neighbour => neighbour.geometry)
    ]
    const passive = [
      ...projectOthers({ type: 'GeometryCollection', geometries }, view),
      ...(trace ? own : [])
    ]

    const isLonePoint = active?.type === 'Point'
    const handles = [
      ...(active && isMoving && !isLonePoint
        ? [centreHandle(active, transform, view)]
        : []),
      ...layOutHandles(parts, {
        view,
        transform,
        selected: isLonePoint ? FIRST_VERTEX : sketch.selected,
        midpoints: isMoving ? 'none' : trace ? 'open' : 'all'
      })
      // The end that a line goes on from belongs to the line, not to the trace.
    ].filter(
      ({ role, ref }) => !(trace?.from && role === 'vertex' && ref.index === 0)
    )

    const features = [
      ...sketchFeatures(outlineOf(passive), 'passive'),
      ...sketchFeatures(outlineOf(parts), 'active'),
      ...handles.flatMap(({ role, isSelected, lonLat }) =>
        sketchFeatures(
          [{ type: 'Point', coordinates: lonLat.slice(0, 2) }],
          isSelected ? 'selected' : role
        )
      )
    ]
    const isOutOfView = handles.every(
      ({ pixel }) => distanceOffScreen(view, pixel) > 0
    )
    return { view, parts, handles, isOutOfView, features }
  }
}
