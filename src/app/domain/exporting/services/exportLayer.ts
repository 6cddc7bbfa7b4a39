import {
  listLayerPhotos,
  zipWithPhotos
} from '/app/domain/exchange/services/zipWithPhotos'
import { discardStaged } from '/app/domain/importing/services/archives'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerJobFile, markSent } from '/app/domain/layers/services'
import type { ExportFormat } from '/engine/jobs/types/exporting'
import type { Message } from '/errors/UserError'
import { partOf, type WorkOptions } from '/libs/async/work'
import { engine } from '/libs/engine'
import type { NamedFile } from '/libs/files/types'
import { share } from '/libs/share'

export interface ExportRequest {
  format: ExportFormat
  /** Checked SQL over the feature table's columns. */
  whereSql?: string
  /** A zip that also holds the photos, and how each feature was captured. */
  withPhotos?: boolean
  /** Child tables, which such a zip holds as files of their own. */
  visitTables?: FeatureLayer[]
}

export interface ExportOutcome {
  fileName: string
  featureCount: number
  warnings: Message[]
}

/** Writes one layer to a staged file. `revision` is the last edit that the file is sure to hold. */
export const writeLayer = async (
  layer: FeatureLayer,
  { format, whereSql, withPhotos }: ExportRequest,
  options: WorkOptions = {}
): Promise<
  NamedFile & Omit<ExportOutcome, 'fileName'> & { revision: number }
> => {
  const { revision, ...input } = await layerJobFile(layer)
  const { geometryFamily, crs, hasZ, hasM, fields } = layer.table
  const described = {
    name: layer.name,
    geometryFamily,
    crs,
    hasZ,
    hasM,
    fields,
    whereSql,
    withRecords: withPhotos
  }
  const { file, ...result } = await engine.run(
    'exportLayers',
    [input],
    { format, layers: [described] },
    options
  )
  return {
    ...result,
    name: `${layer.name}.${format}`,
    path: file.path,
    revision
  }
}

/** Writes the layer and offers it through the share sheet. Null if the user closed that. */
export const shareLayer = async (
  layer: FeatureLayer,
  request: ExportRequest,
  options: WorkOptions = {}
): Promise<ExportOutcome | null> => {
  const { format, whereSql, withPhotos } = request
  const data = await writeLayer(
    layer,
    request,
    partOf(options, 0, withPhotos ? 0.5 : 1)
  )
  const staged: NamedFile[] = [data]
  try {
    const visitTables = withPhotos ? (request.visitTables ?? []) : []
    const visits = []
    for (const table of visitTables) {
      const written = await writeLayer(
        table,
        { format, withPhotos },
        partOf(options, 0.5, 0.5)
      )
      staged.push(written)
      visits.push({ table, ...written })
    }
    const zipped = withPhotos
      ? await zipWithPhotos(layer, [data, ...visits], {
          ...partOf(options, 0.5, 1),
          whereSql,
          visitTables
        })
      : null
    const { name, path } = zipped ?? data
    staged.push({ name, path })
    if (!(await share.file({ name, path }))) return null

    // Work counts as sent only when all of it has left the device.
    const isWhole =
      !whereSql && (withPhotos || (await listLayerPhotos(layer)).length === 0)
    if (isWhole) await markSent(layer, data.revision)
    for (const { table, revision } of visits) await markSent(table, revision)
    const missing: Message[] = zipped?.missingPhotos
      ? [
          {
            key: 'files.export.photosMissing',
            values: { count: zipped.missingPhotos }
          }
        ]
      : []
    return {
      fileName: name,
      featureCount: data.featureCount,
      warnings: [...data.warnings, ...missing]
    }
  } finally {
    await discardStaged(staged)
  }
}
