import { strToU8 } from 'fflate'

import { undo } from '/app/domain/changes/services'
import { listDrafts, saveDraft } from '/app/domain/drafts/services'
import type { PreparedMerge } from '/app/domain/exchange/models/Merge'
import { commitMerge, undoMerge } from '/app/domain/exchange/services'
import {
  addField,
  commitEdits,
  deleteField,
  renameField,
  setField
} from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import {
  addImportedLayer,
  createFeatureLayer,
  layerDatabase,
  listLayers,
  removeLayer
} from '/app/domain/layers/services'
import { storePhoto } from '/app/domain/photos/services'
import {
  createProject,
  deleteProject,
  listProjects,
  prepareStorage
} from '/app/domain/projects/services'
import { databases } from '/libs/database'
import { engine } from '/libs/engine'
import { files } from '/libs/files'
import { stagingPath } from '/libs/files/stagingPath'
import { point, SAVE, save } from '/tests/survey'
import { open, preview, send, sendChanges } from '/tests/team'

import { inspect } from './inspect'
import { photoBytes } from './photoBytes'
import {
  FIRST_FIELD,
  importedNames,
  mateOf,
  type MergeStep,
  NAME_FIELD,
  type Step,
  type Workload
} from './steps'

const projectNamed = async (name: string) => ({
  projectId: (await listProjects()).find(project => project.name === name)!.id
})

const stage = async (bytes: Uint8Array): Promise<string> => {
  const path = stagingPath()
  await files.write(path, bytes)
  return path
}

const importLayer = async (
  projectId: string,
  name: string,
  count: number
): Promise<unknown> => {
  const features = importedNames(name, count).map((feature, index) => ({
    type: 'Feature',
    geometry: point(index % 100, 0),
    properties: { [NAME_FIELD]: feature, [FIRST_FIELD]: 'imported' }
  }))
  const file = {
    name: `${name}.geojson`,
    path: await stage(
      strToU8(JSON.stringify({ type: 'FeatureCollection', features }))
    )
  }
  const { layers } = await engine.run('importLayers', [file], {
    withoutPictures: true
  })
  return addImportedLayer(projectId, layers[0]!, file.name)
}

const performInLayer = async (
  layer: FeatureLayer,
  step: Step
): Promise<unknown> => {
  const fieldId = (name: string): string =>
    layer.table.fields.find(field => field.name === name)!.id
  const featureId = async (name: string): Promise<number> => {
    const db = await layerDatabase(layer)
    return (
      await db.query<{ fid: number }>(
        `SELECT fid FROM features WHERE ${fieldId(NAME_FIELD)} = ?`,
        [name]
      )
    )[0]!.fid
  }

  switch (step.do) {
    case 'draft': {
      const photo = await storePhoto(layer.projectId, {
        path: await stage(photoBytes(step.name))
      })
      return saveDraft(layer, { id: step.name, kind: 'form', content: photo })
    }
    case 'collect': {
      const photo = (await listDrafts(layer)).find(
        ({ id }) => id === step.name
      )!.content as string
      const values = {
        geometry: point(step.x, 0),
        props: { [fieldId(NAME_FIELD)]: step.name },
        photos: [photo]
      }
      return commitEdits(layer, [{ action: 'create', values }], {
        ...SAVE,
        draftId: step.name
      })
    }
    case 'edit': {
      const values = {
        geometry: point(step.x, 0),
        props: { [fieldId(step.field)]: step.value }
      }
      const ids = await Promise.all(step.names.map(featureId))
      return save(
        layer,
        ...ids.map(id => ({ action: 'update' as const, id, values }))
      )
    }
    case 'delete':
      return save(layer, { action: 'delete', id: await featureId(step.name) })
    case 'addField':
      return addField(layer, { name: step.field, type: 'string' })
    case 'renameField':
      return renameField(layer, fieldId(step.field), step.value)
    case 'deleteField':
      return deleteField(layer, fieldId(step.field))
    case 'setField':
      return setField(layer, fieldId(step.field), { value: step.value }, SAVE)
    case 'undo':
      return undo(layer)
    case 'removeLayer':
      return removeLayer(layer)
    default:
      throw new Error(`Not a step in a layer: ${step.do}`)
  }
}

const previewed: PreparedMerge[] = []

const previewMerge = async ({
  project,
  changesOnly
}: MergeStep): Promise<PreparedMerge> => {
  const mate = await projectNamed(mateOf(project))
  return preview(
    await projectNamed(project),
    await (changesOnly ? sendChanges(mate, -1) : send(mate))
  )
}

const perform = async (step: Step): Promise<unknown> => {
  if (step.do === 'createProject') return createProject(step.project)

  const { projectId } = await projectNamed(step.project)
  switch (step.do) {
    case 'deleteProject':
      return deleteProject(projectId)
    case 'handOut':
      return open(await send({ projectId }))
    case 'merge': {
      const prepared = previewed.pop() ?? (await previewMerge(step))
      return commitMerge(prepared, { picks: {}, rest: 'theirs' })
    }
    case 'undoMerge':
      return undoMerge(projectId)
    case 'import':
      return importLayer(projectId, step.layer, step.count)
    case 'createLayer': {
      const fields = [NAME_FIELD, FIRST_FIELD].map(name => ({
        name,
        type: 'string' as const
      }))
      return createFeatureLayer(projectId, {
        name: step.layer,
        geometryFamily: 'point',
        fields
      })
    }
    default:
      return performInLayer(
        (await listLayers(projectId)).find(
          ({ name }) => name === step.layer
        ) as FeatureLayer,
        step
      )
  }
}

/** The fault that the test must be able to find: a commit's statements, each on its own. */
const breakCommits = (): void => {
  const { open: openDatabase } = databases
  databases.open = async (...request) => {
    const db = await openDatabase(...request)
    db.transaction = work => work(db)
    return db
  }
}

export const workload: Workload = {
  start: ({ brokenCommit }) => {
    if (brokenCommit) breakCommits()
    return prepareStorage()
  },
  perform: step =>
    perform(step).then(
      () => null,
      (error: Error) => `${error.message} ${error.cause ?? ''}`
    ),
  previewMerge: async step => void previewed.push(await previewMerge(step)),
  inspect
}
