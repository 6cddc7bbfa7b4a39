import fc from 'fast-check'

import { chordOf, GlobeIndex } from '/geo/analysis/GlobeIndex'
import { distanceAndBearing } from '/geo/measure/geodesic'

/** On a coarse grid at the antimeridian, so that some coincide. */
const place = fc
  .tuple(fc.integer({ min: -40, max: 40 }), fc.integer({ min: 0, max: 40 }))
  .map(([x, y]) => [(x < 0 ? 180 : -180) + x / 1000, 70 + y / 1000])

it('finds the neighbours that measuring every pair finds', () => {
  fc.assert(
    fc.property(fc.array(place, { minLength: 200, maxLength: 220 }), places => {
      const index = new GlobeIndex(places)
      const nearest = index.nearest().places
      const { counts, sums } = index.sumWithin(
        chordOf(500),
        [...places.keys()],
        () => undefined
      )
      for (let from = 0; from < places.length; from += 5) {
        const metres = places.map(
          to => distanceAndBearing(places[from]!, to).distanceM
        )
        const within = [...metres.keys()].filter(to => metres[to]! <= 500)

        expect(metres[nearest[from]!]).toBeCloseTo(
          Math.min(...metres.filter((_, to) => to !== from)),
          4
        )
        expect([counts[from], sums[from]]).toEqual([
          within.length,
          within.reduce((sum, to) => sum + to)
        ])
      }
    }),
    { seed: 1, numRuns: 3 }
  )
})
