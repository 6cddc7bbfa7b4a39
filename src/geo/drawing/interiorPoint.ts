import { crossingAt, type FlatPath, rangeAlong } from './flatPaths'

/** Shares of the height at which to look. The middle comes first and wins unless it is narrow. */
const HEIGHTS = [0.5, 0.33, 0.67]
const MIDDLE_PREFERENCE = 1.5

const crossings = (rings: FlatPath[], y: number): number[] => {
  const found: number[] = []
  for (const ring of rings) {
    for (
      let to = 0, from = ring.length - 2;
      to < ring.length;
      from = to, to += 2
    ) {
      if (ring[from + 1]! > y !== ring[to + 1]! > y) {
        found.push(crossingAt(ring, from, to, 1, y))
      }
    }
  }
  return found.sort((a, b) => a - b)
}

/** The middle of a wide stretch inside a polygon and outside its holes. The outer ring is first. */
export const interiorPoint = (rings: FlatPath[]): [number, number] => {
  const outer = rings[0]!
  const [top, bottom] = rangeAlong(outer, 1)
  let best: [number, number] = [outer[0]!, outer[1]!]
  let widest = 0
  for (const share of HEIGHTS) {
    const y = top + share * (bottom - top)
    const xs = crossings(rings, y)
    for (let at = 0; at + 1 < xs.length; at += 2) {
      const width =
        (xs[at + 1]! - xs[at]!) * (share === 0.5 ? MIDDLE_PREFERENCE : 1)
      if (width > widest) {
        widest = width
        best = [(xs[at]! + xs[at + 1]!) / 2, y]
      }
    }
  }
  return best
}
