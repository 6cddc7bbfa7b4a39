import type { FeatureEdit } from '/app/domain/features/models/Feature'
import { commitEdits, readFeatures } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { mergeShapes } from '/geo/edits/mergeShapes'
import type { FieldDefinition, FieldValue } from '/geo/fields'

const deletions = (ids: number[]): FeatureEdit[] => ids.map(id => ({ action: 'delete', id }))

export const deleteFeatures = async (layer: FeatureLayer, ids: number[], draftId?: string): Promise<void> => {
  await commitEdits(layer, deletions(ids), { label: { key: 'editing.labels.delete', values: { count: ids.length } }, draftId })
}

export const setFieldOf = async (layer: FeatureLayer, ids: number[], field: FieldDefinition, value: FieldValue): Promise<void> => {
  await commitEdits(
    layer,
    ids.map(id => ({ action: 'update', id, values: { props: { [field.id]: value } } })),
    { label: { key: 'editing.labels.setField', values: { name: field.name, count: ids.length } } }
  )
}

/** The first feature takes the merged shape and keeps its values. The others are deleted. */
export const mergeFeatures = async (layer: FeatureLayer, ids: number[]): Promise<void> => {
  const features = (await readFeatures(layer, ids)).flatMap(({ id, geometry }) => (geometry ? { id, geometry } : []))
  const geometry = mergeShapes(features.map(feature => feature.geometry))
  const [id, ...others] = features.map(feature => feature.id) as [number, ...number[]]
  await commitEdits(layer, [{ action: 'update', id, values: { geometry } }, ...deletions(others)], {
    label: { key: 'editing.labels.merge', values: { count: features.length } }
  })
}
