import { boundingBox } from '/geo/geometry/positions'

import { measure } from './measurement'

it('measures and draws the short way across the antimeridian', () => {
  const { lengthM, shape, lastLeg } = measure('distance', [
    [179.99, -16.8],
    [-179.99, -16.8]
  ])
  expect(lengthM).toBeCloseTo(2132, 0)
  expect(lastLeg!.bearing).toBeCloseTo(90, 1)
  expect(boundingBox(shape)![2]).toBeCloseTo(180.01)
})

it('gives the area on the ellipsoid, and none for an outline that crosses itself', () => {
  expect(
    measure('area', [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1]
    ]).areaM2! / 1e6
  ).toBeCloseTo(12308.8, 0)
  expect(
    measure('area', [
      [0, 0],
      [1, 1],
      [1, 0],
      [0, 1]
    ])
  ).toMatchObject({ areaM2: null, crossesItself: true })
})

it('draws a long leg along its geodesic', () => {
  expect(
    boundingBox(
      measure('distance', [
        [-60, 50],
        [0, 50]
      ]).shape
    )![3]
  ).toBeGreaterThan(53)
})
