import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import {
  type RasterStyle,
  type Style,
  styleSchema
} from '/app/domain/styling/models/Style'
import { rampColors } from '/app/domain/styling/services/ramps'
import type { Painting, Stretch } from '/engine/jobs/types/rasters'
import { type Raster, realValue, scalingOf, statsOf } from '/geo/raster/Raster'

const RAMP_STEPS = 256

export const modesFor = (raster: Raster): RasterStyle['mode'][] => [
  ...(raster.palette ? (['palette'] as const) : []),
  ...(raster.bandCount >= 3 ? (['rgb'] as const) : []),
  'ramp'
]

/** The bands of a GeoTIFF are usually colours, and those of a Zarr store times or depths. */
const defaultsFor = (raster: Raster): RasterStyle => {
  const { colorBands, dataType, format } = raster
  const [mode = 'ramp'] = format === 'Zarr' ? [] : modesFor(raster)
  const isPicture = colorBands !== null && dataType === 'uint8'
  return {
    mode,
    rgb: colorBands ?? [0, 1, 2],
    band: 0,
    stretch: isPicture ? 'none' : mode === 'rgb' ? 'percent' : 'minMax',
    range: [0, 1]
  }
}

/** From dark to light. A single band of bytes is usually a photograph or a scan. */
export const styleForRaster = (raster: Raster): Style =>
  styleSchema.parse({
    rampName: raster.dataType === 'uint8' ? 'greys' : 'viridis',
    rampReversed: true,
    raster: defaultsFor(raster)
  })

/** The layer's own, unless it asks for what the raster lacks. */
export const rasterStyleOf = ({
  style: { raster: own },
  source: { raster }
}: RasterLayer): RasterStyle =>
  own &&
  modesFor(raster).includes(own.mode) &&
  shownBands(own).every(band => band < raster.bandCount)
    ? own
    : defaultsFor(raster)

export const shownBands = ({ mode, rgb, band }: RasterStyle): number[] =>
  mode === 'rgb' ? rgb : [mode === 'ramp' ? band : 0]

/** The values at the two ends of the colours, with the band's scale and offset applied. */
export const stretchRange = (
  raster: Raster,
  { stretch, range }: RasterStyle,
  band: number
): [number, number] => {
  if (stretch === 'manual') return range
  const { min, max, low, high } = statsOf(raster, band)
  const stored = {
    none: [0, 255],
    minMax: [min, max],
    percent: low < high ? [low, high] : [min, max]
  }[stretch]
  return stored
    .map(value => realValue(scalingOf(raster, band), value))
    .sort((a, b) => a - b) as [number, number]
}

export const paintingOf = (layer: RasterLayer): Painting => {
  const { raster } = layer.source
  const style = rasterStyleOf(layer)
  const stretchOf = (band: number): Stretch => {
    const { scale, offset } = scalingOf(raster, band)
    return stretchRange(raster, style, band).map(
      value => (value - offset) / scale
    ) as Stretch
  }
  const { mode, rgb, band } = style
  if (mode === 'palette') return { mode }
  if (mode === 'rgb') return { mode, bands: rgb, stretches: rgb.map(stretchOf) }
  const colors = rampColors(layer.style, RAMP_STEPS)
  return { mode, band, colors, stretch: stretchOf(band) }
}
