import { mergeShapes } from '/geo/edits/mergeShapes'
import { atOnce } from '/geo/steps'
import type { Geometry, Position } from '/geo/types'

export const square = (x: number, y: number, side: number): Position[] => [
  [x, y],
  [x + side, y],
  [x + side, y + side],
  [x, y + side],
  [x, y]
]

export const polygon = (...coordinates: Position[][]): Geometry => ({
  type: 'Polygon',
  coordinates
})

export const line = (...coordinates: Position[]): Geometry => ({
  type: 'LineString',
  coordinates
})

export const merged = (geometries: Geometry[]): Geometry =>
  atOnce(mergeShapes(geometries))
