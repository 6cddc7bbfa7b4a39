import type { Sketch } from '/app/domain/editing/models/Sketch'
import { transformFor } from '/geo/crs/transform'
import { partsOf } from '/geo/geometry/paths'
import { mapPositions } from '/geo/geometry/positions'
import { areaOf, formatArea, formatLength, lengthOf, type UnitSystem } from '/geo/measure'
import type { Crs, Geometry } from '/geo/types'
import { t } from '/locales/translate'

import { activeShape } from './vertexSteps'

/** Measuring more vertices than this on the ellipsoid after each step would be felt on a phone. */
const MOST_MEASURED = 1000

const countVertices = (geometry: Geometry): number =>
  partsOf(geometry)
    .flatMap(({ kind, paths }) => paths.map(path => path.length - Number(kind === 'polygon')))
    .reduce((sum, count) => sum + count, 0)

/** Such as `1.2 ha · 450 m · 4 vertices`, or a point's coordinates. */
export const describeShape = (geometry: Geometry, crs: Crs, units: UnitSystem): string => {
  const count = countVertices(geometry)
  const vertices = t('editing.vertices', { count })
  if (count > MOST_MEASURED) return vertices

  const shape = mapPositions(geometry, transformFor(crs).toWgs84)
  if (shape.type === 'Point') return shape.coordinates.slice(0, 2).reverse().map(degrees => degrees.toFixed(6)).join(', ')
  const [area, length] = [areaOf(shape), lengthOf(shape)]
  return [area > 0 && formatArea(area, units), length > 0 && formatLength(length, units), vertices]
    .filter(Boolean)
    .join(' · ')
}

/** What the sketch measures, or before it has a vertex what to do. */
export const describeSketch = (sketch: Pick<Sketch, 'trace' | 'geometry'>, crs: Crs, units: UnitSystem): string => {
  const shape = activeShape(sketch)
  return shape ? describeShape(shape, crs, units) : t(`editing.hints.${sketch.trace?.purpose ?? 'shape'}`)
}
