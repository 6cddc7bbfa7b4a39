import fc from 'fast-check'

import { loadGeos } from '/engine/geos/loadGeos'
import { readWkt } from '/geo/geometry/wkt'
import type { Geometry } from '/geo/types'

import { geomOf } from './geometryValues'
import { boxInArea } from './pointInArea'

const AREA = readWkt(
  'MULTIPOLYGON(((0 0, 9 1, 12 9, 6 6, 2 12, 0 6, 0 0), (2 2, 2 5, 5 3, 2 2)), ((13 0, 16 0, 16 4, 13 0)))'
)!.geometry

it('agrees with GEOS whenever it answers, also at vertices and on edges', async () => {
  const geos = await loadGeos()
  const { api } = geos
  const answers = new Set<boolean | null>()
  const place = fc.integer({ min: -1, max: 17 })
  const size = fc.constantFrom(0, 0, 0.5, 2, 30)
  fc.assert(
    fc.property(place, place, size, (x, y, side) => {
      const corner: Geometry = { type: 'Point', coordinates: [x, y] }
      const answer = boxInArea(geomOf(AREA, 0), x, y, x + side, y + side)
      answers.add(answer)
      return (
        answer === null ||
        geos.scope(() => {
          const area = geos.fromGeometry(AREA)
          const box = side
            ? geos.own(api.GEOSGeom_createRectangle(x, y, x + side, y + side))
            : geos.fromGeometry(corner)
          return geos.isTrue(
            (answer ? api.GEOSContains : api.GEOSDisjoint)(area, box)
          )
        })
      )
    }),
    { seed: 1, numRuns: 1500 }
  )
  expect(answers.size).toBe(3)
})
