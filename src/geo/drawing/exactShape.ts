import { type Part, partsOf } from '/geo/geometry/paths'
import type { Geometry, LonLat, Position } from '/geo/types'

import type { DrawnProperties } from './drawnFeature'
import { rangeAlong } from './flatPaths'
import { interiorPoint } from './interiorPoint'
import { mercatorX, mercatorY } from './mercator'
import { WORLD } from './worldUnits'

/** Where one part of a feature is, and the longer side of its box in world units. */
export interface PartPlace {
  kind: Part['kind']
  centre: LonLat
  size: number
}

/** A feature made ready for the map once, and drawn from there at every zoom. */
export interface ExactShape {
  id: number
  /** WGS 84, with x and y alone. */
  geometry: Geometry
  properties: DrawnProperties
  vertexCount: number
  /** The largest first. */
  parts: [PartPlace, ...PartPlace[]]
  /** Inside the largest part, where that is a polygon with a label. */
  anchor: LonLat | null
}

/** `flat()` is slow on a long path. */
export const flatten = (path: Position[]): number[] => {
  const flat: number[] = []
  for (const position of path) flat.push(position[0]!, position[1]!)
  return flat
}

const placeOf = ({ kind, paths }: Part): PartPlace => {
  const outline = flatten(paths[0] ?? [])
  const [west, east] = rangeAlong(outline, 0)
  const [south, north] = rangeAlong(outline, 1)
  const side = Math.max(
    mercatorX(east) - mercatorX(west),
    mercatorY(south) - mercatorY(north)
  )
  return {
    kind,
    centre: [(west + east) / 2, (south + north) / 2],
    size: side * WORLD
  }
}

/** Null for a geometry that is empty or has no place on the map. */
export const toExactShape = (
  id: number,
  geometry: Geometry,
  properties: DrawnProperties
): ExactShape | null => {
  const placed = partsOf(geometry)
    .map(part => ({ part, place: placeOf(part) }))
    .filter(({ place }) => place.centre.every(Number.isFinite))
    .sort((a, b) => b.place.size - a.place.size)
  const [main, ...others] = placed
  if (!main) return null

  const isLabelled =
    main.part.kind === 'polygon' && properties.label !== undefined
  return {
    id,
    geometry,
    properties,
    vertexCount: placed
      .flatMap(({ part }) => part.paths)
      .reduce((sum, path) => sum + path.length, 0),
    parts: [main.place, ...others.map(({ place }) => place)],
    anchor: isLabelled ? interiorPoint(main.part.paths.map(flatten)) : null
  }
}
