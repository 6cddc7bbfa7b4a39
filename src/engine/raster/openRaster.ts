import type { RasterRef } from '/engine/jobs/types/rasters'
import { overviewKey } from '/geo/raster/files'
import type { Raster } from '/geo/raster/Raster'

import { geoTiff, openTiff } from './geotiff'
import { rangeReader } from './rangeReader'
import type { Files, OpenRaster, RasterFormat } from './types'

export const FORMATS: Record<Raster['format'], () => Promise<RasterFormat>> = {
  GeoTIFF: async () => geoTiff,
  GeoPackage: async () => (await import('./geopackage')).geoPackageTiles,
  Zarr: async () => (await import('./zarr')).zarrFormat
}

/** With the overviews that the app has made for it. */
export const openRaster = async (
  { store, raster }: RasterRef,
  files: Files
): Promise<OpenRaster> => {
  const format = await FORMATS[store.format]()
  const { levels } = await format.open(store, files, raster.part)
  for (let index = 0; index < raster.madeOverviews; index++) {
    const key = overviewKey(raster.part, index)
    const read = await rangeReader(files, key, false)
    levels.push(...(await openTiff(read, `${store.id}/${key}`, raster)).levels)
  }
  return { raster, levels, isRemote: store.isRemote }
}
