import type { Frame, Painting } from '/engine/jobs/types/rasters'
import { UserError } from '/errors/UserError'
import { UNAVAILABLE } from '/workers/fileRequests'

import {
  type Footprint,
  footprintOf,
  framePlaces,
  locator
} from './framePlaces'
import { painterFor } from './painters'
import { blankNodata } from './readValues'
import {
  emptyPlaces,
  type Places,
  type Runs,
  samplePlaces
} from './samplePlaces'
import type { Level, OpenRaster } from './types'

export interface Drawn {
  /** Red, green, blue and alpha. */
  pixels: Uint8Array
  isWhole: boolean
}

const STRIPE_ROWS = 256
/** An overview serves while its pixels are at most this much larger than the frame's. */
const COARSENESS = 1.4
const MAX_READ_BYTES = { local: 1e9, remote: 200e6 }

/** The level that suits the frame, then the coarser ones. */
const levelsFor = (
  { levels, isRemote }: OpenRaster,
  { step, span }: Footprint
): Level[] => {
  const fitting = levels.filter(
    ({ scale }) => scale[0] * step * COARSENESS >= 1
  )
  const usable = levels.slice(Math.max(0, fitting.length - 1))
  const { scale, blockWidth, blockHeight, blockBytes } = usable[0]!
  const blocks =
    Math.ceil((span[0] * scale[0]) / blockWidth) *
    Math.ceil((span[1] * scale[1]) / blockHeight)
  const limit = MAX_READ_BYTES[isRemote ? 'remote' : 'local']
  if (blocks > 1 && blocks * blockBytes > limit)
    throw new UserError('rasters.error.zoomIn')
  return usable
}

const onlyWithin = ({ columns, rows }: Places, missed: Runs[]): Places => {
  const kept = { ...emptyPlaces(columns.length), rows }
  for (const runs of missed)
    for (let run = 0; run < runs.length; run += 2)
      kept.columns.set(columns.subarray(runs[run], runs[run + 1]), runs[run])
  return kept
}

const applyAlpha = (pixels: Uint32Array, alpha: Float64Array): void => {
  for (let at = 0; at < pixels.length; at++) {
    if (alpha[at]! < 255 && pixels[at] !== 0)
      pixels[at] = (pixels[at]! & 0xffffff) | (alpha[at]! << 24)
  }
}

/** Where a block cannot be had, as with no signal, a coarser one that can stands in. */
export const drawRaster = async (
  open: OpenRaster,
  frame: Frame,
  painting: Painting
): Promise<Drawn> => {
  const { raster } = open
  const { alphaBand, nodata, bandCount, dataType } = raster
  const { width, height } = frame
  const locate = locator(raster, frame)
  const footprint = footprintOf(locate, frame, [raster.width, raster.height])
  const levels = levelsFor(open, footprint)
  const painter = painterFor(raster, painting)
  const bands = [...painter.bands, ...(alphaBand === null ? [] : [alphaBand])]
  const hasSoftAlpha = dataType === 'uint8' && alphaBand !== bandCount
  const image = new Uint32Array(width * height)
  let isWhole = true

  for (let top = 0; top < height; top += STRIPE_ROWS) {
    const rows = Math.min(STRIPE_ROWS, height - top)
    const pixels = image.subarray(top * width, (top + rows) * width)
    let places = framePlaces(locate, width, [top, rows], footprint.step)
    for (const level of levels) {
      const missed: Runs[] = []
      const samples = await samplePlaces(
        level,
        raster,
        places,
        bands,
        (error, runs) => {
          if ((error as Error).name !== UNAVAILABLE) throw error
          missed.push(runs)
        }
      )
      const [alpha] = samples.splice(painter.bands.length)
      for (const values of samples) blankNodata(values, nodata, alpha)
      painter.paint(samples, pixels)
      if (alpha && hasSoftAlpha) applyAlpha(pixels, alpha)
      if (missed.length === 0) break
      isWhole = false
      places = onlyWithin(places, missed)
    }
  }
  return { pixels: new Uint8Array(image.buffer), isWhole }
}
