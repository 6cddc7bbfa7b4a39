import Flatbush from 'flatbush'

import type { Steps } from '/geo/steps'
import type { Box, Position } from '/geo/types'

import { boundingBox } from './positions'

const EDGES_PER_RUN = 8
export const RUNS_PER_STEP = 64

/** A few edges in a row of a closed ring that repeats no position. Edge `i` starts at position `i`. */
export interface Run {
  ring: Position[]
  from: number
  /** Not included. */
  to: number
  box: Box
}

export interface RingRuns {
  runs: Run[]
  /** The indexes of the runs whose boxes meet this one. */
  search: (box: Box) => number[]
}

export const indexRuns = function* (rings: Position[][]): Steps<RingRuns> {
  const runs: Run[] = []
  for (const ring of rings) {
    for (let from = 0; from < ring.length - 1; from += EDGES_PER_RUN) {
      const to = Math.min(from + EDGES_PER_RUN, ring.length - 1)
      const box = boundingBox({
        type: 'LineString',
        coordinates: ring.slice(from, to + 1)
      })!
      runs.push({ ring, from, to, box })
      if (runs.length % RUNS_PER_STEP === 0) yield
    }
  }
  const index = new Flatbush(runs.length)
  for (const { box } of runs) index.add(box[0], box[1], box[2], box[3])
  index.finish()
  return { runs, search: box => index.search(box[0], box[1], box[2], box[3]) }
}
