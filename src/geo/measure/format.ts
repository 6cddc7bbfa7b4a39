export type UnitSystem = 'metric' | 'imperial'

interface Unit {
  symbol: string
  /** In metres or square metres. */
  size: number
}

const FOOT = 0.3048
const MILE = 5280 * FOOT

const LENGTH_UNITS: Record<UnitSystem, Unit[]> = {
  metric: [
    { symbol: 'km', size: 1000 },
    { symbol: 'm', size: 1 }
  ],
  imperial: [
    { symbol: 'mi', size: MILE },
    { symbol: 'ft', size: FOOT }
  ]
}

const AREA_UNITS: Record<UnitSystem, Unit[]> = {
  metric: [
    { symbol: 'km²', size: 1e6 },
    { symbol: 'ha', size: 1e4 },
    { symbol: 'm²', size: 1 }
  ],
  imperial: [
    { symbol: 'mi²', size: MILE ** 2 },
    { symbol: 'ac', size: 43560 * FOOT ** 2 },
    { symbol: 'ft²', size: FOOT ** 2 }
  ]
}

const inLargestUnit = (
  amount: number,
  units: Unit[],
  locale: string | undefined
): string => {
  const unit = units.find(({ size }) => Math.abs(amount) >= size)
  const { symbol, size } = unit ?? units.at(-1)!
  const value = amount / size
  const digits = Math.abs(value) < 10 ? 2 : Math.abs(value) < 1000 ? 1 : 0
  return `${value.toLocaleString(locale, { maximumFractionDigits: digits })} ${symbol}`
}

/** Such as `12.5 m` or `2.13 km`, in the device's number format unless a locale is given. */
export const formatLength = (
  metres: number,
  units: UnitSystem,
  locale?: string
): string => inLargestUnit(metres, LENGTH_UNITS[units], locale)

/** Always in metres or feet, as heights are told. */
export const formatHeight = (metres: number, units: UnitSystem): string =>
  inLargestUnit(metres, LENGTH_UNITS[units].slice(-1), undefined)

/** Such as `840 m²`, `1.25 ha` or `3.1 ac`. */
export const formatArea = (
  squareMetres: number,
  units: UnitSystem,
  locale?: string
): string => inLargestUnit(squareMetres, AREA_UNITS[units], locale)
