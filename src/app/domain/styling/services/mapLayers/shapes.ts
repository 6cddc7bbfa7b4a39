import type { Style } from '/app/domain/styling/models/Style'
import { MARKER_IMAGE_SIZE } from '/constants/markers'
import { NO_FILL } from '/geo/drawing/drawnFeature'
import type { MapLayer } from '/libs/map/types'

import {
  byRule,
  type DrawingPlan,
  type Expression,
  hasRole,
  isShape,
  ownColor,
  ownNumber,
  symbolColor,
  zoomForSpacing
} from './drawingPlan'

/** In line widths. */
export const DASH_PATTERNS: Record<Style['dash'], number[] | null> = {
  solid: null,
  dashed: [3, 2],
  dotted: [1, 1.5]
}

const WIDEST_LINE = 20

interface Stroke {
  color: string | Expression
  width: number | Expression
  opacity: number | Expression
  /** Farther out it is not seen, so the map need not build it. */
  fromZoom?: number
}

/** The dash is in the id, because Android keeps a paint key that is no longer given. */
const stroke = (
  { base, style: { dash, zoomRange } }: DrawingPlan,
  family: 'line' | 'polygon',
  { color, width, opacity, fromZoom = 0 }: Stroke
): MapLayer => ({
  ...base(`${family}-${dash}`, isShape(family), [fromZoom, zoomRange[1]]),
  type: 'line',
  layout: {
    'line-cap': dash === 'solid' ? 'round' : 'butt',
    'line-join': 'round'
  },
  paint: {
    'line-color': color,
    'line-width': width,
    'line-opacity': opacity,
    ...(DASH_PATTERNS[dash] && { 'line-dasharray': DASH_PATTERNS[dash] })
  }
})

/** Where each polygon's fill comes from its file, and so may be none. */
const ownFillField = ({ style }: DrawingPlan): string | null =>
  (style.renderer === 'single' && style.ownColors?.fill) || null

export const polygonLayers = (plan: DrawingPlan): MapLayer[] => {
  const { base, layer, style } = plan
  // Far out, outlines would cover the fill of small polygons, and with it their class.
  const roomy = zoomForSpacing(layer, 24)
  const fades =
    layer.table.featureCount > 1000 &&
    !ownFillField(plan) &&
    style.fillOpacity >= 0.3 &&
    roomy > 1
  const ownOpacity = ownNumber(plan, 'fillOpacity', style.fillOpacity, 1)

  return [
    {
      ...base('fill', isShape('polygon')),
      type: 'fill',
      paint: {
        'fill-color': symbolColor(plan, 'fill'),
        'fill-opacity': ownOpacity
          ? ['*', ownOpacity, layer.opacity]
          : style.fillOpacity * layer.opacity
      }
    },
    stroke(plan, 'polygon', {
      color: ownColor(plan, 'stroke', style.outlineColor) ?? style.outlineColor,
      width:
        ownNumber(plan, 'width', style.outlineWidth, WIDEST_LINE) ??
        style.outlineWidth,
      fromZoom: fades ? roomy - 1 : 0,
      opacity: fades
        ? [
            'interpolate',
            ['linear'],
            ['zoom'],
            roomy - 1,
            0,
            roomy + 1,
            layer.opacity
          ]
        : layer.opacity
    })
  ]
}

export const lineLayers = (plan: DrawingPlan): MapLayer[] => [
  stroke(plan, 'line', {
    color: symbolColor(plan, 'stroke'),
    width:
      ownNumber(plan, 'width', plan.style.lineWidth, WIDEST_LINE) ??
      byRule(plan.rules, rule => rule.scale * plan.style.lineWidth),
    opacity: plan.layer.opacity
  })
]

export const markerLayers = (plan: DrawingPlan): MapLayer[] => {
  const { base, layer, style, rules } = plan
  const opacity =
    (layer.table.geometryFamily === 'point' ? style.fillOpacity : 1) *
    layer.opacity
  const scaled = (size: number): number | Expression =>
    byRule(rules, rule => rule.scale * size)

  if (style.marker === 'circle') {
    return [
      {
        ...base('circle', isShape('point')),
        type: 'circle',
        paint: {
          'circle-color': symbolColor(plan, 'marker'),
          'circle-radius': scaled(style.size / 2),
          'circle-opacity': opacity,
          'circle-stroke-color': style.outlineColor,
          'circle-stroke-width': style.outlineWidth,
          'circle-stroke-opacity': layer.opacity
        }
      }
    ]
  }
  const iconSize = style.size / MARKER_IMAGE_SIZE
  return [
    {
      ...base('marker', isShape('point')),
      type: 'symbol',
      layout: {
        'icon-image': `marker-${style.marker}`,
        'icon-size': scaled(iconSize),
        'icon-anchor': style.marker === 'pin' ? 'bottom' : 'center',
        'icon-allow-overlap': true,
        'icon-ignore-placement': true
      },
      paint: {
        'icon-color': symbolColor(plan, 'marker'),
        'icon-opacity': opacity,
        'icon-halo-color': style.outlineColor,
        // A wider halo than the image's distance field holds would fill its whole square.
        'icon-halo-width': byRule(rules, rule =>
          Math.min(style.outlineWidth, 2.5 * rule.scale * iconSize)
        )
      }
    }
  ]
}

const DOT_COLOR = {
  polygon: 'fill',
  line: 'stroke',
  point: 'marker',
  mixed: 'fill',
  none: 'fill'
} as const

const byDensity = (lone: number, densest: number): Expression => [
  'interpolate',
  ['linear'],
  ['to-number', ['coalesce', ['get', 'density'], 0.5]],
  0,
  lone,
  1,
  densest
]

/** Features too small or too crowded for their symbol. The denser the place, the stronger the dot. */
export const dotLayer = (plan: DrawingPlan): MapLayer => {
  const { opacity, table } = plan.layer
  const color = symbolColor(plan, DOT_COLOR[table.geometryFamily])
  const fill = ownFillField(plan)
  return {
    ...plan.base('dot', hasRole('dot')),
    type: 'circle',
    paint: {
      'circle-color': fill
        ? [
            'case',
            ['==', ['get', fill], NO_FILL],
            symbolColor(plan, 'stroke'),
            color
          ]
        : color,
      // The map blurs a whole pixel of the edge, so a smaller dot would hardly show.
      'circle-radius': byDensity(1.5, 2.4),
      'circle-opacity': byDensity(0.7 * opacity, opacity)
    }
  }
}
