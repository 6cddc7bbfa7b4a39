import { partsOf } from '/geo/geometry/paths'
import { distanceBetween } from '/geo/geometry/segments'
import { polygon } from '/tests/shapes'

import { mergeShapes } from './mergeShapes'
import { splitShape } from './splitShape'

const at = ([x, y]: number[]) => [72_431.17 + x!, 881_902.53 + y!]
const parcel = (...corners: number[][]) =>
  polygon([...corners, corners[0]!].map(at))

it('leaves no hairline where a piece of a split parcel joins its neighbour', () => {
  const west = parcel([0, 0], [41.3, 0], [58.9, 100], [0, 100])
  const east = parcel([41.3, 0], [100, 0], [100, 100], [58.9, 100])

  for (let y = 3.7; y < 45; y += 1.3) {
    const [, south] = splitShape(west, [at([-5, y]), at([70, y])])
    const [part, ...others] = partsOf(mergeShapes([east, south!]))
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
