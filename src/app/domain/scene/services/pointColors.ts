import { rampColors } from '/app/domain/styling/services/ramps'
import type { SolidLook } from '/geo/solids/Solid'
import { t } from '/locales/translate'

const CLASS_COUNT = 256
const HEIGHT_STEPS = 64

/** The classes that the LAS specification names. */
const CLASS_COLORS = {
  0: '#b5b9bf',
  1: '#8d939c',
  2: '#a8703a',
  3: '#a6d96a',
  4: '#4fb04f',
  5: '#1a7837',
  6: '#d7402b',
  7: '#e040c8',
  9: '#2f7fe0',
  10: '#6a3d9a',
  11: '#55585e',
  13: '#f2d43d',
  14: '#f5b301',
  15: '#ff7f00',
  16: '#17becf',
  17: '#7f8ce8',
  18: '#f29ac2'
}

const isNamed = (code: number): code is keyof typeof CLASS_COLORS =>
  code in CLASS_COLORS

/** Other classes are a golden angle apart in hue, so that neighbours differ. */
export const classColor = (code: number): string =>
  isNamed(code)
    ? CLASS_COLORS[code]
    : `hsl(${Math.round(code * 137.5) % 360}, 55%, 50%)`

export const className = (code: number): string =>
  isNamed(code)
    ? t(`scene.classes.${code}`)
    : t('scene.classes.other', { code })

export const HEIGHT_COLORS = rampColors(
  { rampName: 'viridis', rampReversed: false },
  HEIGHT_STEPS
)

const ALL_CLASS_COLORS = Array.from({ length: CLASS_COUNT }, (_, code) =>
  classColor(code)
)

export const paletteFor = ({ coloring }: SolidLook): string[] =>
  coloring === 'class' ? ALL_CLASS_COLORS : HEIGHT_COLORS
