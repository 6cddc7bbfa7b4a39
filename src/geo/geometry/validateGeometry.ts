import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js'
import Validation from 'jsts/org/locationtech/jts/operation/valid/TopologyValidationError.js'

import { type Message, UserError } from '/errors/UserError'
import { atOnce, type Steps } from '/geo/steps'
import type { Geometry, Position } from '/geo/types'

import { toJsts } from './jsts'
import { isSamePlace, partsOf, type ShapeKind, withoutRepeats } from './paths'
import { findContacts } from './ringContacts'
import { isWellNested } from './ringNesting'
import { indexRuns } from './ringRuns'

/** Why a geometry cannot be saved, and where, in the geometry's own CRS. */
export class GeometryProblem extends UserError {
  constructor(
    key: Message['key'],
    readonly at: Position | null = null
  ) {
    super(key)
  }
}

export const FEWEST_VERTICES: Record<ShapeKind, number> = {
  point: 1,
  line: 2,
  polygon: 3
}

const TOPOLOGY_MESSAGES: Record<number, Message['key']> = {
  [Validation.HOLE_OUTSIDE_SHELL]: 'editing.invalid.holeOutside',
  [Validation.NESTED_HOLES]: 'editing.invalid.nestedHoles',
  [Validation.DISCONNECTED_INTERIOR]: 'editing.invalid.cutApart',
  [Validation.NESTED_SHELLS]: 'editing.invalid.nestedParts',
  [Validation.DUPLICATE_RINGS]: 'editing.invalid.duplicateRings'
}

const pathProblem = (
  path: Position[],
  kind: ShapeKind
): GeometryProblem | null => {
  const isFinite = (position: Position): boolean =>
    Number.isFinite(position[0]) && Number.isFinite(position[1])
  if (!path.every(isFinite))
    return new GeometryProblem('editing.invalid.notANumber')

  const [first] = path
  if (kind === 'polygon' && first && !isSamePlace(first, path.at(-1)!))
    return new GeometryProblem('editing.invalid.openRing', first)

  const distinct = withoutRepeats(path).length - Number(kind === 'polygon')
  return distinct < FEWEST_VERTICES[kind]
    ? new GeometryProblem(`editing.invalid.tooFew.${kind}`, first)
    : null
}

/** The full check, which builds a graph of all edges and cannot pause. */
export const graphProblem = (
  coordinates: Position[][][]
): GeometryProblem | null => {
  const error = new IsValidOp(
    toJsts({ type: 'MultiPolygon', coordinates })
  ).getValidationError() as Validation | null
  if (!error) return null

  const { x, y } = error.getCoordinate() as { x: number; y: number }
  const key = TOPOLOGY_MESSAGES[error.getErrorType() as number]
  return new GeometryProblem(key ?? 'editing.invalid.selfIntersection', [x, y])
}

/** Nearly every polygon either crosses itself or has rings that never meet, and needs no graph. */
const topologyProblem = function* (
  polygons: Position[][][]
): Steps<GeometryProblem | null> {
  const plain = polygons.map(rings => rings.map(withoutRepeats))
  const index = yield* indexRuns(plain.flat())
  const { crossing, hasTouch } = yield* findContacts(index)
  if (crossing)
    return new GeometryProblem('editing.invalid.selfIntersection', crossing)
  return !hasTouch && (yield* isWellNested(plain, index))
    ? null
    : graphProblem(polygons)
}

/** The first reason why this geometry is invalid, or null. A line may cross itself. */
export const findProblem = function* (
  geometry: Geometry
): Steps<GeometryProblem | null> {
  const parts = partsOf(geometry)
  if (parts.length === 0) return new GeometryProblem('editing.invalid.empty')

  for (const { kind, paths } of parts) {
    for (const path of paths.length > 0 ? paths : [[]]) {
      const problem = pathProblem(path, kind)
      if (problem) return problem
      yield
    }
  }
  const polygons = parts
    .filter(part => part.kind === 'polygon')
    .map(part => part.paths)
  return polygons.length > 0 ? yield* topologyProblem(polygons) : null
}

export const validateGeometry = (geometry: Geometry): GeometryProblem | null =>
  atOnce(findProblem(geometry))

export const assertValid = (geometry: Geometry): void => {
  const problem = validateGeometry(geometry)
  if (problem) throw problem
}
