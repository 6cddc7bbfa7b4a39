import { readRecords } from '/app/domain/layers/services/layerRecords'
import { readActivity } from '/app/domain/layers/services/unsentEdits'
import type {
  Project,
  ProjectSummary
} from '/app/domain/projects/models/Project'
import { listProjectIds } from '/app/domain/storage/services/catalog'
import { isNewerFormat } from '/app/domain/storage/services/migrate'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { t } from '/locales/translate'

import { readProjectRecord } from './projectRecord'

export const readProject = async (id: string): Promise<Project> => {
  const db = await projectDatabase(id)
  const layerIds = (await readRecords(db)).map(record => record.id)
  return { ...(await readProjectRecord(db)), id, layerIds }
}

/** A save touches only its layer's file, so the time and the count are gathered from those. */
export const readProjectSummary = async (
  id: string
): Promise<ProjectSummary> => {
  const { name, updatedAt, layerIds } = await readProject(id)
  const summary = {
    id,
    name,
    updatedAt,
    layerCount: layerIds.length,
    unsentEdits: 0,
    fault: null
  }
  const activities = await Promise.allSettled(
    layerIds.map(layerId => readActivity({ projectId: id, id: layerId }))
  )
  for (const activity of activities) {
    if (activity.status === 'rejected') continue
    const { unsent, editedAt } = activity.value
    summary.unsentEdits += unsent
    if (editedAt && editedAt > summary.updatedAt) summary.updatedAt = editedAt
  }
  return summary
}

const unreadable = (id: string, error: unknown): ProjectSummary => ({
  id,
  name: t('storage.unreadableProject', { id: id.slice(0, 8) }),
  updatedAt: new Date(0).toISOString(),
  layerCount: 0,
  unsentEdits: 0,
  fault: isNewerFormat(error) ? 'newer' : 'damaged'
})

/** The latest first. A project that cannot be opened is listed with its fault. */
export const listProjects = async (): Promise<ProjectSummary[]> => {
  const summaries = await Promise.all(
    (await listProjectIds()).map(id =>
      readProjectSummary(id).catch((error: unknown) => unreadable(id, error))
    )
  )
  return summaries.sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
}
