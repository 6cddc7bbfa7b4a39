import { layerJobFile } from '/app/domain/layers/services'
import { defineTool } from '/app/domain/tools/models/Tool'
import { toolLayerOf } from '/app/domain/tools/services/featureTool'
import { runRasterTool } from '/app/domain/tools/services/rasterTool'

import { POLYGONS } from './layerParams'
import { RASTER } from './rasterParams'

export const rasterClip = defineTool({
  id: 'rasterClip',
  group: 'raster',
  name: 'rasters.tools.clip.name',
  summary: 'rasters.tools.clip.summary',
  params: { raster: RASTER, mask: { ...POLYGONS, label: 'tools.params.mask' } },
  onDevice: async ({ raster, mask }, options) =>
    runRasterTool(
      raster,
      { tool: 'clip', mask: toolLayerOf(mask) },
      { ...options, files: [await layerJobFile(mask)] }
    )
})
