import type { InputFile } from '/engine/host/types'

export const CHUNK_BYTES = 1 << 20

export interface TextChunk {
  text: string
  /** How much of the file has been read. */
  fraction: number
  isLast: boolean
}

/** The file's text a piece at a time, without its byte-order mark. */
export function* textChunks(
  file: InputFile,
  encoding: string
): Generator<TextChunk> {
  const decoder = new TextDecoder(encoding)
  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    const isLast = offset + CHUNK_BYTES >= file.size
    const text = decoder.decode(file.read(offset, CHUNK_BYTES), {
      stream: true
    })
    yield {
      text: isLast ? text + decoder.decode() : text,
      fraction: Math.min(1, (offset + CHUNK_BYTES) / file.size),
      isLast
    }
  }
}

export const isKnownEncoding = (label: string): boolean => {
  try {
    return Boolean(new TextDecoder(label))
  } catch {
    return false
  }
}
