import { isSamePlace, type Part, partsOf } from '/geo/geometry/paths'
import { assertValid } from '/geo/geometry/validateGeometry'
import type { Geometry, Position } from '/geo/types'

import { restoreOrdinates } from './ordinates'
import { unionOf } from './overlay'
import { type Refusal, refuseIf, withParts } from './parts'
import { shareVertices } from './shareVertices'

const whyNotMerge = (geometries: Geometry[]): Refusal => {
  if (geometries.length < 2) return 'editing.refused.mergeNeedsTwo'
  const kinds = new Set(geometries.flatMap(partsOf).map(part => part.kind))
  return kinds.size === 1 ? null : 'editing.refused.mergeKinds'
}

/** `line` with `other` attached, in the direction of `line`; null where no ends meet. */
const attach = (line: Position[], other: Position[]): Position[] | null => {
  for (const next of [other, [...other].reverse()]) {
    if (isSamePlace(line.at(-1)!, next[0]!)) return line.concat(next.slice(1))
    if (isSamePlace(line[0]!, next.at(-1)!))
      return next.slice(0, -1).concat(line)
  }
  return null
}

const joinLines = (parts: Part[]): Part[] => {
  const waiting = parts.map(part => part.paths[0]!)
  const joined: Part[] = []
  for (let line = waiting.shift(); line; line = waiting.shift()) {
    for (let index = 0; index < waiting.length; index++) {
      const longer = attach(line, waiting[index]!)
      if (!longer) continue
      line = longer
      waiting.splice(index, 1)
      index = -1
    }
    joined.push({ kind: 'line', paths: [line] })
  }
  return joined
}

/** Polygons are dissolved and lines joined end to end. What does not touch stays a part. */
export const mergeShapes = (geometries: Geometry[]): Geometry => {
  refuseIf(whyNotMerge(geometries))
  geometries.forEach(assertValid)
  const first = geometries[0]!
  const parts = geometries.flatMap(partsOf)

  if (parts[0]!.kind === 'point') return withParts(first, parts)
  if (parts[0]!.kind === 'line') return withParts(first, joinLines(parts))
  const polygons = shareVertices(parts).map((part): Geometry => ({
    type: 'Polygon',
    coordinates: part.paths
  }))
  return restoreOrdinates(withParts(first, unionOf(polygons)), geometries)
}
