import { pathInMetres } from '/engine/geos/bendPath'
import type { Geos } from '/engine/geos/Geos'
import { localFrame } from '/engine/geos/localFrame'
import { transformFor } from '/geo/crs/transform'
import { pathsOf } from '/geo/geometry/paths'
import { distanceAndBearing } from '/geo/measure/geodesic'
import type { Crs, Geometry, Position } from '/geo/types'

const MAX_ROUNDS = 5
/** Edges are followed to this share of their distance from the frame's centre. */
const TOLERANCE = 1e-5

const nearestPoints = (geos: Geos, a: Geometry, b: Geometry): Position[] =>
  pathsOf(
    geos.apply(
      (from, to) =>
        geos.api.GEOSGeom_createLineString(
          geos.api.GEOSNearestPoints(from, to)
        ),
      a,
      b
    )
  )[0]!

/** Without interiors, which a frame turns inside out when they hold the far side of the earth. */
const edgesInMetres = (
  geometry: Geometry,
  toMetres: (stored: Position) => Position
): Geometry => ({
  type: 'GeometryCollection',
  geometries: pathsOf(geometry)
    .filter(path => path.length > 0)
    .map(path => {
      const coordinates = pathInMetres(path, {
        toMetres,
        toleranceAt: ({ metres }) =>
          Math.max(0.001, TOLERANCE * Math.hypot(...metres))
      }).map(place => place.metres)
      return coordinates.length === 1
        ? { type: 'Point', coordinates: coordinates[0]! }
        : { type: 'LineString', coordinates }
    })
})

/** The shortest way over the ellipsoid between two geometries in one CRS. Neither may be empty. */
export const distanceMetres = (
  geos: Geos,
  a: Geometry,
  b: Geometry,
  crs: Crs
): number => {
  const { toWgs84 } = transformFor(crs)
  if (a.type === 'Point' && b.type === 'Point') {
    return distanceAndBearing(toWgs84(a.coordinates), toWgs84(b.coordinates))
      .distanceM
  }
  if (b.type === 'Point') return distanceMetres(geos, b, a, crs)

  const [start, end] = nearestPoints(geos, a, b) as [Position, Position]
  if (start[0] === end[0] && start[1] === end[1]) return 0

  // A frame is true only from its centre, so the centre follows the nearest point until it rests.
  let centre = toWgs84(start)
  let shortest = Infinity
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const frame = localFrame(centre)
    const toMetres = (stored: Position): Position =>
      frame.toMetres(toWgs84(stored))
    const [from, to] = nearestPoints(
      geos,
      edgesInMetres(a, toMetres),
      edgesInMetres(b, toMetres)
    ).map(frame.toLonLat) as [Position, Position]
    const { distanceM } = distanceAndBearing(from, to)
    shortest = Math.min(shortest, distanceM)
    if (distanceAndBearing(centre, from).distanceM < 1) break
    centre = from
  }
  return shortest
}
