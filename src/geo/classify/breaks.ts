import type { Distribution } from '/geo/classify/distribution'

const equalBreaks = ({ min, max }: Distribution, classes: number): number[] => [
  ...Array.from(
    { length: classes },
    (_, index) => min + (index * (max - min)) / classes
  ),
  max
]

/** Fisher's method: the cuts between groups that leave the least variance inside the classes. */
const naturalBreaks = (
  { groups, max }: Distribution,
  wanted: number
): number[] => {
  const counts = [0]
  const sums = [0]
  for (const { count, sum } of groups) {
    counts.push(counts.at(-1)! + count)
    sums.push(sums.at(-1)! + sum)
  }
  // The least variance is the most of sum²/count, since the sum of squares is the same for any cuts.
  const gain = (from: number, to: number): number =>
    (sums[to]! - sums[from]!) ** 2 / (counts[to]! - counts[from]!)

  let best = counts.map((_, end) => ({ gain: gain(0, end), starts: [0] }))
  for (let cuts = 1; cuts < Math.min(wanted, groups.length); cuts++) {
    const fewer = best
    best = fewer.map((_, end) => {
      let start = cuts
      let most = -Infinity
      for (let candidate = cuts; candidate < end; candidate++) {
        const total = fewer[candidate]!.gain + gain(candidate, end)
        if (total > most) [most, start] = [total, candidate]
      }
      return { gain: most, starts: [...fewer[start]!.starts, start] }
    })
  }
  return [...best.at(-1)!.starts.map(start => groups[start]!.low), max]
}

const METHODS = {
  equal: equalBreaks,
  quantile: ({ quantiles }: Distribution, classes: number) =>
    quantiles[classes]!,
  natural: naturalBreaks
}

/** A class holds its lower break and not its upper one, except that the last holds the maximum. */
export const classBreaks = (
  distribution: Distribution,
  method: keyof typeof METHODS,
  classes: number
): number[] =>
  distribution.min === distribution.max
    ? [distribution.min, distribution.max]
    : METHODS[method](distribution, classes)
