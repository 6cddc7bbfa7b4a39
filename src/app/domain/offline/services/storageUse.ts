import { listProjects, projectFolder } from '/app/domain/projects/services'
import { files } from '/libs/files'

import { listAreas } from './areaFiles'

export interface ProjectStorage {
  id: string
  name: string
  bytes: number
  /** The part of `bytes` that saved areas take. */
  areaBytes: number
}

/** The largest first. */
export const storageByProject = async (): Promise<ProjectStorage[]> => {
  const uses = (await listProjects()).map(async ({ id, name }) => ({
    id,
    name,
    bytes: (await files.size(projectFolder(id))) ?? 0,
    areaBytes: (await listAreas(id)).reduce((sum, area) => sum + area.bytes, 0)
  }))
  return (await Promise.all(uses)).sort((a, b) => b.bytes - a.bytes)
}
