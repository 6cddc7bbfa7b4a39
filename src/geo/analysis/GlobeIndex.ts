import { ECCENTRICITY_SQUARED, EQUATOR_RADIUS_M } from '/geo/crs/wgs84'
import { RADIANS } from '/geo/geometry/angles'
import type { Position } from '/geo/types'

const MEAN_RADIUS_M = 6_371_008.8
const LEAF_SIZE = 48

/** The straight line through the earth between the ends of a way over it. */
export const chordOf = (distanceM: number): number =>
  2 * MEAN_RADIUS_M * Math.sin(distanceM / (2 * MEAN_RADIUS_M))

const inSpace = ([lon, lat]: Position): number[] => {
  const sine = Math.sin(lat! * RADIANS)
  const radius =
    EQUATOR_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sine ** 2)
  const fromAxis = radius * Math.cos(lat! * RADIANS)
  return [
    fromAxis * Math.cos(lon! * RADIANS),
    fromAxis * Math.sin(lon! * RADIANS),
    radius * (1 - ECCENTRICITY_SQUARED) * sine
  ]
}

/**
 * A k-d tree of WGS 84 places in earth-centred metres, where there is no antimeridian and no pole.
 * Places are known by their index in the list that was given.
 */
export class GlobeIndex {
  /** The place in each slot of the tree. Searches in this order find their memory warm. */
  private readonly order: Uint32Array
  /** Three a slot. */
  private readonly points: Float64Array
  /** For the middle slot of a range, along which axis it is split, and where. */
  private readonly axes: Uint8Array
  private readonly planes: Float64Array

  constructor(places: Position[]) {
    this.order = Uint32Array.from(places.keys())
    this.points = new Float64Array(3 * places.length)
    this.axes = new Uint8Array(places.length)
    this.planes = new Float64Array(places.length)
    places.forEach((place, slot) => this.points.set(inSpace(place), 3 * slot))
    this.split(0, places.length - 1)
  }

  /** For each place, the nearest other one, and the longest of the chords to them. */
  nearest(): { places: Uint32Array; longestChordM: number } {
    const { order } = this
    const places = new Uint32Array(order.length)
    let longest = 0
    order.forEach((place, slot) => {
      let least = Infinity
      this.search(slot, (first, last) => {
        for (let at = first; at <= last; at++) {
          const squared = this.squaredChord(slot, at)
          if (at === slot || squared >= least) continue
          places[place] = order[at]!
          least = squared
        }
        // Among many points at one spot, the first will do.
        return least === 0 ? -1 : least
      })
      longest = Math.max(longest, least)
    })
    return { places, longestChordM: Math.sqrt(longest) }
  }

  /** For each place, how many lie within a chord of it, itself too, and the sum of their values. */
  sumWithin(
    chordM: number,
    values: number[],
    onProgress: (fraction: number) => void
  ): { counts: Uint32Array; sums: Float64Array } {
    const { order, points } = this
    const limit = chordM ** 2
    const bySlot = Float64Array.from(order, place => values[place]!)
    const counts = new Uint32Array(order.length)
    const sums = new Float64Array(order.length)
    order.forEach((place, slot) => {
      if (slot % 256 === 0) onProgress(slot / order.length)
      const [x, y, z] = [
        points[3 * slot]!,
        points[3 * slot + 1]!,
        points[3 * slot + 2]!
      ]
      // Dense data has billions of pairs, so this loop calls nothing.
      this.search(slot, (first, last) => {
        let count = 0
        let sum = 0
        for (let at = first; at <= last; at++) {
          const dx = points[3 * at]! - x
          const dy = points[3 * at + 1]! - y
          const dz = points[3 * at + 2]! - z
          if (dx * dx + dy * dy + dz * dz > limit) continue
          count++
          sum += bySlot[at]!
        }
        counts[place]! += count
        sums[place]! += sum
        return limit
      })
    })
    return { counts, sums }
  }

  private squaredChord(a: number, b: number): number {
    const { points } = this
    return (
      (points[3 * a]! - points[3 * b]!) ** 2 +
      (points[3 * a + 1]! - points[3 * b + 1]!) ** 2 +
      (points[3 * a + 2]! - points[3 * b + 2]!) ** 2
    )
  }

  /** Gives `scan` each range of slots that may be near a slot. It answers with the squared chord that is still near. */
  private search(
    slot: number,
    scan: (first: number, last: number) => number
  ): void {
    const { points, axes, planes } = this
    let limit = Infinity
    const walk = (first: number, last: number): void => {
      if (last - first < LEAF_SIZE) return void (limit = scan(first, last))
      const middle = (first + last) >> 1
      const offset = points[3 * slot + axes[middle]!]! - planes[middle]!
      if (offset < 0) walk(first, middle)
      else walk(middle + 1, last)
      if (offset * offset > limit) return
      if (offset < 0) walk(middle + 1, last)
      else walk(first, middle)
    }
    walk(0, this.order.length - 1)
  }

  private split(first: number, last: number): void {
    if (last - first < LEAF_SIZE) return
    const middle = (first + last) >> 1
    const axis = (this.axes[middle] = this.widestAxis(first, last))
    this.select(first, last, middle, axis)
    this.planes[middle] = this.points[3 * middle + axis]!
    this.split(first, middle)
    this.split(middle + 1, last)
  }

  private widestAxis(first: number, last: number): number {
    const widths = [0, 1, 2].map(axis => {
      let [least, most] = [Infinity, -Infinity]
      for (let at = first; at <= last; at++) {
        least = Math.min(least, this.points[3 * at + axis]!)
        most = Math.max(most, this.points[3 * at + axis]!)
      }
      return most - least
    })
    return widths.indexOf(Math.max(...widths))
  }

  /** Hoare's selection: puts in `slot` the point that sorting along `axis` would. */
  private select(
    first: number,
    last: number,
    slot: number,
    axis: number
  ): void {
    const { points } = this
    for (let low = first, high = last; low < high;) {
      const pivot = points[3 * slot + axis]!
      let [left, right] = [low, high]
      while (left <= right) {
        while (points[3 * left + axis]! < pivot) left++
        while (points[3 * right + axis]! > pivot) right--
        if (left <= right) this.swap(left++, right--)
      }
      if (right < slot) low = left
      if (slot < left) high = right
    }
  }

  private swap(a: number, b: number): void {
    const { points, order } = this
    const place = order[a]!
    order[a] = order[b]!
    order[b] = place
    for (let axis = 0; axis < 3; axis++) {
      const value = points[3 * a + axis]!
      points[3 * a + axis] = points[3 * b + axis]!
      points[3 * b + axis] = value
    }
  }
}
