import { partAddress, partNamesFor, storedName } from '/geo/solids/partNames'

import { askApp, fromBase64, readFile } from './app'
import type { SceneSolid } from './protocol'

const OWNER_HEADER = 'solid'
const readers = new Map<
  string,
  (address: string) => Promise<ArrayBuffer | null>
>()
const pageFetch = fetch

// The loaders call `fetch` from many places that have no hook, but all of them pass headers on.
globalThis.fetch = async (input, options) => {
  const { url, headers } = new Request(input, options)
  const owner = headers.get(OWNER_HEADER)
  if (!owner) return pageFetch(input, options)
  if (/^(blob|data):/.test(url)) return pageFetch(url)
  // The tile renderer doubles the slash for a tile set at the root of its server.
  const address = url.replace(/^(\w+:\/\/[^/]+)\/+/, '$1/')
  const bytes = await readers.get(owner)?.(address)
  return new Response(bytes, { status: bytes ? 200 : 404 })
}

const readPart = async (
  folder: string,
  mainFile: string,
  address: string
): Promise<ArrayBuffer | null> => {
  for (const name of partNamesFor(mainFile, address)) {
    const bytes = await readFile(`${folder}/${storedName(name)}`)
    if (bytes) return bytes
  }
  return null
}

export interface SolidFiles {
  address: string
  /** A request with these reaches this solid's files. What lies on the device reaches no server. */
  headers: Record<string, string>
  close: () => void
}

export const openSolidFiles = (
  { id, location }: SceneSolid,
  mainFile: string
): SolidFiles => {
  readers.set(id, async address =>
    'path' in location
      ? readPart(location.path, mainFile, address)
      : fromBase64(await askApp('readRemote', id, address))
  )
  return {
    // Three shares requests that have one address, and two models may both be `scene.gltf`.
    address: 'path' in location ? partAddress(mainFile, id) : location.address,
    headers: { [OWNER_HEADER]: id },
    close: () => void readers.delete(id)
  }
}
