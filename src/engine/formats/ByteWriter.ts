/** A growing little-endian buffer. `bytes` and `view` are replaced when it grows. */
export class ByteWriter {
  bytes: Uint8Array
  view: DataView
  length = 0

  constructor(capacity = 1 << 16) {
    this.bytes = new Uint8Array(capacity)
    this.view = new DataView(this.bytes.buffer)
  }

  /** Appends `size` bytes for the caller to fill, and gives their offset. */
  reserve(size: number): number {
    const offset = this.length
    this.length += size
    if (this.length > this.bytes.length) this.grow()
    return offset
  }

  uint8(value: number): void {
    const offset = this.reserve(1)
    this.bytes[offset] = value
  }

  uint32(value: number): void {
    const offset = this.reserve(4)
    this.view.setUint32(offset, value, true)
  }

  float64(value: number): void {
    const offset = this.reserve(8)
    this.view.setFloat64(offset, value, true)
  }

  append(source: Uint8Array, start = 0, end = source.length): void {
    let offset = this.reserve(end - start)
    const { bytes } = this
    // Making a subarray costs more than copying a short run by hand.
    if (end - start > 64) bytes.set(source.subarray(start, end), offset)
    else for (let at = start; at < end; at++) bytes[offset++] = source[at]!
  }

  private grow(): void {
    const bytes = new Uint8Array(Math.max(this.length, this.bytes.length * 2))
    bytes.set(this.bytes)
    this.bytes = bytes
    this.view = new DataView(bytes.buffer)
  }
}
