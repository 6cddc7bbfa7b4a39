import { defineTool } from '/app/domain/tools/models/Tool'
import { runFeatureTool } from '/app/domain/tools/services/featureTool'

import { ANY_SHAPES } from './layerParams'

export const centroid = defineTool({
  id: 'centroid',
  group: 'vector',
  name: 'tools.centroid.name',
  summary: 'tools.centroid.summary',
  params: { layer: ANY_SHAPES },
  onDevice: ({ layer }, options) =>
    runFeatureTool('centroid', [layer], {}, options)
})
