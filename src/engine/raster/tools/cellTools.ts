import type { RasterOperation } from '/engine/jobs/types/rasters'
import type { Recipe } from '/engine/raster/geotiff/writeGeoTiff'
import { readValues, windowPlaces } from '/engine/raster/readValues'
import type { Description, OpenRaster, Window } from '/engine/raster/types'
import { scalingOf } from '/geo/raster/Raster'

export type Operation<Tool> = Extract<RasterOperation, { tool: Tool }>

/** One band of measurements on the same grid. */
export const oneBandLike = ({ raster }: OpenRaster): Description => ({
  ...raster,
  bandCount: 1,
  bandNames: [],
  dataType: 'float32',
  nodata: null,
  scaling: [],
  colorBands: null,
  alphaBand: null,
  palette: null
})

/** With each band's scale and offset applied. */
export const readRealValues = async (
  open: OpenRaster,
  window: Window,
  bands: number[]
): Promise<Float64Array[]> => {
  const places = windowPlaces(window)
  const samples = await readValues(open, open.levels[0]!, places, bands)
  for (const [index, values] of samples.entries()) {
    const { scale, offset } = scalingOf(open.raster, bands[index]!)
    for (let at = 0; at < values.length; at++)
      values[at] = values[at]! * scale + offset
  }
  return samples
}

export const normalizedDifference = (
  open: OpenRaster,
  { bands }: Operation<'normalizedDifference'>
): Recipe => ({
  raster: oneBandLike(open),
  tile: window => async () => {
    const [first, second] = await readRealValues(open, window, bands)
    for (let at = 0; at < first!.length; at++) {
      const sum = first![at]! + second![at]!
      first![at] = sum === 0 ? NaN : (first![at]! - second![at]!) / sum
    }
    return first!
  }
})

export const reclassify = (
  open: OpenRaster,
  { band, ranges }: Operation<'reclassify'>
): Recipe => ({
  raster: oneBandLike(open),
  tile: window => async () => {
    const [cells] = await readRealValues(open, window, [band])
    const classes = new Float64Array(cells!.length).fill(NaN)
    // The first range that holds a cell wins, so it is written last.
    for (const { from, to, value } of [...ranges].reverse()) {
      const [low, high] = [from ?? -Infinity, to ?? Infinity]
      for (let at = 0; at < classes.length; at++)
        if (cells![at]! >= low && cells![at]! < high) classes[at] = value
    }
    return classes
  }
})
