const NEAREST_M = 3
/** A poor fix must not announce an arrival that is still a street away. */
const FARTHEST_M = 15

/** As near as the receiver can tell. */
export const hasArrived = (distanceM: number, accuracyM: number): boolean =>
  distanceM <= Math.min(Math.max(accuracyM, NEAREST_M), FARTHEST_M)

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const

export const compassPoint = (
  bearing: number
): (typeof COMPASS_POINTS)[number] =>
  COMPASS_POINTS[Math.round(bearing / 45) % 8] ?? 'n'
