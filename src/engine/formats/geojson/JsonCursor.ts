import { decodeUtf8, decodeWestern, isUtf8 } from '/engine/formats/codePages'
import { asciiText, DecimalReader } from '/engine/formats/decimal'
import { ByteWindow } from '/engine/formats/geojson/ByteWindow'
import { MAX_NESTING } from '/engine/formats/limits'
import { UserError } from '/errors/UserError'

export const END = 0
export const QUOTE = 0x22
export const OPEN_ARRAY = 0x5b
export const CLOSE_ARRAY = 0x5d
export const OPEN_OBJECT = 0x7b
export const CLOSE_OBJECT = 0x7d
const COMMA = 0x2c
const COLON = 0x3a
const BACKSLASH = 0x5c
const NEW_LINE = 0x0a

/** Python writes the last three, which have no meaning in JSON. */
const WORDS = Object.entries({
  null: null,
  true: true,
  false: false,
  NaN: null,
  Infinity: null,
  '-Infinity': null
}).map(([word, value]) => ({ bytes: new TextEncoder().encode(word), value }))

/** Pulls JSON tokens from a file of any size, making no string or object unless asked. */
export class JsonCursor extends ByteWindow {
  readonly decimal = new DecimalReader()
  /** The last string read, without its quotes. Valid until the next token is looked at. */
  stringStart = 0
  stringEnd = 0
  /** It is UTF-8 with no escapes, so its bytes are its text. */
  isPlain = true
  /** Some text was not UTF-8. */
  sawOtherEncoding = false
  decodeOther = decodeWestern
  line = 1

  /** The first byte of the next token. */
  peek(): number {
    const byte = this.bytes[this.at]!
    return byte > 0x20 && this.at < this.safeEnd ? byte : this.skipSpace()
  }

  private skipSpace(): number {
    for (;;) {
      if (this.at >= this.safeEnd) this.refill()
      const byte = this.bytes[this.at]!
      if (byte > 0x20 || this.at >= this.end) return byte
      if (byte === NEW_LINE) this.line++
      this.at++
    }
  }

  unexpected(): UserError {
    const { line, at, end } = this
    if (at >= end) return new UserError('importing.jsonEndsEarly', { line })
    const found = decodeUtf8(this.bytes.subarray(at, Math.min(at + 24, end)))
    return new UserError('importing.jsonUnexpected', {
      line,
      found: found.split(/[\r\n]/)[0]!
    })
  }

  /** Enters an array or an object, and says whether it has members. */
  open(bracket: typeof OPEN_ARRAY | typeof OPEN_OBJECT): boolean {
    this.expect(bracket)
    if (this.peek() !== bracket + 2) return true
    this.at++
    return false
  }

  /** After a member: says whether another follows, and otherwise leaves the array or object. */
  next(closing: typeof CLOSE_ARRAY | typeof CLOSE_OBJECT): boolean {
    const byte = this.peek()
    if (byte !== COMMA && byte !== closing) throw this.unexpected()
    this.at++
    return byte === COMMA
  }

  colon(): void {
    this.expect(COLON)
  }

  /** Passes the next token if it is these bytes, of which there may be a few hundred at most. */
  takes(token: Uint8Array): boolean {
    const { bytes, at } = this
    for (let index = 0; index < token.length; index++) {
      if (bytes[at + index] !== token[index]) return false
    }
    this.at = at + token.length
    return true
  }

  /** Call it after `peek`. Passes a number, if there is one, and leaves it in `decimal`. */
  takesNumber(): boolean {
    const { decimal } = this
    if (!decimal.read(this.bytes, this.at, this.end)) return false
    this.at = decimal.end
    return true
  }

  word(): boolean | null {
    this.peek()
    for (const { bytes, value } of WORDS) if (this.takes(bytes)) return value
    throw this.unexpected()
  }

  scanString(): void {
    if (this.peek() !== QUOTE) throw this.unexpected()
    for (;;) {
      const { bytes, end } = this
      const start = this.at + 1
      let at = start
      let allBits = 0
      let hasEscapes = false
      for (; at < end; at++) {
        const byte = bytes[at]!
        if (byte === QUOTE) break
        allBits |= byte
        if (byte === BACKSLASH) {
          hasEscapes = true
          at++
        }
      }
      if (at < end) {
        this.stringStart = start
        this.stringEnd = at
        this.isPlain =
          !hasEscapes && (allBits < 0x80 || isUtf8(bytes, start, at))
        this.at = at + 1
        return
      }
      if (!this.refill()) {
        this.at = end
        throw this.unexpected()
      }
    }
  }

  /** The text of the string that was just scanned. */
  stringText(): string {
    const text = this.decode(this.stringStart, this.stringEnd)
    if (!text.includes('\\')) return text
    try {
      // eslint-disable-next-line no-control-regex -- JSON.parse refuses what people paste in
      const escaped = text.replace(/[\0-\x1f]/g, control =>
        JSON.stringify(control).slice(1, -1)
      )
      return JSON.parse(`"${escaped}"`) as string
    } catch {
      this.at = this.stringStart - 1
      throw this.unexpected()
    }
  }

  string(): string {
    this.scanString()
    return this.stringText()
  }

  key(): string {
    const key = this.string()
    this.colon()
    return key
  }

  skipValue(depth = 0): void {
    const byte = this.peek()
    if (byte === QUOTE) this.scanString()
    else if (byte === OPEN_ARRAY || byte === OPEN_OBJECT) {
      this.checkDepth(depth)
      const closing = byte === OPEN_ARRAY ? CLOSE_ARRAY : CLOSE_OBJECT
      for (let more = this.open(byte); more; more = this.next(closing)) {
        if (byte === OPEN_OBJECT) {
          this.scanString()
          this.colon()
        }
        this.skipValue(depth + 1)
      }
    } else if (!this.takesNumber()) this.word()
  }

  /** The next value as compact JSON, with every digit of its numbers. */
  valueText(): string {
    this.peek()
    this.mark = this.at
    this.skipValue()
    const text = this.decode(this.mark, this.at)
    this.mark = -1
    return text.replace(
      /("[^"\\]*(?:\\.[^"\\]*)*")|\s+|(NaN|-?Infinity)/g,
      (_, quoted?: string, notNumber?: string) =>
        quoted ?? (notNumber ? 'null' : '')
    )
  }

  checkDepth(depth: number): void {
    if (depth < MAX_NESTING) return
    throw new UserError('importing.nestedTooDeep', {
      limit: MAX_NESTING,
      line: this.line
    })
  }

  private expect(byte: number): void {
    if (this.peek() !== byte) throw this.unexpected()
    this.at++
  }

  private decode(start: number, end: number): string {
    const bytes = this.bytes.subarray(start, end)
    if (bytes.length < 16 && bytes.every(byte => byte < 0x80)) {
      return asciiText(bytes, 0, bytes.length)
    }
    if (isUtf8(bytes, 0, bytes.length)) return decodeUtf8(bytes)
    this.sawOtherEncoding = true
    return this.decodeOther(bytes)
  }
}
