import {
  crossesAntimeridian,
  cutAtAntimeridian
} from '/engine/geos/antimeridian'
import { bendPath, pathInMetres, type Place } from '/engine/geos/bendPath'
import type { Geos } from '/engine/geos/Geos'
import { localFrame } from '/engine/geos/localFrame'
import { UserError } from '/errors/UserError'
import { isGeographic, transformFor } from '/geo/crs/transform'
import { longitudeNear } from '/geo/geometry/longitude'
import { type Part, partsOf, singleShape } from '/geo/geometry/paths'
import { boundingBox, mapPositions } from '/geo/geometry/positions'
import { distanceBetween, midpoint } from '/geo/geometry/segments'
import { distanceAndBearing } from '/geo/measure/geodesic'
import type { Crs, Geometry, Position } from '/geo/types'

const MAX_BUFFER_M = 5_000_000
/** How far from its centre a local frame is used. */
const REACH_M = 400_000
/** Edges are followed to this share of the distance. */
const TOLERANCE = 0.001
const EMPTY: Geometry = { type: 'Polygon', coordinates: [] }

interface Buffering {
  geos: Geos
  crs: Crs
  /** In a quarter circle. */
  segments: number
}

/** GEOS refuses a line of one vertex. */
const geometryOf = (part: Part): Geometry =>
  singleShape(
    part.kind === 'line' && part.paths[0]!.length === 1
      ? { ...part, kind: 'point' }
      : part
  )

/** Web Mercator has its two ends at the antimeridian. A polar or a Pacific grid goes on across it. */
const endsAtAntimeridian = (crs: Crs, lat: number): boolean => {
  const { fromWgs84 } = transformFor(crs)
  const [west, east] = [fromWgs84([179.99, lat]), fromWgs84([-179.99, lat])]
  return distanceBetween(west, east) > 100_000
}

const polygonInCrs = (
  { geos, crs }: Buffering,
  rings: Position[][],
  lat: number
): Geometry => {
  const { toWgs84, fromWgs84 } = transformFor(crs)
  const whole: Geometry = { type: 'Polygon', coordinates: rings }
  const pole = lat < 0 ? -90 : 90
  if (isGeographic(crs)) {
    return crossesAntimeridian(rings[0]!)
      ? cutAtAntimeridian(geos, rings, pole)
      : whole
  }
  if (!endsAtAntimeridian(crs, lat)) return whole
  const degrees = rings.map(ring => ring.map(toWgs84))
  return crossesAntimeridian(degrees[0]!)
    ? mapPositions(cutAtAntimeridian(geos, degrees, pole), fromWgs84)
    : whole
}

/** Null when the part is too large for one frame. */
const bufferInFrame = (
  buffering: Buffering,
  part: Part,
  metres: number
): Geometry[] | null => {
  const { geos, crs, segments } = buffering
  const { toWgs84, fromWgs84 } = transformFor(crs)
  const box = boundingBox(geometryOf(part))!
  const middle = midpoint(box.slice(0, 2), box.slice(2))
  const centre = toWgs84(middle)
  const frame = localFrame(centre)
  const bending = {
    toMetres: (stored: Position) => frame.toMetres(toWgs84(stored)),
    toleranceAt: () => Math.max(0.002, TOLERANCE * Math.abs(metres))
  }
  const isFar = (stored: Position): boolean =>
    distanceAndBearing(centre, toWgs84(stored)).distanceM > REACH_M
  if (isFar(box.slice(0, 2)) || isFar(box.slice(2))) return null

  const paths = part.paths.map(path =>
    pathInMetres(path, bending).map(place => place.metres)
  )
  const buffer = geos.apply(
    shape => geos.api.GEOSBuffer(shape, metres, segments),
    geometryOf({ ...part, paths })
  )

  const inDegrees = isGeographic(crs)
  const placeAt = (position: Position): Place => {
    const stored = fromWgs84(frame.toLonLat(position))
    if (inDegrees) stored[0] = longitudeNear(stored[0]!, middle[0]!)
    return { stored, metres: position }
  }
  const ringInCrs = (ring: Position[]): Position[] =>
    bendPath(ring.map(placeAt), {
      ...bending,
      halfway: (from, to) => placeAt(midpoint(from.metres, to.metres))
    }).map(place => place.stored)
  return partsOf(buffer)
    .filter(({ paths: rings }) => rings.length > 0)
    .map(({ paths: rings }) =>
      polygonInCrs(buffering, rings.map(ringInCrs), centre[1]!)
    )
}

const halves = (path: Position[]): Position[][] => {
  const [start, end] = [path[0]!, path[1]!]
  const whole = path.length > 2 ? path : [start, midpoint(start, end), end]
  const cut = whole.length >> 1
  return [whole.slice(0, cut + 1), whole.slice(cut)]
}

/** A part too large for one frame is buffered along its edges, a piece at a time. */
const bufferPart = (
  buffering: Buffering,
  part: Part,
  metres: number
): Geometry[] => {
  const local = bufferInFrame(buffering, part, metres)
  if (local) return local

  const { geos } = buffering
  const edges = part.paths
    .flatMap(halves)
    .flatMap(path =>
      bufferPart(buffering, { kind: 'line', paths: [path] }, Math.abs(metres))
    )
  if (part.kind !== 'polygon') return edges
  const area = geos.apply(geos.api.GEOSMakeValid, geometryOf(part))
  return metres > 0
    ? [area, ...edges]
    : [geos.apply(geos.api.GEOSDifference, area, geos.unionAll(edges))]
}

/**
 * A buffer in metres on the ground, at any latitude. It is in the CRS of its input, with no Z, and is
 * cut at the antimeridian. A negative distance shrinks polygons, and may leave an empty one.
 */
export const bufferMetres = (
  geos: Geos,
  geometry: Geometry,
  crs: Crs,
  metres: number,
  segments = 8
): Geometry => {
  if (!(Math.abs(metres) <= MAX_BUFFER_M))
    throw new UserError('sql.bufferTooWide', { km: MAX_BUFFER_M / 1000 })
  if (metres === 0)
    return geos.apply(shape => geos.api.GEOSBuffer(shape, 0, 1), geometry)

  const pieces = partsOf(geometry)
    .filter(({ kind }) => metres > 0 || kind === 'polygon')
    .filter(({ paths }) => paths[0]?.length)
    .flatMap(part => bufferPart({ geos, crs, segments }, part, metres))
  if (pieces.length < 2) return pieces[0] ?? EMPTY
  return geos.apply(
    // Thin slivers can cross themselves on the way back from a frame.
    all => geos.api.GEOSUnaryUnion(geos.own(geos.api.GEOSMakeValid(all))),
    { type: 'GeometryCollection', geometries: pieces }
  )
}
