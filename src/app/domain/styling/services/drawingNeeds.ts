import {
  activeStyle,
  type StyledLayer
} from '/app/domain/styling/services/activeStyle'
import type { DrawingNeeds } from '/geo/drawing/drawnFeature'
import { deviceLocale } from '/locales/translate'

export const drawingNeeds = (layer: StyledLayer): DrawingNeeds => {
  const {
    renderer,
    field,
    ownColors,
    labelField,
    labelDecimals,
    clusterRadius
  } = activeStyle(layer)
  const classified = renderer === 'categorized' || renderer === 'graduated'
  const read = classified
    ? [field]
    : renderer === 'single'
      ? Object.values(ownColors ?? {})
      : []

  return {
    fieldIds: [...new Set(read.flatMap(id => id ?? []))],
    weightField: renderer === 'heatmap' ? field : null,
    label:
      labelField && renderer !== 'heatmap'
        ? { fieldId: labelField, decimals: labelDecimals, locale: deviceLocale }
        : null,
    asPoints: renderer === 'heatmap',
    clusterRadius: renderer === 'cluster' ? clusterRadius : null
  }
}
