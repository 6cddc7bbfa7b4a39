import type { Shape } from '/engine/geos/Geos'
import { GeomCache } from '/engine/sql/GeomCache'
import {
  asGeom,
  flatGeometry,
  type Geom,
  wkbOf
} from '/engine/sql/geometryValues'
import { pointInArea } from '/engine/sql/pointInArea'
import { POINT_BYTES } from '/engine/sql/Systems'
import { UserError } from '/errors/UserError'
import { boxesMeet } from '/geo/geometry/positions'
import { blobBox } from '/geo/gpkg/blob'

import type { Scalar, Space } from './types'

const CONVERSES = {
  Intersects: 'Intersects',
  Contains: 'Within',
  Within: 'Contains',
  Covers: 'CoveredBy',
  CoveredBy: 'Covers',
  Touches: 'Touches',
  Crosses: 'Crosses',
  Overlaps: 'Overlaps'
} as const

type Relation = keyof typeof CONVERSES

/** The relations that GEOS can test against bare coordinates. */
const WITH_POINT: Partial<
  Record<Relation, `GEOSPrepared${'Intersects' | 'Contains'}XY`>
> = {
  Intersects: 'GEOSPreparedIntersectsXY',
  Covers: 'GEOSPreparedIntersectsXY',
  Contains: 'GEOSPreparedContainsXY'
}

export type PreparedShapes = GeomCache<{ shape: Shape; prepared: number }>

export const preparedShapes = ({ geos }: Space): PreparedShapes =>
  new GeomCache(
    geom => {
      const shape = geos.readUnowned(wkbOf(geom))
      return { shape, prepared: geos.api.GEOSPrepare(shape) }
    },
    ({ shape, prepared }) => {
      geos.api.GEOSPreparedGeom_destroy(prepared)
      geos.api.GEOSGeom_destroy(shape)
    }
  )

const mayMeet = (a: Geom, b: Geom): boolean => {
  const [one, two] = [blobBox(a), blobBox(b)]
  return !!one && !!two && boxesMeet(one, two)
}

type Predicates = Record<
  `ST_${Relation | 'Disjoint' | 'Equals' | 'Relate' | 'IsValid' | 'IsValidReason' | 'IsSimple'}`,
  Scalar
>

export const predicates = (
  { geos, systems }: Space,
  shapes: PreparedShapes
): Predicates => {
  const { api } = geos

  /** The larger geometry is the one that gets an index. */
  const holds = (relation: Relation, a: Geom, b: Geom): boolean => {
    if (a.length < b.length) return holds(CONVERSES[relation], b, a)
    const shortcut = WITH_POINT[relation]
    const isInside = shortcut ? pointInArea(a, b) : null
    if (isInside !== null) return isInside
    if (!mayMeet(a, b)) return false

    const { prepared } = shapes.get(a)
    const point = b.length <= POINT_BYTES ? flatGeometry(b) : null
    if (shortcut && point?.type === 'Point') {
      const [x, y] = point.coordinates
      return geos.isTrue(api[shortcut](prepared, x!, y!))
    }
    return geos.scope(() =>
      geos.isTrue(api[`GEOSPrepared${relation}`](prepared, geos.read(wkbOf(b))))
    )
  }
  const relation =
    (name: Relation): Scalar =>
    (a, b) => {
      const pair = systems.align(asGeom(a), asGeom(b))
      return holds(name, pair[0], pair[1])
    }
  const ofPair =
    (test: (a: Shape, b: Shape) => boolean | string): Scalar =>
    (a, b) =>
      geos.scope(() => {
        const [one, two] = systems.align(asGeom(a), asGeom(b))
        return test(geos.read(wkbOf(one)), geos.read(wkbOf(two)))
      })
  const ofOne =
    (test: (shape: Shape) => boolean | string): Scalar =>
    geom =>
      geos.scope(() => test(geos.read(wkbOf(asGeom(geom)))))

  const checked = ofOne(shape => geos.text(api.GEOSisValidReason(shape)))
  const validity: Scalar = value => {
    const geom = asGeom(value)
    try {
      return checked(geom)
    } catch (error) {
      // GEOS refuses even to read an open ring, or a line of one vertex.
      if (error instanceof UserError && error.key === 'sql.geometryFailed')
        return String(error.values?.reason)
      throw error
    }
  }

  const intersects = relation('Intersects')
  return {
    ST_Intersects: intersects,
    ST_Disjoint: (a, b) => !intersects(a, b),
    ST_Contains: relation('Contains'),
    ST_Within: relation('Within'),
    ST_Covers: relation('Covers'),
    ST_CoveredBy: relation('CoveredBy'),
    ST_Touches: relation('Touches'),
    ST_Crosses: relation('Crosses'),
    ST_Overlaps: relation('Overlaps'),
    ST_Equals: ofPair((a, b) => geos.isTrue(api.GEOSEquals(a, b))),
    ST_Relate: ofPair((a, b) => geos.text(api.GEOSRelate(a, b))),
    ST_IsSimple: ofOne(shape => geos.isTrue(api.GEOSisSimple(shape))),
    ST_IsValid: geom => validity(geom) === 'Valid Geometry',
    ST_IsValidReason: validity
  }
}
