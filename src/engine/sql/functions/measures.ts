import { distanceMetres } from '/engine/geos/distanceMetres'
import {
  asGeom,
  asNumber,
  flatGeometry,
  type Geom,
  NO_SRID,
  sridOf,
  wkbOf
} from '/engine/sql/geometryValues'
import { WGS84_SRID } from '/engine/sql/Systems'
import { isSamePlace, partsOf, type ShapeKind } from '/geo/geometry/paths'
import { blobBox } from '/geo/gpkg/blob'
import { areaOf, distanceAndBearing, lengthOf } from '/geo/measure/geodesic'
import type { Geometry } from '/geo/types'

import { pointOf } from './accessors'
import type { Argument, Scalar, Space } from './types'

const TURN = 2 * Math.PI

type Measures = Record<
  `ST_${'Area' | 'Length' | 'Perimeter' | 'Distance' | 'DWithin' | 'Azimuth'}`,
  Scalar
>

/** In metres on the ellipsoid, whatever the CRS. A geometry with no SRID is measured in its own units. */
export const measures = ({ geos, systems }: Space): Measures => {
  const { api } = geos
  const isPlanar = (geom: Geom): boolean => sridOf(geom) === NO_SRID
  const onEarth = (geom: Geom): Geom => {
    if (isPlanar(geom)) return geom
    const degrees = systems.transform(geom, WGS84_SRID)
    systems.checkDegrees(degrees)
    return degrees
  }
  const planar = (
    measure: (shape: number, out: number) => number,
    geometry: Geometry
  ): number =>
    geos.scope(() =>
      geos.number(out => measure(geos.fromGeometry(geometry), out))
    )

  const lengthAlong =
    (kind: ShapeKind): Scalar =>
    value => {
      const geom = onEarth(asGeom(value))
      const lines: Geometry = {
        type: 'MultiLineString',
        coordinates: partsOf(flatGeometry(geom))
          .filter(part => part.kind === kind)
          .flatMap(part => part.paths)
      }
      return isPlanar(geom) ? planar(api.GEOSLength, lines) : lengthOf(lines)
    }

  const distance = (first: Argument, second: Argument): number | null => {
    const [a, b] = systems.align(asGeom(first), asGeom(second))
    if (!blobBox(a) || !blobBox(b)) return null
    if (isPlanar(a)) {
      return geos.scope(() =>
        geos.number(out =>
          api.GEOSDistance(geos.read(wkbOf(a)), geos.read(wkbOf(b)), out)
        )
      )
    }
    systems.checkDegrees(a)
    systems.checkDegrees(b)
    const crs = systems.crsOf(sridOf(a))
    return distanceMetres(geos, flatGeometry(a), flatGeometry(b), crs)
  }

  return {
    ST_Area: value => {
      const geom = onEarth(asGeom(value))
      const geometry = flatGeometry(geom)
      return isPlanar(geom) ? planar(api.GEOSArea, geometry) : areaOf(geometry)
    },
    ST_Length: lengthAlong('line'),
    ST_Perimeter: lengthAlong('polygon'),
    ST_Distance: distance,
    ST_DWithin: (a, b, metres) =>
      (distance(a, b) ?? Infinity) <= asNumber(metres),
    ST_Azimuth: (first, second) => {
      const [a, b] = systems.align(asGeom(first), asGeom(second))
      const [from, to] = [pointOf(onEarth(a)), pointOf(onEarth(b))]
      if (from.length === 0 || to.length === 0 || isSamePlace(from, to))
        return null
      return isPlanar(a)
        ? (Math.atan2(to[0]! - from[0]!, to[1]! - from[1]!) + TURN) % TURN
        : (distanceAndBearing(from, to).bearing * TURN) / 360
    }
  }
}
