import type { Layer } from '/app/domain/layers/models/Layer'
import { removeLayer } from '/app/domain/layers/services'
import { readSqliteFile } from '/app/domain/sources/services/readSqliteFile'
import { namingSource } from '/app/domain/sources/services/serverFaults'
import { type Message, UserError } from '/errors/UserError'
import {
  fileStore,
  SIGNATURE_BYTES,
  type StoreFiles,
  zarrStores
} from '/geo/raster/stores'
import type { WorkOptions } from '/libs/async/work'
import { files } from '/libs/files'
import type { NamedFile } from '/libs/files/types'

const storeOf = async (file: NamedFile): Promise<StoreFiles | null> =>
  fileStore(
    file,
    await files.read(file.path, { offset: 0, length: SIGNATURE_BYTES }),
    sql => readSqliteFile(file.path, query => query(sql))
  )

/**
 * Adds the GeoTIFFs, Zarr stores and GeoPackage tile tables among the files, and gives back the other
 * files. A raster that cannot be read is only a warning if anything else may be.
 */
export const importRasters = async (
  projectId: string,
  offered: NamedFile[],
  options: WorkOptions
): Promise<{ layers: Layer[]; rest: NamedFile[]; warnings: Message[] }> => {
  const { stores, loose } = zarrStores(offered)
  const singles = await Promise.all(loose.map(storeOf))
  const rest = loose.filter((_, at) => !singles[at] || singles[at].isShared)
  const layers: Layer[] = []
  const failures: UserError[] = []

  for (const store of [...stores, ...singles]) {
    if (!store) continue
    const { addRasters } = await import('./addRasters')
    try {
      const adding = addRasters(projectId, store, options)
      layers.push(...(await adding.catch(namingSource(store.name))))
    } catch (error) {
      if (error instanceof UserError) {
        failures.push(error)
        continue
      }
      for (const layer of layers) await removeLayer(layer)
      throw error
    }
  }
  if (failures[0] && layers.length + rest.length === 0) throw failures[0]
  return { layers, rest, warnings: failures }
}
