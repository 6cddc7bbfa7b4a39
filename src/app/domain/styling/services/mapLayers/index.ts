import {
  activeStyle,
  type StyledLayer
} from '/app/domain/styling/services/activeStyle'
import { symbolRules } from '/app/domain/styling/services/symbolRules'
import type { MapLayer } from '/libs/map/types'

import { clusterLayers, heatmapLayer } from './density'
import { byRule, type DrawingPlan } from './drawingPlan'
import { labelLayer } from './labels'
import { dotLayer, lineLayers, markerLayers, polygonLayers } from './shapes'

const SHAPE_LAYERS = {
  polygon: polygonLayers,
  line: lineLayers,
  point: markerLayers
}

/** A layer's style as style-spec layers, bottom first, for both maps. */
export const mapLayersFor = (
  layer: StyledLayer,
  { idPrefix, sourceLayer }: { idPrefix: string; sourceLayer?: string }
): MapLayer[] => {
  const style = activeStyle(layer)
  const rules = symbolRules(style)
  const shown = byRule(rules, rule => rule.visible)
  const [minZoom, maxZoom] = style.zoomRange
  const plan: DrawingPlan = {
    layer,
    style,
    rules,
    base: (name, takes, [from, to] = style.zoomRange) => ({
      id: `${idPrefix}-${name}`,
      ...(sourceLayer && { 'source-layer': sourceLayer }),
      minzoom: Math.max(from, minZoom),
      maxzoom: Math.min(to, maxZoom),
      filter: shown === true ? takes : ['all', takes, shown]
    })
  }
  if (style.renderer === 'heatmap') return [heatmapLayer(plan)]

  const { geometryFamily } = layer.table
  const families = (['polygon', 'line', 'point'] as const).filter(family =>
    [family, 'mixed'].includes(geometryFamily)
  )
  return [
    dotLayer(plan),
    ...families.flatMap(family => SHAPE_LAYERS[family](plan)),
    ...(style.renderer === 'cluster' ? clusterLayers(plan) : []),
    ...(style.labelField
      ? families.map(family => labelLayer(plan, family))
      : [])
  ].filter(({ minzoom = 0, maxzoom = Infinity }) => minzoom < maxzoom)
}
