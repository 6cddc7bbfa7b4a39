import fc from 'fast-check'

import { resolveCrs } from '/geo/crs/resolve'
import { distanceAndBearing } from '/geo/measure'
import type { LonLat } from '/geo/types'

import { formatCoordinates, NOTATIONS, parseCoordinates } from '.'

const LONDON: LonLat = [-0.12835, 51.50399]
const metresApart = (a: LonLat, b: LonLat) => distanceAndBearing(a, b).distanceM

it('writes a place in each notation', async () => {
  const berlin: LonLat = [13.532122, 52.341175]
  expect(NOTATIONS.map(format => formatCoordinates(berlin, format))).toEqual([
    '52.341175° N, 13.532122° E',
    '52°20′28.23″ N, 13°31′55.64″ E',
    '33U 400000.0 5800000.0',
    expect.stringMatching(
      /^33U (VU 00000 00000|UT 99999 99999|VT 00000 99999|UU 99999 00000)$/
    )
  ])
  expect(formatCoordinates(LONDON, await resolveCrs(27700))).toMatch(
    /^(530000|529999)\.\d\d, (180000|179999)\.\d\d$/
  )
})

it('carries rounded seconds, and falls back to degrees at the pole', () => {
  expect(formatCoordinates([9.9999999, 0], 'dms')).toBe(
    '0°00′00.00″ N, 10°00′00.00″ E'
  )
  expect(formatCoordinates([0, 89], 'mgrs')).toBe('89.000000° N, 0.000000° E')
})

it.each([
  '51.50399, -0.12835',
  '51.50399,-0.12835',
  '51,50399 -0,12835',
  '51,50399; −0,12835',
  '(51.50399, -0.12835)',
  'geo:51.50399,-0.12835',
  '0.12835W 51.50399N',
  'N51.50399 W0.12835',
  '51.50399n0.12835w',
  `51°30'14.4"N 0°07'42.1"W`,
  'N 51° 30.239 W 000° 07.701',
  '51 30 14.4 -0 7 42.1',
  '30U 699293 5709783',
  '30 N 699293mE 5709783mN',
  '30UXC9929209783',
  'EPSG:27700 530000 180000',
  '530000, 180000 (epsg 27700)'
])('reads %s', async text => {
  const [place] = await parseCoordinates(text)
  expect(metresApart(place!, LONDON)).toBeLessThan(5)
})

it('reads bare grid numbers in the chosen grid, and degrees beside them', async () => {
  const grid = await resolveCrs(27700)
  for (const text of ['530000 180000', '51.50399, -0.12835']) {
    const [place] = await parseCoordinates(text, grid)
    expect(metresApart(place!, LONDON)).toBeLessThan(5)
  }
})

it('offers both orders where both are possible, latitude first', async () => {
  expect(await parseCoordinates('10, 50')).toEqual([
    [50, 10],
    [10, 50]
  ])
  expect(await parseCoordinates('151.2 -33.9')).toEqual([[151.2, -33.9]])
})

it('takes S for the southern hemisphere where it cannot be the band', async () => {
  const [sydney, other] = await parseCoordinates('56S 334369 6250948')
  expect(sydney![1]).toBeCloseTo(-33.87, 1)
  expect(other).toBeUndefined()
})

it.each([
  '',
  'Oak 12',
  '12',
  '1.5',
  '91N 10E',
  '10N 20N',
  '10 61 N 5 5 E',
  '530000 180000',
  '61U 400000 5800000',
  '33C 400000 5800000'
])('finds no place in %j', async text =>
  expect(await parseCoordinates(text)).toEqual([])
)

it('reads back what it writes, anywhere', () =>
  fc.assert(
    fc.asyncProperty(
      fc.double({ min: -180, max: 180, noNaN: true }),
      fc.integer({ min: -799_000, max: 839_000 }),
      fc.constantFrom(...NOTATIONS),
      async (lon, latE4, format) => {
        const place: LonLat = [lon, latE4 / 1e4]
        const [read] = await parseCoordinates(formatCoordinates(place, format))
        expect(metresApart(read!, place)).toBeLessThan(1.5)
      }
    ),
    { seed: 1, numRuns: 400 }
  ))
