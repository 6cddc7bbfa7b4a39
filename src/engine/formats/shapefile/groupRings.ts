import Flatbush from 'flatbush'

/** A run of a record's vertices, by their indexes. */
export interface Part {
  first: number
  end: number
}

interface Ring extends Part {
  /** Twice the area; positive when clockwise. */
  area: number
  /** The turn at its lowest vertex, which like GDAL we ask of a ring that may cross itself. */
  turn: number
  box: [number, number, number, number]
  holes: Ring[]
}

/** Positive when clockwise; 0 where it cannot be told. */
const turnAt = (
  view: DataView,
  at: number,
  firstAt: number,
  lastAt: number
): number => {
  if (at < firstAt || at >= lastAt) return 0
  const before = at === firstAt ? lastAt - 16 : at - 16
  const step = (to: number, axis: number): number =>
    view.getFloat64(to + 8 * axis, true) - view.getFloat64(at + 8 * axis, true)
  return step(before, 0) * step(at + 16, 1) - step(before, 1) * step(at + 16, 0)
}

const measure = (view: DataView, xyAt: number, { first, end }: Part): Ring => {
  const box: Ring['box'] = [Infinity, Infinity, -Infinity, -Infinity]
  const originX = view.getFloat64(xyAt + 16 * first, true)
  const originY = view.getFloat64(xyAt + 16 * first + 8, true)
  let area = 0
  let lastX = 0
  let lastY = 0
  let lowestAt = 0
  for (let at = xyAt + 16 * first; at < xyAt + 16 * end; at += 16) {
    const x = view.getFloat64(at, true)
    const y = view.getFloat64(at + 8, true)
    if (x < box[0]) box[0] = x
    if (y < box[1]) {
      box[1] = y
      lowestAt = at
    }
    if (x > box[2]) box[2] = x
    if (y > box[3]) box[3] = y
    area += (x - originX) * lastY - (y - originY) * lastX
    lastX = x - originX
    lastY = y - originY
  }
  const turn = turnAt(view, lowestAt, xyAt + 16 * first, xyAt + 16 * (end - 1))
  return { first, end, area, turn: turn || area, box, holes: [] }
}

const boxHolds = ({ box: outer }: Ring, { box: inner }: Ring): boolean =>
  outer[0] <= inner[0] &&
  outer[1] <= inner[1] &&
  outer[2] >= inner[2] &&
  outer[3] >= inner[3]

/** Tests the middle of the hole's first edge, since a hole may touch its shell at a vertex. */
const ringHolds = (
  view: DataView,
  xyAt: number,
  shell: Ring,
  hole: Ring
): boolean => {
  const ordinate = (vertex: number, axis: number): number =>
    view.getFloat64(xyAt + 16 * vertex + 8 * axis, true)
  const second = Math.min(hole.first + 1, hole.end - 1)
  const x = (ordinate(hole.first, 0) + ordinate(second, 0)) / 2
  const y = (ordinate(hole.first, 1) + ordinate(second, 1)) / 2
  let isInside = false
  for (let a = shell.end - 1, b = shell.first; b < shell.end; a = b++) {
    const [ay, by] = [ordinate(a, 1), ordinate(b, 1)]
    if (ay > y === by > y) continue
    const [ax, bx] = [ordinate(a, 0), ordinate(b, 0)]
    if (x < ax + ((y - ay) / (by - ay)) * (bx - ax)) isInside = !isInside
  }
  return isInside
}

/**
 * Sorts a polygon record's rings into shells, each followed by its holes. Shells are meant to run
 * clockwise, but some writers reverse that, so the largest ring sets the rule.
 */
export const groupRings = (
  view: DataView,
  xyAt: number,
  parts: Part[]
): Part[][] => {
  const rings = parts.map(part => measure(view, xyAt, part))
  const largest = rings.reduce((a, b) =>
    Math.abs(b.area) > Math.abs(a.area) ? b : a
  )
  const isHole = (ring: Ring): boolean =>
    ring !== largest && ring.turn * largest.area < 0
  const shells = rings.filter(ring => !isHole(ring))
  if (shells.length === rings.length) return parts.map(part => [part])

  let near: (hole: Ring) => Ring[] = () => shells
  if (shells.length > 32) {
    const index = new Flatbush(shells.length)
    for (const { box } of shells) index.add(...box)
    index.finish()
    near = ({ box }) => index.search(...box).map(at => shells[at]!)
  }

  const outermost = rings.filter(ring => {
    if (!isHole(ring)) return true
    const candidates = near(ring)
      .filter(shell => boxHolds(shell, ring))
      .sort((a, b) => Math.abs(a.area) - Math.abs(b.area))
    // Like GDAL, it takes the last candidate on trust: that one is often a huge coastline.
    const shell = candidates.find(
      (candidate, at) =>
        at === candidates.length - 1 || ringHolds(view, xyAt, candidate, ring)
    )
    shell?.holes.push(ring)
    return !shell
  })
  return outermost.map(shell => [shell, ...shell.holes])
}
