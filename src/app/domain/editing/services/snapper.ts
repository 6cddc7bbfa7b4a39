import type { Sketch } from '/app/domain/editing/models/Sketch'
import { readFeaturesInBox } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerPosition } from '/app/domain/position/services/layerPosition'
import { transformFor } from '/geo/crs/transform'
import {
  edgesInBox,
  findSnap,
  type Snap,
  type SnapEdge,
  touchesPlace
} from '/geo/edits/snapping'
import {
  groundBox,
  type Pixel,
  type ScreenView
} from '/geo/geometry/screenView'
import { distanceBetween } from '/geo/geometry/segments'
import type { Box, Geometry, LonLat, Position } from '/geo/types'

import { exceptSql } from './neighbours'

const SNAP_RADIUS = 16
/** In screen points. A wide read serves many frames of a drag; dense data gets a narrower one. */
const REACHES = [96, SNAP_RADIUS, 3]
const MOST_FEATURES = 300

export interface SnapScene {
  /** The layer being edited. */
  layer: FeatureLayer
  /** The layers to snap to; empty when snapping is off. */
  targets: FeatureLayer[]
  featureId: number | null
  sketch: Sketch
  view: ScreenView
}

export interface Placement {
  /** In the edited layer's CRS. It has a Z only where that was snapped to or measured. */
  position: Position
  snap: { to: Snap<unknown>['to']; lonLat: Position; layerName: string } | null
}

/** `leaving` is the place of a vertex that takes the layer's shared edges along with it. */
export type Snapper = (lonLat: LonLat, leaving?: Position) => Promise<Placement>

interface Patch {
  centre: Pixel
  reach: number
  edges: SnapEdge<FeatureLayer>[]
}

/** Unsaved shapes stand in for their stored selves. A shape snaps to itself only from a trace. */
const unsavedShapes = ({
  neighbours,
  pieces,
  trace,
  geometry
}: Sketch): Geometry[] => [
  ...neighbours.map(neighbour => neighbour.geometry),
  ...pieces,
  ...(trace && geometry ? [geometry] : [])
]

const edgesOf = (
  shapes: Geometry[],
  target: FeatureLayer,
  view: ScreenView,
  square: Box
): Patch['edges'] => {
  const { isIdentity, toWgs84, fromWgs84 } = transformFor(target.table.crs)
  const box = groundBox(view, square, fromWgs84)
  // Stored longitudes may run past 180.
  const turn = box[0] > 0 ? -360 : 360
  const boxes: Box[] = isIdentity
    ? [box, [box[0] + turn, box[1], box[2] + turn, box[3]]]
    : [box]
  return shapes.flatMap(shape =>
    boxes.flatMap(each =>
      edgesInBox(shape, each, target, position =>
        view.toScreen(toWgs84(position))
      )
    )
  )
}

const readPatch = async (
  scene: SnapScene,
  target: FeatureLayer,
  centre: Pixel,
  reaches: number[]
): Promise<Patch> => {
  const [reach = SNAP_RADIUS, ...narrower] = reaches
  const square: Box = [
    centre[0] - reach,
    centre[1] - reach,
    centre[0] + reach,
    centre[1] + reach
  ]
  const isEdited = target.id === scene.layer.id
  const stored = await readFeaturesInBox(
    target,
    groundBox(scene.view, square),
    {
      limit: MOST_FEATURES,
      fieldIds: [],
      whereSql: `(${target.table.filter?.sql ?? 1}\n) AND ${isEdited ? exceptSql(scene.featureId, scene.sketch) : 1}`
    }
  )
  if (stored.length === MOST_FEATURES && narrower.length > 0)
    return readPatch(scene, target, centre, narrower)

  const shapes = [
    ...stored.map(({ geometry }) => geometry),
    ...(isEdited ? unsavedShapes(scene.sketch) : [])
  ]
  return { centre, reach, edges: edgesOf(shapes, target, scene.view, square) }
}

const placementOf = (
  { table }: FeatureLayer,
  { to, origin, position }: Snap<FeatureLayer>
): Placement => {
  const lonLat = transformFor(origin.table.crs).toWgs84(position.slice(0, 2))
  const flat =
    origin.table.crs.proj === table.crs.proj
      ? position
      : layerPosition(table, lonLat as LonLat)
  const height = table.hasZ && origin.table.hasZ ? position.slice(2, 3) : []
  return {
    position: [...flat.slice(0, 2), ...height],
    snap: { to, lonLat, layerName: origin.name }
  }
}

/** Snaps to coordinates read from the layers' files, never to what the map has drawn. */
export const createSnapper = (scene: SnapScene): Snapper => {
  const patches = new Map<FeatureLayer, Patch>()

  const edgesNear = async (
    target: FeatureLayer,
    pixel: Pixel
  ): Promise<Patch['edges']> => {
    const known = patches.get(target)
    if (
      known &&
      distanceBetween(known.centre, pixel) + SNAP_RADIUS <= known.reach
    )
      return known.edges
    const patch = await readPatch(scene, target, pixel, REACHES)
    patches.set(target, patch)
    return patch.edges
  }

  return async (lonLat, leaving) => {
    const pixel = scene.view.toScreen(lonLat)
    const near = await Promise.all(
      scene.targets.map(async target => {
        const edges = await edgesNear(target, pixel)
        return leaving && target.id === scene.layer.id
          ? edges.filter(edge => !touchesPlace(edge, leaving))
          : edges
      })
    )
    const snap = findSnap(near.flat(), pixel, SNAP_RADIUS)
    return snap
      ? placementOf(scene.layer, snap)
      : {
          position: layerPosition(scene.layer.table, lonLat).slice(0, 2),
          snap: null
        }
  }
}
