import { planarArea } from '/geo/geometry/jsts'
import { partsOf } from '/geo/geometry/paths'
import { distanceBetween } from '/geo/geometry/segments'
import { validateGeometry } from '/geo/geometry/validateGeometry'
import { merged, polygon } from '/tests/shapes'

import { splitShape } from './splitShape'

const at = ([x, y]: number[]) => [72_431.17 + x!, 881_902.53 + y!]
const parcel = (...corners: number[][]) =>
  polygon([...corners, corners[0]!].map(at))

it('leaves no hairline where a piece of a split parcel joins its neighbour', () => {
  const west = parcel([0, 0], [41.3, 0], [58.9, 100], [0, 100])
  const east = parcel([41.3, 0], [100, 0], [100, 100], [58.9, 100])

  for (let y = 3.7; y < 45; y += 1.3) {
    const [, south] = splitShape(west, [at([-5, y]), at([70, y])])
    const [part, ...others] = partsOf(merged([east, south!]))
    const ring = part!.paths[0]!
    const perimeter = ring.reduce(
      (sum, to, index) => sum + distanceBetween(ring[index - 1] ?? to, to),
      0
    )
    const cut = 41.3 + 0.176 * y
    const slope = Math.hypot(58.9 - cut, 100 - y)

    expect([others.length, part!.paths.length]).toEqual([0, 1])
    expect(perimeter).toBeCloseTo(y + 100 + 100 + 41.1 + slope + cut, 6)
  }
})

it('joins the squares that touch among hundreds that do not, in any order', () => {
  const squares = Array.from({ length: 400 }, (_, index) => {
    const place = (index * 151) % 400
    const [x, y] = [place % 20, 2 * Math.floor(place / 20)]
    const right = x + (y % 4 === 0 ? 1 : 0.5)
    return polygon([
      [x, y],
      [right, y],
      [right, y + 1],
      [x, y + 1],
      [x, y]
    ])
  })
  const all = merged(squares)
  expect(partsOf(all)).toHaveLength(10 + 200)
  expect(planarArea(all)).toBe(300)
  expect(validateGeometry(all)).toBeNull()
})
