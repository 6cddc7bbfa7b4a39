import { transformFor } from '/geo/crs/transform'
import { WGS84 } from '/geo/crs/wgs84'
import type { Box, Crs, Geometry, LonLat, Position } from '/geo/types'

import { longitudeNear, wrapLongitude } from './longitude'
import { pathsOf } from './paths'

/** In degrees. */
export const widthOf = ([west, , east]: Box): number =>
  east >= west ? east - west : east - west + 360

export const middleOf = (box: Box): LonLat => [
  wrapLongitude(box[0] + widthOf(box) / 2),
  (box[1] + box[3]) / 2
]

/** The narrowest WGS 84 extent around all of these, which may cross the antimeridian. */
export const combineExtents = (extents: (Box | null)[]): Box | null => {
  const boxes = extents.filter(box => box !== null)
  if (boxes.length === 0) return null
  const south = boxes.reduce((least, box) => Math.min(least, box[1]), Infinity)
  const north = boxes.reduce((most, box) => Math.max(most, box[3]), -Infinity)

  const spans = boxes
    .map(box => {
      const start = wrapLongitude(box[0])
      const east = wrapLongitude(box[2])
      return { start, end: start + widthOf(box), east }
    })
    .sort((a, b) => a.start - b.start)

  // What is left out is the widest gap. The gap around the back of the world wins a tie.
  const last = spans.reduce((a, b) => (b.end > a.end ? b : a))
  let reach = { end: last.end - 360, east: last.east }
  let widest = { gap: 0, west: -180, east: 180 }
  for (const span of spans) {
    const gap = span.start - reach.end
    if (gap > widest.gap) widest = { gap, west: span.start, east: reach.east }
    if (span.end > reach.end) reach = span
  }
  return [widest.west, south, widest.east, north]
}

const pathExtent = (path: Position[], crs: Crs): Box | null => {
  const { toWgs84, isIdentity } = transformFor(crs)
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity]
  let previous: number | null = null
  for (const position of path) {
    const [x, lat] = toWgs84(position) as [number, number]
    if (!Number.isFinite(x) || !Number.isFinite(lat)) continue
    // Stored degrees mean what they say; reprojection wraps, so its jumps are undone.
    const lon: number =
      isIdentity || previous === null ? x : longitudeNear(x, previous)
    previous = lon
    box[0] = Math.min(box[0], lon)
    box[1] = Math.min(box[1], lat)
    box[2] = Math.max(box[2], lon)
    box[3] = Math.max(box[3], lat)
  }
  return previous === null ? null : box
}

/** Of a geometry stored in `crs`. Null when it is empty. West exceeds east across the antimeridian. */
export const wgs84Extent = (geometry: Geometry, crs = WGS84): Box | null =>
  combineExtents(pathsOf(geometry).map(path => pathExtent(path, crs)))
