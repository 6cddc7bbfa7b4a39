/** The keys of a raster's files. Those of a Zarr store are its own paths, which start with `/`. */
export const DATA_KEY = 'data'
export const overviewKey = (part: string, index: number): string =>
  `overview-${index}-${part}`

export const isTiff = (head: Uint8Array): boolean =>
  /^(II[*+]\0|MM\0[*+])/.test(String.fromCharCode(...head.subarray(0, 4)))

export const ZARR_METADATA = /(^|\/)(\.zgroup|\.zarray|zarr\.json)$/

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
