import {
  bandName,
  type RasterLayer
} from '/app/domain/rasters/models/RasterLayer'
import { rampColors } from '/app/domain/styling/services/ramps'
import { scalingOf, statsOf } from '/geo/raster/Raster'

import { rasterStyleOf, stretchRange } from './rasterStyle'

export type RasterLegend = { title: string } & (
  | { kind: 'ramp'; colors: string[]; low: string; high: string }
  | { kind: 'classes'; classes: { color: string; label: string }[] }
)

const RAMP_STEPS = 32
const RANGE_DIGITS = 3

/** With as many decimals as tell the two ends well apart. */
export const roundedRange = (range: [number, number]): [number, number] => {
  const span = range[1] - range[0] || Math.abs(range[0]) || 1
  const decimals = RANGE_DIGITS - Math.ceil(Math.log10(Math.abs(span)))
  return range.map(end =>
    Number(end.toFixed(Math.min(20, Math.max(0, decimals))))
  ) as [number, number]
}

/** Null for three bands shown as a picture, which needs no key. */
export const rasterLegend = (layer: RasterLayer): RasterLegend | null => {
  const { raster } = layer.source
  const style = rasterStyleOf(layer)
  if (style.mode === 'rgb') return null
  if (style.mode === 'palette') {
    const classes = (statsOf(raster, 0).values ?? []).map(value => ({
      color: raster.palette?.[value] ?? '#000000',
      label: String(value)
    }))
    return { kind: 'classes', title: layer.name, classes }
  }

  const { band } = style
  const { unit } = scalingOf(raster, band)
  const [low, high] = roundedRange(stretchRange(raster, style, band))
  return {
    kind: 'ramp',
    title: [
      layer.name,
      raster.bandCount > 1 &&
        (raster.bandNames[band] || bandName(raster, band)),
      unit
    ]
      .filter(Boolean)
      .join(' · '),
    colors: rampColors(layer.style, RAMP_STEPS),
    low: String(low),
    high: String(high)
  }
}
