import { repairPhotos } from '/app/domain/photos/services/photoFiles'
import { STAGING_FOLDER } from '/libs/files/paths'

import { catalogDatabase, listProjectIds } from './catalog'
import { finishDiscards, listDiscards, removeTree } from './discards'
import { projectDatabase } from './projectFile'

const repairProject = async (projectId: string): Promise<void> => {
  const db = await projectDatabase(projectId)
  await finishDiscards(db, await listDiscards(db))
  await repairPhotos(projectId)
}

/** Finishes what a crash interrupted. Run it once at start-up, before anything else uses storage. */
export const prepareStorage = async (): Promise<void> => {
  await removeTree(STAGING_FOLDER)
  const catalog = await catalogDatabase()
  await finishDiscards(catalog, await listDiscards(catalog))
  // A project that cannot be opened is left as it is, and the project list says why.
  await Promise.allSettled((await listProjectIds()).map(repairProject))
}
