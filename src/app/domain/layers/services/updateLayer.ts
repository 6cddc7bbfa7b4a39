import { FORM_SLOT } from '/app/domain/changes/models/slots'
import { nextVersion } from '/app/domain/changes/models/Versions'
import { announceChange } from '/app/domain/changes/services/changeEvents'
import { logLayerValue } from '/app/domain/changes/services/logChanges'
import { saveEdit } from '/app/domain/changes/services/saveEdit'
import { type Form, formSchema } from '/app/domain/collecting/models/Form'
import type {
  LayerRecord,
  LayerRef
} from '/app/domain/layers/models/LayerRecord'
import {
  readProjectRecord,
  touchProject
} from '/app/domain/projects/services/projectRecord'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { explainStorageError } from '/app/domain/storage/services/storageError'
import { UserError } from '/errors/UserError'
import type { Queryable } from '/libs/database/types'

import { readRecord, readRecords, writeRecord } from './layerRecords'

type RecordValues = Partial<
  Pick<
    LayerRecord,
    | 'name'
    | 'visible'
    | 'opacity'
    | 'editable'
    | 'style'
    | 'filter'
    | 'source'
    | 'extent'
  >
>

/** `extent` is for tiles and rasters: a feature layer's follows its features. */
export type LayerValues = RecordValues & { form?: Form | null }

export const checkLayerName = (name: string): string => {
  if (!name.trim()) throw new UserError('storage.layerNameEmpty')
  return name.trim()
}

const changeLayerList = async (
  projectId: string,
  change: (tx: Queryable) => Promise<LayerRecord[]>
): Promise<void> => {
  const db = await projectDatabase(projectId)
  await db
    .transaction(async tx =>
      tx.batch([...(await change(tx)).map(writeRecord), touchProject()])
    )
    .catch(explainStorageError)
  announceChange({ topic: 'layers', projectId })
}

const withValues = (
  record: LayerRecord,
  values: RecordValues,
  replica: string
): LayerRecord => {
  const given = Object.entries(values).filter(
    ([, value]) => value !== undefined
  )
  const next = { ...record, ...(Object.fromEntries(given) as RecordValues) }
  next.name = checkLayerName(next.name)
  next.versions = { ...record.versions }
  for (const key of ['name', 'style'] as const) {
    if (JSON.stringify(next[key]) !== JSON.stringify(record[key])) {
      next.versions[key] = nextVersion(record.versions[key], replica)
    }
  }
  return next
}

const saveForm = (layer: LayerRef, form: Form | null): Promise<void> =>
  saveEdit(layer, { label: { key: 'storage.labels.form' } }, ({ tx }) =>
    tx.batch([
      logLayerValue(FORM_SLOT, form && JSON.stringify(formSchema.parse(form)))
    ])
  )

/** What is left out stays as it is stored, whatever the caller's copy says. */
export const updateLayer = async (
  layer: LayerRef,
  { form, ...values }: LayerValues
): Promise<void> => {
  if (form !== undefined) await saveForm(layer, form)
  if (Object.keys(values).length === 0) return

  await changeLayerList(layer.projectId, async tx => {
    const { replicaId } = await readProjectRecord(tx)
    return [withValues(await readRecord(tx, layer), values, replicaId)]
  })
}

/** Bottom first. Layers that are not named keep their places. */
export const reorderLayers = (
  projectId: string,
  layerIds: string[]
): Promise<void> =>
  changeLayerList(projectId, async tx => {
    const records = await readRecords(tx)
    const named = [...new Set(layerIds)].flatMap(id =>
      records.filter(record => record.id === id)
    )
    return records
      .map(record =>
        layerIds.includes(record.id) ? (named.shift() ?? record) : record
      )
      .map((record, order) => ({ ...record, order }))
  })
