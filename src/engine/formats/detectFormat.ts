import mime from 'mime'

import { extensionOf } from '/engine/formats/fileNames'
import { formatList } from '/engine/formats/formatList'
import type { FileHead, VectorFormat } from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'

const HEAD_BYTES = 4096

/** The encoding that a byte-order mark names, or else UTF-8. */
export const unicodeEncoding = (bytes: Uint8Array): string => {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return 'utf-16le'
  return bytes[0] === 0xfe && bytes[1] === 0xff ? 'utf-16be' : 'utf-8'
}

const readHead = (file: InputFile): FileHead => {
  const bytes = file.read(0, HEAD_BYTES)
  const text = new TextDecoder(unicodeEncoding(bytes)).decode(bytes)
  return { bytes, text: text.trimStart() }
}

/** By content first, since files are often renamed; then by extension and its media type. */
export const detectFormat = (file: InputFile): VectorFormat | undefined => {
  const head = readHead(file)
  const extension = extensionOf(file.name)
  const mimeType = mime.getType(extension) ?? ''
  return (
    formatList.find(format => format.recognises(head)) ??
    formatList.find(format => format.extensions.includes(extension)) ??
    formatList.find(format => format.mimeTypes.includes(mimeType))
  )
}
