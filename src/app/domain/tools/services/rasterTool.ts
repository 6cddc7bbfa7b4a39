import type { Layer } from '/app/domain/layers/models/Layer'
import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import {
  type RasterJobOptions,
  runOnRaster
} from '/app/domain/rasters/services/rasterFiles'
import type { ToolOutput } from '/app/domain/tools/models/Tool'
import type { RasterOperation } from '/engine/jobs/types/rasters'
import type { WorkOptions } from '/libs/async/work'

/** The form offers only raster layers for such a parameter. */
export const runRasterTool = async (
  layer: Layer,
  operation: RasterOperation,
  options: RasterJobOptions
): Promise<ToolOutput> => ({
  geoTiff: await runOnRaster(
    'computeRaster',
    layer as RasterLayer,
    { operation },
    options
  )
})

/** Bands count from 1, as in the form. */
export const runIndexTool = (
  layer: Layer,
  [first, second]: [number, number],
  options: WorkOptions
): Promise<ToolOutput> =>
  runRasterTool(
    layer,
    { tool: 'normalizedDifference', bands: [first - 1, second - 1] },
    options
  )
