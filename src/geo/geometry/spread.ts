import type { Box, LonLat } from '/geo/types'

import { widthOf } from './extent'
import { wrapLongitude } from './longitude'

const GRID = 32

const eastOf = (west: number, lon: number): number => (lon - west + 720) % 360

/** The part of an extent, at most `degrees` wide, that holds the most places. */
export const busiestPart = (
  extent: Box,
  places: LonLat[],
  degrees: number
): Box => {
  let best = { west: 0, offsets: [] as number[] }
  for (const [west] of places) {
    const offsets = places
      .map(([lon]) => eastOf(west, lon))
      .filter(offset => offset <= degrees)
    if (offsets.length > best.offsets.length) best = { west, offsets }
  }
  if (best.offsets.length === 0) return extent
  const middle = best.west + Math.max(...best.offsets) / 2
  return [
    wrapLongitude(middle - degrees / 2),
    extent[1],
    wrapLongitude(middle + degrees / 2),
    extent[3]
  ]
}

/** How many times more neighbours a place has than if all were spread evenly over the extent. */
export const crowding = (extent: Box, places: LonLat[]): number => {
  const [west, south, , north] = extent
  const step = (offset: number, span: number): number =>
    Math.min(GRID - 1, Math.floor((offset / (span || 1)) * GRID))
  const counts = new Map<number, number>()
  let pairs = 0
  for (const [lon, lat] of places) {
    const cell =
      step(eastOf(west, lon), widthOf(extent)) * GRID +
      step(lat - south, north - south)
    const others = counts.get(cell) ?? 0
    pairs += others
    counts.set(cell, others + 1)
  }
  const allPairs = (places.length * (places.length - 1)) / 2
  return pairs && (pairs / allPairs) * GRID ** 2
}
