import type { LasHeader } from '/geo/solids/lasHeader'

/** Where red starts in a record, by point format. */
const COLOR_OFFSETS: Record<number, number> = {
  2: 20,
  3: 28,
  5: 28,
  7: 30,
  8: 30,
  10: 30
}

/** Sums up every point that it is given, and keeps an even sample of them in random order. */
export class PointSample {
  seen = 0
  brightest = 0
  /** Stored integers: least x, y and z, then the greatest. */
  readonly ends = new Float64Array(6).fill(Infinity, 0, 3).fill(-Infinity, 3)
  readonly classCounts = new Float64Array(256)
  readonly positions: Int32Array
  /** Red, green, blue and class. */
  readonly values: Uint16Array

  private readonly colorOffset: number
  private readonly classOffset: number
  private readonly classMask: number
  private randomState = 0x2545f491

  constructor(
    { pointFormat }: LasHeader,
    readonly size: number
  ) {
    this.positions = new Int32Array(size * 3)
    this.values = new Uint16Array(size * 4)
    this.colorOffset = COLOR_OFFSETS[pointFormat] ?? 0
    this.classOffset = pointFormat < 6 ? 15 : 16
    this.classMask = pointFormat < 6 ? 0x1f : 0xff
  }

  add(view: DataView, at: number): void {
    const { ends, positions, values, colorOffset, size } = this
    const pointClass = view.getUint8(at + this.classOffset) & this.classMask
    this.classCounts[pointClass]!++

    // Reservoir sampling, which also shuffles while the reservoir fills.
    const index = this.seen++
    const slot = Math.floor(this.random() * this.seen)
    if (index < size) {
      for (let part = 0; part < 3; part++)
        positions[index * 3 + part] = positions[slot * 3 + part]!
      for (let part = 0; part < 4; part++)
        values[index * 4 + part] = values[slot * 4 + part]!
    }
    for (let axis = 0; axis < 3; axis++) {
      const value = view.getInt32(at + axis * 4, true)
      if (value < ends[axis]!) ends[axis] = value
      if (value > ends[axis + 3]!) ends[axis + 3] = value
      if (slot < size) positions[slot * 3 + axis] = value
    }
    if (slot >= size) return

    values[slot * 4 + 3] = pointClass
    for (let channel = 0; colorOffset > 0 && channel < 3; channel++) {
      const level = view.getUint16(at + colorOffset + channel * 2, true)
      values[slot * 4 + channel] = level
      if (level > this.brightest) this.brightest = level
    }
  }

  /** Xorshift, so that a file always gives the same sample. */
  private random(): number {
    let state = this.randomState
    state ^= state << 13
    state ^= state >>> 17
    state ^= state << 5
    this.randomState = state
    return (state >>> 0) / 2 ** 32
  }
}
