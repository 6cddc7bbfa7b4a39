import { padBox } from '/geo/drawing/viewBoxes'
import { WHOLE_WORLD } from '/geo/tiles/grid'
import type { Box } from '/geo/types'

import { framesFor } from './frames'

const sidesOf = (extent: Box, area: Box): number[][] =>
  framesFor(extent, area, 1024).map(({ box }) => [box[0], box[2]])

it('cuts a raster that crosses the antimeridian into two images', () => {
  expect(sidesOf([177, -19, -178, -15], [170, -30, -170, 0])).toEqual([
    [-180, -178],
    [177, 180]
  ])
})

it('draws nothing out of view, and the world once in a view wider than it', () => {
  expect(sidesOf([10, 50, 11, 51], [20, 50, 21, 51])).toEqual([])
  expect(sidesOf([-180, -90, 180, 90], padBox(WHOLE_WORLD, 0.2))).toEqual([
    [-180, 180]
  ])
})

it('keeps an image within what a phone can hold, however far the view reaches', () => {
  const [frame] = framesFor([0, 0, 40, 1], WHOLE_WORLD, 2 ** 24)

  expect(frame).toMatchObject({ width: 4096, height: 102 })
})
