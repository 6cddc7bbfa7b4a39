import { ByteWriter } from '/engine/formats/ByteWriter'
import { MAX_FIELDS } from '/engine/formats/limits'
import type { SourceValue } from '/engine/formats/types'
import {
  BINARY,
  BOOLEAN,
  CELL_HEADER_BYTES,
  DAY,
  FLOAT,
  INSTANT,
  INT32,
  INT64,
  JSON_TEXT,
  TEXT
} from '/engine/importing/batch'
import {
  PAST_DOUBLE,
  settleType,
  uniqueNames
} from '/engine/importing/fieldTypes'
import { isDay, toInstant } from '/engine/importing/isoTime'
import { UserError } from '/errors/UserError'
import type { FieldDefinition, FieldType } from '/geo/fields'
import { importedFieldId } from '/geo/gpkg/layout'

const encoder = new TextEncoder()

const toJson = (value: object): string =>
  JSON.stringify(value, (_, member: unknown) => {
    if (typeof member !== 'bigint') return member
    const number = Number(member)
    return Number.isSafeInteger(number) ? number : String(member)
  })

/** Writes values into a batch's cells, and notes what kinds each field has held. */
export class CellStream {
  readonly writer = new ByteWriter()
  /** The fields that come first. */
  order: number[] = []
  private readonly names: string[] = []
  private readonly declared: (FieldType | undefined)[] = []
  private readonly seenBits = new Uint16Array(MAX_FIELDS)

  addField(name: string, type?: FieldType): number {
    if (this.names.length === MAX_FIELDS) {
      throw new UserError('importing.tooManyFields', { limit: MAX_FIELDS })
    }
    this.declared.push(type)
    return this.names.push(name) - 1
  }

  settleFields(): FieldDefinition[] {
    const names = uniqueNames(this.names)
    return [...new Set([...this.order, ...names.keys()])].map(index => ({
      id: importedFieldId(index),
      name: names[index]!,
      type: settleType(this.declared[index], this.seenBits[index]!)
    }))
  }

  setValue(field: number, value: SourceValue): void {
    if (typeof value === 'number') this.setNumber(field, value)
    else if (typeof value === 'string') this.setString(field, value)
    else if (typeof value === 'boolean') {
      const at = this.open(field, BOOLEAN, 4)
      this.writer.view.setInt32(at, Number(value), true)
    } else if (typeof value === 'bigint') this.setBigInt(field, value)
    else if (value instanceof Uint8Array) {
      this.setBytes(field, BINARY, value, 0, value.length)
    } else if (value instanceof Date) this.setDate(field, value)
    else if (value) this.setText(field, JSON_TEXT, toJson(value))
  }

  setNumber(field: number, value: number): void {
    if ((value | 0) === value) {
      const at = this.open(field, INT32, 4)
      this.writer.view.setInt32(at, value, true)
    } else if (Number.isSafeInteger(value)) this.setBigInt(field, BigInt(value))
    else this.setFloat(field, value)
  }

  setFloat(field: number, value: number): void {
    if (!Number.isFinite(value)) return
    const at = this.open(field, FLOAT, 8)
    this.writer.view.setFloat64(at, value, true)
  }

  setBytes(
    field: number,
    tag: number,
    bytes: Uint8Array,
    start: number,
    end: number
  ): void {
    const at = this.open(field, tag, 4)
    this.writer.view.setUint32(at, end - start, true)
    this.writer.append(bytes, start, end)
  }

  setText(field: number, tag: number, text: string): void {
    const at = this.open(field, tag, 4 + 3 * text.length) + 4
    const { writer } = this
    const { bytes } = writer
    let length = 0
    // Short ASCII, the usual case, is quicker by hand than through the encoder.
    for (; length < text.length && length < 64; length++) {
      const code = text.charCodeAt(length)
      if (code > 0x7f) break
      bytes[at + length] = code
    }
    if (length < text.length) {
      length = encoder.encodeInto(text, bytes.subarray(at)).written
    }
    writer.view.setUint32(at - 4, length, true)
    writer.length = at + length
  }

  private setString(field: number, text: string): void {
    const type = this.declared[field]
    if (type === undefined || type === 'string') {
      return this.setText(field, TEXT, text)
    }
    if (text === '') return
    if (type === 'json') return this.setText(field, JSON_TEXT, text)
    if (type === 'date' && isDay(text)) return this.setText(field, DAY, text)
    const isTime = type === 'date' || type === 'datetime'
    const instant = isTime ? toInstant(text) : null
    if (instant === null) this.setText(field, TEXT, text)
    else this.setInstant(field, instant)
  }

  private setDate(field: number, date: Date): void {
    if (!Number.isNaN(date.getTime()))
      this.setInstant(field, date.toISOString())
  }

  private setInstant(field: number, instant: string): void {
    const isWholeDay = instant.endsWith('T00:00:00.000Z')
    if (isWholeDay && this.declared[field] === 'date') {
      this.setText(field, DAY, instant.slice(0, 10))
    } else this.setText(field, INSTANT, instant)
  }

  private setBigInt(field: number, value: bigint): void {
    if (BigInt.asIntN(64, value) !== value) {
      return this.setText(field, TEXT, String(value))
    }
    if (!Number.isSafeInteger(Number(value))) {
      this.seenBits[field]! |= 1 << PAST_DOUBLE
    }
    const at = this.open(field, INT64, 8)
    this.writer.view.setBigInt64(at, value, true)
  }

  /** Gives the offset of the cell's payload. */
  private open(field: number, tag: number, payloadBytes: number): number {
    const { writer } = this
    const at = writer.reserve(CELL_HEADER_BYTES + payloadBytes)
    writer.bytes[at] = tag
    writer.view.setUint16(at + 1, field, true)
    this.seenBits[field]! |= 1 << tag
    return at + CELL_HEADER_BYTES
  }
}
