import { analyse } from 'chardet'

import { decoderFor, unicodeEncoding } from '/engine/formats/codePages'
import { CHUNK_BYTES, isKnownEncoding } from '/engine/formats/text/textChunks'
import type { InputFile } from '/engine/host/types'

const WESTERN = 'windows-1252'
const SAMPLE_BYTES = 1 << 16

/** The accented letters of each language, under the code page that Windows saves it in. */
const ALPHABETS: Record<string, string[]> = {
  [WESTERN]: [
    'àâæçéèêëîïôœùûüÿ',
    'äöüßé',
    'áéíñóúü',
    'àáâãçéêíóôõú',
    'àèéìíòóùú',
    'æøåäöé',
    'áðéíóúýþæö',
    'äöšžõü'
  ],
  'windows-1250': [
    'áčďéěíňóřšťúůýž',
    'áäčďéíĺľňóôŕšťúýž',
    'ąćęłńóśźż',
    'áéíóöőúüű',
    'čćđšž',
    'ăâîşţ'
  ],
  'windows-1254': ['âçğıi̇îöşûü'],
  'windows-1257': ['āčēģīķļņšūž', 'ąčęėįšųūž']
}
const NOT_OTHER_SCRIPTS =
  /^(UTF|ASCII|ISO-2022|ISO-8859-[129]$|windows-125[02478])/
const SIGNS = '°€’‘“”„–—…«»§·²³µº\u00a0'

/** The words that are not plain ASCII, which are all that tells one code page from another. */
const foreignWords = (bytes: Uint8Array): Uint8Array => {
  const kept: number[] = []
  let start = 0
  let isForeign = false
  for (let at = 0; at <= bytes.length && kept.length < SAMPLE_BYTES; at++) {
    const byte = bytes[at] ?? 0
    isForeign ||= byte > 0x7f
    if (byte >= 0x40) continue
    if (isForeign)
      kept.push(...bytes.subarray(start, Math.min(at, start + 256)), 0x20)
    start = at + 1
    isForeign = false
  }
  return Uint8Array.from(kept)
}

/** A statistical detector needs prose. A list of names is better judged by whether it fits one alphabet. */
export const guessCodePage = (bytes: Uint8Array): string => {
  const words = foreignWords(bytes)
  const high = words.filter(byte => byte > 0x7f)
  const fitting = Object.keys(ALPHABETS).find(page => {
    const letters = [...decoderFor(page)!(high).toLowerCase()]
    return ALPHABETS[page]!.some(
      alphabet =>
        letters.filter(letter => (alphabet + SIGNS).includes(letter)).length >=
        letters.length * 0.98
    )
  })
  if (fitting || high.length < words.length / 2) return fitting ?? WESTERN
  const match = analyse(words).find(
    ({ name }) =>
      !NOT_OTHER_SCRIPTS.test(name) &&
      isKnownEncoding(name) &&
      !decoderFor(name)!(words).includes('\ufffd')
  )
  return match?.name.toLowerCase() ?? WESTERN
}

/** UTF-16 with no byte-order mark shows in the zeros beside its ASCII characters. */
const wideEncoding = (head: Uint8Array): string | null => {
  const zeros = (parity: number): number =>
    head.filter((byte, at) => byte === 0 && at % 2 === parity).length
  if (zeros(1) > head.length / 4 && zeros(0) < zeros(1) / 4) return 'utf-16le'
  return zeros(0) > head.length / 4 && zeros(1) < zeros(0) / 4
    ? 'utf-16be'
    : null
}

/** Reads the whole file if need be, since the first accent may be in the last row. */
export const detectEncoding = (file: InputFile, declared?: string): string => {
  const head = file.read(0, 512)
  const marked = unicodeEncoding(head)
  if (marked !== 'utf-8' || (head[0] === 0xef && head[1] === 0xbb))
    return marked
  const wide = wideEncoding(head)
  if (wide) return wide

  const strict = new TextDecoder('utf-8', { fatal: true })
  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    const bytes = file.read(offset, CHUNK_BYTES)
    try {
      strict.decode(bytes, { stream: offset + CHUNK_BYTES < file.size })
    } catch {
      const isUsable =
        declared && isKnownEncoding(declared) && !/^utf/i.test(declared)
      return isUsable ? declared : guessCodePage(bytes)
    }
  }
  return 'utf-8'
}
