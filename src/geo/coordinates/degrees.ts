import type { LonLat } from '/geo/types'

export type Axis = 'lon' | 'lat'

export interface Angle {
  degrees: number
  /** Null when no letter says which it is. */
  axis: Axis | null
}

const NUMBER = /\d+(?:[.,]\d+)?/g
const ANGLE = /^([NSEW])?\s*([-+])?\s*(\d[\d\s.,:°'"]*)([NSEW])?$/

/** One spelling for the many marks that keyboards and word processors give. */
export const normalizeMarks = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]|DEG/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()

/** Decimal degrees, degrees and minutes, or degrees, minutes and seconds. */
export const parseAngle = (text: string): Angle | null => {
  const [, before, sign, digits, after] = ANGLE.exec(normalizeMarks(text)) ?? []
  if (!digits || (before && after) || /[.,]/.test(digits.replace(NUMBER, ''))) {
    return null
  }
  const parts = digits
    .match(NUMBER)!
    .map(part => Number(part.replace(',', '.')))
  const isSound = parts.every(
    (part, index) =>
      (index === 0 || part < 60) &&
      (index === parts.length - 1 || Number.isInteger(part))
  )
  if (parts.length > 3 || !isSound) return null

  const letter = before ?? after
  const size = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0)
  return {
    degrees: sign === '-' || letter === 'S' || letter === 'W' ? -size : size,
    axis: letter ? ('NS'.includes(letter) ? 'lat' : 'lon') : null
  }
}

export const isOnEarth = ([lon, lat]: LonLat): boolean =>
  Math.abs(lon) <= 180 && Math.abs(lat) <= 90

const countNumbers = (text: string): number => text.match(NUMBER)?.length ?? 0

/** Two angles are written alike, which tells where one ends and the other begins. */
const splitAngles = (text: string): [Angle, Angle] | null => {
  const gaps = [/ ?[;/] ?|, | ,/g, / /g, /,/g, /[NSEW]()/g, /()[NSEW]/g]
  for (const gap of gaps) {
    for (const match of text.matchAll(gap)) {
      const isLetter = /[NSEW]/.test(match[0])
      const end = match.index + (isLetter && gap === gaps[3] ? 1 : 0)
      const halves = [
        text.slice(0, end),
        text.slice(isLetter ? end : end + match[0].length)
      ] as const
      const [first, second] = halves.map(parseAngle)
      const areAlike =
        countNumbers(halves[0]) === countNumbers(halves[1]) &&
        !first?.axis === !second?.axis
      if (first && second && areAlike) return [first, second]
    }
  }
  return null
}

/** Latitude first, as people write it. Without letters the other order follows, where it is possible. */
export const parseDegrees = (text: string): LonLat[] => {
  const [first, second] = splitAngles(normalizeMarks(text)) ?? []
  if (!first || !second || (first.axis && first.axis === second.axis)) return []
  const latFirst: LonLat = [second.degrees, first.degrees]
  const lonFirst: LonLat = [first.degrees, second.degrees]
  if (first.axis) {
    return [first.axis === 'lat' ? latFirst : lonFirst].filter(isOnEarth)
  }
  const orders =
    first.degrees === second.degrees ? [latFirst] : [latFirst, lonFirst]
  return orders.filter(isOnEarth)
}

const withLetters = (
  [lon, lat]: LonLat,
  write: (size: number) => string
): string =>
  `${write(Math.abs(lat))} ${lat < 0 ? 'S' : 'N'}, ${write(Math.abs(lon))} ${lon < 0 ? 'W' : 'E'}`

/** To about a tenth of a metre. */
export const formatDecimal = (lonLat: LonLat): string =>
  withLetters(lonLat, size => `${size.toFixed(6)}°`)

export const formatDms = (lonLat: LonLat): string =>
  withLetters(lonLat, size => {
    // Rounded first, so that 59.999 seconds carry into the minutes.
    const hundredths = Math.round(size * 360_000)
    const minutes = String(Math.floor(hundredths / 6000) % 60).padStart(2, '0')
    const seconds = ((hundredths % 6000) / 100).toFixed(2).padStart(5, '0')
    return `${Math.floor(hundredths / 360_000)}°${minutes}′${seconds}″`
  })
