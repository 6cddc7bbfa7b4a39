import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import { strToU8 } from 'fflate'

import { percentDecoded } from '/geo/files/percentDecoded'

/** The files of a tile set or a model refer to each other as if they lay here. It is never contacted. */
const PARTS_DOMAIN = '.parts.invalid'

export const folderOf = (name: string): string => name.replace(/[^/]*$/, '')

export const partAddress = (name: string, owner = 'any'): string =>
  `https://${owner}${PARTS_DOMAIN}/${name.split('/').map(encodeURIComponent).join('/')}`

/** An address's path, as a file's name. */
export const pathOf = (address: string): string =>
  percentDecoded(new URL(address).pathname.slice(1))

/**
 * The names under which a reference may have been picked: as it is written, or with no folder,
 * since a picker gives none. Empty for an address on the network.
 */
export const partNamesFor = (mainFile: string, reference: string): string[] => {
  const { hostname, href } = new URL(reference, partAddress(mainFile))
  if (!hostname.endsWith(PARTS_DOMAIN)) return []
  const name = pathOf(href)
  return [name, folderOf(mainFile) + name.slice(folderOf(name).length)]
}

/** Any name becomes one that every file system and a project package take. Case is ignored, as on Windows. */
export const storedName = (name: string): string =>
  bytesToHex(sha256(strToU8(name.normalize().toLowerCase()))).slice(0, 32)
