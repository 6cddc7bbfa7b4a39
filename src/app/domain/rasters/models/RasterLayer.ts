import type { Layer } from '/app/domain/layers/models/Layer'
import type { Source } from '/app/domain/sources/models/Source'
import { holdsPixel, pixelFinder } from '/geo/raster/placement'
import type { Raster } from '/geo/raster/Raster'
import type { LonLat } from '/geo/types'
import { t } from '/locales/translate'

export type RasterSource = Source & { raster: Raster }
export type RasterLayer = Layer & { source: RasterSource }

/** A grid of values, as against picture tiles, whose layers are of the same `kind`. */
export const isRasterLayer = (layer: Layer): layer is RasterLayer =>
  layer.source.raster !== undefined

export const isRemoteSource = ({ type }: Source): boolean => type !== 'file'

export const isRemoteRaster = (layer: Layer): layer is RasterLayer =>
  isRasterLayer(layer) && isRemoteSource(layer.source)

/** For people, who count from 1. */
export const bandName = ({ bandNames }: Raster, band: number): string => {
  const name = bandNames[band]
  return t(name ? 'rasters.namedBand' : 'rasters.band', {
    number: band + 1,
    name
  })
}

export const bandNames = (raster: Raster): string[] =>
  Array.from({ length: raster.bandCount }, (_, band) => bandName(raster, band))

/** False where a package came without the layer's file. */
export const isShownRaster = (layer: Layer): layer is RasterLayer =>
  isRasterLayer(layer) && layer.visible && layer.source.status !== 'error'

/** The rasters on the map that cover a place, topmost first. */
export const rastersAt = (layers: Layer[], [lon, lat]: LonLat): RasterLayer[] =>
  layers
    .filter(isShownRaster)
    .filter(({ source: { raster } }) =>
      holdsPixel(raster, pixelFinder(raster)(lon, lat))
    )
    .reverse()
