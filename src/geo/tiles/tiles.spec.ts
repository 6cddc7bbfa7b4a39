import fc from 'fast-check'

import type { Box } from '/geo/types'

import { clipToBounds, coveredShare } from './coverage'
import { boxAround } from './frameBox'
import {
  boxOf,
  countTiles,
  nthTile,
  rangeOf,
  tileAddress,
  tileAt
} from './grid'
import { plainText } from './tileMetadata'

const FIJI: Box = [179.5, -17, -179.5, -16]

it('finds the tile of a place, and spells it for XYZ, TMS and WMS', () => {
  const tile = tileAt([13.405, 52.52], 10)

  expect(tileAddress('{z}/{x}/{y} {-y}', tile)).toBe('10/550/335 688')
  expect(tileAddress('{bbox-epsg-3857}', { z: 1, x: 1, y: 0 })).toBe(
    '0,0,20037508.342789244,20037508.342789244'
  )
})

it('lists each tile of a box once, and those cover it', () => {
  const degrees = (min: number, max: number) =>
    fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100)
  fc.assert(
    fc.property(
      degrees(-180, 179),
      degrees(-80, 60),
      degrees(1, 20),
      fc.integer({ min: 0, max: 7 }),
      (west, south, size, z) => {
        const box: Box = [
          west,
          south,
          ((west + size + 180) % 360) - 180,
          south + size
        ]
        const range = rangeOf(box, z)
        const tiles = Array.from({ length: countTiles([range]) }, (_, index) =>
          nthTile([range], index)
        )

        expect(new Set(tiles.map(({ x, y }) => `${x}/${y}`)).size).toBe(
          tiles.length
        )
        expect(
          coveredShare(
            box,
            tiles.map(({ x, y }) =>
              boxOf({ z, minX: x, maxX: x, minY: y, maxY: y })
            )
          )
        ).toBeCloseTo(1, 9)
      }
    ),
    { seed: 9, numRuns: 150 }
  )
})

it('keeps an area across the antimeridian local', () => {
  expect(countTiles([rangeOf(clipToBounds(FIJI, null)!, 8)])).toBe(4)
  expect(clipToBounds(FIJI, [-180, -20, -170, -10])).toEqual([
    180, -17, 180.5, -16
  ])
  expect(clipToBounds(FIJI, [0, -20, 10, -10])).toBeNull()
})

it('counts ground under two overlapping areas once', () => {
  expect(
    coveredShare(
      [0, 0, 4, 4],
      [
        [0, 0, 2, 4],
        [1, 0, 3, 4]
      ]
    )
  ).toBe(0.75)
})

it('frames the east of a map that is turned to face east', () => {
  const [west, south, east, north] = boxAround(
    { lon: 0, lat: 0, zoom: 10, bearing: 90 },
    [-10, -300, 10, -100]
  )

  expect([west, east].map(lon => Math.round((lon / 360) * 512 * 1024))).toEqual(
    [100, 300]
  )
  expect(south).toBeCloseTo(-north)
})

it('shows an attribution as words alone', () => {
  expect(
    plainText(
      '<a href="x" onclick="y()">&copy; Map&nbsp;makers</a> &#38; friends'
    )
  ).toBe('© Map makers & friends')
})
