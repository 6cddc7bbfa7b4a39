import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec'

import type { SketchRole } from '/app/domain/editing/services/displayShape'
import type { Colors } from '/app/theme'
import type { MapLayer } from '/libs/map/types'

const hasRole = (role: SketchRole): ExpressionSpecification => [
  '==',
  ['get', 'role'],
  role
]
const isType = (type: string): ExpressionSpecification => [
  '==',
  ['geometry-type'],
  type
]

const dots = (
  role: SketchRole,
  radius: number,
  fill: string,
  stroke: string,
  width: number
): MapLayer => ({
  id: `sketch-${role}-dots`,
  type: 'circle',
  filter: ['all', hasRole(role), isType('Point')],
  paint: {
    'circle-radius': radius,
    'circle-color': fill,
    'circle-stroke-color': stroke,
    'circle-stroke-width': width,
    'circle-pitch-scale': 'viewport'
  }
})

const stroke = (
  name: string,
  filter: ExpressionSpecification,
  color: string,
  width: number,
  dashes?: number[]
): MapLayer => ({
  id: `sketch-${name}`,
  type: 'line',
  filter: ['all', filter, isType('LineString')],
  layout: { 'line-join': 'round', 'line-cap': 'round' },
  paint: {
    'line-color': color,
    'line-width': width,
    ...(dashes && { 'line-dasharray': dashes })
  }
})

/** Every line has a casing, so that it shows on any layer or imagery. */
export const sketchLayers = ({ primary, paper, text }: Colors): MapLayer[] => [
  {
    id: 'sketch-fill',
    type: 'fill',
    filter: isType('Polygon'),
    paint: { 'fill-color': primary, 'fill-opacity': 0.18 }
  },
  stroke('passive-casing', hasRole('passive'), paper, 4),
  stroke('passive', hasRole('passive'), text, 2, [2, 2]),
  stroke('active-casing', hasRole('active'), paper, 6),
  stroke('active', hasRole('active'), primary, 3),
  dots('passive', 5, text, paper, 2),
  dots('active', 4, primary, paper, 1),
  dots('midpoint', 4.5, primary, paper, 2),
  dots('vertex', 7, paper, primary, 3),
  dots('selected', 9, primary, paper, 3)
]
