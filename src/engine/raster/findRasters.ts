import type { FoundRaster, RasterStore } from '/engine/jobs/types/rasters'
import { UserError } from '/errors/UserError'
import { localizeCrs } from '/geo/crs/resolve'
import { rasterExtent } from '/geo/raster/placement'
import { rasterSchema } from '/geo/raster/Raster'

import { measureBands, pixelsOf } from './measureBands'
import { FORMATS } from './openRaster'
import type { Files } from './types'

const MAX_PARTS = 100

export const findRasters = async (
  store: RasterStore,
  files: Files,
  known: string[] | undefined
): Promise<FoundRaster[]> => {
  const format = await FORMATS[store.format]()
  const parts = await format.listParts(store, files, known)
  if (parts.length === 0) throw new UserError('rasters.error.noRaster')
  if (parts.length > MAX_PARTS)
    throw new UserError('rasters.error.tooManyParts', { limit: MAX_PARTS })

  const found: FoundRaster[] = []
  for (const part of parts) {
    const { levels, describe } = await format.open(store, files, part)
    const described = await describe()
    const roughly = rasterExtent(described)
    if (!roughly)
      throw new UserError('importing.outsideCrs', { name: described.crs.name })
    const raster = {
      ...described,
      crs: await localizeCrs(described.crs, roughly),
      format: store.format,
      part,
      madeOverviews: 0
    }
    // A server's variables are only offered at first, and the chosen one is measured.
    const stats = store.isRemote
      ? [{ min: 0, max: 1, low: 0, high: 1 }]
      : await measureBands({ raster, levels, isRemote: false })
    found.push({
      raster: rasterSchema.parse({ ...raster, stats }),
      extent: rasterExtent(raster) ?? roughly,
      coarsestPixels: pixelsOf(raster, levels.at(-1)!)
    })
  }
  return found
}
