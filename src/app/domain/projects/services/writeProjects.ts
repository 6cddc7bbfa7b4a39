import { v4 as uuid } from 'uuid'

import { announceChange } from '/app/domain/changes/services/changeEvents'
import {
  MAX_NAME_LENGTH,
  type Project,
  projectNameSchema
} from '/app/domain/projects/models/Project'
import {
  catalogDatabase,
  makeProjectFolder
} from '/app/domain/storage/services/catalog'
import {
  finishDiscards,
  markDiscard
} from '/app/domain/storage/services/discards'
import { projectFolder } from '/app/domain/storage/services/paths'
import {
  createProjectDatabase,
  projectDatabase
} from '/app/domain/storage/services/projectFile'
import { explainStorageError } from '/app/domain/storage/services/storageError'
import { inProjectTurn } from '/app/domain/storage/services/turns'
import { UserError } from '/errors/UserError'
import type { Camera } from '/geo/camera'

import {
  type ProjectRecord,
  readProjectRecord,
  writeProjectRecord
} from './projectRecord'
import { readProject } from './readProjects'

const WHOLE_WORLD: Camera = { lon: 0, lat: 20, zoom: 1, pitch: 0, bearing: 0 }

export const checkProjectName = (name: string): string => {
  const { data } = projectNameSchema.safeParse(name)
  if (!data)
    throw new UserError('storage.projectName', { max: MAX_NAME_LENGTH })
  return data
}

export const createProject = async (
  name: string,
  basemap = 'world'
): Promise<Project> => {
  const id = uuid()
  const now = new Date().toISOString()
  const record = writeProjectRecord({
    lineageId: uuid(),
    replicaId: uuid(),
    name: checkProjectName(name),
    createdAt: now,
    updatedAt: now,
    basemap,
    camera: WHOLE_WORLD
  })
  await makeProjectFolder(id, () => createProjectDatabase(id, [record]))
  announceChange({ topic: 'projects', projectId: id })
  return readProject(id)
}

const changeProject = async (
  id: string,
  change: (record: ProjectRecord) => ProjectRecord
): Promise<void> => {
  const db = await projectDatabase(id)
  await db
    .transaction(async tx =>
      tx.batch([writeProjectRecord(change(await readProjectRecord(tx)))])
    )
    .catch(explainStorageError)
  announceChange({ topic: 'projects', projectId: id })
}

export const renameProject = (id: string, name: string): Promise<void> =>
  changeProject(id, record => ({
    ...record,
    name: checkProjectName(name),
    updatedAt: new Date().toISOString()
  }))

/** Maps report a bearing from -180 and can zoom out past 0. */
const storedCamera = (camera: Camera): Camera => ({
  ...camera,
  zoom: Math.min(Math.max(camera.zoom, 0), 22),
  bearing: camera.bearing < 0 ? camera.bearing + 360 : camera.bearing
})

/** Looking around is no update, so this leaves `updatedAt` as it is. */
export const updateProject = (
  id: string,
  { camera, basemap }: Partial<Pick<Project, 'camera' | 'basemap'>>
): Promise<void> =>
  changeProject(id, record => ({
    ...record,
    camera: camera ? storedCamera(camera) : record.camera,
    basemap: basemap ?? record.basemap
  }))

export const deleteProject = (id: string): Promise<void> =>
  inProjectTurn(id, async () => {
    const catalog = await catalogDatabase()
    await catalog.batch([markDiscard(projectFolder(id))])
    announceChange({ topic: 'projects', projectId: id })
    await finishDiscards(catalog, [projectFolder(id)])
  })
