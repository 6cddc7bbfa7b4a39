import type { Pixel } from '/engine/jobs/types/rasters'
import { holdsPixel, pixelFinder } from '/geo/raster/placement'
import type { LonLat } from '/geo/types'

import { readValues, windowPlaces } from './readValues'
import type { OpenRaster } from './types'

/** From the raster itself, never an overview. Null outside it. */
export const readPixel = async (
  open: OpenRaster,
  [lon, lat]: LonLat,
  bands: number[]
): Promise<Pixel | null> => {
  const place = pixelFinder(open.raster)(lon, lat)
  if (!holdsPixel(open.raster, place)) return null
  const [column, row] = [Math.floor(place[0]), Math.floor(place[1])]
  const places = windowPlaces({ left: column, top: row, width: 1, height: 1 })
  const samples = await readValues(open, open.levels[0]!, places, bands)
  return {
    column,
    row,
    values: samples.map(([value]) => (Number.isNaN(value) ? null : value!))
  }
}
