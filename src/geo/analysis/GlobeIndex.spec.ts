import fc from 'fast-check'

import { chordOf, GlobeIndex } from '/geo/analysis/GlobeIndex'
import { distanceAndBearing } from '/geo/measure/geodesic'

/** On a coarse grid at the antimeridian, so that some coincide. */
const place = fc
  .tuple(fc.integer({ min: -40, max: 40 }), fc.integer({ min: 0, max: 40 }))
  .map(([x, y]) => [(x < 0 ? 180 : -180) + x / 1000, 70 + y / 1000])

it('finds the neighbours that measuring every pair finds', () => {
  fc.assert(
    fc.property(fc.array(place, { minLength: 40, maxLength: 80 }), places => {
      const index = new GlobeIndex(places)
      const nearest = index.nearest().places
      const limit = chordOf(500) ** 2
      index.order.forEach((from, slot) => {
        const metres = places.map(to => distanceAndBearing(places[from]!, to).distanceM)
        const within: number[] = []
        index.search(slot, limit, to => within.push(to) && limit)

        expect(metres[nearest[from]!]).toBeCloseTo(
          Math.min(...metres.filter((_, to) => to !== from)),
          4
        )
        expect(within.sort((a, b) => a - b)).toEqual(
          [...metres.keys()].filter(to => metres[to]! <= 500)
        )
      })
    }),
    { seed: 1, numRuns: 8 }
  )
})
