import type { BandStats } from '/geo/raster/Raster'

import { readValues } from './readValues'
import { gridPlaces, type Places } from './samplePlaces'
import type { Level, OpenRaster } from './types'

const MEASURED_BANDS = 32
/** A band of a Zarr store is usually a step in time, and one stretch lets the steps be compared. */
const MEASURED_ZARR_BANDS = 12
const LOCAL = { values: 4e6, bytes: 64e6 }
const REMOTE = { values: 3e5, bytes: 8e6 }
const PATCH = 64
const CUT = 0.02
const MAX_CLASSES = 256

export const pixelsOf = (
  { width, height }: OpenRaster['raster'],
  { scale }: Level
): number => Math.round(width * scale[0] * height * scale[1])

/** An even spread over the level, or patches of it where that would read too much. */
const samplesOf = (
  { raster, isRemote }: OpenRaster,
  level: Level,
  count: number
): Places[] => {
  const { width, height } = raster
  const step = level.scale.map(scale => 1 / scale)
  const pixels = pixelsOf(raster, level)
  const blocks = (isRemote ? REMOTE : LOCAL).bytes / level.blockBytes
  if (pixels / (level.blockWidth * level.blockHeight) <= Math.max(1, blocks)) {
    const thinning = Math.ceil(Math.sqrt(pixels / count))
    const [across, down] = step.map(size => size * thinning) as [number, number]
    return [
      gridPlaces(
        step.map(size => size / 2),
        [Math.ceil(width / across), Math.ceil(height / down)],
        [across, down]
      )
    ]
  }
  const side = Math.max(1, Math.min(8, Math.floor(Math.sqrt(blocks) / 2)))
  return Array.from({ length: side * side }, (_, index) =>
    gridPlaces(
      [
        (((index % side) + 0.5) * width) / side,
        ((Math.floor(index / side) + 0.5) * height) / side
      ],
      [PATCH, PATCH],
      step
    )
  )
}

const summarize = (parts: Float64Array[], hasPalette: boolean): BandStats => {
  const all = new Float64Array(parts.length * parts[0]!.length)
  let count = 0
  for (const part of parts)
    for (const value of part) if (!Number.isNaN(value)) all[count++] = value
  const sorted = all.subarray(0, count).sort()
  const at = (share: number): number => sorted[Math.round(share * (count - 1))]!
  if (count === 0) return { min: 0, max: 1, low: 0, high: 1 }
  return {
    min: at(0),
    max: at(1),
    low: at(CUT),
    high: at(1 - CUT),
    ...(hasPalette && { values: [...new Set(sorted)].slice(0, MAX_CLASSES) })
  }
}

export const measureBands = async (open: OpenRaster): Promise<BandStats[]> => {
  const { raster, levels, isRemote } = open
  const isSeries =
    raster.format === 'Zarr' && raster.bandCount > MEASURED_ZARR_BANDS
  const bandCount = isSeries ? 1 : Math.min(raster.bandCount, MEASURED_BANDS)
  const count = (isRemote ? REMOTE : LOCAL).values / Math.max(3, bandCount)
  const level =
    levels.find(other => pixelsOf(raster, other) <= 3 * count) ?? levels.at(-1)!
  const bands = [...Array(bandCount).keys()]
  const parts: Float64Array[][] = []
  for (const places of samplesOf(open, level, count))
    parts.push(await readValues(open, level, places, bands))
  return bands.map(band =>
    summarize(
      parts.map(part => part[band]!),
      band === 0 && raster.palette !== null
    )
  )
}
