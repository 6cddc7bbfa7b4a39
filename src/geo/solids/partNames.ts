import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import { strToU8 } from 'fflate'

/** The files of a tile set or a model refer to each other as if they lay here. It is never contacted. */
const PARTS_ORIGIN = 'https://parts.invalid'

export const folderOf = (name: string): string => name.replace(/[^/]*$/, '')

export const partAddress = (name: string): string =>
  `${PARTS_ORIGIN}/${name.split('/').map(encodeURIComponent).join('/')}`

const decoded = (text: string): string => {
  try {
    return decodeURIComponent(text)
  } catch {
    // Exporters often write a name such as `50%.png` as it is.
    return text
  }
}

/**
 * The names under which a reference may have been picked: as it is written, or with no folder,
 * since a picker gives none. Empty for an address on the network.
 */
export const partNamesFor = (mainFile: string, reference: string): string[] => {
  const { origin, pathname } = new URL(reference, partAddress(mainFile))
  if (origin !== PARTS_ORIGIN) return []
  const name = decoded(pathname.slice(1))
  return [name, folderOf(mainFile) + name.slice(folderOf(name).length)]
}

/** Any name becomes one that every file system and a project package take. Case is ignored, as on Windows. */
export const storedName = (name: string): string =>
  bytesToHex(sha256(strToU8(name.normalize().toLowerCase()))).slice(0, 32)
