import { areaHolds } from '/geo/crs/table'
import { isGeographic, transformFor } from '/geo/crs/transform'
import { widthOf } from '/geo/geometry/extent'
import { wrapLongitude } from '/geo/geometry/longitude'
import type { Box, Crs, Position } from '/geo/types'

/** Servers' extents are often stale. */
const SLACK_DEGREES = 0.5

export const swapAxes = ([first, second, ...rest]: Position): Position => [
  second!,
  first!,
  ...rest
]

/** PROJ writes axes into WKT 1 only when easting comes first. Polar and south-facing grids have other axes. */
const isNorthFirstByAuthority = (crs: Crs): boolean =>
  isGeographic(crs) ||
  !(crs.wkt.includes('AXIS[') || /\+axis=|\+lat_0=-?90 /.test(crs.proj))

/** A URN or an OGC address promises EPSG's order, and the older spellings mean x first. */
const isNorthFirstByName = (srsName: string, crs: Crs): boolean =>
  /^(urn:.*|.*\/def\/crs\/)EPSG/i.test(srsName) && isNorthFirstByAuthority(crs)

const liesIn = (bounds: Box, crs: Crs, position: Position): boolean => {
  const [west, south, east, north] = bounds
  const [lon = NaN, lat = NaN] = transformFor(crs).toWgs84(position)
  const isWorldWide = widthOf(bounds) + 2 * SLACK_DEGREES >= 360
  const area: Box = [
    isWorldWide ? -180 : wrapLongitude(west - SLACK_DEGREES),
    south - SLACK_DEGREES,
    isWorldWide ? 180 : wrapLongitude(east + SLACK_DEGREES),
    north + SLACK_DEGREES
  ]
  return areaHolds(area, lon, lat)
}

/**
 * Follows the name of the CRS that was asked for, unless that puts `samples` outside the extent that
 * the server declares and the other order puts them all inside.
 */
export const isNorthFirst = (
  { srsName, bounds }: { srsName: string; bounds: Box | null },
  crs: Crs,
  samples: Position[]
): boolean => {
  const promised = isNorthFirstByName(srsName, crs)
  if (!bounds) return promised
  const fits = (swapped: boolean): boolean =>
    samples.every(sample =>
      liesIn(bounds, crs, swapped ? swapAxes(sample) : sample)
    )
  return !fits(promised) && fits(!promised) ? !promised : promised
}
