import type { Feature, FeatureEdit } from '/app/domain/features/models/Feature'
import { commitEdits, readFeatures } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { mergeShapes } from '/geo/edits/mergeShapes'
import type { FieldDefinition, FieldValue } from '/geo/fields'
import { inSlices } from '/libs/async/slices'

import { mergeLabel, moveChildren, returnChildren } from './mergedChildren'

const deletions = (ids: number[]): FeatureEdit[] =>
  ids.map(id => ({ action: 'delete', id }))

export const deleteFeatures = async (
  layer: FeatureLayer,
  ids: number[],
  draftId?: string
): Promise<void> => {
  await commitEdits(layer, deletions(ids), {
    label: { key: 'editing.labels.delete', values: { count: ids.length } },
    draftId
  })
}

export const setFieldOf = async (
  layer: FeatureLayer,
  ids: number[],
  field: FieldDefinition,
  value: FieldValue
): Promise<void> => {
  await commitEdits(
    layer,
    ids.map(id => ({
      action: 'update',
      id,
      values: { props: { [field.id]: value } }
    })),
    {
      label: {
        key: 'editing.labels.setField',
        values: { name: field.name, count: ids.length }
      }
    }
  )
}

/** The first feature takes the merged shape and all child records, and keeps its values. The others are deleted. */
export const mergeFeatures = async (
  layer: FeatureLayer,
  ids: number[]
): Promise<void> => {
  const features = (await readFeatures(layer, ids)).filter(
    ({ geometry }) => geometry
  )
  const geometry = await inSlices(
    mergeShapes(features.flatMap(feature => feature.geometry ?? []))
  )
  const [kept, ...others] = features as [Feature, ...Feature[]]
  const merge = { into: kept.key, from: others.map(({ key }) => key) }

  await moveChildren(layer, merge)
  await commitEdits(
    layer,
    [
      { action: 'update', id: kept.id, values: { geometry } },
      ...deletions(others.map(({ id }) => id))
    ],
    { label: mergeLabel(merge) }
  ).catch(async (error: unknown) => {
    await returnChildren(layer, merge)
    throw error
  })
}
