/** A growing list of 32-bit integers. `values` is replaced when it grows. */
export class IntList {
  values: Int32Array
  length = 0

  /** Room that is never written takes no memory, while growing leaves copies behind. */
  constructor(expectedLength = 0) {
    this.values = new Int32Array(Math.max(1024, expectedLength))
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const values = new Int32Array(this.length * 2)
      values.set(this.values)
      this.values = values
    }
    this.values[this.length++] = value
  }
}
