import type { Entity } from '/engine/formats/dxf/Entity'
import type { Position } from '/geo/types'

export const TURN = Math.PI * 2
export const radians = (degrees: number): number => (degrees * Math.PI) / 180

const STEP = radians(4)
const STEPS_PER_CONTROL_POINT = 8
const MAX_DEGREE = 25

/** Anticlockwise from `start` to `end`; a whole turn where they are the same. */
export const sweepBetween = (start: number, end: number): number => {
  const sweep = (((end - start) % TURN) + TURN) % TURN
  return sweep < 1e-9 ? TURN : sweep
}

/** Along an ellipse whose two half-axes are given as vectors. A negative sweep is clockwise. */
export const ellipsePath = (
  centre: Position,
  major: Position,
  minor: Position,
  start: number,
  sweep: number
): Position[] => {
  const steps = Math.max(1, Math.ceil(Math.abs(sweep) / STEP)) || 1
  return Array.from({ length: steps + 1 }, (_, step) => {
    const angle =
      start +
      (Math.abs(sweep) === TURN && step === steps ? 0 : (sweep * step) / steps)
    return centre.map(
      (middle, axis) =>
        middle +
        (major[axis] ?? 0) * Math.cos(angle) +
        (minor[axis] ?? 0) * Math.sin(angle)
    )
  })
}

export const arcPath = (
  centre: Position,
  radius: number,
  start: number,
  sweep: number
): Position[] => ellipsePath(centre, [radius, 0], [0, radius], start, sweep)

/** The bulge is the tangent of a quarter of the arc's angle. Gives the points between the ends. */
const bulgePath = (from: Position, to: Position, bulge: number): Position[] => {
  const [dx, dy] = [to[0]! - from[0]!, to[1]! - from[1]!]
  if (!(Math.abs(bulge) > 1e-9) || (dx === 0 && dy === 0)) return []
  const offset = (1 / bulge - bulge) / 4
  const centre = [
    from[0]! + dx / 2 - dy * offset,
    from[1]! + dy / 2 + dx * offset,
    from[2]!
  ]
  const [rx, ry] = [from[0]! - centre[0]!, from[1]! - centre[1]!]
  return arcPath(
    centre,
    Math.hypot(rx, ry),
    Math.atan2(ry, rx),
    4 * Math.atan(bulge)
  ).slice(1, -1)
}

/** Each vertex has its point and, under code 42, the bulge of the segment that follows. */
export const polylinePath = (
  vertices: Entity[],
  isClosed: boolean,
  elevation?: number
): Position[] => {
  const points = vertices.map(vertex => {
    const [x, y, z] = vertex.point()
    return [x!, y!, elevation ?? z!]
  })
  if (isClosed && points[0]) points.push(points[0])
  return points.flatMap((point, index) => {
    const next = points[index + 1]
    return next
      ? [point, ...bulgePath(point, next, vertices[index]!.number(42))]
      : [point]
  })
}

/** A NURBS curve, by de Boor's algorithm. Knots that do not fit leave the control points as they are. */
export const splinePath = (
  degree: number,
  points: Position[],
  knots: number[],
  weights: number[]
): Position[] => {
  const isSound = degree >= 1 && degree <= MAX_DEGREE && points.length > degree
  if (!isSound || knots.length !== points.length + degree + 1) return points
  const weighted = points.map((point, index) =>
    [...point, 1].map(value => value * (weights[index] ?? 1))
  )

  const pointAt = (span: number, t: number): Position => {
    const work = weighted.slice(span - degree, span + 1)
    for (let level = 1; level <= degree; level++) {
      for (let index = degree; index >= level; index--) {
        const low = knots[span - degree + index]!
        const share = (t - low) / (knots[span + index - level + 1]! - low)
        work[index] = work[index]!.map(
          (value, axis) => value * share + work[index - 1]![axis]! * (1 - share)
        )
      }
    }
    const point = work[degree]!
    return point.slice(0, 3).map(value => value / point[3]!)
  }

  const path: Position[] = []
  for (let span = degree; span < points.length; span++) {
    const [from, to] = [knots[span]!, knots[span + 1]!]
    if (!(to > from)) continue
    for (
      let step = path.length > 0 ? 1 : 0;
      step <= STEPS_PER_CONTROL_POINT;
      step++
    ) {
      path.push(
        pointAt(span, from + ((to - from) * step) / STEPS_PER_CONTROL_POINT)
      )
    }
  }
  return path
}
