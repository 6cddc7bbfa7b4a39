import Flatbush from 'flatbush'

import { isSamePlace, type Part, withoutRepeats } from '/geo/geometry/paths'
import {
  nearestOnSegment,
  roundingTolerance,
  segmentBox
} from '/geo/geometry/segments'
import type { Position } from '/geo/types'

/**
 * Gives each edge the vertices that lie on it. A split leaves one on the neighbour's edge only to
 * within rounding, and a union would keep the hairline between the two as a spike or a hole.
 */
export const shareVertices = (parts: Part[]): Part[] => {
  const vertices = parts.flatMap(part => part.paths.flat())
  const index = new Flatbush(vertices.length)
  for (const [x, y] of vertices) index.add(x!, y!)
  index.finish()

  const lyingOn = (start: Position, end: Position): Position[] => {
    const reach = Math.max(roundingTolerance(start), roundingTolerance(end))
    const [minX, minY, maxX, maxY] = segmentBox(start, end)
    return index
      .search(minX - reach, minY - reach, maxX + reach, maxY + reach)
      .map(at => vertices[at]!)
      .filter(
        vertex => !isSamePlace(vertex, start) && !isSamePlace(vertex, end)
      )
      .map(vertex => ({ vertex, ...nearestOnSegment(vertex, start, end) }))
      .filter(
        ({ share, distance }) => distance <= reach && share > 0 && share < 1
      )
      .sort((a, b) => a.share - b.share)
      .map(({ vertex }) => vertex)
  }

  return parts.map(part => ({
    ...part,
    paths: part.paths.map(path =>
      withoutRepeats(
        path.flatMap((end, at) =>
          at === 0 ? [end] : [...lyingOn(path[at - 1]!, end), end]
        )
      )
    )
  }))
}
