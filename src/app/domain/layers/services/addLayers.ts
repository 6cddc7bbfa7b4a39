import { v4 as uuid } from 'uuid'

import { isFieldId } from '/app/domain/changes/models/slots'
import { announceChange } from '/app/domain/changes/services/changeEvents'
import type { Form } from '/app/domain/collecting/models/Form'
import {
  checkFieldName,
  newFieldId
} from '/app/domain/features/services/fieldNames'
import type { FeatureLayer, Layer } from '/app/domain/layers/models/Layer'
import type {
  LayerRecord,
  LayerRef
} from '/app/domain/layers/models/LayerRecord'
import {
  readProjectRecord,
  touchProject
} from '/app/domain/projects/services/projectRecord'
import { fileSource } from '/app/domain/sources/services/fileSource'
import {
  unmarkDiscard,
  writeOrDiscard
} from '/app/domain/storage/services/discards'
import { layerFilePath } from '/app/domain/storage/services/paths'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { inProjectTurn } from '/app/domain/storage/services/turns'
import type { Style } from '/app/domain/styling/models/Style'
import { styleForNewLayer } from '/app/domain/styling/services/styleForNewLayer'
import type { ImportedLayer } from '/engine/jobs/types/importing'
import { WGS84 } from '/geo/crs/wgs84'
import type { FieldDefinition } from '/geo/fields'
import { DRAFTS_TABLE } from '/geo/gpkg/logLayout'
import { geoPackageSchema } from '/geo/gpkg/schema'
import type { Crs, GeometryFamily } from '/geo/types'
import { databases } from '/libs/database'
import { t } from '/locales/translate'

import {
  addLayerTables,
  adoptLayerFile,
  type Description
} from './adoptLayerFile'
import { layerPath } from './layerFile'
import { readRecord, readRecords, writeRecord } from './layerRecords'
import { readFeatureLayer, readLayer } from './readLayers'
import { checkLayerName } from './updateLayer'

export interface NewFeatureLayer {
  name: string
  geometryFamily: GeometryFamily
  crs?: Crs
  hasZ?: boolean
  /** Give ids (see `newFieldId`) when the form or the style names the fields. */
  fields: (Omit<FieldDefinition, 'id'> & { id?: string })[]
  form?: Form | null
  style?: Style
  parentLayerId?: string | null
}

export type NewSourceLayer = Pick<
  Layer,
  'name' | 'kind' | 'source' | 'extent'
> &
  Partial<Pick<Layer, 'style' | 'opacity'>>

/**
 * Puts a layer of features on top, and tiles beneath all features, which they would hide.
 * `writeFile` makes the layer's file first, which a failure or a crash removes again.
 */
const addLayer = (
  projectId: string,
  {
    table,
    ...values
  }: NewSourceLayer & Partial<LayerRecord> & { table?: Description },
  writeFile?: (path: string, replica: string) => Promise<void>
): Promise<string> =>
  inProjectTurn(projectId, async () => {
    const id = uuid()
    const name = checkLayerName(values.name)
    const paths = writeFile ? [layerFilePath(projectId, id)] : []
    const db = await projectDatabase(projectId)
    const { replicaId } = await readProjectRecord(db)

    await writeOrDiscard(db, paths, async () => {
      for (const path of paths) await writeFile?.(path, replicaId)
      await db.transaction(async tx => {
        const others = await readRecords(tx)
        const lowest = writeFile ? -1 : others.findIndex(other => other.fileId)
        const raised = lowest < 0 ? [] : others.slice(lowest)
        const record: LayerRecord = {
          visible: true,
          editable: Boolean(writeFile),
          filter: null,
          parentLayerId: null,
          ...values,
          id,
          name,
          opacity: values.opacity ?? 1,
          style:
            values.style ??
            styleForNewLayer(
              table?.geometryFamily ?? 'mixed',
              others,
              table?.fields
            ),
          order: raised[0]?.order ?? (others.at(-1)?.order ?? -1) + 1,
          fileId: writeFile ? id : null,
          presence: 1,
          removedAt: {},
          versions: { name: {}, style: {} }
        }
        await tx.batch([
          writeRecord(record),
          ...raised.map(other =>
            writeRecord({ ...other, order: other.order + 1 })
          ),
          touchProject(),
          ...paths.map(unmarkDiscard)
        ])
      })
    })
    announceChange({ topic: 'layers', projectId })
    return id
  })

const defineFields = (fields: NewFeatureLayer['fields']): FieldDefinition[] =>
  fields.map(({ id = newFieldId(), name, type }, index) => {
    if (!isFieldId(id)) throw new Error(`Not a field id: ${id}`)
    return { id, type, name: checkFieldName(name, fields.slice(0, index)) }
  })

export const createFeatureLayer = async (
  projectId: string,
  {
    name,
    geometryFamily,
    crs = WGS84,
    hasZ = false,
    fields,
    form = null,
    style,
    parentLayerId = null
  }: NewFeatureLayer
): Promise<FeatureLayer> => {
  const description: Description = {
    geometryFamily,
    crs,
    hasZ,
    hasM: false,
    fields: defineFields(fields),
    featureCount: 0,
    vertexCount: 0,
    extent: null
  }
  const id = await addLayer(
    projectId,
    {
      name,
      kind: 'vector',
      source: fileSource('', 'GeoPackage'),
      extent: null,
      style,
      parentLayerId,
      table: description
    },
    async (path, replica) => {
      const db = await databases.open(path, { create: true })
      await db.transaction(async tx => {
        await tx.batch(geoPackageSchema(description))
        await addLayerTables(tx, description, replica, form)
      })
    }
  )
  return readFeatureLayer(projectId, id)
}

/** Adopts what the engine staged, in a time that does not depend on its size. */
export const addImportedLayer = async (
  projectId: string,
  imported: ImportedLayer,
  sourceName: string,
  {
    style,
    source = fileSource(sourceName, imported.format),
    editable = true
  }: Partial<Pick<Layer, 'style' | 'source' | 'editable'>> = {}
): Promise<FeatureLayer> => {
  const id = await addLayer(
    projectId,
    {
      name: imported.name.trim() || sourceName,
      editable,
      kind: 'vector',
      source,
      extent: null,
      style,
      table: imported
    },
    (path, replica) => adoptLayerFile(path, imported, replica)
  )
  return readFeatureLayer(projectId, id)
}

/** For tiles and rasters. `source.cachedPath` is relative to the project's folder. */
export const addSourceLayer = async (
  projectId: string,
  values: NewSourceLayer
): Promise<Layer> => readLayer(projectId, await addLayer(projectId, values))

export const duplicateLayer = async (
  layer: LayerRef,
  name?: string,
  changes: Partial<Pick<Layer, 'editable' | 'source'>> = {}
): Promise<Layer> => {
  const record = await readRecord(await projectDatabase(layer.projectId), layer)
  const copyFile = async (path: string): Promise<void> => {
    await databases.copy(await layerPath(layer), path)
    await (await databases.open(path)).query(`DELETE FROM ${DRAFTS_TABLE}`)
  }
  const id = await addLayer(
    layer.projectId,
    {
      ...record,
      ...changes,
      name: name ?? t('storage.copyName', { name: record.name })
    },
    record.fileId ? copyFile : undefined
  )
  return readLayer(layer.projectId, id)
}
