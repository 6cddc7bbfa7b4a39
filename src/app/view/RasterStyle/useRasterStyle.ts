import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import { roundedRange } from '/app/domain/rasters/services/rasterLegend'
import {
  rasterStyleOf,
  shownBands,
  stretchRange
} from '/app/domain/rasters/services/rasterStyle'
import type { RasterStyle, Style } from '/app/domain/styling/models/Style'
import { changeLayer } from '/app/view/data'

export interface RasterStyleEditor {
  layer: RasterLayer
  style: RasterStyle
  set: (changes: Partial<RasterStyle>) => void
  setRamp: (ramp: Partial<Pick<Style, 'rampName' | 'rampReversed'>>) => void
  /** A manual stretch starts from the one in use. */
  chooseStretch: (stretch: RasterStyle['stretch']) => void
}

export const useRasterStyle = (layer: RasterLayer): RasterStyleEditor => {
  const style = rasterStyleOf(layer)
  const change = (changes: Partial<Style>): void =>
    changeLayer(layer, { style: { ...layer.style, ...changes } })
  const set: RasterStyleEditor['set'] = changes =>
    change({ raster: { ...style, ...changes } })

  return {
    layer,
    style,
    set,
    setRamp: change,
    chooseStretch: stretch =>
      set({
        stretch,
        range: roundedRange(
          stretchRange(layer.source.raster, style, shownBands(style)[0] ?? 0)
        )
      })
  }
}
