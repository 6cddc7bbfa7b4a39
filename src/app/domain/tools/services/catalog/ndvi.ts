import { defineTool } from '/app/domain/tools/models/Tool'
import { runIndexTool } from '/app/domain/tools/services/rasterTool'

import { BAND, rampOver, RASTER } from './rasterParams'

export const ndvi = defineTool({
  id: 'ndvi',
  group: 'spectral',
  name: 'rasters.tools.ndvi.name',
  summary: 'rasters.tools.ndvi.summary',
  params: {
    raster: RASTER,
    red: { ...BAND, label: 'rasters.style.red' },
    nir: { ...BAND, label: 'rasters.tools.nir' }
  },
  onDevice: ({ raster, red, nir }, options) =>
    runIndexTool(raster, [nir, red], options),
  present: rampOver([-1, 1], { rampName: 'redGreen', rampReversed: false })
})
