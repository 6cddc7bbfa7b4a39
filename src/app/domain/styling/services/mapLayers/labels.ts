import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec'

import type { MapLayer } from '/libs/map/types'

import {
  type DrawingPlan,
  type Expression,
  hasRole,
  isShape
} from './drawingPlan'

export const labelLayer = (
  { base, layer, style, rules }: DrawingPlan,
  family: 'point' | 'line' | 'polygon'
): MapLayer => {
  const markerRadius =
    (Math.max(...rules.map(rule => rule.scale)) * style.size) / 2
  const placements: Record<
    typeof family,
    [Expression, SymbolLayerSpecification['layout']]
  > = {
    point: [
      isShape('point'),
      {
        'text-anchor': 'top',
        'text-offset': [
          0,
          ((style.marker === 'pin' ? 0 : markerRadius) + 2) / style.labelSize
        ]
      }
    ],
    line: [
      isShape('line'),
      { 'symbol-placement': 'line', 'text-max-angle': 40 }
    ],
    polygon: [hasRole('anchor'), {}]
  }
  const [takes, placement] = placements[family]

  return {
    ...base(
      `${family}-label`,
      ['all', takes, ['has', 'label']],
      style.labelZoomRange
    ),
    type: 'symbol',
    metadata: { isLabel: true },
    layout: {
      'text-field': ['get', 'label'],
      'text-font': ['Inter-Regular'],
      'text-size': style.labelSize,
      'text-max-width': 9,
      ...placement
    },
    paint: {
      'text-color': style.labelColor,
      'text-halo-color': style.labelHaloColor,
      'text-halo-width': Math.min(style.labelHalo, style.labelSize / 5),
      'text-opacity': layer.opacity
    }
  }
}
