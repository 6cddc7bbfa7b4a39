import type { LineString, Polygon } from 'geojson'

import type { Box } from '/geo/types'

const STEPS = [0, 0.25, 0.5, 0.75]

/** A box's edge with points along each side, since sides bend when they are reprojected. */
export const boxOutline = ([minX, minY, maxX, maxY]: Box): LineString => {
  const width = maxX - minX
  const height = maxY - minY
  return {
    type: 'LineString',
    coordinates: [
      ...STEPS.map(step => [minX + step * width, minY]),
      ...STEPS.map(step => [maxX, minY + step * height]),
      ...STEPS.map(step => [maxX - step * width, maxY]),
      ...STEPS.map(step => [minX, maxY - step * height])
    ]
  }
}

export const boxPolygon = ([minX, minY, maxX, maxY]: Box): Polygon => ({
  type: 'Polygon',
  coordinates: [
    [
      [minX, minY],
      [minX, maxY],
      [maxX, maxY],
      [maxX, minY],
      [minX, minY]
    ]
  ]
})
