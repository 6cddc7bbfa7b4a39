import { strToU8 } from 'fflate'

export type Tag = [
  code: number,
  values: Uint16Array | Uint32Array | Float64Array | string
]

const ENTRY_BYTES = 12
/** By the size of a value: text, short, long and double. */
const FIELD_TYPES: Record<number, number> = { 1: 2, 2: 3, 4: 4, 8: 12 }

export const tiffHeader = (directoryOffset: number): Uint8Array =>
  new Uint8Array(Uint32Array.of(0x002a4949, directoryOffset).buffer)

/** A little-endian directory for an even `offset` of the file, followed by its long values. */
export const tiffDirectory = (tags: Tag[], offset: number): Uint8Array => {
  const entries = tags
    .map(([code, values]) => ({
      code,
      values: typeof values === 'string' ? strToU8(`${values}\0`) : values
    }))
    .sort((a, b) => a.code - b.code)
  let end = 2 + ENTRY_BYTES * entries.length + 4
  const bytes = new Uint8Array(
    entries.reduce((sum, { values }) => sum + values.byteLength + 1, end)
  )
  const view = new DataView(bytes.buffer)
  view.setUint16(0, entries.length, true)
  for (const [index, { code, values }] of entries.entries()) {
    const at = 2 + ENTRY_BYTES * index
    const { buffer, byteOffset, byteLength } = values
    view.setUint16(at, code, true)
    view.setUint16(at + 2, FIELD_TYPES[values.BYTES_PER_ELEMENT]!, true)
    view.setUint32(at + 4, values.length, true)
    const isInline = byteLength <= 4
    bytes.set(
      new Uint8Array(buffer, byteOffset, byteLength),
      isInline ? at + 8 : end
    )
    if (isInline) continue
    view.setUint32(at + 8, offset + end, true)
    end += byteLength + (byteLength % 2)
  }
  return bytes.subarray(0, end)
}
