import { isUtf8 } from '/engine/formats/codePages'
import { asciiText, DecimalReader } from '/engine/formats/decimal'
import type { DbfHeader } from '/engine/formats/shapefile/dbfHeader'
import { DbfText } from '/engine/formats/shapefile/DbfText'
import type { FileWindow } from '/engine/formats/shapefile/FileWindow'
import type { FeatureSink, SourceValue } from '/engine/formats/types'

const SPACE = 0x20
const FOUR_SPACES = 0x20202020

/** What is not a plain decimal: a decimal comma, a long integer, or one of the ways to say null. */
const oddNumber = (text: string): SourceValue => {
  if (/^[+-]?\d+$/.test(text)) return BigInt(text)
  if (/^[*.-]+$|nan|inf|null|#/i.test(text)) return null
  const value = Number(text.replace(',', '.'))
  return Number.isNaN(value) ? text : value
}

const day = (text: string): SourceValue =>
  /^[0 */]*$/.test(text)
    ? null
    : text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')

const logical = (text: string): SourceValue =>
  /^[TY1]/i.test(text) || (/^[FN0]/i.test(text) ? false : null)

/** Hands a dBASE table's records to a sink. */
export class DbfReader {
  private readonly text: DbfText
  private readonly decimal = new DecimalReader()

  constructor(
    private readonly window: FileWindow,
    private readonly header: DbfHeader,
    encoding: string | null,
    private readonly sink: FeatureSink
  ) {
    this.text = new DbfText(window.file, header, encoding, warning =>
      sink.warn(warning)
    )
    for (const { name, type, kind } of header.fields) {
      sink.addField(this.text.decode(name, 0).trim(), type)
      if (kind === 'M') sink.warn({ key: 'importing.memoNotRead' })
    }
  }

  /** The record starts at `at` in the window. */
  read(record: number, at: number): void {
    const { fields } = this.header
    const { bytes, view } = this.window
    for (let field = 0; field < fields.length; field++) {
      const { kind, type, offset, length } = fields[field]!
      let start = at + offset
      let end = start + length
      if (kind === 'I' && length === 4) {
        this.sink.setValue(field, view.getInt32(start, true))
        continue
      }
      while (end - start >= 4 && view.getInt32(end - 4) === FOUR_SPACES)
        end -= 4
      while (end > start && (bytes[end - 1]! & ~SPACE) === 0) end--
      if (start === end) continue
      while (end - start > 4 && view.getInt32(start) === FOUR_SPACES) start += 4
      while (bytes[start] === SPACE) start++

      if (type === 'string') this.readText(field, start, end, record)
      else if (type === 'date' || type === 'boolean') {
        const text = asciiText(bytes, start, end)
        this.sink.setValue(field, type === 'date' ? day(text) : logical(text))
      } else this.readNumber(field, start, end)
    }
  }

  private readText(
    field: number,
    start: number,
    paddedEnd: number,
    record: number
  ): void {
    const { sink, text } = this
    const { bytes } = this.window
    let allBits = 0
    let end = start
    // Some writers leave the last record's bytes after a zero.
    for (; end < paddedEnd && bytes[end] !== 0; end++) allBits |= bytes[end]!
    if (end === start) return
    if (allBits < 0x80 || (text.isUtf8 && isUtf8(bytes, start, end))) {
      sink.setUtf8(field, bytes, start, end)
    } else sink.setValue(field, text.decode(bytes.subarray(start, end), record))
  }

  private readNumber(field: number, start: number, end: number): void {
    const { sink, decimal } = this
    const { bytes } = this.window
    const isPlain = decimal.read(bytes, start, end) && decimal.end === end
    const { value } = decimal
    if (isPlain && this.header.fields[field]!.type === 'number') {
      sink.setFloat(field, value)
    } else if (isPlain && (!decimal.isInteger || Number.isSafeInteger(value))) {
      sink.setValue(field, value)
    } else sink.setValue(field, oddNumber(asciiText(bytes, start, end)))
  }
}
