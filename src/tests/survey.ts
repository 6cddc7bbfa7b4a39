import type {
  Feature,
  FeatureEdit,
  FeatureValues
} from '/app/domain/features/models/Feature'
import { commitEdits, readFeatures } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import {
  createFeatureLayer,
  layerDatabase,
  type NewFeatureLayer,
  readFeatureLayer
} from '/app/domain/layers/services'
import { storePhoto } from '/app/domain/photos/services'
import { createProject } from '/app/domain/projects/services'
import type { Geometry } from '/geo/types'
import { files } from '/libs/files'

export const SPECIES = 'f1'
export const HEIGHT = 'f2'
export const TAG = 'f3'

export const SAVE = { label: { key: 'common.save' } } as const

export const point = (...coordinates: number[]): Geometry => ({
  type: 'Point',
  coordinates
})

export const addTrees = (
  projectId: string,
  values: Partial<NewFeatureLayer> = {}
): Promise<FeatureLayer> =>
  createFeatureLayer(projectId, {
    name: 'Trees',
    geometryFamily: 'point',
    fields: [
      { id: SPECIES, name: 'Species', type: 'string' },
      { id: HEIGHT, name: 'Height', type: 'number' },
      { id: TAG, name: 'Tag', type: 'integer' }
    ],
    ...values
  })

/** An empty layer of trees in a project of its own. */
export const newSurvey = async (
  values: Partial<NewFeatureLayer> = {}
): Promise<FeatureLayer> => addTrees((await createProject('Survey')).id, values)

export const save = (
  layer: LayerRef,
  ...edits: FeatureEdit[]
): Promise<number[]> => commitEdits(layer, edits, SAVE)

export const add = async (
  layer: LayerRef,
  values: FeatureValues
): Promise<number> => (await save(layer, { action: 'create', values }))[0]!

export const change = (
  layer: LayerRef,
  id: number,
  values: FeatureValues
): Promise<number[]> => save(layer, { action: 'update', id, values })

export const fresh = (layer: LayerRef): Promise<FeatureLayer> =>
  readFeatureLayer(layer.projectId, layer.id)

export const allFeatures = async (layer: LayerRef): Promise<Feature[]> => {
  const rows = await (
    await layerDatabase(layer)
  ).query<{ fid: number }>('SELECT fid FROM features')
  return readFeatures(
    layer,
    rows.map(row => row.fid)
  )
}

/** What must be the same on every device, by feature key. */
export const contentOf = async (layer: LayerRef): Promise<object> => {
  const { table } = await fresh(layer)
  const features = (await allFeatures(layer)).map(
    ({ key, geometry, props, photos, observation, parentKey }) => [
      key,
      { geometry, props, photos, observation, parentKey }
    ]
  )
  return {
    fields: table.fields.map(({ id, name, type }) => ({ id, name, type })),
    form: table.form,
    featureCount: table.featureCount,
    vertexCount: table.vertexCount,
    features: Object.fromEntries(features)
  }
}

/** Stores a photo whose bytes are this text. */
export const takePhoto = async (
  projectId: string,
  text: string
): Promise<string> => {
  const path = 'staging/IMG_0001.jpg'
  await files.remove(path)
  await files.write(path, Uint8Array.from(Buffer.from(text)))
  return storePhoto(projectId, { path })
}
