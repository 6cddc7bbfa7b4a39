import { isSamePlace, type Part, partsOf } from '/geo/geometry/paths'
import { findProblem } from '/geo/geometry/validateGeometry'
import type { Steps } from '/geo/steps'
import type { Geometry, Position } from '/geo/types'

import { restoreOrdinates } from './ordinates'
import { type Refusal, refuseIf, withParts } from './parts'
import { shareVertices } from './shareVertices'
import { uniteParts } from './uniteParts'

const whyNotMerge = (geometries: Geometry[]): Refusal => {
  if (geometries.length < 2) return 'editing.refused.mergeNeedsTwo'
  const kinds = new Set(geometries.flatMap(partsOf).map(part => part.kind))
  return kinds.size === 1 ? null : 'editing.refused.mergeKinds'
}

const hasEnd = (line: Position[], place: Position): boolean =>
  isSamePlace(line[0]!, place) || isSamePlace(line.at(-1)!, place)

/** `line` with `other` attached, in the direction of `line`; null where no ends meet. */
const attach = (line: Position[], other: Position[]): Position[] | null => {
  if (!hasEnd(other, line[0]!) && !hasEnd(other, line.at(-1)!)) return null
  for (const next of [other, [...other].reverse()]) {
    if (isSamePlace(line.at(-1)!, next[0]!)) return line.concat(next.slice(1))
    if (isSamePlace(line[0]!, next.at(-1)!))
      return next.slice(0, -1).concat(line)
  }
  return null
}

const joinLines = function* (parts: Part[]): Steps<Part[]> {
  const waiting = parts.map(part => part.paths[0]!)
  const joined: Part[] = []
  for (let line = waiting.shift(); line; line = waiting.shift()) {
    for (let index = 0; index < waiting.length; index++) {
      const longer = attach(line, waiting[index]!)
      if (!longer) continue
      line = longer
      waiting.splice(index, 1)
      index = -1
      yield
    }
    joined.push({ kind: 'line', paths: [line] })
    yield
  }
  return joined
}

/** Polygons are dissolved and lines joined end to end. What does not touch stays a part. */
export const mergeShapes = function* (geometries: Geometry[]): Steps<Geometry> {
  refuseIf(whyNotMerge(geometries))
  for (const geometry of geometries) {
    const problem = yield* findProblem(geometry)
    if (problem) throw problem
  }
  const first = geometries[0]!
  const parts = geometries.flatMap(partsOf)

  if (parts[0]!.kind === 'point') return withParts(first, parts)
  if (parts[0]!.kind === 'line')
    return withParts(first, yield* joinLines(parts))
  const polygons = yield* uniteParts(shareVertices(parts))
  return restoreOrdinates(withParts(first, polygons), geometries)
}
