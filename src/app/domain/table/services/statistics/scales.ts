import type { FieldDefinition, FieldType, FieldValue } from '/geo/fields'

const DAY_MS = 86_400_000
const BINS = 7

/** How the values of a field lie on a number line. */
export interface Scale {
  /** The place of a row's value, or NULL if it has none. */
  sql: string
  valueAt: (place: number) => FieldValue
  /** The places per unit of the standard deviation. */
  unit: number
  /** Round places that split a range into a few bins, without its two ends. */
  cuts: (min: number, max: number) => number[]
}

const multiplesWithin = (step: number, min: number, max: number): number[] => {
  const first = Math.floor(min / step)
  const places = Array.from({ length: BINS + 3 }, (_, index) =>
    // Takes the binary noise out of such as 3 × 0.1.
    Number(((first + index) * step).toPrecision(15))
  )
  return [...new Set(places)].filter(place => place > min && place <= max)
}

const roundStep = (span: number, least: number): number => {
  const wanted = Math.max(span / BINS, least)
  const power = 10 ** Math.floor(Math.log10(wanted))
  return power * ([1, 2, 5].find(factor => factor * power >= wanted) ?? 10)
}

const numberScale = (id: string, leastStep: number): Scale => ({
  sql: `iif(${id} > -9e999 AND ${id} < 9e999, ${id}, NULL)`,
  valueAt: place => place,
  unit: 1,
  cuts: (min, max) => multiplesWithin(roundStep(max - min, leastStep), min, max)
})

const HOUR_MS = DAY_MS / 24
const MONTH_MS = 30.44 * DAY_MS
const CLOCK_STEPS = [
  ...[1, 5, 15, 60, 300, 900].map(seconds => seconds * 1000),
  ...[1, 3, 6, 12, 24, 48, 168, 336].map(hours => hours * HOUR_MS)
]

const monthOf = (place: number): number =>
  new Date(place).getUTCFullYear() * 12 + new Date(place).getUTCMonth()

const timeCuts = (min: number, max: number, leastStep: number): number[] => {
  const wanted = Math.max((max - min) / BINS, leastStep)
  const clockStep = CLOCK_STEPS.find(step => step >= wanted)
  if (clockStep) return multiplesWithin(clockStep, min, max)

  const months =
    [1, 3, 6].find(count => count * MONTH_MS >= wanted) ??
    12 * roundStep((max - min) / (12 * MONTH_MS), 1)
  return multiplesWithin(months, monthOf(min), monthOf(max)).map(month =>
    new Date(0).setUTCFullYear(Math.floor(month / 12), month % 12)
  )
}

const timeScale = (id: string, isDay: boolean): Scale => ({
  sql: `round(unixepoch(${id}, 'subsec') * 1000)`,
  valueAt: place => {
    const instant = new Date(Math.round(place)).toISOString()
    return isDay ? instant.slice(0, 10) : instant
  },
  unit: DAY_MS,
  cuts: (min, max) => timeCuts(min, max, isDay ? DAY_MS : 0)
})

const SCALES: Partial<Record<FieldType, (id: string) => Scale>> = {
  number: id => numberScale(id, Number.MIN_VALUE),
  integer: id => numberScale(id, 1),
  date: id => timeScale(id, true),
  datetime: id => timeScale(id, false)
}

/** Undefined for a field of categories. */
export const scaleOf = ({ id, type }: FieldDefinition): Scale | undefined =>
  SCALES[type]?.(id)
