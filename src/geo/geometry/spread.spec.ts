import type { Box, LonLat } from '/geo/types'

import { busiestPart, crowding } from './spread'

const WORLD: Box = [-180, -60, 180, 60]

it('frames most places, across the antimeridian if need be', () => {
  const places: LonLat[] = [
    [170, 0],
    [-170, 0],
    [-150, 0],
    [10, 0]
  ]
  expect(busiestPart(WORLD, places, 100)).toEqual([140, -60, -120, 60])
  expect(busiestPart(WORLD, [], 100)).toEqual(WORLD)
})

it('finds places four times as crowded when they fill a quarter of the extent', () => {
  const places = Array.from({ length: 128 ** 2 }, (_, at): LonLat => [
    ((at % 128) / 128) * 180,
    (Math.floor(at / 128) / 128) * 60
  ])
  expect(crowding(WORLD, places)).toBeCloseTo(4, 0)
  expect(crowding(WORLD, [[0, 0]])).toBe(0)
})
