import type { Geos } from '/engine/geos/Geos'
import { unwrapPath } from '/geo/geometry/longitude'
import { partsOf, singleShape } from '/geo/geometry/paths'
import { boundingBox, mapPositions } from '/geo/geometry/positions'
import { boxPolygon } from '/geo/gpkg/boxes'
import type { Geometry, Position } from '/geo/types'

const WORLD = boxPolygon([-180, -90, 180, 90])

export const crossesAntimeridian = (ring: Position[]): boolean =>
  unwrapPath(ring).some(([lon]) => Math.abs(lon!) > 180)

const fillRing = (geos: Geos, stored: Position[], pole: number): Geometry => {
  const ring = unwrapPath(stored)
  const [start, end] = [ring[0]!, ring.at(-1)!]
  if (Math.abs(end[0]! - start[0]!) > 180)
    ring.push([end[0]!, pole], [start[0]!, pole], start)
  else ring[ring.length - 1] = start

  const filled: Geometry = { type: 'Polygon', coordinates: [ring] }
  const [west, , east] = boundingBox(filled)!
  const turns = [-720, -360, 0, 360, 720].filter(
    turn => west + turn < 180 && east + turn > -180
  )
  const pieces = turns.map(turn =>
    geos.apply(
      (shape, world) =>
        geos.api.GEOSIntersection(
          geos.own(geos.api.GEOSMakeValid(shape)),
          world
        ),
      // Rounding lets the two ends of a polar cap meet exactly.
      mapPositions(filled, ([x, y]) => [
        Math.round((x! + turn) * 1e10) / 1e10,
        y!
      ]),
      WORLD
    )
  )
  return geos.unionAll(
    pieces
      .flatMap(partsOf)
      .filter(({ kind }) => kind === 'polygon')
      .map(singleShape)
  )
}

/** A polygon in degrees, as parts between -180 and 180. `pole` is the latitude of the nearer one. */
export const cutAtAntimeridian = (
  geos: Geos,
  rings: Position[][],
  pole: number
): Geometry =>
  rings
    .map(ring => fillRing(geos, ring, pole))
    .reduce((rest, hole) => geos.apply(geos.api.GEOSDifference, rest, hole))
