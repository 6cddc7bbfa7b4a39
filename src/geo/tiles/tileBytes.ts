import { gunzipSync, strFromU8 } from 'fflate'

export type TileFormat = 'png' | 'jpeg' | 'webp' | 'mvt'

const LAYER_FIELD = 3
const NAME_FIELD = 1
const WITH_LENGTH = 2
const MAX_INFLATED_BYTES = 64e6

export const hasText = (bytes: Uint8Array, text: string, offset = 0): boolean =>
  [...text].every(
    (letter, index) => bytes[offset + index] === letter.charCodeAt(0)
  )

/** Vector tiles often come gzipped with nothing to say so. */
export const inflated = (bytes: Uint8Array): Uint8Array => {
  if (!hasText(bytes, '\x1f\x8b')) return bytes
  // fflate takes the size from the last four bytes, and writes no more than that.
  const size = new DataView(bytes.buffer, bytes.byteOffset).getUint32(
    bytes.length - 4,
    true
  )
  if (size > MAX_INFLATED_BYTES) throw new RangeError('A tile of over 64 MB')
  return gunzipSync(bytes)
}

/** Null for what is no tile, such as an error page. */
export const formatOf = (bytes: Uint8Array): TileFormat | null => {
  if (hasText(bytes, '\x89PNG')) return 'png'
  if (hasText(bytes, '\xff\xd8\xff')) return 'jpeg'
  if (hasText(bytes, 'WEBP', 8)) return 'webp'
  return hasText(bytes, '\x1f\x8b') || hasText(bytes, '\x1a') ? 'mvt' : null
}

export const contentOf = (format: TileFormat): 'raster' | 'vector' =>
  format === 'mvt' ? 'vector' : 'raster'

/** The values of one text or message field. `pbf` cannot be used: it needs TextDecoder to load. */
const fieldValues = (message: Uint8Array, field: number): Uint8Array[] => {
  const values: Uint8Array[] = []
  let at = 0
  const readVarint = (): number => {
    let value = 0
    for (let scale = 1; at < message.length; scale *= 128) {
      const byte = message[at++]!
      value += (byte & 127) * scale
      if (byte < 128) break
    }
    return value
  }
  while (at < message.length) {
    const key = readVarint()
    // Tiles and their layers hold only numbers and fields with a length.
    const number = readVarint()
    if ((key & 7) !== WITH_LENGTH) continue
    if (key >> 3 === field) values.push(message.subarray(at, at + number))
    at += number
  }
  return values
}

export const vectorLayersOf = (bytes: Uint8Array): string[] =>
  fieldValues(inflated(bytes), LAYER_FIELD)
    .flatMap(layer => fieldValues(layer, NAME_FIELD))
    .map(name => strFromU8(name))
