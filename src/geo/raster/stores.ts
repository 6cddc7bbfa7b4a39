import { DATA_KEY, isTiff, ZARR_METADATA } from './files'
import type { Raster } from './Raster'

interface NamedFile {
  name: string
  path: string
}

/** Files that hold one raster or several. */
export interface StoreFiles {
  name: string
  format: Raster['format']
  /** By key. */
  paths: Map<string, string>
  /** The file has features too, which are for another reader. */
  isShared?: boolean
}

export const SIGNATURE_BYTES = 16

const TIFF_NAME = /\.tiff?$/i
const COMPANION_NAME = /^(.+?)(\.tiff?\..+|\.(tfw|tifw|aux|aux\.xml|ovr|rrd))$/i

/** The folders that are the top of a Zarr store, each ending in `/` or empty. */
const zarrRoots = (names: string[]): string[] => {
  const folders = new Set(
    names
      .filter(name => ZARR_METADATA.test(name))
      .map(name => name.replace(/[^/]+$/, ''))
  )
  return [...folders].filter(folder =>
    [...folders].every(other => other === folder || !folder.startsWith(other))
  )
}

/** Programs leave files beside a GeoTIFF. Some are TIFFs themselves, and none is a layer. */
const withoutCompanions = <File extends NamedFile>(files: File[]): File[] => {
  const stems = new Set(
    files
      .filter(({ name }) => TIFF_NAME.test(name))
      .map(({ name }) => name.replace(TIFF_NAME, ''))
  )
  return files.filter(
    ({ name }) =>
      TIFF_NAME.test(name) || !stems.has(COMPANION_NAME.exec(name)?.[1] ?? '')
  )
}

/** Of files named by their paths: the Zarr stores, and the files that stand by themselves. */
export const zarrStores = <File extends NamedFile>(
  files: File[]
): { stores: StoreFiles[]; loose: File[] } => {
  const roots = zarrRoots(files.map(({ name }) => name))
  return {
    stores: roots.map(root => ({
      name: root.slice(0, -1) || 'Zarr',
      format: 'Zarr',
      paths: new Map(
        files
          .filter(({ name }) => name.startsWith(root))
          .map(({ name, path }) => [`/${name.slice(root.length)}`, path])
      )
    })),
    loose: withoutCompanions(
      files.filter(({ name }) => !roots.some(root => name.startsWith(root)))
    )
  }
}

/** Null for a file with no raster. `query` is called only for a database. */
export const fileStore = async (
  { name, path }: NamedFile,
  head: Uint8Array,
  query: (sql: string) => Promise<{ type: string }[]>
): Promise<StoreFiles | null> => {
  const paths = new Map([[DATA_KEY, path]])
  if (isTiff(head)) return { name, format: 'GeoTIFF', paths }
  if (!String.fromCharCode(...head).startsWith('SQLite format 3')) return null
  // What is wrong with a database that is no GeoPackage is for the reader of features to say.
  const contents = await query(
    'SELECT lower(data_type) AS type FROM gpkg_contents LIMIT 10000'
  ).catch(() => [])
  const has = (wanted: string): boolean =>
    contents.some(({ type }) => type === wanted)
  return has('tiles')
    ? { name, format: 'GeoPackage', paths, isShared: has('features') }
    : null
}
