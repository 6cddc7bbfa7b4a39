import { ClusterGrid } from '/geo/drawing/ClusterGrid'
import { DotGrid } from '/geo/drawing/DotGrid'
import { DOT_SIZE } from '/geo/drawing/limits'
import type { PointGrid } from '/geo/drawing/PointGrid'
import { unitsPerPoint } from '/geo/drawing/worldUnits'

import type { Drawable } from './Drawable'
import type { Level } from './Level'

/** In screen points. Heat spreads far wider than a dot, so its cells can be wider too. */
const DOT_CELL = 1.5
const HEAT_CELL = 4

export interface LevelPoints {
  grid: PointGrid
  /** In world units: the shapes that are smaller than this are in the grid. */
  limit: number
}

/** In world units: the side of a dot's cell, or a cluster's radius. */
const spacingAt = ({ needs }: Drawable, level: Level): number =>
  needs.clusterRadius === null
    ? (needs.asPoints ? HEAT_CELL : DOT_CELL) * level.detail
    : needs.clusterRadius * unitsPerPoint(level.zoom)

/** Takes over the points of the next zoom in, where there are any, which are far fewer than the shapes. */
export const levelPoints = (
  drawable: Drawable,
  level: Level,
  finer: LevelPoints | null
): LevelPoints => {
  const { shapes, weights, needs } = drawable
  const isAllPoints = needs.asPoints || needs.clusterRadius !== null
  const least = finer?.limit ?? 0
  const limit = isAllPoints ? Infinity : DOT_SIZE * level.detail
  const sizes = shapes.sizes.values.subarray(
    0,
    least > shapes.largestSize ? 0 : shapes.length
  )

  const spacing = spacingAt(drawable, level)
  const Grid = needs.clusterRadius === null ? DotGrid : ClusterGrid
  finer?.grid.widen(spacing)
  const grid = finer?.grid ?? new Grid(spacing, shapes.length)
  const [x, y] = [shapes.x.values, shapes.y.values]
  for (let shape = 0; shape < sizes.length; shape++) {
    if (sizes[shape]! < least || sizes[shape]! >= limit) continue
    if (isAllPoints && !shapes.isMainPart(shape)) continue
    const weight = weights ? weights[shapes.features.values[shape]!]! : 0
    grid.add(x[shape]!, y[shape]!, 1, weight, shape)
  }
  return { grid: grid.finish(), limit }
}
