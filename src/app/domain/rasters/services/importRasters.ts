import type { WorkOptions } from '/app/domain/exchange/models/Work'
import type { Layer } from '/app/domain/layers/models/Layer'
import { removeLayer } from '/app/domain/layers/services'
import { namingSource } from '/app/domain/sources/services/serverFaults'
import { DATA_KEY, isTiff, isTiffCompanion, zarrRoots } from '/geo/raster/files'
import { ARCHIVE_SIGNATURE_BYTES } from '/geo/tiles/TileArchive'
import { files } from '/libs/files'
import type { NamedFile } from '/libs/files/types'
import { mbtiles } from '/libs/mbtiles'

import type { StagedStore } from './addRasters'

const QUERY_LIMIT_MS = 20_000

const zarrStore = (root: string, offered: NamedFile[]): StagedStore => ({
  name: root.slice(0, -1) || 'Zarr',
  format: 'Zarr',
  paths: new Map(
    offered
      .filter(({ name }) => name.startsWith(root))
      .map(({ name, path }) => [`/${name.slice(root.length)}`, path])
  )
})

/** Empty for a database that is no GeoPackage. */
const contentTypes = async (path: string): Promise<string[]> => {
  const limit = new AbortController()
  const timer = setTimeout(() => limit.abort(), QUERY_LIMIT_MS)
  const rows = await mbtiles
    .read(
      path,
      query =>
        query<{ type: string }>(
          'SELECT lower(data_type) AS type FROM gpkg_contents LIMIT 10000'
        ),
      limit.signal
    )
    .catch(() => [])
  clearTimeout(timer)
  return rows.map(({ type }) => type)
}

const fileStore = async ({
  name,
  path
}: NamedFile): Promise<StagedStore | null> => {
  const length = ARCHIVE_SIGNATURE_BYTES
  const head = await files.read(path, { offset: 0, length })
  const paths = new Map([[DATA_KEY, path]])
  if (isTiff(head)) return { name, format: 'GeoTIFF', paths }
  if (!/^SQLite format 3/.test(String.fromCharCode(...head))) return null
  const types = await contentTypes(path)
  const isShared = types.includes('features')
  return types.includes('tiles')
    ? { name, format: 'GeoPackage', paths, isShared }
    : null
}

/** Adds the GeoTIFFs, Zarr stores and GeoPackage tile tables among the files, and gives back the other files. */
export const importRasters = async (
  projectId: string,
  offered: NamedFile[],
  options: WorkOptions
): Promise<{ layers: Layer[]; rest: NamedFile[] }> => {
  const names = offered.map(({ name }) => name)
  const roots = zarrRoots(names)
  const loose = offered.filter(
    ({ name }) =>
      !roots.some(root => name.startsWith(root)) && !isTiffCompanion(name, names)
  )
  const fileStores = await Promise.all(loose.map(fileStore))
  const stores = [...roots.map(root => zarrStore(root, offered)), ...fileStores]

  const layers: Layer[] = []
  try {
    for (const store of stores.filter(found => found !== null)) {
      const { addRasters } = await import('./addRasters')
      const adding = addRasters(projectId, store, options)
      layers.push(...(await adding.catch(namingSource(store.name))))
    }
  } catch (error) {
    for (const layer of layers) await removeLayer(layer)
    throw error
  }
  const rest = loose.filter(
    (_, index) => !fileStores[index] || fileStores[index].isShared
  )
  return { layers, rest }
}
