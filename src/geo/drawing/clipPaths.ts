import { type Axis, crossingAt, type FlatPath } from './flatPaths'

/** The part of the plane between two values of one axis. */
export interface Band {
  axis: Axis
  min: number
  max: number
}

/** A ring stays one ring, which follows the band's edge; a line falls into its runs inside. */
const clipPath = (
  path: FlatPath,
  isRing: boolean,
  { axis, min, max }: Band
): FlatPath[] => {
  const runs: FlatPath[] = []
  let run: FlatPath = []
  const cross = (from: number, to: number, edge: number): void => {
    const other = crossingAt(path, from, to, axis, edge)
    if (axis === 0) run.push(edge, other)
    else run.push(other, edge)
  }

  for (let from = 0; from < path.length; from += 2) {
    const start = path[from + axis]!
    if (start >= min && start <= max) run.push(path[from]!, path[from + 1]!)

    const to = from + 2 === path.length ? 0 : from + 2
    if (to === 0 && !isRing) break
    const end = path[to + axis]!
    if (start < min && end >= min) cross(from, to, min)
    else if (start > max && end <= max) cross(from, to, max)

    const leavesAt =
      start >= min && end < min ? min : start <= max && end > max ? max : null
    if (leavesAt === null) continue
    cross(from, to, leavesAt)
    if (!isRing) {
      runs.push(run)
      run = []
    }
  }
  return [...runs, run].filter(kept => kept.length >= (isRing ? 6 : 4))
}

/** Clips the lines of a line, or the rings of one polygon with the outer one first. */
export const clipPaths = (
  paths: FlatPath[],
  areRings: boolean,
  band: Band
): FlatPath[] => {
  const clipped = paths.map(path => clipPath(path, areRings, band))
  return areRings && clipped[0]?.length === 0 ? [] : clipped.flat()
}
