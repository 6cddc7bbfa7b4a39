import fc from 'fast-check'
import { ckmeans, sumNthPowerDeviations } from 'simple-statistics'

import { classBreaks } from '/geo/classify/breaks'
import { distributionOf } from '/geo/classify/distribution'

const breaksOf = (values: number[], method, classes: number) =>
  classBreaks(distributionOf(Float64Array.from(values))!, method, classes)

const classify = (values: number[], breaks: number[]) =>
  breaks
    .slice(1)
    .map((high, index) =>
      values.filter(
        value =>
          value >= breaks[index] &&
          (value < high || index === breaks.length - 2)
      )
    )

const spread = (classes: number[][]) =>
  classes.reduce((total, values) => total + sumNthPowerDeviations(values, 2), 0)

const check = (
  values: fc.Arbitrary<number[]>,
  holds: (values: number[], classes: number) => void
) =>
  fc.assert(fc.property(values, fc.integer({ min: 2, max: 12 }), holds), {
    seed: 7,
    numRuns: 150
  })

const tied = fc.array(fc.integer({ min: -3, max: 6 }), {
  minLength: 1,
  maxLength: 80,
  size: 'max'
})
const distinct = fc.uniqueArray(
  fc.integer({ min: -1e6, max: 1e6 }).map(value => value / 8),
  { minLength: 12, maxLength: 120, size: 'max' }
)

it('cuts 0 to 100 into four equal intervals', () => {
  expect(breaksOf([0, 3, 41, 100], 'equal', 4)).toEqual([0, 25, 50, 75, 100])
})

it('gives equal intervals the same width, from the minimum to the maximum', () =>
  check(distinct, (values, classes) => {
    const breaks = breaksOf(values, 'equal', classes)
    expect([breaks[0], breaks.at(-1)]).toEqual([
      Math.min(...values),
      Math.max(...values)
    ])
    for (let index = 1; index <= classes; index++) {
      expect(breaks[index] - breaks[index - 1]).toBeCloseTo(
        (breaks[classes] - breaks[0]) / classes,
        6
      )
    }
  }))

it('gives quantile classes of distinct values the same size, to within one', () =>
  check(distinct, (values, classes) => {
    const sizes = classify(values, breaksOf(values, 'quantile', classes)).map(
      members => members.length
    )
    expect(sizes).toHaveLength(classes)
    expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1)
  }))

it.each(['quantile', 'natural'])(
  'leaves no %s class empty and no value out when values tie',
  method =>
    check(tied, (values, classes) => {
      const members = classify(values, breaksOf(values, method, classes))
      expect(members.every(inClass => inClass.length > 0)).toBe(true)
      expect(members.flat()).toHaveLength(values.length)
    })
)

it('finds natural breaks as tight as Ckmeans does', () =>
  check(distinct, (values, classes) => {
    const ours = spread(classify(values, breaksOf(values, 'natural', classes)))
    expect(ours).toBeLessThanOrEqual(
      spread(ckmeans(values, classes)) * (1 + 1e-6) + 1e-3
    )
  }))

it('stays within 1% of Ckmeans on thousands of distinct, skewed values', () => {
  const values = Array.from({ length: 5000 }, (_, index) =>
    Math.exp(((index * 7919) % 5000) / 700)
  )
  expect(spread(classify(values, breaksOf(values, 'natural', 7)))).toBeLessThan(
    spread(ckmeans(values, 7)) * 1.01
  )
})

it.each(['equal', 'quantile', 'natural'])(
  'gives one %s class when all values are equal',
  method => {
    expect(breaksOf([4, 4, 4], method, 5)).toEqual([4, 4])
  }
)
