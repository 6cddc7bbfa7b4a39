import type { WorkOptions } from '/app/domain/exchange/models/Work'
import type { Layer } from '/app/domain/layers/models/Layer'
import { removeLayer } from '/app/domain/layers/services'
import { readSqliteFile } from '/app/domain/sources/services/importTileArchive'
import { namingSource } from '/app/domain/sources/services/serverFaults'
import {
  fileStore,
  SIGNATURE_BYTES,
  type StoreFiles,
  zarrStores
} from '/geo/raster/stores'
import { files } from '/libs/files'
import type { NamedFile } from '/libs/files/types'

import { addRasters } from './addRasters'

const storeOf = async (file: NamedFile): Promise<StoreFiles | null> =>
  fileStore(
    file,
    await files.read(file.path, { offset: 0, length: SIGNATURE_BYTES }),
    sql => readSqliteFile(file.path, query => query(sql))
  )

/** Adds the GeoTIFFs, Zarr stores and GeoPackage tile tables among the files, and gives back the other files. */
export const importRasters = async (
  projectId: string,
  offered: NamedFile[],
  options: WorkOptions
): Promise<{ layers: Layer[]; rest: NamedFile[] }> => {
  const { stores, loose } = zarrStores(offered)
  const singles = await Promise.all(loose.map(storeOf))
  const layers: Layer[] = []
  try {
    for (const store of [...stores, ...singles]) {
      if (!store) continue
      const adding = addRasters(projectId, store, options)
      layers.push(...(await adding.catch(namingSource(store.name))))
    }
  } catch (error) {
    for (const layer of layers) await removeLayer(layer)
    throw error
  }
  const rest = loose.filter((_, at) => !singles[at] || singles[at].isShared)
  return { layers, rest }
}
