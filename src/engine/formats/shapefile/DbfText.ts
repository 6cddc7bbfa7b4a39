import { type Decode, decoderFor, isUtf8 } from '/engine/formats/codePages'
import { encodingOfLanguageByte } from '/engine/formats/shapefile/dbfEncoding'
import type { DbfHeader } from '/engine/formats/shapefile/dbfHeader'
import { guessCodePage } from '/engine/formats/text/detectEncoding'
import type { InputFile } from '/engine/host/types'
import type { Message } from '/errors/UserError'

const SAMPLE_BYTES = 2 << 20
const SAMPLE_VALUES = 2000

/** A writer that cuts text at a field's width may cut a character in two. */
const withoutCutCharacter = (bytes: Uint8Array): Uint8Array => {
  let lead = bytes.length - 1
  while (lead > 0 && (bytes[lead]! & 0xc0) === 0x80) lead--
  return isUtf8(bytes, lead, bytes.length) ? bytes : bytes.subarray(0, lead)
}

/** Decodes a table's text. The code page is settled at the first text that is not ASCII. */
export class DbfText {
  isUtf8 = false
  private decodeBytes: Decode | null = null

  constructor(
    private readonly file: InputFile,
    private readonly header: DbfHeader,
    private readonly named: string | null,
    private readonly warn: (warning: Message) => void
  ) {}

  decode(bytes: Uint8Array, record: number): string {
    if (!this.decodeBytes) {
      if (bytes.every(byte => byte < 0x80)) return String.fromCharCode(...bytes)
      const label = this.named ?? this.chooseEncoding(record)
      this.isUtf8 = label === 'utf-8'
      this.decodeBytes = decoderFor(label)!
    }
    const text = this.decodeBytes(
      this.isUtf8 ? withoutCutCharacter(bytes) : bytes
    )
    if (text.includes('\ufffd')) this.warn({ key: 'importing.textUnreadable' })
    return text
  }

  /** Many writers put UTF-8 under their default language byte, so that is looked for first. */
  private chooseEncoding(record: number): string {
    const values = this.sample(record)
    const whole = values.map(withoutCutCharacter)
    if (
      whole.some(value => value.some(byte => byte > 0x7f)) &&
      whole.every(value => isUtf8(value, 0, value.length))
    ) {
      return 'utf-8'
    }
    const declared = encodingOfLanguageByte(this.header.languageByte)
    if (declared) return declared

    const encoding = guessCodePage(
      Uint8Array.from(values.flatMap(value => [...value, 0x20]))
    )
    this.warn({ key: 'importing.encodingGuessed', values: { encoding } })
    return encoding
  }

  /** The names, and the values from this record on, that are not ASCII. */
  private sample(record: number): Uint8Array[] {
    const { firstRecord, recordBytes, fields } = this.header
    const bytes = this.file.read(
      firstRecord + record * recordBytes,
      SAMPLE_BYTES
    )
    const values: Uint8Array[] = []
    const keep = (value: Uint8Array): void => {
      if (!value.some(byte => byte > 0x7f)) return
      values.push(
        value.subarray(0, value.findLastIndex(byte => byte > 0x20) + 1)
      )
    }
    for (const { name } of fields) keep(name)
    const texts = fields.filter(({ kind }) => kind === 'C')
    for (
      let at = 0;
      at < bytes.length && recordBytes > 0 && values.length < SAMPLE_VALUES;
      at += recordBytes
    ) {
      for (const { offset, length } of texts) {
        keep(bytes.subarray(at + offset, at + offset + length))
      }
    }
    return values
  }
}
