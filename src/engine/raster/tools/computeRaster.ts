import { LayerRows } from '/engine/exporting/LayerRows'
import type { Job } from '/engine/jobs/jobList'
import { type Recipe, writeGeoTiff } from '/engine/raster/geotiff/writeGeoTiff'
import { openRaster } from '/engine/raster/openRaster'
import { InputLayer } from '/engine/tools/InputLayer'

import { normalizedDifference, reclassify } from './cellTools'
import { clip, copyOf } from './clip'
import { hillshade } from './hillshade'

export const computeRaster: Job<'computeRaster'> = async (
  [maskFile],
  { operation, ...ref },
  host
) => {
  const open = await openRaster(ref, host)
  const recipeOf = async (): Promise<Recipe> => {
    switch (operation.tool) {
      case 'copy':
        return copyOf(open)
      case 'clip': {
        const { db } = await maskFile!.openDatabase()
        const rows = new LayerRows(host.sqlite, db, operation.mask, () => {})
        return clip(open, new InputLayer(operation.mask, rows))
      }
      case 'reclassify':
        return reclassify(open, operation)
      case 'hillshade':
        return hillshade(open, operation)
      case 'normalizedDifference':
        return normalizedDifference(open, operation)
    }
  }
  return writeGeoTiff(await recipeOf(), host)
}
