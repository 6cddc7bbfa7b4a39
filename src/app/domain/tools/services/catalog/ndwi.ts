import { defineTool } from '/app/domain/tools/models/Tool'
import { runIndexTool } from '/app/domain/tools/services/rasterTool'

import { BAND, rampOver, RASTER } from './rasterParams'

export const ndwi = defineTool({
  id: 'ndwi',
  group: 'spectral',
  name: 'rasters.tools.ndwi.name',
  summary: 'rasters.tools.ndwi.summary',
  params: {
    raster: RASTER,
    green: { ...BAND, label: 'rasters.style.green' },
    nir: { ...BAND, label: 'rasters.tools.nir' }
  },
  onDevice: ({ raster, green, nir }, options) =>
    runIndexTool(raster, [green, nir], options),
  present: rampOver([-1, 1], { rampName: 'brownTeal', rampReversed: false })
})
