import type { Recipe } from './geotiff/writeGeoTiff'
import { gridPlaces, samplePlaces } from './samplePlaces'
import type { OpenRaster } from './types'

const REDUCTION = 4

/** Takes the nearest pixel, so that classes stay classes. A mask becomes one more band. */
export const overviewRecipe = ({ raster, levels }: OpenRaster): Recipe => {
  const level = levels.at(-1)!
  const width = Math.ceil((raster.width * level.scale[0]) / REDUCTION)
  const height = Math.ceil((raster.height * level.scale[1]) / REDUCTION)
  const [across, down] = [raster.width / width, raster.height / height]
  const bandCount = Math.max(raster.bandCount, (raster.alphaBand ?? 0) + 1)

  return {
    raster: { ...raster, width, height, bandCount },
    tile: window => {
      const places = gridPlaces(
        [(window.left + 0.5) * across, (window.top + 0.5) * down],
        [window.width, window.height],
        [across, down]
      )
      return async band =>
        (await samplePlaces(level, raster, places, [band]))[0]!
    }
  }
}
