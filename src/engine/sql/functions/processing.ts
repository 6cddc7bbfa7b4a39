import { bufferMetres } from '/engine/geos/bufferMetres'
import type { Shape } from '/engine/geos/Geos'
import {
  asGeom,
  asNumber,
  flatGeometry,
  type Geom,
  geomFromWkb,
  geomOf,
  NO_SRID,
  sridOf,
  withSrid,
  wkbOf
} from '/engine/sql/geometryValues'
import { blobBox } from '/geo/gpkg/blob'
import { boxPolygon } from '/geo/gpkg/boxes'

import type { Scalar, Space } from './types'

const MOST_SEGMENTS = 1000

/** One call of GEOS on geometries in one CRS. */
export const throughGeos = (
  { geos }: Space,
  geoms: Geom[],
  operation: (...shapes: Shape[]) => Shape
): Geom =>
  geos.scope(() => {
    const made = operation(...geoms.map(geom => geos.read(wkbOf(geom))))
    return geomFromWkb(geos.write(geos.own(made)), sridOf(geoms[0]!))
  })

type Processing = Record<
  | `ST_${'Buffer' | 'Intersection' | 'Difference' | 'SymDifference'}`
  | `ST_${'Centroid' | 'PointOnSurface' | 'Envelope' | 'Boundary' | 'ConvexHull'}`
  | `ST_${'LineMerge' | 'MakeValid' | 'Simplify' | 'SimplifyPreserveTopology'}`
  | `ST_${'SetSRID' | 'Transform'}`,
  Scalar
>

export const processing = (space: Space): Processing => {
  const { geos, systems } = space
  const { api } = geos

  const unary =
    (operation: (shape: Shape, parameter: number) => Shape): Scalar =>
    (geom, parameter = 0) =>
      throughGeos(space, [asGeom(geom)], shape =>
        operation(shape, asNumber(parameter))
      )
  /** The result is in the CRS of the first. */
  const overlay =
    (operation: (a: Shape, b: Shape) => Shape): Scalar =>
    (first, second) => {
      const a = asGeom(first)
      const pair = systems.align(a, asGeom(second))
      return systems.transform(throughGeos(space, pair, operation), sridOf(a))
    }

  return {
    ST_Buffer: (value, width, quarter = 8) => {
      const geom = asGeom(value)
      const [srid, metres] = [sridOf(geom), asNumber(width)]
      const segments = Math.min(Math.max(asNumber(quarter), 1), MOST_SEGMENTS)
      if (srid === NO_SRID) {
        return throughGeos(space, [geom], shape =>
          api.GEOSBuffer(shape, metres, segments)
        )
      }
      systems.checkDegrees(geom)
      const crs = systems.crsOf(srid)
      const geometry = flatGeometry(geom)
      return geomOf(bufferMetres(geos, geometry, crs, metres, segments), srid)
    },
    ST_Intersection: overlay(api.GEOSIntersection),
    ST_Difference: overlay(api.GEOSDifference),
    ST_SymDifference: overlay(api.GEOSSymDifference),
    ST_Centroid: unary(api.GEOSGetCentroid),
    ST_PointOnSurface: unary(api.GEOSPointOnSurface),
    ST_Envelope: value => {
      const geom = asGeom(value)
      const box = blobBox(geom)
      const isPoint = !box || (box[0] === box[2] && box[1] === box[3])
      return isPoint ? geom.slice() : geomOf(boxPolygon(box), sridOf(geom))
    },
    ST_Boundary: unary(api.GEOSBoundary),
    ST_ConvexHull: unary(api.GEOSConvexHull),
    ST_LineMerge: unary(api.GEOSLineMerge),
    ST_MakeValid: unary(api.GEOSMakeValid),
    ST_Simplify: unary(api.GEOSSimplify),
    ST_SimplifyPreserveTopology: unary(api.GEOSTopologyPreserveSimplify),
    ST_SetSRID: (geom, srid) => withSrid(asGeom(geom), asNumber(srid)),
    ST_Transform: (geom, srid) =>
      systems.transform(asGeom(geom), asNumber(srid)).slice()
  }
}
