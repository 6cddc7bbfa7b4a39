import { defineTool } from '/app/domain/tools/models/Tool'
import { runRasterTool } from '/app/domain/tools/services/rasterTool'

import { FIRST_BAND, RASTER } from './rasterParams'

export const reclassify = defineTool({
  id: 'reclassify',
  group: 'raster',
  name: 'rasters.tools.reclassify.name',
  summary: 'rasters.tools.reclassify.summary',
  params: {
    raster: RASTER,
    band: FIRST_BAND,
    ranges: { kind: 'ranges', label: 'rasters.tools.reclassify.ranges' }
  },
  onDevice: ({ raster, band, ranges }, options) =>
    runRasterTool(
      raster,
      { tool: 'reclassify', band: band - 1, ranges },
      options
    )
})
