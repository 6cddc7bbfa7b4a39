import { DotGrid } from '/geo/drawing/DotGrid'
import { FEATURE_LOAD } from '/geo/drawing/limits'
import { latitudeAt, longitudeAt, wrapBox } from '/geo/drawing/mercator'
import { unitsPerTile, WORLD, wrapUnits } from '/geo/drawing/worldUnits'
import type { Box, GeometryFamily } from '/geo/types'

import { LINE, POINT, POLYGON, type Shapes } from './Shapes'

const DEEPEST_ZOOM = 17
const SAMPLE_SIZE = 20_000
/** The load, in vertices, that a tile's worth of the screen may hold to be drawn exactly. */
const EXACT_TILE_LOAD = 20_000
/** Each zoom has four times the tiles inside large shapes, so these end the pyramid early. */
const MAX_TILES = 100_000
const MAX_SPANNED_TILES = 20_000

const FAMILIES = {
  [POINT]: 'point',
  [LINE]: 'line',
  [POLYGON]: 'polygon'
} as const

export interface Survey {
  extent: Box | null
  geometryFamily: GeometryFamily
  featureCount: number
  /** The deepest zoom at which a screen is likely to show the whole layer. */
  wholeZoom: number
  /** The last zoom of a complete overview. */
  deepestZoom: number
  exactZoom: number
}

/** Around the shapes' centres, widened by their sizes, on the narrower side of the world. */
const boxOf = (shapes: Shapes): Box => {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity]
  const turned = [Infinity, -Infinity] as [number, number]
  for (let shape = 0; shape < shapes.length; shape++) {
    const x = shapes.x.values[shape]!
    const y = shapes.y.values[shape]!
    const reach = shapes.sizes.values[shape]! / 2
    const turnedX = wrapUnits(x + WORLD / 2) + WORLD / 2
    box[0] = Math.min(box[0], x - reach)
    box[1] = Math.min(box[1], y - reach)
    box[2] = Math.max(box[2], x + reach)
    box[3] = Math.max(box[3], y + reach)
    turned[0] = Math.min(turned[0], turnedX - reach)
    turned[1] = Math.max(turned[1], turnedX + reach)
  }
  return turned[1] - turned[0] < box[2] - box[0]
    ? [turned[0], box[1], turned[1], box[3]]
    : box
}

const familyOf = (shapes: Shapes): GeometryFamily => {
  if (shapes.length === 0) return 'none'
  const kind = shapes.kindOf(0)
  for (let shape = 1; shape < shapes.length; shape++) {
    if (shapes.kindOf(shape) !== kind) return 'mixed'
  }
  return FAMILIES[kind]
}

/** Estimates, from a sample, the heaviest tile at a zoom and how many tiles there are. */
const measure = (
  shapes: Shapes,
  zoom: number
): { load: number; isTooLarge: boolean } => {
  const step = Math.ceil(shapes.length / SAMPLE_SIZE)
  const size = unitsPerTile(zoom)
  const tiles = new DotGrid(size, SAMPLE_SIZE)
  let spanned = 0
  for (let shape = 0; shape < shapes.length; shape += step) {
    const load = FEATURE_LOAD + shapes.vertexCountOf(shape)
    tiles.add(
      shapes.x.values[shape]!,
      shapes.y.values[shape]!,
      1,
      load * step,
      shape
    )
    const across = shapes.sizes.values[shape]! / size
    // A line is cut into a piece for each tile along it, and a polygon for each tile within it.
    if (across > 1)
      spanned +=
        step * (shapes.kindOf(shape) === POLYGON ? across * across : across / 8)
  }
  let load = 0
  let once = 0
  let twice = 0
  for (let tile = 0; tile < tiles.length; tile++) {
    load = Math.max(load, tiles.weight[tile]!)
    if (tiles.count[tile] === 1) once++
    if (tiles.count[tile] === 2) twice++
  }
  // Chao's estimate of the tiles that the sample missed, from those that it met once and twice.
  const count =
    tiles.length + Math.min(once ** 2 / (2 * twice + 2), once * (step - 1))
  return { load, isTooLarge: count > MAX_TILES || spanned > MAX_SPANNED_TILES }
}

/** `loadFactor` allows for features that must be read beside these, and are not drawn. */
export const surveyShapes = (shapes: Shapes, loadFactor = 1): Survey => {
  const geometryFamily = familyOf(shapes)
  const { featureCount } = shapes
  if (shapes.length === 0) {
    return {
      extent: null,
      geometryFamily,
      featureCount,
      wholeZoom: 0,
      deepestZoom: 0,
      exactZoom: DEEPEST_ZOOM + 1
    }
  }
  const [left, top, right, bottom] = boxOf(shapes).map(
    units => units / WORLD
  ) as Box
  const fit = -Math.log2(Math.max(right - left, bottom - top))
  const wholeZoom = Math.max(0, Math.min(DEEPEST_ZOOM, Math.floor(fit + 0.2)))

  let exactZoom = wholeZoom + 1
  // The zoom before the switch would be the costliest to cut, so it shows the one above it magnified.
  let magnifiedZooms = 1
  for (; exactZoom <= DEEPEST_ZOOM; exactZoom++) {
    const { load, isTooLarge } = measure(shapes, exactZoom)
    if (isTooLarge) magnifiedZooms = 0
    if (isTooLarge || load * loadFactor <= EXACT_TILE_LOAD) break
  }
  const deepestZoom = Math.max(wholeZoom, exactZoom - 1 - magnifiedZooms)
  const extent = wrapBox([
    longitudeAt(left),
    latitudeAt(bottom),
    longitudeAt(right),
    latitudeAt(top)
  ])
  return {
    extent,
    geometryFamily,
    featureCount,
    wholeZoom,
    deepestZoom,
    exactZoom
  }
}
