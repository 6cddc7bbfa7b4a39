import { isSamePlace, pathsOf } from '/geo/geometry/paths'
import {
  distanceBetween,
  interpolate,
  mayTouchBox,
  nearestOnSegment
} from '/geo/geometry/segments'
import type { Box, Geometry, Position } from '/geo/types'

/** A stored edge, and where its ends are on screen. A point is an edge with both ends alike. */
export interface SnapEdge<Origin> {
  origin: Origin
  start: Position
  end: Position
  startOnScreen: Position
  endOnScreen: Position
}

export interface Snap<Origin> {
  to: 'vertex' | 'edge'
  origin: Origin
  /** In the origin's CRS: a stored vertex exactly, or a place on a stored edge. */
  position: Position
}

/** The edges of a stored geometry that may pass through `box`, which is in the same CRS. */
export const edgesInBox = <Origin>(
  geometry: Geometry,
  box: Box,
  origin: Origin,
  toScreen: (position: Position) => Position
): SnapEdge<Origin>[] => {
  const edges: SnapEdge<Origin>[] = []
  for (const path of pathsOf(geometry)) {
    let previous: SnapEdge<Origin> | undefined
    for (
      let index = Math.min(1, path.length - 1);
      index >= 0 && index < path.length;
      index++
    ) {
      const end = path[index]!
      const start = path[index - 1] ?? end
      if (!mayTouchBox(start, end, box)) continue
      const startOnScreen =
        previous?.end === start ? previous.endOnScreen : toScreen(start)
      previous = {
        origin,
        start,
        end,
        startOnScreen,
        endOnScreen: toScreen(end)
      }
      edges.push(previous)
    }
  }
  return edges
}

export const touchesPlace = <Origin>(
  edge: SnapEdge<Origin>,
  place: Position
): boolean => isSamePlace(edge.start, place) || isSamePlace(edge.end, place)

/** The nearest vertex within `radius` screen points, or failing that the nearest edge. */
export const findSnap = <Origin>(
  edges: SnapEdge<Origin>[],
  point: Position,
  radius: number
): Snap<Origin> | null => {
  const box = [
    point[0]! - radius,
    point[1]! - radius,
    point[0]! + radius,
    point[1]! + radius
  ]
  const best: Record<
    'vertex' | 'edge',
    { distance: number; snap: Snap<Origin> | null }
  > = {
    vertex: { distance: radius, snap: null },
    edge: { distance: radius, snap: null }
  }
  const offer = (
    to: 'vertex' | 'edge',
    edge: SnapEdge<Origin>,
    share: number,
    distance: number
  ): void => {
    if (distance >= best[to].distance) return
    const position = interpolate(edge.start, edge.end, share)
    best[to] = { distance, snap: { to, origin: edge.origin, position } }
  }

  for (const edge of edges) {
    if (!mayTouchBox(edge.startOnScreen, edge.endOnScreen, box)) continue
    offer('vertex', edge, 0, distanceBetween(point, edge.startOnScreen))
    offer('vertex', edge, 1, distanceBetween(point, edge.endOnScreen))
    const { share, distance } = nearestOnSegment(
      point,
      edge.startOnScreen,
      edge.endOnScreen
    )
    offer('edge', edge, share, distance)
  }
  return best.vertex.snap ?? best.edge.snap
}
