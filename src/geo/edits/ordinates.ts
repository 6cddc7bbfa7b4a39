import { pathsOf } from '/geo/geometry/paths'
import { mapPositions } from '/geo/geometry/positions'
import { interpolate, nearestOnSegment } from '/geo/geometry/segments'
import type { Geometry, Position } from '/geo/types'

/** `position`, with the Z and M that it lacks taken from `donor`. */
export const fillOrdinates = (position: Position, donor: Position): Position =>
  position.length >= donor.length
    ? position
    : [...position, ...donor.slice(position.length)]

const nearestOnPaths = (paths: Position[][], position: Position): Position => {
  let best = { distance: Infinity, position }
  for (const path of paths) {
    path.forEach((start, index) => {
      const end = path[index + 1] ?? start
      const { distance, share } = nearestOnSegment(position, start, end)
      if (distance < best.distance)
        best = { distance, position: interpolate(start, end, share) }
    })
  }
  return best.position
}

/**
 * Gives Z and M to the positions of `shape` that lack them: exactly those of a source's vertex
 * in the same place, and otherwise those of the nearest place on the sources' edges.
 */
export const restoreOrdinates = (
  shape: Geometry,
  sources: Geometry[]
): Geometry => {
  const paths = sources
    .flatMap(pathsOf)
    .filter(path => path[0]?.[2] !== undefined)
  const dimensions = paths[0]?.[0]?.length
  if (!dimensions) return shape

  const keyOf = (position: Position): string => `${position[0]} ${position[1]}`
  // Reversed, so that the first source wins where several share a vertex.
  const known = new Map(
    paths
      .flat()
      .reverse()
      .map(position => [keyOf(position), position])
  )
  return mapPositions(shape, position =>
    position.length >= dimensions
      ? position
      : fillOrdinates(
          position,
          known.get(keyOf(position)) ?? nearestOnPaths(paths, position)
        )
  )
}
