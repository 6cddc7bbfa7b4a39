import { defineTool } from '/app/domain/tools/models/Tool'
import { runFeatureTool } from '/app/domain/tools/services/featureTool'

import { ANY_SHAPES, POLYGONS } from './layerParams'

export const clip = defineTool({
  id: 'clip',
  group: 'vector',
  name: 'tools.clip.name',
  summary: 'tools.clip.summary',
  params: {
    layer: ANY_SHAPES,
    mask: { ...POLYGONS, label: 'tools.params.mask' }
  },
  onDevice: ({ layer, mask }, options) =>
    runFeatureTool('clip', [layer, mask], {}, options)
})
