/// <reference types="vite/client" />
import { addProtocol, type SourceSpecification } from 'maplibre-gl'
import { PMTiles } from 'pmtiles'

import { readBlob } from '/libs/files/webFiles'

import { BASEMAP_PATH } from './basemap'

export const BUNDLED_ASSETS = 'bundled://map'

const assetUrls = import.meta.glob<string>('../../assets/map/**/*', {
  query: '?url&no-inline',
  import: 'default',
  eager: true
})

/** A range of glyphs that is not bundled reads as empty: a failure would blank the whole tile. */
const readAsset = async (name: string): Promise<Response> => {
  const url = assetUrls[`../../assets/map/${name}`]
  return url ? fetch(url) : new Response()
}

let basemap: Promise<Blob> | undefined

const archiveBlob = (path: string): Promise<Blob> =>
  path === BASEMAP_PATH
    ? (basemap ??= readAsset('basemap.pmtiles').then(file => file.blob()))
    : readBlob(path)

const archives = new Map<string, PMTiles>()

/** The address of an archive's tiles, for as long as it is mounted. */
export const openArchive = (mountId: string, path: string): string => {
  const blob = archiveBlob(path)
  archives.set(
    mountId,
    new PMTiles({
      getKey: () => path,
      getBytes: async (offset, length) => ({
        data: await (await blob).slice(offset, offset + length).arrayBuffer()
      })
    })
  )
  return `archive://${encodeURIComponent(mountId)}`
}

export const closeArchive = (mountId: string): void =>
  void archives.delete(mountId)

const describe = async (
  archive: PMTiles,
  url: string
): Promise<Partial<SourceSpecification>> => {
  const header = await archive.getHeader()
  return {
    tiles: [`${url}/{z}/{x}/{y}`],
    minzoom: header.minZoom,
    maxzoom: header.maxZoom,
    bounds: [header.minLon, header.minLat, header.maxLon, header.maxLat]
  }
}

export const registerProtocols = (): void => {
  addProtocol('bundled', async ({ url, type }) => {
    const file = await readAsset(url.slice(BUNDLED_ASSETS.length + 1))
    return {
      data: (await (type === 'json'
        ? file.json()
        : file.arrayBuffer())) as object
    }
  })

  addProtocol('archive', async ({ url }, { signal }) => {
    const [mountId = '', ...address] = url.split('/').slice(2)
    const archive = archives.get(decodeURIComponent(mountId))
    if (!archive) throw new DOMException('Unmounted', 'AbortError')
    if (address.length === 0) return { data: await describe(archive, url) }

    const [z = 0, x = 0, y = 0] = address.map(Number)
    const tile = await archive.getZxy(z, x, y, signal)
    return { data: tile?.data ?? new ArrayBuffer(0) }
  })
}
