import {
  isRemoteSource,
  type RasterLayer
} from '/app/domain/rasters/models/RasterLayer'
import { DATA_KEY } from '/geo/raster/files'
import type { WorkOptions } from '/libs/async/work'
import { files } from '/libs/files'
import { share } from '/libs/share'

import { layerFolder, runOnRaster, storedPath } from './rasterFiles'

/** Gives `work` the layer as a GeoTIFF: its own file if it is one, or else a copy that lasts as long as the work. */
export const withGeoTiff = async <Result>(
  layer: RasterLayer,
  work: (path: string) => Promise<Result>,
  options?: WorkOptions
): Promise<Result> => {
  const isOwnFile =
    layer.source.raster.format === 'GeoTIFF' && !isRemoteSource(layer.source)
  if (isOwnFile) return work(storedPath(layerFolder(layer), DATA_KEY))
  const operation = { tool: 'copy' } as const
  const { path } = await runOnRaster(
    'computeRaster',
    layer,
    { operation },
    options
  )
  return work(path).finally(() => files.remove(path))
}

export const exportRaster = (
  layer: RasterLayer,
  options: WorkOptions
): Promise<boolean> =>
  withGeoTiff(
    layer,
    path => share.file({ name: `${layer.name}.tif`, path }),
    options
  )
