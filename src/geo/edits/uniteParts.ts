import { type Part, singleShape } from '/geo/geometry/paths'
import { boundingBox, boxesMeet } from '/geo/geometry/positions'
import type { Steps } from '/geo/steps'
import type { Box } from '/geo/types'

import { unionOf } from './overlay'

interface Boxed {
  part: Part
  box: Box
}

const boxed = (part: Part): Boxed => ({
  part,
  box: boundingBox(singleShape(part))!
})

/** By halves that lie side by side, so that only the polygons along their border need an overlay. */
const unite = function* (all: Boxed[], axis: 0 | 1): Steps<Boxed[]> {
  if (all.length < 2) return all
  const sorted = [...all].sort((a, b) => a.box[axis] - b.box[axis])
  const middle = all.length >> 1
  const across = axis === 0 ? 1 : 0
  const first = yield* unite(sorted.slice(0, middle), across)
  const second = yield* unite(sorted.slice(middle), across)

  const nearFirst = first.filter(a => second.some(b => boxesMeet(a.box, b.box)))
  const nearSecond = second.filter(b =>
    nearFirst.some(a => boxesMeet(a.box, b.box))
  )
  const near = new Set([...nearFirst, ...nearSecond])
  const apart = [...first, ...second].filter(one => !near.has(one))
  if (near.size === 0) return apart
  yield
  const united = unionOf(
    nearFirst.map(({ part }) => part),
    nearSecond.map(({ part }) => part)
  )
  return [...apart, ...united.map(boxed)]
}

/** The ground that valid polygons cover, as polygons that do not overlap. */
export const uniteParts = function* (polygons: Part[]): Steps<Part[]> {
  return (yield* unite(polygons.map(boxed), 0)).map(({ part }) => part)
}
