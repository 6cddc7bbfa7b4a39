import { ReadAgain } from '/engine/formats/ReadAgain'
import type { SourceLayer } from '/engine/formats/types'
import type { EngineHost } from '/engine/host/types'
import { BatchStore } from '/engine/importing/BatchStore'
import { cutPicture } from '/engine/importing/cutPicture'
import { requireCrs } from '/engine/importing/layerCrs'
import { LayerSink } from '/engine/importing/LayerSink'
import { placeLayer } from '/engine/importing/placeLayer'
import {
  beginLayerFile,
  writeLayerFile
} from '/engine/importing/writeLayerFile'
import type { StagedOverview } from '/engine/jobs/types/drawing'
import type { ImportedLayer } from '/engine/jobs/types/importing'
import { isSmallLayer } from '/geo/drawing/limits'
import type { Crs } from '/geo/types'

/** The shares of a layer's progress. The index takes the rest. */
const READING = 0.45
const WRITING = 0.45

export interface LayerTask {
  layer: SourceLayer
  fileName: string
  chosenCrs: Crs | undefined
}

export type WrittenLayer = Omit<ImportedLayer, 'database' | 'format'> & {
  stage: () => Promise<ImportedLayer['database']>
}

/** Reads a layer once, gives its picture, and then writes it as a GeoPackage that is not yet staged. */
const importOnce = async (
  { layer, fileName, chosenCrs }: LayerTask,
  host: Omit<EngineHost, 'emit'>,
  onPicture: ((picture: StagedOverview) => void) | null
): Promise<WrittenLayer> => {
  const { db, stageAsDatabase } = await host.createDatabase()
  beginLayerFile(db)
  const store = new BatchStore(db)
  const sink = new LayerSink(store, layer.crs, fraction =>
    host.progress(READING * fraction)
  )
  await sink.readShapes(layer)

  const { featureCount } = sink
  const { summary } = sink.geometries
  const sourceCrs = chosenCrs ?? sink.crs
  if (sourceCrs === 'missing' && summary.box) {
    sink.warn({ key: 'importing.crsMissing' })
  }
  const described = {
    name: layer.name,
    ...(await placeLayer(requireCrs(sourceCrs, fileName), summary, store)),
    geometryFamily:
      summary.family ??
      layer.geometryFamily ??
      (featureCount > 0 ? 'none' : 'mixed'),
    hasZ: summary.box ? summary.hasZ : (layer.hasZ ?? false),
    hasM: summary.box ? summary.hasM : (layer.hasM ?? false),
    featureCount,
    vertexCount: summary.vertexCount,
    warnings: sink.warnings
  }

  const overview =
    onPicture && !isSmallLayer(described)
      ? await cutPicture(store, described, host)
      : null
  if (overview) onPicture?.(overview)

  await sink.readRest(layer)
  const complete = { ...described, fields: sink.cells.settleFields() }
  writeLayerFile(host.sqlite, db, complete, summary, store, count =>
    host.progress(READING + (WRITING * count) / featureCount)
  )
  return { ...complete, ...(overview && { overview }), stage: stageAsDatabase }
}

export const importLayer: typeof importOnce = (...args) =>
  importOnce(...args).catch((error: unknown) => {
    if (error instanceof ReadAgain) return importOnce(...args)
    throw error
  })
