import { defineTool } from '/app/domain/tools/models/Tool'
import { runRasterTool } from '/app/domain/tools/services/rasterTool'

import { FIRST_BAND, rampOver, RASTER } from './rasterParams'

export const hillshade = defineTool({
  id: 'hillshade',
  group: 'raster',
  name: 'rasters.tools.hillshade.name',
  summary: 'rasters.tools.hillshade.summary',
  params: {
    raster: RASTER,
    band: FIRST_BAND,
    azimuth: {
      kind: 'number',
      label: 'rasters.tools.hillshade.azimuth',
      hint: 'rasters.tools.hillshade.azimuthHint',
      min: 0,
      max: 360,
      initial: 315
    },
    altitude: {
      kind: 'number',
      label: 'rasters.tools.hillshade.altitude',
      min: 0,
      max: 90,
      initial: 45
    },
    zFactor: {
      kind: 'number',
      label: 'rasters.tools.hillshade.zFactor',
      hint: 'rasters.tools.hillshade.zFactorHint',
      min: 0.001,
      max: 1000,
      initial: 1
    }
  },
  onDevice: ({ raster, band, ...light }, options) =>
    runRasterTool(
      raster,
      { tool: 'hillshade', band: band - 1, ...light },
      options
    ),
  present: rampOver([0, 255], { rampName: 'greys', rampReversed: true })
})
