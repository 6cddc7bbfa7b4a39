import { v4 as uuid } from 'uuid'

import { announceChange } from '/app/domain/changes/services/changeEvents'
import { claimLayerFile } from '/app/domain/layers/services/layerFile'
import { readRecords } from '/app/domain/layers/services/layerRecords'
import {
  MAX_NAME_LENGTH,
  type Project
} from '/app/domain/projects/models/Project'
import { makeProjectFolder } from '/app/domain/storage/services/catalog'
import { listFileTree } from '/app/domain/storage/services/fileTree'
import {
  layerFilePath,
  projectFilePath,
  projectFolder
} from '/app/domain/storage/services/paths'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { inProjectTurn } from '/app/domain/storage/services/turns'
import { eachInLanes } from '/libs/async/eachInLanes'
import { databases } from '/libs/database'
import { files } from '/libs/files'
import { t } from '/locales/translate'

import { readProjectRecord, writeProjectRecord } from './projectRecord'
import { readProject } from './readProjects'
import { checkProjectName } from './writeProjects'

const COPIED_FOLDERS = ['photos', 'files', 'overviews']

const copyLayerFile = async (
  path: string,
  toPath: string,
  replica: string
): Promise<void> => {
  await databases.copy(path, toPath)
  await claimLayerFile(toPath, replica)
}

const copyProject = async (
  id: string,
  copyId: string,
  name: string | undefined
): Promise<void> => {
  await databases.copy(projectFilePath(id), projectFilePath(copyId))
  const db = await projectDatabase(copyId)
  const record = await readProjectRecord(db)
  const replicaId = uuid()
  const now = new Date().toISOString()
  const copyName =
    name ??
    t('storage.copyName', { name: record.name }).slice(0, MAX_NAME_LENGTH)
  await db.transaction(tx =>
    tx.batch([
      writeProjectRecord({
        ...record,
        replicaId,
        name: checkProjectName(copyName),
        createdAt: now,
        updatedAt: now
      }),
      // Both name files of the original.
      { sql: 'DELETE FROM discards' },
      { sql: 'DELETE FROM notes' }
    ])
  )

  for (const { fileId } of await readRecords(db)) {
    if (fileId)
      await copyLayerFile(
        layerFilePath(id, fileId),
        layerFilePath(copyId, fileId),
        replicaId
      )
  }
  // After the layers, so that every photo that they name is there.
  for (const folder of COPIED_FOLDERS) {
    const paths = await listFileTree(`${projectFolder(id)}/${folder}`)
    await eachInLanes(paths, {}, path =>
      files.copy(
        `${projectFolder(id)}/${folder}/${path}`,
        `${projectFolder(copyId)}/${folder}/${path}`
      )
    )
  }
}

/** The copy keeps the lineage, so that the two can be merged later. */
export const duplicateProject = async (
  id: string,
  name?: string
): Promise<Project> => {
  const copyId = uuid()
  await inProjectTurn(id, () =>
    makeProjectFolder(copyId, () => copyProject(id, copyId, name))
  )
  announceChange({ topic: 'projects', projectId: copyId })
  return readProject(copyId)
}
