import singleByteTables from 'iconv-lite/encodings/sbcs-data-generated.js'

export type Decode = (bytes: Uint8Array) => string

const tables = singleByteTables as Record<string, string | { chars: string }>

const upperHalfOf = (label: string): string | undefined => {
  const entry = tables[label.toLowerCase().replace(/[^a-z0-9]/g, '')]
  return typeof entry === 'string'
    ? upperHalfOf(entry)
    : entry?.chars.slice(-128)
}

/**
 * Null for an unknown label. Single-byte pages come from tables, because `TextDecoder` lacks those
 * of DOS, and in some versions of Node misreads Windows-1252.
 */
export const decoderFor = (label: string): Decode | null => {
  const upperHalf = upperHalfOf(label)
  if (upperHalf) {
    return bytes => {
      let text = ''
      for (const byte of bytes) {
        text += byte < 0x80 ? String.fromCharCode(byte) : upperHalf[byte - 0x80]
      }
      return text
    }
  }
  try {
    const decoder = new TextDecoder(label, { ignoreBOM: true })
    return bytes => decoder.decode(bytes)
  } catch {
    return null
  }
}

export const decodeUtf8 = decoderFor('utf-8')!
export const decodeWestern = decoderFor('windows-1252')!

/** Whether each lead byte has its continuation bytes, which text in a code page almost never does. */
export const isUtf8 = (
  bytes: Uint8Array,
  start: number,
  end: number
): boolean => {
  for (let at = start; at < end;) {
    const lead = bytes[at++]!
    if (lead < 0x80) continue
    if (lead < 0xc2 || lead > 0xf4) return false
    const next = at + (lead < 0xe0 ? 1 : lead < 0xf0 ? 2 : 3)
    if (next > end) return false
    for (; at < next; at++) if ((bytes[at]! & 0xc0) !== 0x80) return false
  }
  return true
}

/** The encoding that a byte-order mark names, or else UTF-8. */
export const unicodeEncoding = (bytes: Uint8Array): string => {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return 'utf-16le'
  return bytes[0] === 0xfe && bytes[1] === 0xff ? 'utf-16be' : 'utf-8'
}
