import { decodeValue } from '/app/domain/features/services'
import type { Statistics } from '/app/domain/table/models/Statistics'
import type { FieldDefinition } from '/geo/fields'
import type { Steps } from '/geo/steps'
import { inSlices } from '/libs/async/slices'

import { conditionText } from '../conditions'
import { scanBatches } from '../scanInParts'
import { type Rows, scanOne } from '../scanRows'

const TOP_CATEGORIES = 20
const VALUES_PER_STEP = 1000

type Value = string | number
type Group = [value: Value, count: number]

interface Batch {
  /** JSON: a list of groups, one of which may be that of null. */
  groups: string
  min: Value | null
  max: Value | null
}

const isCommoner = (a: Group, b: Group): boolean =>
  a[1] > b[1] || (a[1] === b[1] && a[0] < b[0])

const addGroups = function* (
  counts: Map<Value | null, number>,
  groups: Group[]
): Steps<void> {
  for (const [at, [value, count]] of groups.entries()) {
    counts.set(value, (counts.get(value) ?? 0) + count)
    if (at % VALUES_PER_STEP === 0) yield
  }
}

/** Without sorting all, since every row may have a value of its own. */
const summarize = function* (
  groups: Iterable<Group>
): Steps<{ count: number; top: Group[] }> {
  const top: Group[] = []
  let [count, seen] = [0, 0]
  for (const group of groups) {
    count += group[1]
    const last = top[TOP_CATEGORIES - 1]
    if (!last || isCommoner(group, last)) {
      top.push(group)
      top.sort((a, b) => (isCommoner(a, b) ? -1 : 1)).splice(TOP_CATEGORIES)
    }
    if (++seen % VALUES_PER_STEP === 0) yield
  }
  return { count, top }
}

/** For a field of text or of yes and no. */
export const readCategories = async (
  rows: Rows,
  field: FieldDefinition
): Promise<Statistics> => {
  const counts = new Map<Value | null, number>()
  const ends: Batch['min'][] = []
  const endsSql =
    'min(value COLLATE NOCASE) AS min, max(value COLLATE NOCASE) AS max'
  await scanBatches<Batch>(
    rows,
    from => `SELECT json_group_array(json_array(value, count)) AS groups, ${endsSql}
      FROM (SELECT ${field.id} AS value, count(*) AS count ${from} GROUP BY ${field.id})`,
    ({ groups, min, max }) => {
      ends.push(min, max)
      return inSlices(
        addGroups(counts, JSON.parse(groups) as Group[]),
        rows.signal
      )
    }
  )
  const nulls = counts.get(null) ?? 0
  counts.delete(null)
  const { count, top } = await inSlices(
    summarize(counts as Map<Value, number>),
    rows.signal
  )
  const { min, max } = await scanOne<Batch>(
    rows,
    `SELECT ${endsSql} FROM json_each(?)`,
    [JSON.stringify(ends)]
  )

  return {
    count,
    nulls,
    unique: counts.size,
    min: decodeValue(field, min),
    max: decodeValue(field, max),
    spread: null,
    bars: top.map(([stored, rowCount]) => {
      const value = decodeValue(field, stored)
      return {
        value,
        count: rowCount,
        filterText: conditionText(field, 'is', value)
      }
    })
  }
}
