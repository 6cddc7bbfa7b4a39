import { PointGrid } from './PointGrid'

/** A point joins the nearest cluster within the radius, or founds one. Each joins exactly one. */
export class ClusterGrid extends PointGrid {
  private readonly sumX: Float64Array
  private readonly sumY: Float64Array

  constructor(
    private radius: number,
    capacity: number
  ) {
    // With cells this wide, a circle meets four of them at most.
    super(2 * radius, capacity)
    this.sumX = new Float64Array(capacity)
    this.sumY = new Float64Array(capacity)
  }

  override widen(radius: number): void {
    this.radius = radius
    super.widen(2 * radius)
  }

  /** Moves each cluster from its founder to its centre. */
  override finish(): this {
    for (let index = 0; index < this.length; index++) {
      this.x[index] = this.sumX[index]! / this.count[index]!
      this.y[index] = this.sumY[index]! / this.count[index]!
    }
    return this
  }

  protected partnerOf(x: number, y: number): number {
    const firstColumn = this.cellOf(x - this.radius)
    const firstRow = this.cellOf(y - this.radius)
    let nearest = -1
    let least = this.radius ** 2
    for (let corner = 0; corner < 4; corner++) {
      let index = this.first(
        firstColumn + (corner & 1),
        firstRow + (corner >> 1)
      )
      for (; index >= 0; index = this.next(index)) {
        const across = this.x[index]! - x
        const down = this.y[index]! - y
        const squared = across * across + down * down
        if (squared <= least) {
          least = squared
          nearest = index
        }
      }
    }
    return nearest
  }

  protected joined(index: number, x: number, y: number, count: number): void {
    const isFounder = this.count[index] === count
    if (isFounder) this.sumX[index] = this.sumY[index] = 0
    this.sumX[index]! += x * count
    this.sumY[index]! += y * count
  }
}
