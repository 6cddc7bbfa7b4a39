import { defineTool } from '/app/domain/tools/models/Tool'
import { runFeatureTool } from '/app/domain/tools/services/featureTool'

import { ANY_SHAPES, POLYGONS } from './layerParams'

export const intersect = defineTool({
  id: 'intersect',
  group: 'vector',
  name: 'tools.intersect.name',
  summary: 'tools.intersect.summary',
  params: {
    layer: ANY_SHAPES,
    overlay: { ...POLYGONS, label: 'tools.params.overlay' }
  },
  onDevice: ({ layer, overlay }, options) =>
    runFeatureTool('intersect', [layer, overlay], {}, options)
})
