/** x and y in turn. A ring need not repeat its first vertex. */
export type FlatPath = number[]

/** 0 for x, 1 for y. */
export type Axis = 0 | 1

/** Positive for a ring that runs clockwise on a screen. */
export const doubleArea = (ring: FlatPath): number => {
  let sum = 0
  for (let at = 2; at < ring.length - 2; at += 2) {
    sum +=
      (ring[at]! - ring[0]!) * (ring[at + 3]! - ring[1]!) -
      (ring[at + 2]! - ring[0]!) * (ring[at + 1]! - ring[1]!)
  }
  return sum
}

export const rangeAlong = (path: FlatPath, axis: Axis): [number, number] => {
  let least = Infinity
  let most = -Infinity
  for (let at = axis; at < path.length; at += 2) {
    if (path[at]! < least) least = path[at]!
    if (path[at]! > most) most = path[at]!
  }
  return [least, most]
}

/** Where the edge between two vertices, given by offset, has `value` along `axis`. */
export const crossingAt = (
  path: FlatPath,
  from: number,
  to: number,
  axis: Axis,
  value: number
): number => {
  const share =
    (value - path[from + axis]!) / (path[to + axis]! - path[from + axis]!)
  const start = path[from + 1 - axis]!
  return start + share * (path[to + 1 - axis]! - start)
}
