import { gridPlaces, type Places, samplePlaces } from './samplePlaces'
import type { Level, OpenRaster, Window } from './types'

/** Turns nodata, and what `alpha` hides, into NaN. */
export const blankNodata = (
  values: Float64Array,
  nodata: number | null,
  alpha?: Float64Array
): Float64Array => {
  const blank = nodata ?? NaN
  for (let at = 0; at < values.length; at++) {
    const value = values[at]!
    if (value === blank || value - value !== 0 || alpha?.[at] === 0)
      values[at] = NaN
  }
  return values
}

/** Stored values for each band, with NaN wherever there is none. */
export const readValues = async (
  { raster }: OpenRaster,
  level: Level,
  places: Places,
  bands: number[]
): Promise<Float64Array[]> => {
  const { alphaBand, nodata } = raster
  const samples = await samplePlaces(level, raster, places, [
    ...bands,
    ...(alphaBand === null ? [] : [alphaBand])
  ])
  return samples
    .slice(0, bands.length)
    .map(values => blankNodata(values, nodata, samples[bands.length]))
}

export const windowPlaces = ({ left, top, width, height }: Window): Places =>
  gridPlaces([left + 0.5, top + 0.5], [width, height], [1, 1])
