const NONE = -1

/**
 * Points that each stand for one or more features, with a hash table from grid cell to point.
 * A subclass decides which points merge. Positions are in world units.
 */
export abstract class PointGrid {
  length = 0
  readonly x: Int32Array
  readonly y: Int32Array
  /** How many features each stands for, and the sum of their weights. */
  readonly count: Int32Array
  readonly weight: Float64Array
  /** The caller's index of one of those features. */
  readonly member: Int32Array

  /** Both hold a point's index plus 1, so that they need no filling. */
  private readonly heads: Int32Array
  private readonly links: Int32Array
  private readonly hashShift: number
  private cellsPerUnit: number

  constructor(cellSize: number, capacity: number) {
    const hashBits = Math.max(1, Math.ceil(Math.log2(capacity + 1)))
    this.hashShift = 32 - hashBits
    this.cellsPerUnit = 1 / cellSize
    this.heads = new Int32Array(2 ** hashBits)
    this.links = new Int32Array(capacity)
    this.x = new Int32Array(capacity)
    this.y = new Int32Array(capacity)
    this.count = new Int32Array(capacity)
    this.weight = new Float64Array(capacity)
    this.member = new Int32Array(capacity)
  }

  add(
    x: number,
    y: number,
    count: number,
    weight: number,
    member: number
  ): void {
    let index = this.partnerOf(x, y)
    if (index === NONE) {
      index = this.length++
      const slot = this.slotOf(this.cellOf(x), this.cellOf(y))
      this.links[index] = this.heads[slot]!
      this.heads[slot] = index + 1
      this.x[index] = x
      this.y[index] = y
      this.member[index] = member
      this.count[index] = 0
      if (this.weight[index] !== 0) this.weight[index] = 0
    }
    this.count[index]! += count
    // Memory that is never written is never taken, and most layers have no weights.
    if (weight !== 0) this.weight[index]! += weight
    this.joined(index, x, y, count, member)
  }

  /** Merges its points anew in wider cells. That needs no more memory, since they only get fewer. */
  widen(cellSize: number): void {
    const { x, y, count, weight, member, length } = this
    this.cellsPerUnit = 1 / cellSize
    this.heads.fill(0)
    this.length = 0
    for (let at = 0; at < length; at++) {
      this.add(x[at]!, y[at]!, count[at]!, weight[at]!, member[at]!)
    }
  }

  /** Call after the last point is added. */
  finish(): this {
    return this
  }

  /** The point that a new one merges into, or -1. */
  protected abstract partnerOf(x: number, y: number): number

  protected abstract joined(
    index: number,
    x: number,
    y: number,
    count: number,
    member: number
  ): void

  protected cellOf(ordinate: number): number {
    return (ordinate * this.cellsPerUnit) | 0
  }

  /** With `next`, walks the points of a cell, and of any other that shares its slot, to -1. */
  protected first(column: number, row: number): number {
    return this.heads[this.slotOf(column, row)]! - 1
  }

  protected next(index: number): number {
    return this.links[index]! - 1
  }

  private slotOf(column: number, row: number): number {
    const mixed = Math.imul(column, 0x9e3779b1) + Math.imul(row, 0x85ebca6b)
    return mixed >>> this.hashShift
  }
}
