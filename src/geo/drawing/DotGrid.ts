import { PointGrid } from './PointGrid'

/** From 0 to 1, the same for the same numbers, so that a recut gives the same picture. */
const lot = (member: number, total: number): number => {
  const mixed = Math.imul(member ^ Math.imul(total, 0x85ebca6b), 0x9e3779b1)
  return (Math.imul(mixed ^ (mixed >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32
}

/** One dot a cell. Each of its features is as likely to give it its place and its values. */
export class DotGrid extends PointGrid {
  protected partnerOf(x: number, y: number): number {
    const column = this.cellOf(x)
    const row = this.cellOf(y)
    let index = this.first(column, row)
    while (
      index >= 0 &&
      (this.cellOf(this.x[index]!) !== column ||
        this.cellOf(this.y[index]!) !== row)
    ) {
      index = this.next(index)
    }
    return index
  }

  protected joined(
    index: number,
    x: number,
    y: number,
    count: number,
    member: number
  ): void {
    const total = this.count[index]!
    if (lot(member, total) * total < count) {
      this.x[index] = x
      this.y[index] = y
      this.member[index] = member
    }
  }
}
