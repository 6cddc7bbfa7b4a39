import RayCrossingCounter from 'jsts/org/locationtech/jts/algorithm/RayCrossingCounter.js'

import type { Steps } from '/geo/steps'
import type { Position } from '/geo/types'

import { toCoordinate } from './jsts'
import type { RingRuns } from './ringRuns'

const ringsAround = (
  inner: Position[],
  { runs, search }: RingRuns
): Position[][] => {
  const start = inner[0]!
  const counters = new Map<Position[], RayCrossingCounter>()
  for (const at of search([start[0]!, start[1]!, Infinity, start[1]!])) {
    const { ring, from, to } = runs[at]!
    if (ring === inner) continue
    const counter =
      counters.get(ring) ?? new RayCrossingCounter(toCoordinate(start))
    counters.set(ring, counter)
    for (let edge = from; edge < to; edge++)
      counter.countSegment(
        toCoordinate(ring[edge]!),
        toCoordinate(ring[edge + 1]!)
      )
  }
  return [...counters]
    .filter(([, counter]) => counter.isPointInPolygon())
    .map(([ring]) => ring)
}

/** For rings that never meet: each hole lies directly in its outline, and each outline in the open or in a hole. */
export const isWellNested = function* (
  polygons: Position[][][],
  index: RingRuns
): Steps<boolean> {
  for (const [outline, ...holes] of polygons) {
    const depth = ringsAround(outline!, index).length
    if (depth % 2 === 1) return false
    for (const hole of holes) {
      const around = ringsAround(hole, index)
      if (around.length !== depth + 1 || !around.includes(outline!))
        return false
      yield
    }
    yield
  }
  return true
}
