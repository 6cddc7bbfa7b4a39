import { median } from 'simple-statistics'

import type { Observation } from '/app/domain/collecting/models/Observation'
import type { TrackChunk, TrackPoint } from '/app/domain/position/models/Track'
import {
  layerPosition,
  type LayerSpace
} from '/app/domain/position/services/layerPosition'
import { UserError } from '/errors/UserError'
import { distanceAndBearing } from '/geo/measure'
import type { Geometry, Position } from '/geo/types'

export const stepLength = (
  from: TrackPoint | null | undefined,
  to: TrackPoint
): number =>
  !from || to.afterGap
    ? 0
    : distanceAndBearing(from.lonLat, to.lonLat).distanceM

/** In metres, without the gaps. */
export const walkedLength = (points: TrackPoint[]): number =>
  points.reduce(
    (sum, point, index) => sum + stepLength(points[index - 1], point),
    0
  )

/** The stretches between gaps. A lone point between two gaps is no line. */
export const walkedParts = (points: TrackPoint[]): TrackPoint[][] => {
  const parts: TrackPoint[][] = []
  for (const point of points) {
    if (point.afterGap || parts.length === 0) parts.push([])
    parts.at(-1)?.push(point)
  }
  return parts.filter(part => part.length > 1)
}

/** In the layer's CRS. An outline cannot have gaps, so a polygon's are crossed in a straight line. */
export const trackGeometry = (
  { shape, points }: Pick<TrackChunk, 'shape' | 'points'>,
  space: LayerSpace
): Geometry => {
  const place = ({ lonLat, altitudeM }: TrackPoint): Position =>
    layerPosition(space, lonLat, altitudeM)

  if (shape === 'polygon') {
    if (points.length < 3) throw new UserError('collecting.track.tooShort')
    return {
      type: 'Polygon',
      coordinates: [[...points, ...points.slice(0, 1)].map(place)]
    }
  }
  const [first, ...others] = walkedParts(points).map(part => part.map(place))
  if (!first) throw new UserError('collecting.track.tooShort')
  return others.length === 0
    ? { type: 'LineString', coordinates: first }
    : { type: 'MultiLineString', coordinates: [first, ...others] }
}

/** Dated by its first fix, with the accuracy of a typical one. */
export const trackObservation = (points: TrackPoint[]): Observation => ({
  method: 'track',
  capturedAt: new Date(points[0]?.timestamp ?? 0).toISOString(),
  accuracyM: median(points.map(point => point.accuracyM)),
  fixCount: points.length
})
