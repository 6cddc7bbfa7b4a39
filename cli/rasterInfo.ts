import { randomUUID } from 'node:crypto'

import { runJobInNode } from '/engine/host/node/runJobInNode'
import type { JobFile } from '/engine/jobs/types'
import { UserError } from '/errors/UserError'
import { partName, zarrNodes } from '/geo/raster/files'
import type { Raster } from '/geo/raster/Raster'
import {
  fileStore,
  SIGNATURE_BYTES,
  type StoreFiles,
  zarrStores
} from '/geo/raster/stores'
import { errorText } from '/locales/translate'

import type { FileInfo } from './info'
import { readHead } from './inputFiles'
import type { Input } from './readLayers'
import { readSqliteFile } from './sqliteFile'

export type RasterFacts = Pick<
  Raster,
  'format' | 'width' | 'height' | 'dataType' | 'nodata'
> & { bands: number; crs: string }

const describeStore = async (
  { name, format, paths }: StoreFiles,
  folder: string
): Promise<FileInfo['layers']> => {
  const found = await runJobInNode(
    'findRasters',
    [],
    {
      store: { id: randomUUID(), format, isRemote: false },
      parts: zarrNodes([...paths.keys()])
    },
    { folder, provide: async ({ key }) => paths.get(key) ?? null }
  ).catch((error: unknown) => {
    throw new UserError('files.inSource', {
      source: name,
      reason: errorText(error)
    })
  })
  return found.map(({ raster, extent }) => {
    const { width, height, dataType, nodata, bandCount: bands, crs } = raster
    return {
      name: partName(raster.part, name),
      kind: 'raster',
      count: bands,
      extent,
      raster: {
        format,
        width,
        height,
        bands,
        dataType,
        nodata,
        crs: crs.code ?? crs.proj
      }
    }
  })
}

/** The rasters among the files, whose count is of bands, and the files that may hold features. */
export const describeRasters = async ({
  files,
  folder
}: Input): Promise<{ layers: FileInfo['layers']; rest: JobFile[] }> => {
  const { stores, loose } = zarrStores(files)
  const rest: JobFile[] = []
  for (const file of loose) {
    const store = await fileStore(
      file,
      readHead(file.path, SIGNATURE_BYTES),
      sql => readSqliteFile(file.path, query => query(sql))
    )
    if (store) stores.push(store)
    if (!store || store.isShared) rest.push(file)
  }
  const layers: FileInfo['layers'] = []
  for (const store of stores)
    layers.push(...(await describeStore(store, folder)))
  return { layers, rest }
}
