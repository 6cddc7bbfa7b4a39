import type { Position } from '/geo/types'

const EQUATOR_M = 6_378_137
const ECCENTRICITY_SQUARED = 0.00669437999014
const MEAN_RADIUS_M = 6_371_008.8
const RADIANS = Math.PI / 180
const LEAF_SIZE = 16

/** The straight line through the earth between the ends of a way over it. */
export const chordOf = (distanceM: number): number =>
  2 * MEAN_RADIUS_M * Math.sin(distanceM / (2 * MEAN_RADIUS_M))

const inSpace = ([lon, lat]: Position): number[] => {
  const sine = Math.sin(lat! * RADIANS)
  const radius = EQUATOR_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sine ** 2)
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
  readonly order: Uint32Array
  /** Three a slot. */
  private readonly points: Float64Array
  /** For a slot that splits a range, along which axis. */
  private readonly axes: Uint8Array

  constructor(places: Position[]) {
    this.order = Uint32Array.from(places.keys())
    this.points = new Float64Array(3 * places.length)
    this.axes = new Uint8Array(places.length)
    places.forEach((place, slot) => this.points.set(inSpace(place), 3 * slot))
    this.split(0, places.length - 1)
  }

  /** For each place, the nearest other one, and the longest of the chords to them. */
  nearest(): { places: Uint32Array; longestChordM: number } {
    const places = new Uint32Array(this.order.length)
    let longest = 0
    this.order.forEach((place, slot) => {
      let least = Infinity
      this.search(slot, Infinity, (other, squared) => {
        if (other === place) return least
        places[place] = other
        least = squared
        // Among many points at one spot, the first will do.
        return squared === 0 ? -1 : squared
      })
      longest = Math.max(longest, least)
    })
    return { places, longestChordM: Math.sqrt(longest) }
  }

  /** Visits the places within a squared chord of a slot's. `visit` gives the limit from then on. */
  search(
    slot: number,
    squaredLimit: number,
    visit: (place: number, squared: number) => number
  ): void {
    const { points, axes, order } = this
    const from = 3 * slot
    let limit = squaredLimit
    const test = (at: number): void => {
      const squared =
        (points[3 * at]! - points[from]!) ** 2 +
        (points[3 * at + 1]! - points[from + 1]!) ** 2 +
        (points[3 * at + 2]! - points[from + 2]!) ** 2
      if (squared <= limit) limit = visit(order[at]!, squared)
    }
    const walk = (first: number, last: number): void => {
      if (last - first < LEAF_SIZE) {
        for (let at = first; at <= last; at++) test(at)
        return
      }
      const middle = (first + last) >> 1
      const axis = axes[middle]!
      const offset = points[from + axis]! - points[3 * middle + axis]!
      if (offset < 0) walk(first, middle - 1)
      else walk(middle + 1, last)
      if (offset * offset > limit) return
      test(middle)
      if (offset < 0) walk(middle + 1, last)
      else walk(first, middle - 1)
    }
    walk(0, order.length - 1)
  }

  private split(first: number, last: number): void {
    if (last - first < LEAF_SIZE) return
    const middle = (first + last) >> 1
    const axis = (this.axes[middle] = this.widestAxis(first, last))
    this.select(first, last, middle, axis)
    this.split(first, middle - 1)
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
    for (let low = first, high = last; low < high; ) {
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
