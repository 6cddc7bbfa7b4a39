import {
  areaOf,
  destination,
  distanceAndBearing,
  formatArea,
  formatLength,
  lengthOf
} from '.'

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
