import { encode } from 'fast-png'

import type { Job } from '/engine/jobs/jobList'
import type { RasterJobs } from '/engine/jobs/types/rasters'

import { drawRaster } from './drawRaster'
import { findRasters } from './findRasters'
import { writeGeoTiff } from './geotiff/writeGeoTiff'
import { measureBands } from './measureBands'
import { openRaster } from './openRaster'
import { overviewRecipe } from './overviewRecipe'
import { readPixel } from './readPixel'

export const jobs: { [Name in keyof RasterJobs]: Job<Name> } = {
  findRasters: (_, { store, parts }, host) => findRasters(store, host, parts),

  reduceRaster: async (_, ref, host) => {
    const recipe = overviewRecipe(await openRaster(ref, host))
    const { width, height } = recipe.raster
    return { file: await writeGeoTiff(recipe, host), pixels: width * height }
  },

  measureRaster: async (_, ref, host) =>
    measureBands(await openRaster(ref, host)),

  drawRaster: async (_, { frame, painting, isCompressed, ...ref }, host) => {
    const open = await openRaster(ref, host)
    const { pixels, isWhole } = await drawRaster(open, frame, painting)
    const { width, height } = frame
    const file = await host.createFile()
    file.write(
      encode(
        { width, height, data: pixels },
        { zlib: { level: isCompressed ? 3 : 0 } }
      )
    )
    return { file: await file.stage(), isWhole }
  },

  readPixel: async (_, { lonLat, bands, ...ref }, host) =>
    readPixel(await openRaster(ref, host), lonLat, bands),

  computeRaster: async (...job) =>
    (await import('./tools/computeRaster')).computeRaster(...job)
}
