import type { Bar, Statistics } from '/app/domain/table/models/Statistics'
import type { FieldDefinition, FieldValue } from '/geo/fields'

import { conditionText } from '../conditions'
import { spellValue } from '../expression/spelling'
import { fromSql, type Rows, scanOne } from '../scanRows'
import type { Scale } from './scales'

/** Of the places on a scale. */
export interface Range {
  placed: number
  low: number
  high: number
  average: number
}

export const rangeSql = ({ sql }: Scale): string =>
  `count(${sql}) AS placed, min(${sql}) AS low, max(${sql}) AS high, avg(${sql}) AS average`

const binsOf = (
  field: FieldDefinition,
  cuts: FieldValue[],
  countsBelow: number[]
): Bar[] =>
  countsBelow.map((below, index) => {
    const [from = null, to = null] = [cuts[index - 1], cuts[index]]
    const tests = [
      from !== null && conditionText(field, 'atLeast', from),
      to !== null && conditionText(field, 'below', to)
    ].filter(Boolean)
    return {
      from,
      below: to,
      count: below - (countsBelow[index - 1] ?? 0),
      filterText: tests.join(' AND ') || conditionText(field, 'isNotNull')
    }
  })

/** Adds in whole numbers where a double could not hold every digit. */
const offsetFrom = (centre: number, offset: number): number | string => {
  if (Number.isSafeInteger(Math.round(centre))) return centre + offset
  const whole = BigInt(centre) + BigInt(Math.floor(offset))
  const fraction = offset - Math.floor(offset)
  if (fraction === 0) return String(whole)
  const [digits, part] =
    whole < 0 ? [whole + BigInt(1), 1 - fraction] : [whole, fraction]
  return `${digits}${part.toFixed(6).replace(/^\d|\.?0+$/g, '')}`
}

/**
 * Works on each value's distance from a centre near the mean. Squaring the values themselves
 * would lose a small spread among large values.
 */
export const readSpread = async (
  rows: Rows,
  field: FieldDefinition,
  scale: Scale,
  { placed, low, high, average }: Range
): Promise<Pick<Statistics, 'spread' | 'bars'>> => {
  const isWhole = field.type === 'integer'
  const centre = isWhole ? Math.round(average) : average
  const distance = `(${scale.sql} - ${isWhole ? 'CAST(?1 AS INTEGER)' : '?1'})`
  const params = [isWhole ? String(BigInt(centre)) : centre]
  const cuts = (low < high ? scale.cuts(low, high) : []).map(scale.valueAt)
  // The same comparison as a bar's filter, so that the two agree.
  const belowCuts = cuts.map(cut => `${field.id} < ${spellValue(field, cut)}`)
  const counting = belowCuts.map(test => `count(*) FILTER (WHERE ${test})`)

  const sums = await scanOne<{ sum: number; squares: number; counts: string }>(
    rows,
    `SELECT total(${distance}) AS sum, total(1.0 * ${distance} * ${distance}) AS squares,
      json_array(${[...counting, 'count(*)'].join()}) AS counts
    ${fromSql(rows, `${scale.sql} IS NOT NULL`)}`,
    params
  )
  const countsBelow = JSON.parse(sums.counts) as number[]

  // Only the bins that hold the middle values need sorting.
  const [first, last] = [(placed - 1) >> 1, placed >> 1]
  const binOf = (rank: number): number =>
    countsBelow.findIndex(count => count > rank)
  const middleBins = `NOT (${belowCuts[binOf(first) - 1] ?? 0}) AND ${belowCuts[binOf(last)] ?? 1}`
  const skipped = countsBelow[binOf(first) - 1] ?? 0
  const { median } = await scanOne<{ median: number }>(
    rows,
    `SELECT avg(distance) AS median FROM (
      SELECT ${distance} AS distance ${fromSql(rows, `${middleBins} AND distance IS NOT NULL`)}
      ORDER BY ${field.id} LIMIT ${last - first + 1} OFFSET ${first - skipped})`,
    params
  )

  const valueAt = (offset: number): FieldValue =>
    isWhole ? offsetFrom(centre, offset) : scale.valueAt(centre + offset)
  const variance = (sums.squares - sums.sum ** 2 / placed) / (placed - 1)
  return {
    spread: {
      mean: valueAt(sums.sum / placed),
      median: valueAt(median),
      deviation:
        placed > 1 ? Math.sqrt(Math.max(0, variance)) / scale.unit : null
    },
    bars: binsOf(field, cuts, countsBelow)
  }
}
