import type { Feature } from 'geojson'

import type { Box, LonLat } from '/geo/types'

import { clipGeometry } from './clipGeometry'
import { ClusterGrid } from './ClusterGrid'
import type { DrawingNeeds, DrawnProperties } from './drawnFeature'
import type { ExactShape, PartPlace } from './exactShape'
import { DOT_SIZE, UNCLUSTERED_ZOOM } from './limits'
import { latitudeAt, longitudeAt, mercatorX, mercatorY } from './mercator'
import { unitsPerPoint, WORLD, wrapUnits } from './worldUnits'

/** The map would spend longer on the rest of such a shape than it takes to cut it off. */
const CLIPPED_FROM = 2000

export interface ExactView {
  needs: DrawingNeeds
  /** A whole number. */
  zoom: number
  /** WGS 84; null for the whole layer. */
  box: Box | null
}

const point = (
  coordinates: LonLat,
  properties: DrawnProperties,
  id?: number
): Feature => ({
  type: 'Feature',
  id,
  geometry: { type: 'Point', coordinates },
  properties
})

const asPoint = ({ id, parts, properties }: ExactShape): Feature =>
  point(parts[0].centre, properties, id)

const dotParts = ({ parts }: ExactShape, zoom: number): PartPlace[] => {
  const limit = DOT_SIZE * unitsPerPoint(zoom)
  return parts.filter(({ kind, size }) => kind !== 'point' && size < limit)
}

const ownFeatures = (
  shape: ExactShape,
  { zoom, box }: ExactView
): Feature[] => {
  const { id, anchor, properties } = shape
  const geometry =
    box && shape.vertexCount > CLIPPED_FROM
      ? clipGeometry(shape.geometry, box)
      : shape.geometry
  return [
    { type: 'Feature', id, geometry, properties },
    ...dotParts(shape, zoom).map(({ centre }) =>
      point(centre, { ...properties, role: 'dot' }, id)
    ),
    ...(anchor ? [point(anchor, { ...properties, role: 'anchor' }, id)] : [])
  ]
}

const clustered = (shapes: ExactShape[], radius: number): Feature[] => {
  const grid = new ClusterGrid(radius, shapes.length)
  shapes.forEach(({ parts: [{ centre }] }, index) =>
    grid.add(
      wrapUnits(mercatorX(centre[0]) * WORLD),
      mercatorY(centre[1]) * WORLD,
      1,
      1,
      index
    )
  )
  const { x, y, count, member, length } = grid.finish()
  return Array.from({ length }, (_, index) =>
    count[index] === 1
      ? asPoint(shapes[member[index]!]!)
      : point([longitudeAt(x[index]! / WORLD), latitudeAt(y[index]! / WORLD)], {
          role: 'cluster',
          count: count[index]
        })
  )
}

/** What `DrawnProperties` describes, from exact geometry. */
export const exactFeatures = (
  shapes: ExactShape[],
  view: ExactView
): Feature[] => {
  const { needs, zoom } = view
  if (needs.clusterRadius !== null && zoom < UNCLUSTERED_ZOOM) {
    return clustered(shapes, needs.clusterRadius * unitsPerPoint(zoom))
  }
  return needs.asPoints
    ? shapes.map(asPoint)
    : shapes.flatMap(shape => ownFeatures(shape, view))
}

/** Equal for two zooms at which these shapes give the same features. */
export const zoomSignature = (
  shapes: ExactShape[],
  { needs, zoom }: ExactView
): number => {
  if (needs.clusterRadius !== null) return Math.min(zoom, UNCLUSTERED_ZOOM)
  return needs.asPoints
    ? 0
    : shapes.reduce((sum, shape) => sum + dotParts(shape, zoom).length, 0)
}
