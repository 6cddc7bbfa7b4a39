import { rgb } from 'd3-color'

import type { Painting, Stretch } from '/engine/jobs/types/rasters'
import { realValue, scalingOf } from '/geo/raster/Raster'

import type { OpenRaster } from './types'

export interface Painter {
  bands: number[]
  /** Sets red, green, blue and alpha, lowest byte first, where there is a value. */
  paint: (samples: Float64Array[], pixels: Uint32Array) => void
}

const OPAQUE = 0xff000000
const TERRARIUM_OFFSET = 32768

const pack = (red: number, green: number, blue: number): number =>
  OPAQUE | (blue << 16) | (green << 8) | red

const packColor = (color: string): number => {
  const { r, g, b } = rgb(color)
  return pack(r, g, b)
}

/** The nearest of the steps from 0 to `last`. NaN gives 0. */
const stepper =
  ([low, high]: Stretch, last: number) =>
  (value: number): number => {
    const step = ((value - low) / (high - low || 1)) * last + 0.5
    return step >= last ? last : step > 0 ? step | 0 : 0
  }

const oneBand = (
  band: number,
  colorOf: (value: number) => number
): Painter => ({
  bands: [band],
  paint: ([values], pixels) => {
    for (let at = 0; at < pixels.length; at++) {
      const value = values![at]!
      if (!Number.isNaN(value)) pixels[at] = colorOf(value)
    }
  }
})

/** A pixel is clear only where all three bands are nodata, as pure red is 0 in two of them. */
const threeBands = (bands: number[], stretches: Stretch[]): Painter => {
  const [red, green, blue] = stretches.map(stretch => stepper(stretch, 255))
  return {
    bands,
    paint: ([reds, greens, blues], pixels) => {
      for (let at = 0; at < pixels.length; at++) {
        const r = reds![at]!
        const g = greens![at]!
        const b = blues![at]!
        if (!Number.isNaN(r) || !Number.isNaN(g) || !Number.isNaN(b))
          pixels[at] = pack(red!(r), green!(g), blue!(b))
      }
    }
  }
}

export const painterFor = (
  raster: OpenRaster['raster'],
  painting: Painting
): Painter => {
  switch (painting.mode) {
    case 'rgb':
      return threeBands(painting.bands, painting.stretches)
    case 'ramp': {
      const colors = Uint32Array.from(painting.colors, packColor)
      const stepOf = stepper(painting.stretch, colors.length - 1)
      return oneBand(painting.band, value => colors[stepOf(value)]!)
    }
    case 'palette': {
      const colors = new Uint32Array(2 ** 16).fill(OPAQUE)
      for (const [value, color] of Object.entries(raster.palette ?? {}))
        colors[Number(value)] = packColor(color)
      return oneBand(0, value => colors[value] ?? 0)
    }
    case 'elevation': {
      const scaling = scalingOf(raster, painting.band)
      return oneBand(painting.band, value => {
        const code = Math.round(
          256 * (realValue(scaling, value) + TERRARIUM_OFFSET)
        )
        return pack((code >> 16) & 255, (code >> 8) & 255, code & 255)
      })
    }
  }
}
