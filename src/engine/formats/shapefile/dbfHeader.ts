import { damagedPart } from '/engine/formats/shapefile/FileWindow'
import type { InputFile } from '/engine/host/types'
import type { FieldType } from '/geo/fields'
import { viewOf } from '/geo/files/viewOf'

const BLOCK_BYTES = 32
const END_OF_FIELDS = 0x0d

export interface DbfField {
  name: Uint8Array
  /** dBASE's letter for the type. */
  kind: string
  type: FieldType
  offset: number
  length: number
}

export interface DbfHeader {
  recordCount: number
  firstRecord: number
  recordBytes: number
  languageByte: number
  fields: DbfField[]
}

const typeOf = (kind: string, decimals: number): FieldType => {
  if (kind === 'N') return decimals === 0 ? 'integer' : 'number'
  const types: Record<string, FieldType> = {
    F: 'number',
    I: 'integer',
    L: 'boolean',
    D: 'date'
  }
  return types[kind] ?? 'string'
}

export const readDbfHeader = (file: InputFile): DbfHeader => {
  const bytes = file.read(0, 0xffff)
  if (bytes.length < BLOCK_BYTES) throw damagedPart(file)
  const view = viewOf(bytes)
  const recordCount = view.getUint32(4, true)
  const firstRecord = view.getUint16(8, true)
  const recordBytes = view.getUint16(10, true)
  if (firstRecord + recordCount * recordBytes > file.size) {
    throw damagedPart(file)
  }

  const fields: DbfField[] = []
  // A record starts with its deletion mark.
  let offset = 1
  for (
    let at = BLOCK_BYTES;
    at + BLOCK_BYTES <= firstRecord && bytes[at] !== END_OF_FIELDS;
    at += BLOCK_BYTES
  ) {
    const padded = bytes.subarray(at, at + 11)
    const nameEnd = padded.indexOf(0)
    const kind = String.fromCharCode(bytes[at + 11]!).toUpperCase()
    const length = bytes[at + 16]!
    fields.push({
      name: nameEnd < 0 ? padded : padded.subarray(0, nameEnd),
      kind,
      type: typeOf(kind, bytes[at + 17]!),
      offset,
      length
    })
    offset += length
  }
  if (recordCount > 0 && offset > recordBytes) throw damagedPart(file)
  return {
    recordCount,
    firstRecord,
    recordBytes,
    languageByte: bytes[29]!,
    fields
  }
}
