import { TILE_POINTS } from './mercator'

/** Web Mercator in integers: 4 cm a unit, with room for a shape that runs past the antimeridian. */
export const WORLD = 2 ** 30

export const unitsPerTile = (zoom: number): number => WORLD / 2 ** zoom

export const unitsPerPoint = (zoom: number): number =>
  unitsPerTile(zoom) / TILE_POINTS

/** Onto the one copy of the world that starts at 0. */
export const wrapUnits = (x: number): number => x & (WORLD - 1)
