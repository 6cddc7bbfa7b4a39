import type { Transform } from '/geo/crs/transform'
import { type Part, partsOf, singleShape } from '/geo/geometry/paths'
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
  /** The indexes worth drawing. */
  visible: number[]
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

/** A point apart on screen, and ever fewer farther off it. */
const visibleIndexes = (pixels: Pixel[], view: ScreenView): number[] => {
  if (pixels.length < THIN_FROM) return pixels.map((_, index) => index)
  const kept = [0]
  let last = pixels[0] as Pixel
  for (let index = 1; index < pixels.length - 1; index++) {
    const pixel = pixels[index] as Pixel
    const apart = Math.abs(pixel[0] - last[0]) + Math.abs(pixel[1] - last[1])
    if (apart < 2 || apart < distanceOffScreen(view, pixel) / 20) continue
    kept.push(index)
    last = pixel
  }
  return [...kept, pixels.length - 1]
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
          if (known?.stored === stored && last.view === view) return known
          const lonLats = mapChanged(
            stored,
            toWgs84,
            known?.stored,
            known?.lonLats
          )
          const drawn = last.view === view ? known : undefined
          const pixels = mapChanged(
            lonLats,
            view.toScreen,
            drawn?.lonLats,
            drawn?.pixels
          )
          return {
            stored,
            lonLats,
            pixels,
            visible: visibleIndexes(pixels, view)
          }
        })
      })
    )
    last = { view, parts }
    return parts
  }
}

/** A WGS 84 geometry for the map, light enough to send again after every step. */
export const outlineOf = (parts: ScreenPart[]): Geometry[] =>
  parts.map(({ kind, paths }) =>
    singleShape({
      kind,
      paths: paths.map(path =>
        path.visible.map(index => (path.lonLats[index] as Position).slice(0, 2))
      )
    })
  )
