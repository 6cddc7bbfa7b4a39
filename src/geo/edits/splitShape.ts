import { UserError } from '/errors/UserError'
import { planarArea } from '/geo/geometry/jsts'
import { type Part, partsOf, pathsOf, singleShape } from '/geo/geometry/paths'
import { distanceBetween } from '/geo/geometry/segments'
import { assertValid } from '/geo/geometry/validateGeometry'
import type { Geometry, Position } from '/geo/types'

import { crossingsOf, overshoot, verticesBetween } from './crossings'
import { restoreOrdinates } from './ordinates'
import { facesOf } from './overlay'
import { isAllOfKind, type Refusal, refuseIf, withParts } from './parts'

export const whyNotSplit = (geometry: Geometry): Refusal =>
  isAllOfKind(geometry, 'point') ? 'editing.refused.notPoints' : null

const cutLine = (path: Position[], blade: Position[]): Part[] => {
  const last = path.length - 1
  const stops = [
    { alongPath: 0, position: path[0]! },
    ...crossingsOf(path, blade).filter(
      ({ alongPath }) => alongPath > 0 && alongPath < last
    ),
    { alongPath: last, position: path[last]! }
  ]
  return stops.slice(1).map((to, index) => {
    const from = stops[index]!
    const between = verticesBetween(path, from.alongPath, to.alongPath)
    return { kind: 'line', paths: [[from.position, ...between, to.position]] }
  })
}

const cutPart = (part: Part, blade: Position[]): Part[] => {
  if (part.kind === 'point') return [part]
  if (part.kind === 'line') return cutLine(part.paths[0]!, blade)

  const polygon = singleShape(part)
  const faces = facesOf(polygon, blade)
  return faces.length < 2
    ? [part]
    : partsOf(restoreOrdinates(withParts(polygon, faces), [polygon]))
}

const sizeOf = (part: Part): number =>
  part.kind === 'polygon'
    ? planarArea(singleShape(part))
    : part.paths[0]!.reduce(
        (sum, to, index, path) =>
          sum + distanceBetween(path[index - 1] ?? to, to),
        0
      )

/** The first shape is what the feature keeps: the largest piece of each part, and uncut parts. */
export const splitShape = (
  geometry: Geometry,
  line: Position[]
): Geometry[] => {
  refuseIf(whyNotSplit(geometry))
  assertValid({ type: 'LineString', coordinates: line })
  assertValid(geometry)

  const blade = overshoot(line, pathsOf(geometry))
  const piecesByPart = partsOf(geometry).map(part =>
    cutPart(part, blade)
      .map(piece => ({ piece, size: sizeOf(piece) }))
      .sort((a, b) => b.size - a.size)
      .map(({ piece }) => piece)
  )
  const cutOff = piecesByPart.flatMap(pieces => pieces.slice(1))
  if (cutOff.length === 0) throw new UserError('editing.refused.splitMisses')

  const kept = piecesByPart.map(pieces => pieces[0]!)
  return [kept, ...cutOff.map(piece => [piece])].map(parts =>
    withParts(geometry, parts)
  )
}
