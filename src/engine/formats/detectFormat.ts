import mime from 'mime'

import { unicodeEncoding } from '/engine/formats/codePages'
import { extensionOf } from '/engine/formats/fileNames'
import { formatList } from '/engine/formats/formatList'
import type { FileHead, VectorFormat } from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'

const HEAD_BYTES = 4096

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
