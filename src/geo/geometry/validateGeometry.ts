import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js'
import Validation from 'jsts/org/locationtech/jts/operation/valid/TopologyValidationError.js'

import { type Message, UserError } from '/errors/UserError'
import type { Geometry, Position } from '/geo/types'

import { toJsts } from './jsts'
import { isSamePlace, type Part, partsOf, type ShapeKind } from './paths'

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
  const isFinite = ([x, y]: Position): boolean =>
    Number.isFinite(x) && Number.isFinite(y)
  if (!path.every(isFinite))
    return new GeometryProblem('editing.invalid.notANumber')

  const [first] = path
  if (kind === 'polygon' && first && !isSamePlace(first, path.at(-1)!))
    return new GeometryProblem('editing.invalid.openRing', first)

  let distinct = kind === 'polygon' ? -1 : 0
  path.forEach((position, index) => {
    if (index === 0 || !isSamePlace(position, path[index - 1]!)) distinct++
  })
  return distinct < FEWEST_VERTICES[kind]
    ? new GeometryProblem(`editing.invalid.tooFew.${kind}`, first)
    : null
}

const topologyProblem = (polygons: Part[]): GeometryProblem | null => {
  const coordinates = polygons.map(polygon => polygon.paths)
  const error = new IsValidOp(
    toJsts({ type: 'MultiPolygon', coordinates })
  ).getValidationError() as Validation | null
  if (!error) return null

  const { x, y } = error.getCoordinate() as { x: number; y: number }
  const key = TOPOLOGY_MESSAGES[error.getErrorType() as number]
  return new GeometryProblem(key ?? 'editing.invalid.selfIntersection', [x, y])
}

/** The first reason why this geometry is invalid, or null. A line may cross itself. */
export const validateGeometry = (
  geometry: Geometry
): GeometryProblem | null => {
  const parts = partsOf(geometry)
  if (parts.length === 0) return new GeometryProblem('editing.invalid.empty')

  for (const { kind, paths } of parts) {
    for (const path of paths.length > 0 ? paths : [[]]) {
      const problem = pathProblem(path, kind)
      if (problem) return problem
    }
  }
  const polygons = parts.filter(part => part.kind === 'polygon')
  return polygons.length > 0 ? topologyProblem(polygons) : null
}

export const assertValid = (geometry: Geometry): void => {
  const problem = validateGeometry(geometry)
  if (problem) throw problem
}
