import { toByteArray } from 'base64-js'

import { BASEMAP_PATH } from '/libs/map/basemap'
import { blobSource } from '/libs/map/protocols.web'
import { setUpMaps } from '/libs/map/setUp.web'

import { BASEMAP_PART } from './document'

const unpack = async (name: string): Promise<Blob> => {
  const element = document.querySelector(
    `script[data-part="${CSS.escape(name)}"]`
  )
  if (!element) return new Blob()
  const packed = new Blob([toByteArray(element.textContent) as BlobPart])
  element.remove()
  return new Response(
    packed.stream().pipeThrough(new DecompressionStream('gzip'))
  ).blob()
}

const unpacked = new Map<string, Promise<Blob>>()

/** One of the page's gzipped elements. A part that is not there reads as empty. */
export const readPart = (name: string): Promise<Blob> => {
  const blob = unpacked.get(name) ?? unpack(name)
  unpacked.set(name, blob)
  return blob
}

export const readJsonPart = async <Value>(name: string): Promise<Value> =>
  JSON.parse(await (await readPart(name)).text()) as Value

/** Has the map read its worker, glyphs, archives and images from the page itself. */
export const setUpPageMaps = async (): Promise<void> => {
  const worker = new Blob([await readPart('worker')], {
    type: 'text/javascript'
  })
  setUpMaps({
    workerUrl: URL.createObjectURL(worker),
    readAsset: async name => new Response(await readPart(name)),
    openFile: path =>
      blobSource(path, readPart(path === BASEMAP_PATH ? BASEMAP_PART : path))
  })
}
