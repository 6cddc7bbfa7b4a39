import { strFromU8 } from 'fflate'

import { listDrafts } from '/app/domain/drafts/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase, listLayers } from '/app/domain/layers/services'
import { photoPath } from '/app/domain/photos/services'
import { listProjects, projectDatabase } from '/app/domain/projects/services'
import type { Database } from '/libs/database/types'
import { files } from '/libs/files'
import { allFeatures } from '/tests/survey'

import { photoBytes } from './photoBytes'
import { type Inspection, NAME_FIELD, type SeenLayer } from './steps'

const INTEGRITY = {
  integrity_check: `SELECT * FROM pragma_integrity_check WHERE integrity_check <> 'ok'`
}

/** Each must give no row. */
const LAYER_CHECKS = {
  ...INTEGRITY,
  rtreecheck: `SELECT rtreecheck('rtree_features_geom') AS result WHERE result <> 'ok'`,
  'not indexed':
    'SELECT fid FROM features WHERE geom NOT NULL EXCEPT SELECT id FROM rtree_features_geom',
  'indexed but gone':
    'SELECT id FROM rtree_features_geom EXCEPT SELECT fid FROM features',
  'both living and deleted':
    'SELECT fid FROM features INTERSECT SELECT fid FROM gismap_deleted',
  'changes with no edit':
    'SELECT revision FROM gismap_changes EXCEPT SELECT revision FROM gismap_edits',
  'a key with no feature':
    'SELECT fid FROM gismap_records EXCEPT SELECT fid FROM features EXCEPT SELECT fid FROM gismap_deleted'
}

const failedChecks = async (
  db: Database,
  checks: Record<string, string>
): Promise<string[]> => {
  const faults = []
  for (const [name, sql] of Object.entries(checks)) {
    const [row] = await db.query(sql)
    if (row) faults.push(`${name}: ${JSON.stringify(row)}`)
  }
  return faults
}

/** The name that the photo was made from, if every byte of it is there. */
const readPhoto = async (projectId: string, photo: string): Promise<string> => {
  const text = await files
    .read(photoPath(projectId, photo))
    .then(strFromU8, () => 'missing')
  const name = text.split(';')[0]!
  return text === strFromU8(photoBytes(name))
    ? name
    : `a torn or missing photo (${name})`
}

const inspectLayer = async (
  layer: FeatureLayer,
  faults: string[]
): Promise<SeenLayer> => {
  const db = await layerDatabase(layer)
  const fields = layer.table.fields.filter(({ name }) => name !== NAME_FIELD)
  const nameId = layer.table.fields.find(({ name }) => name === NAME_FIELD)!.id
  const seen: SeenLayer = {
    fields: fields.map(({ name }) => name),
    features: {},
    drafts: {}
  }
  const boxes = await db.query<{ id: number; minx: number }>(
    'SELECT id, minx FROM rtree_features_geom'
  )
  const indexed = new Map(boxes.map(({ id, minx }) => [id, minx]))

  const features = await allFeatures(layer)
  for (const { id, props, geometry, photos } of features) {
    const name = String(props[nameId])
    const x = geometry?.type === 'Point' ? geometry.coordinates[0]! : NaN
    if (name in seen.features) faults.push(`${name} is there twice`)
    if (indexed.get(id) !== x)
      faults.push(`${name} is indexed in another place`)
    seen.features[name] = {
      x,
      values: Object.fromEntries(
        fields
          .filter(field => props[field.id] !== null)
          .map(field => [field.name, String(props[field.id])])
      ),
      photos: await Promise.all(
        photos.map(photo => readPhoto(layer.projectId, photo))
      )
    }
  }
  for (const { id, content } of await listDrafts(layer))
    seen.drafts[id] = await readPhoto(layer.projectId, String(content))

  if (layer.table.featureCount !== features.length)
    faults.push(`${layer.name} has a wrong count`)
  faults.push(...(await failedChecks(db, LAYER_CHECKS)))
  return seen
}

export const inspect = async (): Promise<Inspection> => {
  const { seen, faults }: Inspection = { seen: {}, faults: [] }
  for (const { id, name, fault } of await listProjects()) {
    if (fault || name in seen) {
      faults.push(`${name} is ${fault ?? 'there twice'}`)
      continue
    }
    const project: Inspection['seen'][string] = (seen[name] = {})
    faults.push(...(await failedChecks(await projectDatabase(id), INTEGRITY)))
    for (const layer of await listLayers(id)) {
      if (!layer.table || layer.name in project)
        faults.push(`${layer.name} is damaged or there twice`)
      else
        project[layer.name] = await inspectLayer(layer as FeatureLayer, faults)
    }
  }
  return { seen, faults }
}
