import { zlibSync } from 'fflate'

import type { EngineHost } from '/engine/host/types'
import type { StagedFile } from '/engine/jobs/types'
import { ARRAY_TYPES } from '/engine/raster/dataTypes'
import type { Description, Window } from '/engine/raster/types'
import { UserError } from '/errors/UserError'

import { tiffDirectory, tiffHeader } from './tiffDirectory'
import { tiffTags } from './tiffTags'

/** A raster that is worked out a tile at a time. */
export interface Recipe {
  raster: Description
  /** Called once a tile, which may reach past the raster's edge. NaN is written as nodata. */
  tile: (window: Window) => (band: number) => Promise<Float64Array>
}

const TILE = 256
const DEFLATE = 8
const BAND_BY_BAND = 2
const MAX_FILE_BYTES = 4e9
const MAX_VALUES = 2e10
const MAX_BANDS = 65535

export const writeGeoTiff = async (
  { raster, tile }: Recipe,
  host: Pick<EngineHost, 'createFile' | 'progress'>
): Promise<StagedFile> => {
  const { width, height, bandCount, dataType } = raster
  const tooLarge = new UserError('rasters.error.outputTooLarge')
  if (width * height * bandCount > MAX_VALUES || bandCount > MAX_BANDS)
    throw tooLarge
  const across = Math.ceil(width / TILE)
  const count = across * Math.ceil(height / TILE)
  const offsets = new Uint32Array(count * bandCount)
  const lengths = new Uint32Array(count * bandCount)
  const stored = new ARRAY_TYPES[dataType].Values(TILE * TILE)
  const nodata = raster.nodata ?? NaN
  const file = await host.createFile()
  file.write(tiffHeader(0))
  let end = 8

  for (let index = 0; index < count; index++) {
    const readBand = tile({
      left: (index % across) * TILE,
      top: Math.floor(index / across) * TILE,
      width: TILE,
      height: TILE
    })
    for (let band = 0; band < bandCount; band++) {
      const values = await readBand(band)
      for (let at = 0; at < stored.length; at++) {
        const value = values[at]!
        stored[at] = Number.isNaN(value) ? nodata : value
      }
      const packed = zlibSync(new Uint8Array(stored.buffer), { level: 1 })
      offsets[band * count + index] = end
      lengths[band * count + index] = packed.length
      file.write(packed)
      end += packed.length
      if (end > MAX_FILE_BYTES) throw tooLarge
    }
    host.progress(index / count)
  }

  end += end % 2
  const directory = tiffDirectory(
    [
      ...tiffTags(raster),
      [259, Uint16Array.of(DEFLATE)],
      [284, Uint16Array.of(BAND_BY_BAND)],
      [322, Uint16Array.of(TILE)],
      [323, Uint16Array.of(TILE)],
      [324, offsets],
      [325, lengths]
    ],
    end
  )
  file.write(directory, end)
  file.write(tiffHeader(end), 0)
  return file.stage()
}
