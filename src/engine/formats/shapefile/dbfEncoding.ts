import { decoderFor } from '/engine/formats/codePages'

/** The code page of each language driver id, from Esri's and dBASE's tables. */
const LANGUAGE_BYTES: Record<string, number[]> = {
  cp437: [0x01, 0x09, 0x0b, 0x0d, 0x0f, 0x11, 0x15, 0x18, 0x19, 0x1b],
  cp850: [0x02, 0x0a, 0x0e, 0x10, 0x12, 0x14, 0x16, 0x1a, 0x1d, 0x25, 0x37],
  cp852: [0x1f, 0x22, 0x23, 0x40, 0x64, 0x87],
  cp737: [0x6a, 0x86],
  cp857: [0x6b, 0x88],
  cp860: [0x24],
  cp861: [0x67],
  cp863: [0x1c, 0x6c],
  cp865: [0x08, 0x17, 0x66],
  cp866: [0x26, 0x65],
  macroman: [0x04],
  maccyrillic: [0x96],
  shift_jis: [0x13, 0x7b],
  gbk: [0x4d, 0x7a],
  'euc-kr': [0x4e, 0x79],
  big5: [0x4f, 0x78],
  'windows-874': [0x50, 0x7c],
  'windows-1250': [0xc8],
  'windows-1251': [0xc9],
  'windows-1252': [0x03, 0x57, 0x58, 0x59],
  'windows-1253': [0xcb],
  'windows-1254': [0xca],
  'windows-1255': [0x7d],
  'windows-1256': [0x7e],
  'windows-1257': [0xcc]
}

const NAMED_PAGES: Record<string, string> = {
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
  20866: 'koi8-r',
  54936: 'gb18030',
  65001: 'utf-8'
}

export const encodingOfLanguageByte = (byte: number): string | null =>
  Object.keys(LANGUAGE_BYTES).find(label =>
    LANGUAGE_BYTES[label]!.includes(byte)
  ) ?? null

/** A `.cpg` says such things as `UTF-8`, `1252`, `ANSI 1251`, `88591` or `Big5`. */
export const encodingOfCpg = (text: string): string | null => {
  const name = text.replace(/\0/g, '').trim().toLowerCase()
  const isoPart = /^(?:iso)?[-_ ]?(?:8859|2859)[-_ ]?(\d+)$/.exec(name)?.[1]
  const page = /^(?:ansi|oem|cp|ms|windows)?[-_ ]?(\d+)$/.exec(name)?.[1]
  let label = name.replace(/^utf.?8$/, 'utf-8')
  // As browsers do, since files that claim Latin-1 are full of Windows' quotes and dashes.
  if (isoPart === '1') label = 'windows-1252'
  else if (isoPart) label = `iso-8859-${isoPart}`
  else if (page) label = NAMED_PAGES[page] ?? `cp${page}`
  return decoderFor(label) ? label : null
}
