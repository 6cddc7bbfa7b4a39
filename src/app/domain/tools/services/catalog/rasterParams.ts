import type { Layer } from '/app/domain/layers/models/Layer'
import type { Style } from '/app/domain/styling/models/Style'
import type { Param } from '/app/domain/tools/models/Param'
import type { Tool } from '/app/domain/tools/models/Tool'

export const RASTER = {
  kind: 'raster',
  label: 'rasters.tools.raster'
} as const satisfies Param

export const BAND = { kind: 'band', of: 'raster' } as const

export const FIRST_BAND = {
  ...BAND,
  label: 'rasters.style.band',
  initial: 1
} as const satisfies Param

/** Shows an output in a ramp over a fixed range, so that two runs can be compared. */
export const rampOver =
  (
    range: [number, number],
    ramp: Pick<Style, 'rampName' | 'rampReversed'>
  ): Tool['present'] =>
  ({ style }: Layer) => ({
    style: {
      ...style,
      ...ramp,
      raster: style.raster && { ...style.raster, stretch: 'manual', range }
    }
  })
