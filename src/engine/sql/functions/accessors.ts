import {
  asGeom,
  asNumber,
  dimensionsOf,
  flatGeometry,
  geomLike,
  geomOf,
  sridOf
} from '/engine/sql/geometryValues'
import { UserError } from '/errors/UserError'
import { countPositions, isSamePlace, partsOf } from '/geo/geometry/paths'
import { blobBox, decodeGeometry } from '/geo/gpkg/blob'
import type { Geometry, Position } from '/geo/types'

import type { Answer, Argument, Scalar } from './types'

const DIMENSIONS = { point: 0, line: 1, polygon: 2 }

const reading =
  (read: (geometry: Geometry) => Answer): Scalar =>
  geom =>
    read(flatGeometry(asGeom(geom)))

/** Gives a piece of a geometry, with its CRS and ordinates. `n` counts from 1. */
const piece =
  (take: (geometry: Geometry, n: number) => Geometry | undefined): Scalar =>
  (value, n = 1) => {
    const geom = asGeom(value)
    const taken = take(decodeGeometry(geom), asNumber(n))
    return taken ? geomLike(geom, taken) : null
  }

export const pointOf = (value: Argument): Position => {
  const geometry = decodeGeometry(asGeom(value))
  if (geometry.type === 'Point') return geometry.coordinates
  throw new UserError('sql.notPoint', { type: geometry.type })
}

const edge =
  (side: number): Scalar =>
  geom =>
    blobBox(asGeom(geom))?.[side] ?? null

const membersOf = (geometry: Geometry): Geometry[] => {
  if (geometry.type === 'GeometryCollection') return geometry.geometries
  if (!geometry.type.startsWith('Multi'))
    return countPositions(geometry) > 0 ? [geometry] : []
  const type = geometry.type.slice('Multi'.length)
  return geometry.coordinates.map(
    coordinates => ({ type, coordinates }) as Geometry
  )
}

/** A negative `n` counts from the end. A line of one part serves too, as Shapefiles give them. */
const vertexOf = (geometry: Geometry, n: number): Geometry | undefined => {
  const [part, ...others] = partsOf(geometry)
  const isLine = part?.kind === 'line' && others.length === 0
  const coordinates =
    isLine && n !== 0 ? part.paths[0]!.at(n > 0 ? n - 1 : n) : undefined
  return coordinates && { type: 'Point', coordinates }
}

const ringOf = (geometry: Geometry, index: number): Geometry | undefined => {
  const coordinates =
    geometry.type === 'Polygon' ? geometry.coordinates[index] : undefined
  return coordinates && { type: 'LineString', coordinates }
}

export const accessors = {
  ST_X: point => pointOf(point)[0] ?? null,
  ST_Y: point => pointOf(point)[1] ?? null,
  ST_Z: point =>
    dimensionsOf(asGeom(point)).hasZ ? (pointOf(point)[2] ?? null) : null,
  ST_M: point =>
    dimensionsOf(asGeom(point)).hasM ? (pointOf(point).at(-1) ?? null) : null,
  ST_XMin: edge(0),
  ST_YMin: edge(1),
  ST_XMax: edge(2),
  ST_YMax: edge(3),
  ST_SRID: geom => BigInt(sridOf(asGeom(geom))),
  GeometryType: reading(({ type }) => type.toUpperCase()),
  ST_GeometryType: reading(({ type }) => `ST_${type}`),
  ST_Dimension: reading(geometry =>
    BigInt(
      partsOf(geometry).reduce(
        (most, { kind }) => Math.max(most, DIMENSIONS[kind]),
        0
      )
    )
  ),
  ST_IsEmpty: geom => blobBox(asGeom(geom)) === null,
  ST_IsClosed: reading(geometry =>
    partsOf(geometry).every(
      ({ paths: [path] }) =>
        !!path?.length && isSamePlace(path[0]!, path.at(-1)!)
    )
  ),
  ST_NPoints: reading(geometry => BigInt(countPositions(geometry))),
  ST_NumGeometries: reading(geometry => BigInt(membersOf(geometry).length)),
  ST_NumInteriorRings: reading(geometry =>
    geometry.type === 'Polygon'
      ? BigInt(Math.max(0, geometry.coordinates.length - 1))
      : null
  ),
  ST_GeometryN: piece((geometry, n) => membersOf(geometry)[n - 1]),
  ST_PointN: piece(vertexOf),
  ST_StartPoint: piece(geometry => vertexOf(geometry, 1)),
  ST_EndPoint: piece(geometry => vertexOf(geometry, -1)),
  ST_ExteriorRing: piece(geometry => ringOf(geometry, 0)),
  ST_InteriorRingN: piece((geometry, n) =>
    n > 0 ? ringOf(geometry, n) : undefined
  ),
  ST_Multi: piece(geometry =>
    geometry.type === 'GeometryCollection' || geometry.type.startsWith('Multi')
      ? geometry
      : ({
          type: `Multi${geometry.type}`,
          coordinates: countPositions(geometry) ? [geometry.coordinates] : []
        } as Geometry)
  ),
  ST_Force2D: value => {
    const geom = asGeom(value)
    return geomOf(flatGeometry(geom), sridOf(geom))
  }
} satisfies Record<string, Scalar>
