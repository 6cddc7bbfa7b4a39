import {
  bandName,
  type RasterLayer
} from '/app/domain/rasters/models/RasterLayer'
import { type Raster, realValue, scalingOf } from '/geo/raster/Raster'
import type { LonLat } from '/geo/types'
import { t } from '/locales/translate'

import { runOnRaster } from './rasterFiles'
import { rasterStyleOf, shownBands } from './rasterStyle'

export interface PixelValues {
  column: number
  row: number
  values: { label: string; value: string }[]
}

/** Of a raster with more, only the bands on the map are read. */
const MOST_BANDS = 16
const FLOAT32_DIGITS = 7
const SCALED_DIGITS = 12

const valueText = (
  raster: Raster,
  band: number,
  stored: number | null
): string => {
  if (stored === null) return t('rasters.nodata')
  const scaling = scalingOf(raster, band)
  const digits = raster.dataType === 'float32' ? FLOAT32_DIGITS : SCALED_DIGITS
  const value = Number(realValue(scaling, stored).toPrecision(digits))
  return `${value} ${scaling.unit}`.trim()
}

/** Null outside the raster. */
export const readPixelValues = async (
  layer: RasterLayer,
  lonLat: LonLat
): Promise<PixelValues | null> => {
  const { raster } = layer.source
  const bands =
    raster.bandCount <= MOST_BANDS
      ? [...Array(raster.bandCount).keys()]
      : [...new Set(shownBands(rasterStyleOf(layer)))]
  const pixel = await runOnRaster('readPixel', layer, { lonLat, bands })
  return (
    pixel && {
      ...pixel,
      values: bands.map((band, index) => ({
        label: bandName(raster, band),
        value: valueText(raster, band, pixel.values[index] ?? null)
      }))
    }
  )
}
