import { defineTool } from '/app/domain/tools/models/Tool'
import { runFeatureTool } from '/app/domain/tools/services/featureTool'

import { ANY_SHAPES } from './layerParams'

export const buffer = defineTool({
  id: 'buffer',
  group: 'vector',
  name: 'tools.buffer.name',
  summary: 'tools.buffer.summary',
  params: {
    layer: ANY_SHAPES,
    distanceM: {
      kind: 'number',
      label: 'tools.params.distance',
      hint: 'tools.buffer.distanceHint',
      min: -1e6,
      max: 1e6,
      initial: 100
    }
  },
  onDevice: ({ layer, distanceM }, options) =>
    runFeatureTool('buffer', [layer], { distanceM }, options),
  // It lies on top of the features that it was made from.
  present: ({ style }) => ({ style: { ...style, fillOpacity: 0.25 } })
})
