import { type Batch, forEachWkb } from '/engine/importing/batch'
import type { GeometrySummary } from '/engine/importing/GeometrySummary'
import { type RunVisitor, walkWkb } from '/engine/importing/walkWkb'
import { UserError } from '/errors/UserError'
import { transformFor } from '/geo/crs/transform'
import { combineExtents } from '/geo/geometry/extent'
import type { Box, Crs, LonLat, Position } from '/geo/types'

const STRIPS = 2048

/** The outermost vertices of each thin row and column: all that need reprojecting for an extent. */
class Outline implements RunVisitor {
  /** For each axis and strip: the least vertex and the greatest, as across and along. */
  private readonly ends = new Float64Array(2 * STRIPS * 4).fill(NaN)
  private readonly xScale: number
  private readonly yScale: number

  constructor(private readonly box: Box) {
    this.xScale = (STRIPS - 1) / (box[2] - box[0] || 1)
    this.yScale = (STRIPS - 1) / (box[3] - box[1] || 1)
  }

  visitRun(
    view: DataView,
    offset: number,
    count: number,
    stride: number
  ): void {
    const { box, xScale, yScale } = this
    for (let at = offset, left = count; left > 0; left--, at += stride) {
      const x = view.getFloat64(at, true)
      const y = view.getFloat64(at + 8, true)
      this.keep(((x - box[0]) * xScale) | 0, x, y)
      this.keep(STRIPS + (((y - box[1]) * yScale) | 0), y, x)
    }
  }

  *positions(): Generator<Position> {
    const { ends } = this
    for (let at = 0; at < ends.length; at += 2) {
      const position = [ends[at]!, ends[at + 1]!]
      if (Number.isNaN(position[0])) continue
      yield at < 4 * STRIPS ? position : position.reverse()
    }
  }

  private keep(strip: number, across: number, along: number): void {
    const { ends } = this
    const at = 4 * strip
    if (!(along >= ends[at + 1]!)) {
      ends[at] = across
      ends[at + 1] = along
    }
    if (!(along <= ends[at + 3]!)) {
      ends[at + 2] = across
      ends[at + 3] = along
    }
  }
}

/** Crosses the antimeridian only for data that is local to it; a world layer keeps the usual view. */
const narrowest = (box: Box, gapWest: number, gapEast: number): Box => {
  const [west, south, east, north] = box
  if (west < -180.001 || east > 180.001) {
    return east - west >= 360
      ? [-180, south, 180, north]
      : combineExtents([box])!
  }
  const gap = gapEast - gapWest
  return gap > 180 && gap < Infinity ? [gapEast, south, gapWest, north] : box
}

const tryToPlace = (crs: Crs, position: Position): LonLat | null => {
  try {
    const [lon, lat] = transformFor(crs).toWgs84(position) as LonLat
    return Number.isFinite(lon) && Math.abs(lat) <= 90.01 ? [lon, lat] : null
  } catch {
    return null
  }
}

export const findOutline = (box: Box, batches: Iterable<Batch>): Position[] => {
  const outline = new Outline(box)
  for (const batch of batches) {
    forEachWkb(batch, 1, (_, view, offset) => {
      walkWkb(view, offset, view.byteLength, outline)
    })
  }
  return [...outline.positions()]
}

/** In WGS 84, for a layer that is in WGS 84. */
export const plainExtent = (box: Box, { gap }: GeometrySummary): Box =>
  narrowest(box, gap[0]!, gap[1]!)

/** In WGS 84, for a layer in another CRS. */
export const reprojectedExtent = (
  outline: Position[],
  crs: Crs,
  { gap }: GeometrySummary
): Box => {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity]
  const longitudes: number[] = []
  for (const position of outline) {
    const placed = tryToPlace(crs, position)
    if (!placed) continue
    longitudes.push(placed[0])
    for (const axis of [0, 1] as const) {
      box[axis] = Math.min(box[axis], placed[axis])
      box[axis + 2] = Math.max(box[axis + 2]!, placed[axis])
    }
  }
  if (longitudes.length === 0) {
    throw new UserError('importing.outsideCrs', { name: crs.name })
  }
  // A shape that spans the middle of the map may have no vertex there.
  const middle = gap[0] === 0 && tryToPlace(crs, [0, outline[0]![1]!])
  if (middle) longitudes.push(middle[0])
  return narrowest(
    box,
    Math.max(...longitudes.filter(lon => lon <= 0)),
    Math.min(...longitudes.filter(lon => lon >= 0))
  )
}
