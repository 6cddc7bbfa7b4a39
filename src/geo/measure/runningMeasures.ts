import { partsOf } from '/geo/geometry/paths'
import type { Steps } from '/geo/steps'
import type { Geometry, Position } from '/geo/types'

import { distanceAndBearing, measurePath } from './geodesic'

const EDGES_PER_STRETCH = 256

/** Metres and square metres on the WGS 84 ellipsoid. */
export interface Measures {
  length: number
  area: number
}

/** Part of a path. Its area is signed, and lies between it and its chord. */
interface Stretch extends Measures {
  positions: Position[]
  lastLonLat: Position
}

export type Measurer = (geometry: Geometry) => Steps<Measures>

/**
 * Gives what `lengthOf` and `areaOf` do, and remembers it in stretches. An edit shares the
 * positions that it did not change, so moving one vertex of 50,000 measures only its stretch again.
 */
export const createMeasurer = (
  toWgs84: (position: Position) => Position
): Measurer => {
  const byStart = new WeakMap<Position, Stretch>()

  const knownStretch = (
    path: Position[],
    from: number
  ): Stretch | undefined => {
    const known = byStart.get(path[from]!)
    return known?.positions.every(
      (position, at) => position === path[from + at]
    )
      ? known
      : undefined
  }

  /** It ends early where a whole known one starts, so that a vertex more or less shifts no other. */
  const newStretch = (path: Position[], from: number): Stretch => {
    const limit = Math.min(from + EDGES_PER_STRETCH, path.length - 1)
    let to = from + 1
    while (
      to < limit &&
      (knownStretch(path, to)?.positions.length ?? 0) <= EDGES_PER_STRETCH / 2
    )
      to++

    const positions = path.slice(from, to + 1)
    const lonLats = positions.map(toWgs84)
    const lastLonLat = lonLats.at(-1)!
    const { perimeter, area } = measurePath(lonLats, false)
    const length =
      perimeter - distanceAndBearing(lonLats[0]!, lastLonLat).distanceM
    const stretch = { positions, lastLonLat, length, area: area! }
    byStart.set(path[from]!, stretch)
    return stretch
  }

  const measureStretches = function* (path: Position[]): Steps<Measures> {
    const chords = path.slice(0, 1).map(toWgs84)
    const sum = { length: 0, area: 0 }
    for (let from = 0; from < path.length - 1;) {
      const stretch = knownStretch(path, from) ?? newStretch(path, from)
      sum.length += stretch.length
      sum.area += stretch.area
      chords.push(stretch.lastLonLat)
      from += stretch.positions.length - 1
      yield
    }
    return {
      ...sum,
      area: Math.abs(sum.area + measurePath(chords, false).area!)
    }
  }

  return function* (geometry) {
    const total = { length: 0, area: 0 }
    for (const { kind, paths } of partsOf(geometry)) {
      for (const [index, path] of paths.entries()) {
        const { length, area } = yield* measureStretches(path)
        total.length += length
        if (kind === 'polygon') total.area += index === 0 ? area : -area
      }
    }
    return total
  }
}
