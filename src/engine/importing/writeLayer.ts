import type { SourceLayer } from '/engine/formats/types'
import type { EngineHost } from '/engine/host/types'
import { importLayer } from '/engine/importing/importLayer'
import type { ImportedLayer } from '/engine/jobs/types/importing'

/** Stages the rows that a job has computed as a layer file, which the app takes with `addImportedLayer`. */
export const writeLayer = async (
  host: Omit<EngineHost, 'emit'>,
  layer: SourceLayer
): Promise<ImportedLayer> => {
  const task = { layer, fileName: layer.name, chosenCrs: undefined }
  const { stage, ...written } = await importLayer(task, host, null)
  return { ...written, format: 'GeoPackage', database: await stage() }
}
