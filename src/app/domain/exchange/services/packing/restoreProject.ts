import { v4 as uuid } from 'uuid'

import { announceChange } from '/app/domain/changes/services/changeEvents'
import {
  type ReceivedPackage,
  receivedPath
} from '/app/domain/exchange/models/Manifest'
import { claimLayerFile } from '/app/domain/layers/services/layerFile'
import { writeRecord } from '/app/domain/layers/services/layerRecords'
import {
  MAX_NAME_LENGTH,
  type Project
} from '/app/domain/projects/models/Project'
import { readProject } from '/app/domain/projects/services'
import { writeItem } from '/app/domain/projects/services/projectItems'
import { writeProjectRecord } from '/app/domain/projects/services/projectRecord'
import {
  listProjectIds,
  makeProjectFolder
} from '/app/domain/storage/services/catalog'
import { layerFilePath } from '/app/domain/storage/services/paths'
import { createProjectDatabase } from '/app/domain/storage/services/projectFile'
import { UserError } from '/errors/UserError'
import { freeName } from '/geo/gpkg/freeName'
import type { WorkOptions } from '/libs/async/work'
import { databases } from '/libs/database'

import { arrivedRecord, unpackFiles } from './arrivals'
import { firstMilestone } from './milestones'
import { milestoneOf } from './writePackage'

const readableProjects = async (): Promise<Project[]> =>
  (await Promise.allSettled((await listProjectIds()).map(readProject))).flatMap(
    result => (result.status === 'fulfilled' ? [result.value] : [])
  )

/** The projects on this device that a package can be merged into. */
export const listRelatives = async ({
  manifest
}: ReceivedPackage): Promise<Project[]> =>
  (await readableProjects())
    .filter(({ lineageId }) => lineageId === manifest.project.lineageId)
    .sort(
      (a, b) =>
        a.createdAt.localeCompare(b.createdAt) || a.name.localeCompare(b.name)
    )

const unusedName = async (name: string): Promise<string> => {
  const taken = new Set(
    (await readableProjects()).map(project => project.name.toLowerCase())
  )
  return taken.has(name.toLowerCase())
    ? freeName(name.slice(0, MAX_NAME_LENGTH - 6), taken)
    : name
}

/** Makes a new project of a whole package, and uses the package up, whether or not it succeeds. */
export const restoreProject = async (
  received: ReceivedPackage,
  options: WorkOptions = {}
): Promise<Project> => {
  const { manifest } = received
  if (manifest.kind !== 'project')
    throw new UserError('exchange.errors.changesAlone', {
      name: manifest.project.name
    })

  const id = uuid()
  const replicaId = uuid()
  const milestone = milestoneOf(manifest, 'opened')
  const name = await unusedName(manifest.project.name)
  await makeProjectFolder(id, async () => {
    for (const { record, data } of manifest.layers) {
      if (!data) continue
      await databases.adopt(
        receivedPath(received, record.id),
        layerFilePath(id, record.id)
      )
      await claimLayerFile(layerFilePath(id, record.id), replicaId)
    }
    await unpackFiles(id, received, options)
    await createProjectDatabase(id, [
      writeProjectRecord({
        ...manifest.project,
        name,
        replicaId,
        updatedAt: milestone.time
      }),
      ...manifest.layers.map(({ record, data }) =>
        writeRecord(arrivedRecord(received, record, data && record.id))
      ),
      ...manifest.items.map(writeItem),
      firstMilestone(milestone)
    ])
  })
  announceChange({ topic: 'projects', projectId: id })
  return readProject(id)
}
