import { WGS84 } from '/geo/crs/wgs84'

import { combineExtents, wgs84Extent } from './extent'

it('is the plain box away from the antimeridian', () => {
  expect(
    wgs84Extent({
      type: 'MultiPoint',
      coordinates: [
        [10.1, 50],
        [-3.3, 52]
      ]
    })
  ).toEqual([-3.3, 50, 10.1, 52])
  expect(wgs84Extent({ type: 'Point', coordinates: [10, 50] })).toEqual([
    10, 50, 10, 50
  ])
  expect(wgs84Extent({ type: 'MultiPoint', coordinates: [] })).toBeNull()
})

it('stays local across the antimeridian', () => {
  expect(
    wgs84Extent({
      type: 'MultiPoint',
      coordinates: [
        [179.99, -16.8],
        [-179.99, -16.8]
      ]
    })
  ).toEqual([179.99, -16.8, -179.99, -16.8])
  expect(
    wgs84Extent({
      type: 'LineString',
      coordinates: [
        [179, 0],
        [181, 1]
      ]
    })
  ).toEqual([179, 0, -179, 1])
  expect(combineExtents([[170, 0, -170, 1], [-175, 2, -160, 3], null])).toEqual(
    [170, 0, -160, 3]
  )
})

it('follows a projected line over the antimeridian', () => {
  const crs = { ...WGS84, proj: '+proj=utm +zone=60 +south +datum=WGS84' }
  const [west, , east] = wgs84Extent(
    {
      type: 'LineString',
      coordinates: [
        [810000, 8140000],
        [830000, 8140000]
      ]
    },
    crs
  )!
  expect([west, east]).toEqual([
    expect.closeTo(179.9, 1),
    expect.closeTo(-179.9, 1)
  ])
})

it('keeps a shape that spans the world', () => {
  expect(
    wgs84Extent({
      type: 'LineString',
      coordinates: [
        [-180, -80],
        [180, 80]
      ]
    })
  ).toEqual([-180, -80, 180, 80])
})
