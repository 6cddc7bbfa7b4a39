import fc from 'fast-check'

import type { Geometry, Position } from '/geo/types'
import { polygon, square } from '/tests/shapes'

import { graphProblem, validateGeometry } from './validateGeometry'

it.each<[string, Geometry]>([
  ['a point', { type: 'Point', coordinates: [1, 2] }],
  [
    'a line that crosses itself',
    {
      type: 'LineString',
      coordinates: [
        [0, 0],
        [2, 2],
        [2, 0],
        [0, 2]
      ]
    }
  ],
  ['a polygon with a hole', polygon(square(0, 0, 9), square(1, 1, 2))],
  ['a polygon with Z and M', polygon(square(0, 0, 1).map(p => [...p, 5, 6]))]
])('accepts %s', (_, geometry) => {
  expect(validateGeometry(geometry)).toBeNull()
})

it.each<[string, Geometry, Position | null]>([
  [
    'selfIntersection',
    polygon([
      [0, 0],
      [2, 2],
      [2, 0],
      [0, 2],
      [0, 0]
    ]),
    [1, 1]
  ],
  ['openRing', polygon(square(0, 0, 1).slice(0, 4)), [0, 0]],
  [
    'tooFew.polygon',
    polygon([
      [0, 0],
      [1, 1],
      [1, 1],
      [0, 0]
    ]),
    [0, 0]
  ],
  [
    'tooFew.line',
    {
      type: 'LineString',
      coordinates: [
        [3, 4],
        [3, 4]
      ]
    },
    [3, 4]
  ],
  ['holeOutside', polygon(square(0, 0, 1), square(5, 5, 1)), [5, 5]],
  [
    'nestedParts',
    {
      type: 'MultiPolygon',
      coordinates: [[square(0, 0, 9)], [square(1, 1, 1)]]
    },
    [1, 1]
  ],
  ['notANumber', { type: 'Point', coordinates: [NaN, 1] }, null],
  ['empty', { type: 'MultiPolygon', coordinates: [] }, null]
])('names and places the problem %s', (name, geometry, at) => {
  expect(validateGeometry(geometry)).toMatchObject({
    key: `editing.invalid.${name}`,
    at
  })
})

it('accepts and refuses exactly the polygons that the full JSTS check does', () => {
  // A coarse grid makes rings touch, double back and nest, and tenths are not exact in binary.
  const ordinate = fc.nat(12)
  const scribble = fc.array(fc.tuple(ordinate, ordinate), {
    minLength: 3,
    maxLength: 5
  })
  const box = fc
    .tuple(fc.nat(6), fc.nat(1))
    .map(([inset, shift]) =>
      square(inset + shift, inset, 13 - 2 * inset).slice(0, -1)
    )
  const star = fc
    .array(fc.integer({ min: 3, max: 6 }), { minLength: 9, maxLength: 30 })
    .map(radii =>
      radii.map((radius, at) =>
        [Math.cos, Math.sin].map(along =>
          Math.round(6 + radius * along((2 * Math.PI * at) / radii.length))
        )
      )
    )
  const ring = fc
    .oneof(scribble, box, box, star)
    .map(vertices =>
      [...vertices, vertices[0]!].map(([x, y]) => [x! / 10, y! / 10])
    )
  const upTo = <Item>(item: fc.Arbitrary<Item>, maxLength: number) =>
    fc.array(item, { minLength: 1, maxLength })

  let valid = 0
  fc.assert(
    fc.property(upTo(upTo(ring, 3), 2), coordinates => {
      const problem = validateGeometry({ type: 'MultiPolygon', coordinates })
      fc.pre(problem?.key !== 'editing.invalid.tooFew.polygon')
      expect(problem?.key).toBe(graphProblem(coordinates)?.key)
      if (!problem) valid++
    }),
    { seed: 7, numRuns: 800 }
  )
  expect(valid).toBeGreaterThan(80)
})
