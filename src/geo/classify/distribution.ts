/** Neighbouring values: the lowest of them, how many, and their sum above the field's minimum. */
export interface ValueGroup {
  low: number
  count: number
  sum: number
}

/** Enough about a numeric field to classify it any way without reading it again. */
export interface Distribution {
  count: number
  min: number
  max: number
  mean: number
  /** Quantile breaks, at the index of their class count. */
  quantiles: number[][]
  groups: ValueGroup[]
  /** Counts in equal steps from `min` to `max`. */
  histogram: number[]
}

const MOST_CLASSES = 12
const HISTOGRAM_BINS = 32
/** With up to twice this many distinct values, each is a group and natural breaks are exact. */
const GROUP_STEPS = 256

/**
 * Class i starts at the value of rank floor(i·n/classes). Where ties would leave a class empty,
 * it starts at the next distinct value, or is dropped if there is none.
 */
const quantileBreaks = (sorted: Float64Array, classes: number): number[] => {
  const breaks = [sorted[0]!]
  for (let index = 1, rank = 0; index < classes; index++) {
    rank = Math.max(rank, Math.floor((index * sorted.length) / classes))
    while (rank < sorted.length && sorted[rank] === breaks.at(-1)) rank++
    if (rank < sorted.length) breaks.push(sorted[rank]!)
  }
  return [...breaks, sorted.at(-1)!]
}

const groupValues = (sorted: Float64Array): ValueGroup[] => {
  const min = sorted[0]!
  let distinct = 0
  for (let rank = 0; rank < sorted.length; rank++)
    if (sorted[rank] !== sorted[rank - 1]) distinct++
  const few = distinct <= 2 * GROUP_STEPS
  const mostCount = few ? 0 : sorted.length / GROUP_STEPS
  const mostWidth = (sorted.at(-1)! - min) / GROUP_STEPS

  let group = { low: min, count: 0, sum: 0 }
  const groups = [group]
  for (let rank = 0; rank < sorted.length; rank++) {
    const value = sorted[rank]!
    const full = group.count >= mostCount || value - group.low > mostWidth
    if (full && rank > 0 && value !== sorted[rank - 1])
      groups.push((group = { low: value, count: 0, sum: 0 }))
    group.count++
    group.sum += value - min
  }
  return groups
}

/** Sorts `values`, which are finite, in place. Null when there are none. */
export const distributionOf = (values: Float64Array): Distribution | null => {
  if (values.length === 0) return null
  const sorted = values.sort()
  const min = sorted[0]!
  const max = sorted.at(-1)!
  const groups = groupValues(sorted)

  const histogram = new Array<number>(HISTOGRAM_BINS).fill(0)
  const scale = HISTOGRAM_BINS / (max - min || 1)
  for (let rank = 0; rank < sorted.length; rank++) {
    histogram[
      Math.min(HISTOGRAM_BINS - 1, Math.floor((sorted[rank]! - min) * scale))
    ]!++
  }

  return {
    count: sorted.length,
    min,
    max,
    mean:
      min + groups.reduce((total, { sum }) => total + sum, 0) / sorted.length,
    quantiles: Array.from({ length: MOST_CLASSES + 1 }, (_, classes) =>
      quantileBreaks(sorted, classes)
    ),
    groups,
    histogram
  }
}
