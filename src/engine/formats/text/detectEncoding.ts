import { analyse } from 'chardet'

import { isKnownEncoding } from '/engine/formats/text/textChunks'
import type { InputFile } from '/engine/host/types'

const SAMPLE_BYTES = 1 << 15
/** chardet is sure of UTF-8 only from the fourth character that is not ASCII. */
const COPIES = 4
/** Of the text before the first such character. */
const CONTEXT_BYTES = 256

/** chardet's best answer among those that can be decoded. */
export const guessCodePage = (bytes: Uint8Array): string => {
  const sample = new Uint8Array(bytes.length * COPIES)
  for (let copy = 0; copy < COPIES; copy++)
    sample.set(bytes, copy * bytes.length)
  const match = analyse(sample).find(({ name }) => isKnownEncoding(name))
  return new TextDecoder(match?.name).encoding
}

/** Judges the text from its first accent, which may be in the last row. */
export const detectEncoding = (file: InputFile): string => {
  for (let offset = 0; offset < file.size; offset += SAMPLE_BYTES) {
    const piece = file.read(offset, SAMPLE_BYTES)
    let at = 0
    while (at < piece.length && piece[at]! < 0x80) at++
    if (at === piece.length) continue
    const start = Math.max(0, offset + at - CONTEXT_BYTES)
    const bytes = file.read(start, SAMPLE_BYTES)
    // No encoding has a byte this low inside a character.
    const end =
      bytes.length < SAMPLE_BYTES
        ? bytes.length
        : bytes.findLastIndex(byte => byte < 0x30) + 1 || bytes.length
    return guessCodePage(bytes.subarray(0, end))
  }
  return 'utf-8'
}
