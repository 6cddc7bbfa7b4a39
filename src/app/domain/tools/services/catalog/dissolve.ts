import { defineTool } from '/app/domain/tools/models/Tool'
import { runFeatureTool } from '/app/domain/tools/services/featureTool'

import { ANY_SHAPES } from './layerParams'

export const dissolve = defineTool({
  id: 'dissolve',
  group: 'vector',
  name: 'tools.dissolve.name',
  summary: 'tools.dissolve.summary',
  params: {
    layer: ANY_SHAPES,
    field: {
      kind: 'field',
      of: 'layer',
      label: 'tools.dissolve.field',
      hint: 'tools.dissolve.fieldHint',
      optional: true
    }
  },
  onDevice: ({ layer, field }, options) =>
    runFeatureTool('dissolve', [layer], { fieldId: field?.id ?? null }, options)
})
