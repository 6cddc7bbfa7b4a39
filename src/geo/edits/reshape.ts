import { UserError } from '/errors/UserError'
import { planarArea } from '/geo/geometry/jsts'
import { partsOf, pathsOf, withoutRepeats } from '/geo/geometry/paths'
import { assertValid } from '/geo/geometry/validateGeometry'
import type { Geometry, Position } from '/geo/types'

import {
  type Crossing,
  crossingsOf,
  overshoot,
  verticesBetween
} from './crossings'
import { restoreOrdinates } from './ordinates'
import {
  changeVertices,
  closeRing,
  isAllOfKind,
  type Refusal,
  refuseIf
} from './parts'

export const whyNotReshape = (geometry: Geometry): Refusal =>
  isAllOfKind(geometry, 'point') ? 'editing.refused.notPoints' : null

const ringArea = (vertices: Position[]): number =>
  vertices.length < 3
    ? 0
    : planarArea({ type: 'Polygon', coordinates: [closeRing(vertices)] })

/** The path's new vertices, once `line` replaces the stretch between its first and last crossing. */
const reroute = (
  path: Position[],
  line: Position[],
  crossings: Crossing[],
  isRing: boolean
): Position[] => {
  const alongLine = [...crossings].sort((a, b) => a.alongLine - b.alongLine)
  const [enter, leave] = [alongLine[0]!, alongLine.at(-1)!]
  const drawn = withoutRepeats([
    enter.position,
    ...verticesBetween(line, enter.alongLine, leave.alongLine),
    leave.position
  ])
  const isForward = enter.alongPath < leave.alongPath
  const [from, to] = isForward ? [enter, leave] : [leave, enter]
  const detour = isForward ? drawn : drawn.reverse()

  const rerouted = path
    .slice(0, Math.ceil(from.alongPath))
    .concat(detour, path.slice(Math.floor(to.alongPath) + 1))
  if (!isRing) return rerouted

  // The line divides a ring in two, and the side that encloses more is the one that stays.
  const outer = rerouted.slice(0, -1)
  const inner = verticesBetween(path, from.alongPath, to.alongPath).concat(
    detour.reverse()
  )
  return ringArea(outer) >= ringArea(inner) ? outer : inner
}

/** Redraws a stretch of a line or an outline with a line that crosses it at least twice. */
export const reshape = (geometry: Geometry, line: Position[]): Geometry => {
  refuseIf(whyNotReshape(geometry))
  assertValid({ type: 'LineString', coordinates: line })
  const blade = overshoot(line, pathsOf(geometry))

  for (const [part, { kind, paths }] of partsOf(geometry).entries()) {
    for (const [path, positions] of paths.entries()) {
      const isRing = kind === 'polygon'
      const crossings = crossingsOf(positions, blade).filter(
        ({ alongPath }) => !isRing || alongPath < positions.length - 1
      )
      if (crossings.length < 2) continue

      const vertices = reroute(positions, blade, crossings, isRing)
      const result = restoreOrdinates(
        changeVertices(geometry, { part, path }, () => vertices),
        [geometry]
      )
      assertValid(result)
      return result
    }
  }
  throw new UserError('editing.refused.reshapeMisses')
}
