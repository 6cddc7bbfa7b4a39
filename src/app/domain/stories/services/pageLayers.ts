import { pictureLayers } from '/app/domain/drawing/services/pictureLayers'
import {
  activeStyle,
  type StyledLayer
} from '/app/domain/styling/services/activeStyle'
import { drawingNeeds } from '/app/domain/styling/services/drawingNeeds'
import { heatColors } from '/app/domain/styling/services/mapLayers/density'
import {
  inReadingOrder,
  symbolRules
} from '/app/domain/styling/services/symbolRules'
import { MARKER_PATHS } from '/constants/markers'
import { t } from '/locales/translate'
import type {
  FeatureData,
  LegendEntry,
  PageLayer
} from '/viewer/standalone/document'

/** What only the features can tell. */
export interface LegendFacts {
  leftovers?: Parameters<typeof inReadingOrder>[1]
  /** Of a layer that is coloured as its file was. */
  ownColors?: string[]
}

const legendOf = (
  layer: StyledLayer,
  { leftovers, ownColors = [] }: LegendFacts
): PageLayer['legend'] => {
  const style = activeStyle(layer)
  const { geometryFamily: family, fields } = layer.table
  const title = fields.find(({ id }) => id === style.field)?.name
  if (style.renderer === 'heatmap') {
    const label = `${t('styling.low')} – ${t('styling.high')}`
    return {
      title,
      entries: [{ label, colors: heatColors(style), shape: 'area' }]
    }
  }

  const rules = symbolRules(style)
  const entries = inReadingOrder(rules, leftovers)
    .filter(({ visible }) => visible)
    .map(({ label, color, scale }): LegendEntry => ({
      label,
      colors: ownColors.length > 0 ? ownColors : [color],
      shape: family === 'point' || family === 'line' ? family : 'area',
      markerPath:
        style.marker === 'circle' ? undefined : MARKER_PATHS[style.marker],
      size: (family === 'line' ? style.lineWidth : style.size) * scale,
      outlineColor: style.outlineColor
    }))
  return { title: rules.length > 1 ? title : undefined, entries }
}

/** A styled layer as the standalone page takes it. It reads no storage. */
export const pageFeatureLayer = (
  layer: StyledLayer & Pick<PageLayer, 'id' | 'name' | 'visible'>,
  data: Pick<FeatureData, 'part'> &
    Partial<Pick<FeatureData, 'fields' | 'overview'>>,
  facts: LegendFacts = {}
): PageLayer => ({
  id: layer.id,
  name: layer.name,
  visible: layer.visible,
  data: {
    type: 'features',
    fields: layer.table.fields,
    needs: drawingNeeds(layer),
    ...data
  },
  mapLayers: pictureLayers(layer, 'geojson'),
  legend: legendOf(layer, facts)
})
