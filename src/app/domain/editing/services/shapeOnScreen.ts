import type { Transform } from '/geo/crs/transform'
import { singleShape } from '/geo/edits/parts'
import { type Part, partsOf } from '/geo/geometry/paths'
import {
  distanceOffScreen,
  type Pixel,
  type ScreenView
} from '/geo/geometry/screenView'
import type { Geometry, Position } from '/geo/types'

/** One path three times over: as stored, in WGS 84 and on screen. */
export interface ScreenPath {
  stored: Position[]
  lonLats: Position[]
  pixels: Pixel[]
}

export interface ScreenPart {
  kind: Part['kind']
  paths: ScreenPath[]
}

/** Paths with fewer positions are drawn whole. */
const THIN_FROM = 500

/** `items.map(convert)`, reusing the results for the start and end that `before` shares with it. */
const mapChanged = <Result>(
  items: Position[],
  convert: (item: Position) => Result,
  before: Position[] = [],
  results: Result[] = []
): Result[] => {
  const most = Math.min(items.length, before.length)
  let head = 0
  while (head < most && items[head] === before[head]) head++
  let tail = 0
  while (
    head + tail < most &&
    items[items.length - 1 - tail] === before[before.length - 1 - tail]
  )
    tail++
  return results
    .slice(0, head)
    .concat(
      items.slice(head, items.length - tail).map(convert),
      results.slice(results.length - tail)
    )
}

export type ShapeProjector = (
  geometry: Geometry | null,
  view: ScreenView
) => ScreenPart[]

/** It remembers its last result, so that moving one vertex of 50,000 projects only that one. */
export const createShapeProjector = ({
  toWgs84
}: Transform): ShapeProjector => {
  let last: { view?: ScreenView; parts: ScreenPart[] } = { parts: [] }

  return (geometry, view) => {
    const parts = (geometry ? partsOf(geometry) : []).map(
      ({ kind, paths }, part) => ({
        kind,
        paths: paths.map((stored, path): ScreenPath => {
          const known = last.parts[part]?.paths[path]
          const lonLats = mapChanged(
            stored,
            toWgs84,
            known?.stored,
            known?.lonLats
          )
          const drawn = last.view === view ? known : undefined
          return {
            stored,
            lonLats,
            pixels: mapChanged(
              lonLats,
              view.toScreen,
              drawn?.lonLats,
              drawn?.pixels
            )
          }
        })
      })
    )
    last = { view, parts }
    return parts
  }
}

/** The indexes worth drawing: a point apart on screen, and ever fewer farther off it. */
export const visibleIndexes = (
  { pixels }: ScreenPath,
  view: ScreenView
): number[] => {
  const kept: number[] = []
  let [x, y] = [Infinity, Infinity]
  pixels.forEach((pixel, index) => {
    const apart = Math.abs(pixel[0] - x) + Math.abs(pixel[1] - y)
    const isNeeded =
      pixels.length < THIN_FROM ||
      index === pixels.length - 1 ||
      (apart >= 2 && apart >= distanceOffScreen(view, pixel) / 20)
    if (!isNeeded) return
    kept.push(index)
    x = pixel[0]
    y = pixel[1]
  })
  return kept
}

/** A WGS 84 geometry for the map, light enough to send again after every step. */
export const outlineOf = (parts: ScreenPart[], view: ScreenView): Geometry[] =>
  parts.map(({ kind, paths }) =>
    singleShape({
      kind,
      paths: paths.map(path =>
        visibleIndexes(path, view).map(index =>
          (path.lonLats[index] as Position).slice(0, 2)
        )
      )
    })
  )
