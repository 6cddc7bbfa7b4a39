import { transformFor } from '/geo/crs/transform'
import { partsOf } from '/geo/geometry/paths'
import { formatArea, formatLength, type UnitSystem } from '/geo/measure'
import { createMeasurer, type Measures } from '/geo/measure/runningMeasures'
import { atOnce } from '/geo/steps'
import type { Crs, Geometry } from '/geo/types'
import { t } from '/locales/translate'

/** Measuring more vertices than this on the ellipsoid in one go would be felt on a phone. */
const MOST_MEASURED_AT_ONCE = 1000

const countVertices = (geometry: Geometry): number =>
  partsOf(geometry)
    .flatMap(({ kind, paths }) =>
      paths.map(path => path.length - Number(kind === 'polygon'))
    )
    .reduce((sum, count) => sum + count, 0)

/** Such as `1.2 ha · 450 m · 4 vertices`, or a point's coordinates. */
export const describeMeasured = (
  geometry: Geometry,
  { area, length }: Measures = { area: 0, length: 0 },
  crs: Crs,
  units: UnitSystem
): string =>
  geometry.type === 'Point'
    ? transformFor(crs)
        .toWgs84(geometry.coordinates)
        .slice(0, 2)
        .reverse()
        .map(degrees => degrees.toFixed(6))
        .join(', ')
    : [
        area > 0 && formatArea(area, units),
        length > 0 && formatLength(length, units),
        t('editing.vertices', { count: countVertices(geometry) })
      ]
        .filter(Boolean)
        .join(' · ')

/** For lists, where a large shape gets only its number of vertices. */
export const describeShape = (
  geometry: Geometry,
  crs: Crs,
  units: UnitSystem
): string => {
  const measures =
    countVertices(geometry) > MOST_MEASURED_AT_ONCE
      ? undefined
      : atOnce(createMeasurer(transformFor(crs).toWgs84)(geometry))
  return describeMeasured(geometry, measures, crs, units)
}
