import fc from 'fast-check'

import type { Statistics } from '/app/domain/table/models/Statistics'
import type { FieldType, FieldValue } from '/geo/fields'
import { fresh, newSurvey, save } from '/tests/survey'

import { compileFilter } from '../expression/compile'
import { countRows } from '../scanInParts'
import { readStatistics } from '.'

/** Also checks that the bars cover every row, and that each bar's filter finds its count. */
const statisticsOf = async (
  type: FieldType,
  values: FieldValue[]
): Promise<Statistics> => {
  const field = { id: 'f1', name: 'a value', type }
  const survey = await newSurvey({ fields: [field] })
  await save(
    survey,
    ...values.map(f1 => ({
      action: 'create' as const,
      values: { props: { f1 } }
    }))
  )
  const layer = await fresh(survey)
  const statistics = await readStatistics({ layer }, field)

  let covered = 0
  for (const { filterText, count } of statistics.bars) {
    const whereSql = compileFilter(filterText, [field])!.sql
    expect([filterText, await countRows({ layer, whereSql })]).toEqual([
      filterText,
      count
    ])
    covered += count
  }
  expect(covered).toBe(values.length)
  return statistics
}

/** In whole numbers of any size, so with no rounding until the last step. */
const exactly = (wholes: bigint[]) => {
  const n = BigInt(wholes.length)
  const sum = wholes.reduce((a, b) => a + b)
  const squares = wholes.reduce((a, b) => a + b * b, 0n)
  const sorted = [...wholes].sort((a, b) => Number(a - b))
  const [low, high] = [(wholes.length - 1) >> 1, wholes.length >> 1]
  return {
    mean: Number(sum) / wholes.length,
    median: Number(sorted[low]! + sorted[high]!) / 2,
    deviation: Math.sqrt(Number(n * squares - sum * sum) / Number(n * (n - 1n)))
  }
}

it('keeps a blank apart from zero', async () =>
  expect(await statisticsOf('number', [null, 0, 10])).toMatchObject({
    count: 2,
    nulls: 1,
    unique: 2,
    min: 0,
    max: 10,
    spread: { mean: 5, median: 5, deviation: Math.sqrt(50) }
  }))

it('agrees with exact arithmetic, also for large values with a small spread', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 1e9, -4e12),
      fc.array(fc.integer({ min: -300, max: 300 }), {
        minLength: 2,
        maxLength: 60
      }),
      async (base, steps) => {
        // Multiples of 1/256 are exact in a double.
        const wholes = steps.map(step => BigInt(base * 256 + step))
        const values = wholes.map(whole => Number(whole) / 256)
        const { spread } = await statisticsOf('number', values)

        for (const [name, whole] of Object.entries(exactly(wholes))) {
          const error = Math.abs((spread as any)[name] - whole / 256)
          expect(error).toBeLessThanOrEqual(1e-13 * (Math.abs(whole / 256) + 1))
        }
      }
    ),
    { seed: 8, numRuns: 30 }
  ))

it.each([
  ['', { min: '9007199254740993', max: '9007199254740998' }],
  ['-', { min: '-9007199254740998', max: '-9007199254740993' }]
])(
  'keeps every digit of integers that no double holds (%s)',
  async (sign, ends) => {
    const values = [3, 4, 5, 8].map(last => `${sign}900719925474099${last}`)
    const { spread, ...totals } = await statisticsOf('integer', values)

    expect(totals).toMatchObject({ ...ends, unique: 4 })
    expect(spread).toEqual({
      mean: `${sign}9007199254740995`,
      median: `${sign}9007199254740994.5`,
      deviation: expect.closeTo(Math.sqrt(14 / 3), 12)
    })
  }
)

it('gives one value no deviation, and no values no figures', async () => {
  expect((await statisticsOf('integer', [4])).spread).toEqual({
    mean: 4,
    median: 4,
    deviation: null
  })
  expect(await statisticsOf('number', [null])).toMatchObject({
    count: 0,
    min: null,
    spread: null
  })
})

it('bins days by the calendar, and instants by the clock', async () => {
  const days = await statisticsOf('date', [
    '2026-01-30',
    '2026-03-01',
    '2026-05-30'
  ])
  const instants = await statisticsOf('datetime', [
    '2026-07-01T12:30:00.000Z',
    '2026-07-01T15:00:00.000Z'
  ])

  expect(days.spread).toMatchObject({
    mean: '2026-03-21',
    median: '2026-03-01'
  })
  expect(days.bars[1]).toMatchObject({
    from: '2026-02-01',
    below: '2026-03-01'
  })
  expect(instants.spread!.mean).toBe('2026-07-01T13:45:00.000Z')
  expect(instants.bars.map(bar => bar.count)).toEqual([1, 0, 0, 1])
})

it('counts categories, with empty text apart from null', async () => {
  const { bars, unique } = await statisticsOf('string', [
    "it's",
    '',
    "it's",
    null
  ])
  const flags = await statisticsOf('boolean', [true, false, true])

  expect(unique).toBe(2)
  expect(bars).toMatchObject([
    { value: "it's", count: 2 },
    { value: '', count: 1 },
    { value: null, count: 1 }
  ])
  expect(flags.bars[0]).toMatchObject({ value: true, count: 2 })
})
