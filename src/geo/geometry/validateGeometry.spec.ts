import type { Geometry, Position } from '/geo/types'
import { polygon, square } from '/tests/shapes'

import { validateGeometry } from './validateGeometry'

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
