import type { Geos, Shape } from '/engine/geos/Geos'
import { isGeographic } from '/geo/crs/transform'
import { combineGeometries } from '/geo/geometry/combine'
import { wrapLongitude } from '/geo/geometry/longitude'
import { partsOf, type ShapeKind, singleShape } from '/geo/geometry/paths'
import { boundingBox, mapPositions } from '/geo/geometry/positions'
import type { Crs, Geometry, Position } from '/geo/types'

/** Unlike GEOS's default, this method keeps the ground where two parts overlap. */
const REPAIR_BY_STRUCTURE = 1

/** Overlays fail on a ring that crosses itself, and real files have many. Call it in a scope. */
export const repaired = (geos: Geos, shape: Shape): Shape => {
  const { api } = geos
  if (api.GEOSisValid(shape) === 1) return shape
  const settings = api.GEOSMakeValidParams_create()
  api.GEOSMakeValidParams_setMethod(settings, REPAIR_BY_STRUCTURE)
  api.GEOSMakeValidParams_setKeepCollapsed(settings, 0)
  const fixed = api.GEOSMakeValidWithParams(shape, settings)
  api.GEOSMakeValidParams_destroy(settings)
  return geos.own(fixed)
}

export const repairedGeometry = (geos: Geos, geometry: Geometry): Geometry =>
  geometry.type === 'Point'
    ? geometry
    : geos.scope(() => {
        const shape = geos.fromGeometry(geometry)
        const fixed = repaired(geos, shape)
        return fixed === shape ? geometry : geos.toGeometry(fixed)
      })

const KINDS_DOWNWARD: ShapeKind[] = ['polygon', 'line', 'point']

export const kindOf = (geometry: Geometry): ShapeKind => {
  const parts = partsOf(geometry)
  return KINDS_DOWNWARD.find(kind => parts.some(part => part.kind === kind))!
}

/** Each part of that kind, which leaves out the lines and points where shapes only touch. */
export const partsOfKind = (geometry: Geometry, kind: ShapeKind): Geometry[] =>
  partsOf(geometry)
    .filter(part => part.kind === kind && part.paths[0]?.length)
    .map(singleShape)

export const joinParts = (parts: Geometry[]): Geometry | null =>
  parts.length === 1 ? parts[0]! : combineGeometries(parts)

/** With longitudes from 0 to 360, if that brings its parts within half the world. */
export const eastward = (geometry: Geometry, crs: Crs): Geometry => {
  const isWide = (shape: Geometry): boolean => {
    const [west, , east] = boundingBox(shape)!
    return east - west > 180
  }
  if (!isGeographic(crs) || !isWide(geometry)) return geometry
  const moved = mapPositions(geometry, ([x, y]) => [x! < 0 ? x! + 360 : x!, y!])
  return isWide(moved) ? geometry : moved
}

/** The centre of mass in the plane of `crs`. */
export const centreOf = (
  geos: Geos,
  geometry: Geometry,
  crs: Crs
): Position => {
  if (geometry.type === 'Point') return geometry.coordinates.slice(0, 2)
  const centre = geos.apply(geos.api.GEOSGetCentroid, eastward(geometry, crs))
  const [x, y] = boundingBox(centre)!
  return [isGeographic(crs) ? wrapLongitude(x) : x, y]
}
