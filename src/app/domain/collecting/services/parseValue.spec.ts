import fc from 'fast-check'

import { entryText, formatValue } from './formatValue'
import { parseValue } from './parseValue'

describe.each(['en', 'fr'])('typing a number on a device set to %s', locale => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['-0.5', -0.5],
    ['−0,5', -0.5],
    ['0,125', 0.125],
    [' 12 ', 12],
    ['1,', 1]
  ])('reads %j as %d', (text, value) => {
    expect(parseValue('number', text, locale)).toEqual({ value })
  })

  it.each(['-', '1,234.5', '1.2.3', '1 000', '0x10', '12 m', '1e999'])(
    'refuses %j',
    text => {
      expect(parseValue('number', text, locale).error?.key).toBe(
        'collecting.errors.number'
      )
    }
  )
})

it('refuses a mark that could be grouping thousands, and offers both readings', () => {
  expect(parseValue('number', '1,500', 'en').error?.values).toEqual({
    whole: '1500',
    decimal: '1,5000'
  })
  expect(parseValue('number', '1.500', 'de').error).toBeDefined()
  expect(parseValue('number', '1,500', 'fr')).toEqual({ value: 1.5 })
  expect(parseValue('number', '1.500', 'en')).toEqual({ value: 1.5 })
})

it('reads back any number from the text that it is edited as', () => {
  fc.assert(
    fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), number => {
      expect(parseValue('number', entryText(number)).value).toBe(number || 0)
    }),
    { seed: 6 }
  )
})

it('keeps every digit of an integer, up to 64 bits', () => {
  expect(parseValue('integer', '3000000000')).toEqual({ value: 3000000000 })
  expect(parseValue('integer', '9007199254740993')).toEqual({
    value: '9007199254740993'
  })
  expect(parseValue('integer', '-9223372036854775808').error).toBeUndefined()
  expect(parseValue('integer', '9223372036854775808').error?.key).toBe(
    'collecting.errors.tooManyDigits'
  )
  expect(parseValue('integer', '1,5').error?.key).toBe(
    'collecting.errors.integer'
  )
})

it('reads a blank as null and zero as zero', () => {
  for (const type of [
    'string',
    'number',
    'integer',
    'boolean',
    'date'
  ] as const)
    expect(parseValue(type, '  ')).toEqual({ value: null })
  expect(parseValue('number', '0')).toEqual({ value: 0 })
  expect(parseValue('boolean', false)).toEqual({ value: false })
})

it('keeps a day as a day, and an instant in UTC', () => {
  expect(parseValue('date', '2026-03-01')).toEqual({ value: '2026-03-01' })
  expect(formatValue('date', '2026-03-01')).toBe('2026-03-01')
  expect(parseValue('date', '2026-02-30').error).toBeDefined()
  expect(parseValue('datetime', '2026-07-01T14:30+02:00')).toEqual({
    value: '2026-07-01T12:30:00.000Z'
  })
})
