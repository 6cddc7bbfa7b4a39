import { addProtocol, type SourceSpecification } from 'maplibre-gl'
import { PMTiles, type Source } from 'pmtiles'

export const BUNDLED_ASSETS = 'bundled://map'

/** A read past a file's end is short, so this gives any image whole. */
const MAX_IMAGE_BYTES = 2 ** 30

/** Where a page keeps what its maps read. */
export interface MapFiles {
  /** A file of `assets/map`. A range of glyphs that is not there must read as empty: a failure would blank the whole tile. */
  readAsset: (name: string) => Promise<Response>
  openFile: (path: string) => Source
}

let mapFiles: MapFiles

export const blobSource = (path: string, blob: Promise<Blob>): Source => ({
  getKey: () => path,
  getBytes: async (offset, length) => ({
    data: await (await blob).slice(offset, offset + length).arrayBuffer()
  })
})

const archives = new Map<string, PMTiles>()

/** The address of an archive's tiles, for as long as it is mounted. */
export const openArchive = (mountId: string, path: string): string => {
  archives.set(mountId, new PMTiles(mapFiles.openFile(path)))
  return `archive://${encodeURIComponent(mountId)}`
}

export const closeArchive = (mountId: string): void =>
  void archives.delete(mountId)

export const imageUrl = (path: string): string =>
  `image://${encodeURIComponent(path)}`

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

export const registerProtocols = (files: MapFiles): void => {
  mapFiles = files
  addProtocol('bundled', async ({ url, type }) => {
    const file = await files.readAsset(url.slice(BUNDLED_ASSETS.length + 1))
    return {
      data: (await (type === 'json'
        ? file.json()
        : file.arrayBuffer())) as object
    }
  })

  addProtocol('image', ({ url }) =>
    files
      .openFile(decodeURIComponent(url.slice('image://'.length)))
      .getBytes(0, MAX_IMAGE_BYTES)
  )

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
