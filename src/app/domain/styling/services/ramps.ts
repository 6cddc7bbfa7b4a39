import { hsl, rgb } from 'd3-color'
import * as schemes from 'd3-scale-chromatic'

import type { en } from '/locales/en'

export interface Ramp {
  name: keyof typeof en.styling.ramps
  kind: 'sequential' | 'diverging' | 'qualitative'
  colorBlindSafe: boolean
  /** The colour of class `index` among `count`. */
  colorAt: (index: number, count: number) => string
}

const GOLDEN_ANGLE = 137.508

/** `from` leaves out the palest end, which vanishes on a pale map. */
const smooth = (
  name: Ramp['name'],
  kind: Ramp['kind'],
  interpolate: (at: number) => string,
  { from = 0, colorBlindSafe = true } = {}
): Ramp => ({
  name,
  kind,
  colorBlindSafe,
  colorAt: (index, count) =>
    rgb(
      interpolate(from + (1 - from) * (count > 1 ? index / (count - 1) : 0.5))
    ).formatHex()
})

/** Past its own colours a palette goes on round the colour wheel, so that none repeats. */
const palette = (
  name: Ramp['name'],
  colors: readonly string[],
  colorBlindSafe: boolean
): Ramp => ({
  name,
  kind: 'qualitative',
  colorBlindSafe,
  colorAt: index =>
    colors[index] ??
    hsl(
      (index * GOLDEN_ANGLE) % 360,
      0.62,
      0.36 + 0.13 * (index % 3)
    ).formatHex()
})

/** Strong enough for sunlight, and unlike the blue of the position dot. */
export const LAYER_COLORS = [
  '#e0561b',
  '#7b45c9',
  '#11916a',
  '#d12f7a',
  '#c28a00',
  '#1f8fb8',
  '#8c5a3c',
  '#5e8f12',
  '#b8202e',
  '#44519e'
]
const OKABE_ITO = [
  '#e69f00',
  '#56b4e9',
  '#009e73',
  '#f0e442',
  '#0072b2',
  '#d55e00',
  '#cc79a7',
  '#000000'
]
const PALE = { from: 0.12 }

const gray = (level: number): string => rgb(level, level, level).formatHex()

const viridis = smooth('viridis', 'sequential', at =>
  schemes.interpolateViridis(1 - at)
)

export const RAMPS: Ramp[] = [
  viridis,
  smooth(
    'magma',
    'sequential',
    at => schemes.interpolateMagma(1 - at * 0.9),
    PALE
  ),
  smooth('cividis', 'sequential', at => schemes.interpolateCividis(1 - at)),
  smooth('heat', 'sequential', schemes.interpolateYlOrRd, PALE),
  smooth('water', 'sequential', schemes.interpolateYlGnBu, PALE),
  smooth('blues', 'sequential', schemes.interpolateBlues, PALE),
  smooth('greens', 'sequential', schemes.interpolateGreens, PALE),
  smooth('purples', 'sequential', schemes.interpolatePurples, PALE),
  smooth('greys', 'sequential', at => gray(255 * (1 - at))),
  smooth('redBlue', 'diverging', schemes.interpolateRdBu),
  smooth('brownTeal', 'diverging', schemes.interpolateBrBG),
  smooth('purpleOrange', 'diverging', schemes.interpolatePuOr),
  smooth('redGreen', 'diverging', schemes.interpolateRdYlGn, {
    colorBlindSafe: false
  }),
  smooth('spectral', 'diverging', schemes.interpolateSpectral, {
    colorBlindSafe: false
  }),
  palette('bold', LAYER_COLORS, false),
  palette('okabeIto', OKABE_ITO, true),
  palette('tableau', schemes.schemeTableau10, false),
  palette('pastel', schemes.schemeSet2, false)
]

export const rampNamed = (name: string): Ramp =>
  RAMPS.find(ramp => ramp.name === name) ?? viridis

export const rampColors = (
  { rampName, rampReversed }: { rampName: string; rampReversed: boolean },
  count: number
): string[] => {
  const colors = Array.from({ length: count }, (_, index) =>
    rampNamed(rampName).colorAt(index, count)
  )
  return rampReversed ? colors.reverse() : colors
}
