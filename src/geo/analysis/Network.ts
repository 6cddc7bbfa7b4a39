import FlatQueue from 'flatqueue'

import { UserError } from '/errors/UserError'
import { longitudeNear, wrapLongitude } from '/geo/geometry/longitude'
import { distanceAndBearing } from '/geo/measure/geodesic'
import type { LonLat, Position } from '/geo/types'

const NONE = -1
const STEP_DEGREES = 1e-4

/** Where a place meets the network. Segment `n` runs from `ends[2n]` to `ends[2n + 1]`. */
interface Entry {
  segment: number
  position: Position
}

/** Lines in WGS 84, which join where they share a vertex and can be travelled both ways. */
export class Network {
  private readonly nodes = new Map<string, number>()
  private readonly positions: Position[] = []
  /** Each node's ends form a chain, from `firstEnd` through `nextEnd`. */
  private readonly firstEnd: number[] = []
  private readonly nextEnd: number[] = []
  private readonly ends: number[] = []

  addLine(path: Position[]): void {
    let previous = NONE
    for (const position of path) {
      const node = this.nodeAt(position)
      if (previous !== NONE) this.link(previous, node)
      previous = node
    }
  }

  /** The shortest way between the points of the network that are nearest to two places. */
  route(from: LonLat, to: LonLat): Position[] {
    if (this.ends.length === 0) throw new UserError('tools.errors.noLines')
    const entries = [this.entryFor(from), this.entryFor(to)]
    const [start, end] = entries.map(({ segment, position }) => {
      const node = this.nodeAt(position)
      this.link(node, this.ends[2 * segment]!)
      this.link(node, this.ends[2 * segment + 1]!)
      return node
    }) as [number, number]
    if (start === end) throw new UserError('tools.errors.samePlace')
    if (entries[0]!.segment === entries[1]!.segment) this.link(start, end)

    const previous = this.search(start, end)
    if (previous[end] === NONE) throw new UserError('tools.errors.noPath')
    const route: Position[] = []
    for (let node = end; node !== NONE; node = previous[node]!)
      route.push(this.positions[node]!)
    return route.reverse()
  }

  private nodeAt([lon, lat]: Position): number {
    // A line that was cut at the antimeridian joins up again.
    const key = `${lon === -180 ? 180 : lon} ${lat}`
    let node = this.nodes.get(key)
    if (node === undefined) {
      node = this.positions.push([lon!, lat!]) - 1
      this.firstEnd.push(NONE)
      this.nodes.set(key, node)
    }
    return node
  }

  private link(a: number, b: number): void {
    if (a === b) return
    for (const node of [a, b]) {
      this.nextEnd.push(this.firstEnd[node]!)
      this.firstEnd[node] = this.ends.push(node) - 1
    }
  }

  /** Nearness is judged on a plane that is true around the place. */
  private entryFor([lon, lat]: LonLat): Entry {
    const metresTo = (to: Position): number =>
      distanceAndBearing([0, Math.abs(lat)], to).distanceM
    const squeeze =
      metresTo([STEP_DEGREES, Math.abs(lat)]) /
      metresTo([0, Math.abs(lat) - STEP_DEGREES])

    let best = { segment: 0, share: 0, gap: Infinity }
    for (let segment = 0; 2 * segment < this.ends.length; segment++) {
      const [a, b] = this.endsOf(segment)
      const x = wrapLongitude(a[0]! - lon) * squeeze
      const y = a[1]! - lat
      const dx = wrapLongitude(b[0]! - a[0]!) * squeeze
      const dy = b[1]! - a[1]!
      const along = -(x * dx + y * dy) / (dx * dx + dy * dy)
      const share = Math.min(1, Math.max(0, along))
      const gap = (x + share * dx) ** 2 + (y + share * dy) ** 2
      if (gap < best.gap) best = { segment, share, gap }
    }

    const { segment, share } = best
    const [a, b] = this.endsOf(segment)
    const between = [
      wrapLongitude(a[0]! + share * (longitudeNear(b[0]!, a[0]!) - a[0]!)),
      a[1]! + share * (b[1]! - a[1]!)
    ]
    return { segment, position: share === 1 ? b : between }
  }

  private endsOf(segment: number): [Position, Position] {
    const { positions, ends } = this
    return [positions[ends[2 * segment]!]!, positions[ends[2 * segment + 1]!]!]
  }

  /** Dijkstra's search. Gives, for each node that it reached, the node before. */
  private search(start: number, end: number): Int32Array {
    const { positions, ends, firstEnd, nextEnd } = this
    const previous = new Int32Array(positions.length).fill(NONE)
    const lengths = new Float64Array(positions.length).fill(Infinity)
    const isSettled = new Uint8Array(positions.length)
    const queue = new FlatQueue<number>()
    queue.push(start, (lengths[start] = 0))

    while (queue.length > 0 && !isSettled[end]) {
      const node = queue.pop()!
      if (isSettled[node]) continue
      isSettled[node] = 1
      for (let at = firstEnd[node]!; at !== NONE; at = nextEnd[at]!) {
        const next = ends[at ^ 1]!
        if (isSettled[next]) continue
        const step = distanceAndBearing(positions[node]!, positions[next]!)
        const length = lengths[node]! + step.distanceM
        if (length >= lengths[next]!) continue
        previous[next] = node
        queue.push(next, (lengths[next] = length))
      }
    }
    return previous
  }
}
