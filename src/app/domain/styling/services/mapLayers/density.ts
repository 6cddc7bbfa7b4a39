import { hsl, rgb } from 'd3-color'

import type { Style } from '/app/domain/styling/models/Style'
import { rampColors } from '/app/domain/styling/services/ramps'
import type { MapLayer } from '/libs/map/types'

import {
  type DrawingPlan,
  type Expression,
  FEATURE_COUNT,
  hasRole,
  zoomForSpacing
} from './drawingPlan'

export const heatColors = (style: Style): string[] => rampColors(style, 5)

export const heatmapLayer = ({ base, layer, style }: DrawingPlan): MapLayer => {
  const colors = heatColors(style)
  const clear = rgb(colors[0] ?? style.color)
    .copy({ opacity: 0 })
    .formatRgb()
  // Farther out than this, points pile up fourfold with each zoom, and would saturate the ramp.
  const apart = zoomForSpacing(
    layer,
    style.heatRadius * 1.4 * Math.sqrt(style.heatCrowding)
  )
  const intensity = style.heatIntensity

  return {
    ...base('heat', ['!', hasRole('anchor')]),
    type: 'heatmap',
    paint: {
      'heatmap-radius': style.heatRadius,
      'heatmap-weight': style.field
        ? [
            'max',
            0,
            [
              '*',
              style.heatScale,
              ['to-number', ['coalesce', ['get', 'weight'], 0]]
            ]
          ]
        : FEATURE_COUNT,
      'heatmap-intensity': [
        'interpolate',
        ['exponential', 4],
        ['zoom'],
        apart - 7,
        intensity / 4 ** 7,
        apart,
        intensity
      ],
      'heatmap-opacity': 0.9 * layer.opacity,
      'heatmap-color': [
        'interpolate',
        ['linear'],
        ['heatmap-density'],
        0,
        clear,
        ...colors.flatMap((color, index) => [
          0.08 + (0.92 * index) / (colors.length - 1),
          color
        ])
      ] as Expression
    }
  }
}

const inkOn = (color: string): string => {
  const { r, g, b } = rgb(color)
  return 0.299 * r + 0.587 * g + 0.114 * b > 140 ? '#000000' : '#ffffff'
}

export const clusterLayers = ({
  base,
  layer: { opacity },
  style
}: DrawingPlan): MapLayer[] => [
  {
    ...base('cluster', hasRole('cluster')),
    type: 'circle',
    paint: {
      'circle-color': style.color,
      'circle-opacity': opacity,
      'circle-radius': [
        'step',
        FEATURE_COUNT,
        13,
        100,
        16,
        1e3,
        20,
        1e4,
        24,
        1e5,
        28
      ],
      'circle-stroke-color': hsl(style.color).brighter(0.6).formatHex(),
      'circle-stroke-width': 4,
      'circle-stroke-opacity': 0.5 * opacity
    }
  },
  {
    ...base('cluster-count', hasRole('cluster')),
    type: 'symbol',
    layout: {
      'text-field': ['to-string', FEATURE_COUNT],
      'text-font': ['Inter-Bold'],
      'text-size': 12,
      'text-allow-overlap': true
    },
    paint: { 'text-color': inkOn(style.color), 'text-opacity': opacity }
  }
]
