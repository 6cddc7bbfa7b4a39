import type { Transform } from '/geo/crs/transform'
import type { VertexRef } from '/geo/edits/parts'
import {
  distanceOffScreen,
  type Pixel,
  type ScreenView
} from '/geo/geometry/screenView'
import { distanceBetween, interpolate } from '/geo/geometry/segments'
import type { Position } from '/geo/types'

import type { ScreenPart, ScreenPath } from './shapeOnScreen'

export interface Handle {
  /** A midpoint's `ref` is the vertex at which its edge starts. `shape` is the middle of the whole. */
  role: 'vertex' | 'midpoint' | 'shape'
  ref: VertexRef
  isSelected: boolean
  stored: Position
  lonLat: Position
  pixel: Pixel
  /** The far ends of the edges that follow it when it is dragged. */
  tethers: Pixel[]
}

/** More than half a touch target, so that the middle of every handle can be reached. */
const SPACING = 24
const MOST_HANDLES = 60
const SHORTEST_DIVIDED_EDGE = 80

interface HandleOptions {
  view: ScreenView
  transform: Transform
  selected: VertexRef | null
  /** `open` leaves out the edge that closes a ring, where the next tap is likely to land. */
  midpoints: 'all' | 'open' | 'none'
}

const pathHandles = (
  { stored, lonLats, pixels, visible }: ScreenPath,
  isRing: boolean,
  place: Omit<VertexRef, 'index'>,
  { view, transform, selected, midpoints }: HandleOptions
): Handle[] => {
  const count = isRing ? pixels.length - 1 : pixels.length
  const chosen =
    selected?.part === place.part && selected.path === place.path
      ? selected.index
      : -1
  const divided =
    midpoints === 'none' ? 0 : isRing && midpoints === 'all' ? count : count - 1
  const handles: Handle[] = []
  let [x, y] = [Infinity, Infinity]

  // An edge long enough for a midpoint ends at a vertex that is drawn, but may start at one that is not.
  const indexes = new Set<number>()
  for (const index of visible) indexes.add(index - 1).add(index)

  for (const index of indexes.add(chosen)) {
    if (index < 0 || index >= count) continue
    const pixel = pixels[index] as Pixel
    const next = pixels[index + 1]
    const isApart = Math.abs(pixel[0] - x) + Math.abs(pixel[1] - y) >= SPACING
    if (index === chosen || (isApart && distanceOffScreen(view, pixel) === 0)) {
      const previous = pixels[index === 0 && isRing ? count - 1 : index - 1]
      handles.push({
        role: 'vertex',
        ref: { ...place, index },
        isSelected: index === chosen,
        stored: stored[index] as Position,
        lonLat: lonLats[index] as Position,
        pixel,
        tethers: [previous, next].filter(end => end !== undefined)
      })
      ;[x, y] = pixel
    }

    if (!next || index >= divided) continue
    if (
      Math.abs(next[0] - pixel[0]) + Math.abs(next[1] - pixel[1]) <
      SHORTEST_DIVIDED_EDGE
    )
      continue
    if (distanceOffScreen(view, interpolate(pixel, next, 0.5)) > 0) continue
    const middle = interpolate(
      stored[index] as Position,
      stored[index + 1] as Position,
      0.5
    )
    const lonLat = transform.toWgs84(middle)
    handles.push({
      role: 'midpoint',
      ref: { ...place, index },
      isSelected: false,
      stored: middle,
      lonLat,
      pixel: view.toScreen(lonLat),
      tethers: [pixel, next]
    })
  }
  return handles
}

/** The handles in view that a finger can tell apart, the most important first. */
export const layOutHandles = (
  parts: ScreenPart[],
  options: HandleOptions
): Handle[] => {
  const centre = [options.view.width / 2, options.view.height / 2]
  const rank = ({ isSelected, role, pixel }: Handle): number =>
    isSelected
      ? -1
      : distanceBetween(pixel, centre) + (role === 'midpoint' ? 200 : 0)

  const candidates = parts
    .flatMap(({ kind, paths }, part) =>
      paths.flatMap((path, index) =>
        pathHandles(path, kind === 'polygon', { part, path: index }, options)
      )
    )
    .sort((a, b) => rank(a) - rank(b))

  const handles: Handle[] = []
  for (const candidate of candidates) {
    if (handles.length === MOST_HANDLES) break
    if (
      handles.every(
        ({ pixel }) => distanceBetween(pixel, candidate.pixel) >= SPACING
      )
    )
      handles.push(candidate)
  }
  return handles
}
