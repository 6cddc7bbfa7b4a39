import type { ByteWriter } from '/engine/formats/ByteWriter'
import {
  CLOSE_ARRAY,
  type JsonCursor,
  OPEN_ARRAY,
  QUOTE
} from '/engine/formats/geojson/JsonCursor'
import { MAX_FEATURE_MB } from '/engine/formats/limits'
import { UserError } from '/errors/UserError'
import { WKB_CODES } from '/geo/gpkg/wkbTypes'

/** A geometry that has been read. Its `coordinates` start at `start` on the tape. */
export interface TapedGeometry {
  code: number
  start: number
  members: TapedGeometry[] | null
}

const MAX_ORDINATES = 4
/** What ISO WKB adds to a type's code, by the length of a position. */
const DIMENSION_CODES = [0, 0, 0, 1000, 3000]

/**
 * Holds one feature's coordinates until its type is known, since `type` may come last. An array of
 * arrays is its length and then its members; a position is minus its length and then its numbers.
 */
export class CoordinateTape {
  length = 0
  private numbers = new Float64Array(1024)
  private ordinates = 2
  private at = 0

  constructor(
    private readonly cursor: JsonCursor,
    private readonly wkb: ByteWriter
  ) {}

  clear(): void {
    this.length = 0
    this.ordinates = 2
  }

  record(depth = 0): void {
    const { cursor } = this
    if (this.length + 1 + MAX_ORDINATES > this.numbers.length) this.grow()
    const head = this.length++
    let count = 0
    if (!cursor.open(OPEN_ARRAY)) this.numbers[head] = 0
    else if (cursor.peek() === OPEN_ARRAY) {
      cursor.checkDepth(depth)
      do {
        this.record(depth + 1)
        count++
      } while (cursor.next(CLOSE_ARRAY))
      this.numbers[head] = count
    } else this.recordPosition(head)
  }

  write({ code, start, members }: TapedGeometry): void {
    if (members) {
      this.writeHeader(code)
      this.wkb.uint32(members.length)
      for (const member of members) this.write(member)
    } else {
      this.at = start
      this.writeShape(code)
    }
  }

  private recordPosition(head: number): void {
    const { cursor, numbers } = this
    let count = 0
    do {
      cursor.peek()
      const value = cursor.takesNumber()
        ? cursor.decimal.value
        : this.oddOrdinate()
      if (count < MAX_ORDINATES) numbers[head + ++count] = value
    } while (cursor.next(CLOSE_ARRAY))

    while (count > 2 && Number.isNaN(numbers[head + count])) count--
    numbers[head] = -count
    this.length += count
    if (count > this.ordinates) this.ordinates = count
  }

  /** Spreadsheet converters quote their numbers, and write null for an empty cell. */
  private oddOrdinate(): number {
    const { cursor } = this
    if (cursor.peek() === QUOTE) {
      const text = cursor.string().trim()
      const value = text === '' ? NaN : Number(text)
      if (text === '' || !Number.isNaN(value)) return value
    } else if (cursor.word() === null) return NaN
    throw this.misshapen()
  }

  private writeShape(code: number): void {
    this.writeHeader(code)
    if (code === WKB_CODES.Point) {
      if (this.numbers[this.at] !== 0) return this.writePositions(1)
      this.at++
      for (let axis = 0; axis < this.ordinates; axis++) this.wkb.float64(NaN)
      return
    }
    const count = this.writeCount()
    if (code === WKB_CODES.LineString) return this.writePositions(count)
    for (let part = 0; part < count; part++) {
      if (code === WKB_CODES.Polygon) this.writePositions(this.writeCount())
      else this.writeShape(code - 3)
    }
  }

  private writeHeader(code: number): void {
    this.wkb.uint8(1)
    this.wkb.uint32(code + DIMENSION_CODES[this.ordinates]!)
  }

  private writeCount(): number {
    const count = this.numbers[this.at++]!
    if (count < 0) throw this.misshapen()
    this.wkb.uint32(count)
    return count
  }

  private writePositions(count: number): void {
    const { numbers, ordinates, wkb } = this
    let offset = wkb.reserve(8 * ordinates * count)
    const { view } = wkb
    let { at } = this
    for (let left = count; left > 0; left--) {
      const length = -numbers[at++]! | 0
      if (length < 2) throw this.misshapen()
      for (let axis = 0; axis < ordinates; axis++, offset += 8) {
        view.setFloat64(offset, axis < length ? numbers[at + axis]! : 0, true)
      }
      at += length
    }
    this.at = at
  }

  private misshapen(): UserError {
    return new UserError('importing.geoJsonCoordinates', {
      line: this.cursor.line
    })
  }

  private grow(): void {
    if (this.numbers.byteLength > MAX_FEATURE_MB << 20) {
      throw new UserError('importing.featureTooLarge', {
        limit: MAX_FEATURE_MB
      })
    }
    const numbers = new Float64Array(this.numbers.length * 2)
    numbers.set(this.numbers)
    this.numbers = numbers
  }
}
