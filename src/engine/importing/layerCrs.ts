import type { SourceCrs } from '/engine/formats/types'
import { type Message, UserError } from '/errors/UserError'
import { isGeographic } from '/geo/crs/transform'
import { WGS84 } from '/geo/crs/wgs84'
import type { Box, Crs } from '/geo/types'

/** What the user must be asked before a layer in this CRS can be placed. */
export const crsProblem = (crs: SourceCrs, source: string): Message | null => {
  if (crs === 'missing' || !('unknown' in crs)) return null
  return crs.unknown === null
    ? { key: 'importing.crsNeeded', values: { source } }
    : { key: 'importing.crsUnknown', values: { source, name: crs.unknown } }
}

/** Maps drawn by hand run past the antimeridian, and rounding puts some poles past 90°. */
const MAX_DEGREES = { x: 540, y: 90.01 }

const furthest = (min: number, max: number): number => (-min > max ? min : max)

export const requireCrs = (crs: SourceCrs, source: string): Crs => {
  const problem = crsProblem(crs, source)
  if (problem) throw new UserError(problem.key, problem.values)
  return crs === 'missing' ? WGS84 : (crs as Crs)
}

export const assertPlausible = (crs: Crs, box: Box): void => {
  const x = furthest(box[0], box[2])
  const y = furthest(box[1], box[3])
  const canBeDegrees =
    Math.abs(x) <= MAX_DEGREES.x && Math.abs(y) <= MAX_DEGREES.y
  if (isGeographic(crs) && !canBeDegrees) {
    throw new UserError('importing.notDegrees', { x, y })
  }
}
