/** The keys of a raster's files. Those of a Zarr store are its own paths, which start with `/`. */
export const DATA_KEY = 'data'
export const overviewKey = (part: string, index: number): string =>
  `overview-${index}-${part}`

export const isTiff = (head: Uint8Array): boolean =>
  /^(II[*+]\0|MM\0[*+])/.test(String.fromCharCode(...head.subarray(0, 4)))

const ZARR_METADATA = /(^|\/)(\.zgroup|\.zarray|zarr\.json)$/

/** Of files named by their paths: the folders that are the top of a Zarr store, each ending in `/` or empty. */
export const zarrRoots = (names: string[]): string[] => {
  const folders = new Set(
    names
      .filter(name => ZARR_METADATA.test(name))
      .map(name => name.replace(/[^/]+$/, ''))
  )
  return [...folders].filter(folder =>
    [...folders].every(other => other === folder || !folder.startsWith(other))
  )
}

/** The paths of a store's arrays and groups, from its keys. */
export const zarrNodes = (keys: string[]): string[] =>
  keys
    .filter(key => ZARR_METADATA.test(key))
    .map(key => key.replace(ZARR_METADATA, '') || '/')
    .sort()

/** A table or a variable goes by its own name, and a GeoTIFF by its file's. */
export const partName = (part: string, fileName: string): string =>
  /[^/]+$/.exec(part)?.[0] ??
  fileName.replace(/^.*\/(?=.)/, '').replace(/(.)\.(tiff?|zarr)$/i, '$1')

/** A file that GIS programs leave beside a GeoTIFF. Some are TIFFs themselves, and none is a layer. */
export const isTiffCompanion = (name: string, names: string[]): boolean => {
  const stem = /^(.+?)(\.tiff?\..+|\.(tfw|tifw|aux|aux\.xml|ovr|rrd))$/i.exec(name)
  const isOwnFile = /\.tiff?$/i.test(name)
  return (
    !isOwnFile &&
    stem !== null &&
    names.some(other => other.replace(/\.tiff?$/i, '') === stem[1] && other !== stem[1])
  )
}
