import { v4 as uuid } from 'uuid'

import { announceAfter } from '/app/domain/changes/services/changeEvents'
import type { Layer } from '/app/domain/layers/models/Layer'
import {
  addSourceLayer,
  removeLayer,
  updateLayer
} from '/app/domain/layers/services'
import { MAX_NAME_LENGTH } from '/app/domain/projects/models/Project'
import type { RasterSource } from '/app/domain/rasters/models/RasterLayer'
import { fileSource } from '/app/domain/sources/services/fileSource'
import {
  unmarkDiscard,
  writeOrDiscard
} from '/app/domain/storage/services/discards'
import { projectFolder } from '/app/domain/storage/services/paths'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import type { FoundRaster, RasterStore } from '/engine/jobs/types/rasters'
import { DATA_KEY, overviewKey, partName, zarrNodes } from '/geo/raster/files'
import type { StoreFiles } from '/geo/raster/stores'
import type { Box } from '/geo/types'
import { throwIfCancelled } from '/libs/async/cancellable'
import { eachInTurn } from '/libs/async/eachInTurn'
import { partOf, type WorkOptions } from '/libs/async/work'
import { files } from '/libs/files'
import type { NamedFile } from '/libs/files/types'

import { runWithFiles, storedPath } from './rasterFiles'
import { styleForRaster } from './rasterStyle'

/** Up to this, a view of the whole raster is drawn from the file itself. */
const MAX_UNREDUCED_PIXELS = 16e6
const MAX_REDUCED_ZARR_BANDS = 12

export const addRasterLayer = (
  projectId: string,
  name: string,
  source: RasterSource,
  extent: Box
): Promise<Layer> =>
  addSourceLayer(projectId, {
    name: name.slice(0, MAX_NAME_LENGTH),
    kind: 'raster',
    extent,
    source,
    style: styleForRaster(source.raster)
  })

/** Streams a large raster that has no overviews into smaller copies, so that no view has to read it all. */
const withOverviews = async (
  store: RasterStore,
  found: FoundRaster,
  folder: string,
  options: WorkOptions
): Promise<FoundRaster> => {
  const location = { pathOf: (key: string) => storedPath(folder, key) }
  let { raster, coarsestPixels } = found
  const isSeries =
    raster.format === 'Zarr' && raster.bandCount > MAX_REDUCED_ZARR_BANDS
  if (isSeries || coarsestPixels <= MAX_UNREDUCED_PIXELS) return found

  while (coarsestPixels > MAX_UNREDUCED_PIXELS / 4) {
    const { part, madeOverviews } = raster
    const { file, pixels } = await runWithFiles(
      'reduceRaster',
      { store, raster },
      location,
      madeOverviews === 0 ? options : { signal: options.signal }
    )
    await files.move(
      file.path,
      location.pathOf(overviewKey(part, madeOverviews))
    )
    raster = { ...raster, madeOverviews: madeOverviews + 1 }
    coarsestPixels = pixels
  }
  const stats = await runWithFiles(
    'measureRaster',
    { store, raster },
    location,
    {
      signal: options.signal
    }
  )
  return { ...found, raster: { ...raster, stats } }
}

/** The first is on top. The other variables of a Zarr store lie exactly under it, so they start hidden. */
const addLayers = (
  projectId: string,
  { name, format }: StoreFiles,
  cachedPath: string,
  found: FoundRaster[]
): Promise<Layer[]> =>
  announceAfter(async () => {
    const added: Layer[] = []
    try {
      for (const { raster, extent } of [...found].reverse()) {
        const source: RasterSource = {
          ...fileSource(name, format),
          cachedPath,
          raster
        }
        const title = partName(raster.part, name)
        const layer = await addRasterLayer(projectId, title, source, extent)
        added.unshift(layer)
        if (format === 'Zarr' && added.length < found.length)
          await updateLayer(layer, { visible: false })
      }
      return added
    } catch (error) {
      for (const layer of added) await removeLayer(layer)
      await files.remove(`${projectFolder(projectId)}/${cachedPath}`)
      throw error
    }
  })

/** Moves the files into the project, and adds a layer for each raster in them, or none. */
export const addRasters = async (
  projectId: string,
  staged: StoreFiles,
  options: WorkOptions = {}
): Promise<Layer[]> => {
  const { format, paths, isShared } = staged
  const store = { id: uuid(), format, isRemote: false }
  const found = await runWithFiles(
    'findRasters',
    { store, parts: zarrNodes([...paths.keys()]) },
    { pathOf: key => paths.get(key) },
    { signal: options.signal }
  )

  const cachedPath = `files/${store.id}`
  const folder = `${projectFolder(projectId)}/${cachedPath}`
  const db = await projectDatabase(projectId)
  const ready = await writeOrDiscard(db, [folder], async () => {
    await eachInTurn([...paths], partOf(options, 0, 0.2), ([key, path]) =>
      files[isShared ? 'copy' : 'move'](path, storedPath(folder, key))
    )
    const reduced: FoundRaster[] = []
    for (const one of found)
      reduced.push(
        await withOverviews(store, one, folder, partOf(options, 0.2, 1))
      )
    throwIfCancelled(options.signal)
    await db.transaction(tx => tx.batch([unmarkDiscard(folder)]))
    return reduced
  })
  return addLayers(projectId, staged, cachedPath, ready)
}

export const addGeoTiff = async (
  projectId: string,
  { name, path }: NamedFile,
  options?: WorkOptions
): Promise<Layer> => {
  const paths = new Map([[DATA_KEY, path]])
  const staged = { name, format: 'GeoTIFF', paths } as const
  const [layer] = await addRasters(projectId, staged, options)
  return layer as Layer
}
