import {
  findProblem,
  type GeometryProblem
} from '/geo/geometry/validateGeometry'
import type { Geometry } from '/geo/types'
import { inSlices } from '/libs/async/slices'

/** A sketch's geometry is never changed in place, so its verdict holds. */
const verdicts = new WeakMap<Geometry, GeometryProblem | null>()

export const problemOf = async (
  geometry: Geometry,
  signal?: AbortSignal
): Promise<GeometryProblem | null> => {
  const known = verdicts.get(geometry)
  if (known !== undefined) return known
  const problem = await inSlices(findProblem(geometry), signal)
  verdicts.set(geometry, problem)
  return problem
}

export const checked = async (geometry: Geometry): Promise<Geometry> => {
  const problem = await problemOf(geometry)
  if (problem) throw problem
  return geometry
}
