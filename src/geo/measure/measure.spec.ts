import { deleteVertex } from '/geo/edits/deleteVertex'
import { insertVertex } from '/geo/edits/insertVertex'
import { moveVertex } from '/geo/edits/moveVertex'
import { atOnce } from '/geo/steps'
import { polygon, square } from '/tests/shapes'

import {
  areaOf,
  destination,
  distanceAndBearing,
  formatArea,
  formatLength,
  lengthOf
} from '.'
import { createMeasurer } from './runningMeasures'

const box = (west: number, south: number, east: number, north: number) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south]
]

it('measures a quarter meridian of the ellipsoid', () => {
  expect(distanceAndBearing([0, 0], [0, 90])).toEqual({
    distanceM: expect.closeTo(10001965.729, 2),
    bearing: 0
  })
})

it('takes the short way across the antimeridian', () => {
  const coordinates = [
    [179.99, -16.8],
    [-179.99, -16.8]
  ]
  expect(lengthOf({ type: 'LineString', coordinates })).toBeCloseTo(2132, 0)
  expect(
    areaOf({ type: 'Polygon', coordinates: [box(179.99, 0, -179.99, 0.01)] })
  ).toBeCloseTo(
    areaOf({ type: 'Polygon', coordinates: [box(0, 0, 0.02, 0.01)] }),
    1
  )
})

it('finds the place at a distance and bearing', () => {
  const there = destination([10, 50], 1234.5, 300)
  expect(distanceAndBearing([10, 50], there)).toEqual({
    distanceM: expect.closeTo(1234.5, 6),
    bearing: expect.closeTo(300, 6)
  })
})

it('subtracts holes, whichever way the rings turn', () => {
  const outline = box(0, 0, 1, 1)
  expect(areaOf({ type: 'Polygon', coordinates: [outline] })).toBeCloseTo(
    12308778361.5,
    -1
  )
  const hole = box(0.25, 0.25, 0.75, 0.75)
  expect(
    areaOf({ type: 'Polygon', coordinates: [[...outline].reverse(), hole] }) /
      12308778361.5
  ).toBeCloseTo(0.75, 4)
})

it('writes each amount in the unit that suits it', () => {
  expect(
    [0.123, 12.46, 2132].map(m => formatLength(m, 'metric', 'en'))
  ).toEqual(['0.12 m', '12.5 m', '2.13 km'])
  expect([30.48, 3218.688].map(m => formatLength(m, 'imperial', 'en'))).toEqual(
    ['100 ft', '2 mi']
  )
  expect([840, 12500, 3e6].map(m => formatArea(m, 'metric', 'fr'))).toEqual([
    '840 m²',
    '1,25 ha',
    '3 km²'
  ])
  expect(formatArea(8093.713, 'imperial', 'en')).toBe('2 ac')
})

it('keeps the length and area of a large shape through edits, measuring only what changed', () => {
  const ring = Array.from({ length: 3000 }, (_, at) => {
    const radius = 0.1 + 0.01 * Math.sin(at)
    return [
      179.95 + radius * Math.cos(at / 477.5),
      50 + radius * Math.sin(at / 477.5)
    ]
  })
  const shape = polygon([...ring, ring[0]!], square(179.95, 50, 0.01))
  const at = (index: number) => ({ part: 0, path: 0, index })
  let projected = 0
  const measure = createMeasurer(position => (projected++, position))

  for (const edited of [
    shape,
    moveVertex(shape, at(0), [180.2, 50]),
    insertVertex(shape, at(700)),
    deleteVertex(shape, at(256))
  ]) {
    projected = 0
    expect(atOnce(measure(edited))).toEqual({
      length: expect.closeTo(lengthOf(edited), 4),
      area: expect.closeTo(areaOf(edited), 1)
    })
    if (edited !== shape) expect(projected).toBeLessThan(800)
  }
})
