import type { Layer } from '/app/domain/layers/models/Layer'
import type { Style } from '/app/domain/styling/models/Style'
import { defineTool } from '/app/domain/tools/models/Tool'
import { runFeatureTool } from '/app/domain/tools/services/featureTool'
import { t } from '/locales/translate'

import { ANY_SHAPES } from './layerParams'

/** ColorBrewer's red to blue, with grey for what chance explains. */
const BINS = [
  { value: 3, kind: 'hot', percent: 99, color: '#b2182b' },
  { value: 2, kind: 'hot', percent: 95, color: '#ef8a62' },
  { value: 1, kind: 'hot', percent: 90, color: '#fddbc7' },
  { value: 0, kind: 'neither', percent: 0, color: '#a9adb4' },
  { value: -1, kind: 'cold', percent: 90, color: '#d1e5f0' },
  { value: -2, kind: 'cold', percent: 95, color: '#67a9cf' },
  { value: -3, kind: 'cold', percent: 99, color: '#2166ac' }
] as const

const byConfidence = ({ style, table }: Layer): Style => ({
  ...style,
  renderer: 'categorized',
  field: table?.fields.at(-1)?.id ?? null,
  ownColors: null,
  outlineColor: '#555b65',
  outlineWidth: 0.5,
  fillOpacity: 1,
  categories: BINS.map(({ value, kind, percent, color }) => ({
    value,
    color,
    label: t(`tools.hotspot.${kind}`, { percent }),
    visible: true
  }))
})

export const hotspot = defineTool({
  id: 'hotspot',
  group: 'statistics',
  name: 'tools.hotspot.name',
  summary: 'tools.hotspot.summary',
  params: {
    layer: ANY_SHAPES,
    field: {
      kind: 'field',
      of: 'layer',
      label: 'tools.hotspot.field',
      hint: 'tools.hotspot.fieldHint',
      types: ['number', 'integer']
    },
    distanceM: {
      kind: 'number',
      label: 'tools.params.distance',
      hint: 'tools.hotspot.distanceHint',
      min: 0.01,
      max: 1e6,
      optional: true
    }
  },
  onDevice: ({ layer, field, distanceM }, options) =>
    runFeatureTool(
      'hotspot',
      [layer],
      { fieldId: field.id, distanceM },
      options
    ),
  present: layer => ({ style: byConfidence(layer) })
})
