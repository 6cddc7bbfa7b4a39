import type { UnitSystem } from '/geo/measure/format'

/** In metres: the large unit, then the small one. */
const UNITS = { metric: [1000, 1], imperial: [1609.344, 0.3048] } as const

/** The longest round length, in metres, that is at most `mostMetres`. */
export const roundLength = (mostMetres: number, units: UnitSystem): number => {
  const [large, small] = UNITS[units]
  const unit = mostMetres >= large ? large : small
  const power = 10 ** Math.floor(Math.log10(mostMetres / unit)) * unit
  return ([5, 2].find(step => step * power <= mostMetres) ?? 1) * power
}
