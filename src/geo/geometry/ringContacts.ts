import RobustLineIntersector from 'jsts/org/locationtech/jts/algorithm/RobustLineIntersector.js'

import type { Steps } from '/geo/steps'
import type { Position } from '/geo/types'

import { toCoordinate } from './jsts'
import { type RingRuns, type Run, RUNS_PER_STEP } from './ringRuns'
import { mayTouchBox, segmentBox } from './segments'

/** Where two edges cross, or else whether any edges touch other than end to end. */
export interface Contacts {
  crossing: Position | null
  hasTouch: boolean
}

const intersector = new RobustLineIntersector()

/** Only an edge that heads straight back can share more than a vertex with the one before it. */
const mayDoubleBack = (a: Position, b: Position, c: Position): boolean =>
  a[0]! < b[0]! === c[0]! < b[0]! && a[1]! < b[1]! === c[1]! < b[1]!

const compareRuns = (run: Run, later: Run, contacts: Contacts): void => {
  const isOneRing = run.ring === later.ring
  const lastEdge = run.ring.length - 2

  for (let i = run.from; i < run.to; i++) {
    const a = run.ring[i]!
    const b = run.ring[i + 1]!
    if (!mayTouchBox(a, b, later.box)) continue
    const box = segmentBox(a, b)

    for (let j = run === later ? i + 1 : later.from; j < later.to; j++) {
      const c = later.ring[j]!
      const d = later.ring[j + 1]!
      const isNext = isOneRing && j === i + 1
      if (isNext ? !mayDoubleBack(a, b, d) : !mayTouchBox(c, d, box)) continue

      intersector.computeIntersection(
        toCoordinate(a),
        toCoordinate(b),
        toCoordinate(c),
        toCoordinate(d)
      )
      if (intersector.isProper()) {
        const { x, y } = intersector.getIntersection(0) as {
          x: number
          y: number
        }
        contacts.crossing = [x, y]
        return
      }
      const sharedVertices = Number(isNext || (isOneRing && j - i === lastEdge))
      if ((intersector.getIntersectionNum() as number) > sharedVertices)
        contacts.hasTouch = true
    }
  }
}

/** With the same exact arithmetic as JSTS's own validation, but without its graph. */
export const findContacts = function* ({
  runs,
  search
}: RingRuns): Steps<Contacts> {
  const contacts: Contacts = { crossing: null, hasTouch: false }
  for (let at = 0; at < runs.length && !contacts.crossing; at++) {
    const run = runs[at]!
    for (const other of search(run.box))
      if (other >= at) compareRuns(run, runs[other]!, contacts)
    if ((at + 1) % RUNS_PER_STEP === 0) yield
  }
  return contacts
}
