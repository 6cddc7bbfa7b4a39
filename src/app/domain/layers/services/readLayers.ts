import {
  type FeatureLayer,
  isFeatureLayer,
  type Layer
} from '/app/domain/layers/models/Layer'
import type { LayerRecord } from '/app/domain/layers/models/LayerRecord'
import type { LayerState } from '/app/domain/layers/models/LayerState'
import { isNewerFormat } from '/app/domain/storage/services/migrate'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { UserError } from '/errors/UserError'
import { t } from '/locales/translate'

import { layerDatabase } from './layerFile'
import { readRecords } from './layerRecords'
import { liveFields, readLayerState } from './layerState'
import { remembered } from './remembered'

const currentState = remembered(readLayerState)

const withoutTable = (projectId: string, record: LayerRecord): Layer => {
  const {
    fileId,
    parentLayerId,
    filter,
    presence,
    removedAt,
    versions,
    ...own
  } = record
  return { ...own, projectId, sourceId: record.source.id, table: null }
}

const layerFrom = (
  projectId: string,
  record: LayerRecord,
  state: LayerState
): Layer => {
  const { srsId, extent, replica, seq, nextId, rebuiltAt, ...counts } =
    state.summary
  return {
    ...withoutTable(projectId, record),
    extent,
    table: {
      ...counts,
      fields: liveFields(state).map(field => ({
        ...field,
        layerId: record.id
      })),
      form: state.form,
      parentLayerId: record.parentLayerId,
      filter: record.filter
    }
  }
}

const loadLayer = async (
  projectId: string,
  record: LayerRecord
): Promise<Layer> => {
  if (!record.fileId) return withoutTable(projectId, record)
  try {
    const db = await layerDatabase({ projectId, id: record.id })
    return layerFrom(projectId, record, await currentState(db))
  } catch (cause) {
    const error = t(
      isNewerFormat(cause) ? 'storage.newerFormat' : 'storage.layerDamaged'
    )
    return {
      ...withoutTable(projectId, record),
      editable: false,
      source: { ...record.source, status: 'error', error }
    }
  }
}

/** A child table outlives its parent, as a table of its own. */
const readLinkedRecords = async (projectId: string): Promise<LayerRecord[]> => {
  const records = await readRecords(await projectDatabase(projectId))
  return records.map((record, order) => ({
    ...record,
    order,
    parentLayerId:
      records.find(({ id }) => id === record.parentLayerId)?.id ?? null
  }))
}

/** Bottom first. A layer whose file cannot be read has no `table`, and its source holds the error. */
export const listLayers = async (projectId: string): Promise<Layer[]> =>
  Promise.all(
    (await readLinkedRecords(projectId)).map(record =>
      loadLayer(projectId, record)
    )
  )

export const readLayer = async (
  projectId: string,
  layerId: string
): Promise<Layer> => {
  const record = (await readLinkedRecords(projectId)).find(
    ({ id }) => id === layerId
  )
  if (!record) throw new UserError('storage.layerGone')
  return loadLayer(projectId, record)
}

export const readFeatureLayer = async (
  projectId: string,
  layerId: string
): Promise<FeatureLayer> => {
  const layer = await readLayer(projectId, layerId)
  if (isFeatureLayer(layer)) return layer
  throw new UserError(
    layer.source.status === 'error'
      ? 'storage.layerDamaged'
      : 'storage.noFeatures'
  )
}
