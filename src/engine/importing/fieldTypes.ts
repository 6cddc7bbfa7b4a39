import {
  BINARY,
  BOOLEAN,
  DAY,
  FLOAT,
  INSTANT,
  INT32,
  INT64,
  JSON_TEXT
} from '/engine/importing/batch'
import type { FieldType } from '/geo/fields'

const bits = (...tags: number[]): number =>
  tags.reduce((sum, tag) => sum | (1 << tag), 0)

/** Marks an integer that a double would round. It is no tag of its own. */
export const PAST_DOUBLE = 15

/** From narrow to wide. Text holds anything. */
const HELD: [FieldType, number][] = [
  ['boolean', bits(BOOLEAN)],
  ['integer', bits(INT32, INT64, PAST_DOUBLE)],
  ['number', bits(INT32, INT64, FLOAT)],
  ['date', bits(DAY)],
  ['datetime', bits(INSTANT)],
  ['json', bits(JSON_TEXT)],
  ['binary', bits(BINARY)]
]

/** The declared type if it holds every value seen, or else the narrowest that does. */
export const settleType = (
  declared: FieldType | undefined,
  seenBits: number
): FieldType => {
  if (seenBits === 0 || declared === 'string') return declared ?? 'string'
  const fitting = HELD.filter(([, held]) => (seenBits & ~held) === 0).map(
    ([type]) => type
  )
  return fitting.find(type => type === declared) ?? fitting[0] ?? 'string'
}

/** Numbers the repeats, as in a Shapefile whose long names were cut to the same ten letters. */
export const uniqueNames = (names: string[]): string[] => {
  const given = new Set(names)
  const taken = new Set<string>()
  return names.map((name, index) => {
    const base = name || `field_${index + 1}`
    let unique = base
    for (
      let copy = 2;
      taken.has(unique) || (unique !== name && given.has(unique));
      copy++
    ) {
      unique = `${base}_${copy}`
    }
    taken.add(unique)
    return unique
  })
}
