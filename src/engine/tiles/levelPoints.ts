import { ClusterGrid } from '/geo/drawing/ClusterGrid'
import { DotGrid } from '/geo/drawing/DotGrid'
import { DOT_SIZE } from '/geo/drawing/limits'
import type { PointGrid } from '/geo/drawing/PointGrid'
import { unitsPerPoint } from '/geo/drawing/worldUnits'

import type { Drawable } from './Drawable'

/** In screen points. Heat spreads far wider than a dot, so its cells can be wider too. */
const DOT_CELL = 1.5
const HEAT_CELL = 4

export const isAllPoints = ({ needs }: Drawable): boolean =>
  needs.asPoints || needs.clusterRadius !== null

/** In world units: shapes smaller than this are points at the zoom. */
export const pointLimit = (drawable: Drawable, zoom: number): number =>
  isAllPoints(drawable) ? Infinity : DOT_SIZE * unitsPerPoint(zoom)

const gridFor = (
  { needs }: Drawable,
  zoom: number,
  capacity: number
): PointGrid => {
  const unit = unitsPerPoint(zoom)
  return needs.clusterRadius === null
    ? new DotGrid((needs.asPoints ? HEAT_CELL : DOT_CELL) * unit, capacity)
    : new ClusterGrid(needs.clusterRadius * unit, capacity)
}

/** Starts from the points of the zoom below it, where there are any, which are far fewer than the shapes. */
export const levelPoints = (
  drawable: Drawable,
  zoom: number,
  finer: PointGrid | null
): PointGrid => {
  const { shapes, weights } = drawable
  const sizes = shapes.sizes.values
  const least = finer ? pointLimit(drawable, zoom + 1) : 0
  const limit = pointLimit(drawable, zoom)
  const mainPartsOnly = isAllPoints(drawable)

  let newcomers = 0
  for (let shape = 0; shape < shapes.length; shape++) {
    if (sizes[shape]! >= least && sizes[shape]! < limit) newcomers++
  }
  const points = gridFor(drawable, zoom, newcomers + (finer?.length ?? 0))
  if (finer) points.addAll(finer)
  if (newcomers === 0) return points.finish()

  for (let shape = 0; shape < shapes.length; shape++) {
    if (sizes[shape]! < least || sizes[shape]! >= limit) continue
    if (mainPartsOnly && !shapes.isMainPart(shape)) continue
    const weight = weights ? weights[shapes.features.values[shape]!]! : 1
    points.add(
      shapes.x.values[shape]!,
      shapes.y.values[shape]!,
      1,
      weight,
      shape
    )
  }
  return points.finish()
}
