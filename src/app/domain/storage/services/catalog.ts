import { validate as isUuid } from 'uuid'

import { databases } from '/libs/database'
import type { Database } from '/libs/database/types'
import { files } from '/libs/files'

import {
  DISCARDS_SCHEMA,
  listDiscards,
  unmarkDiscard,
  writeOrDiscard
} from './discards'
import { projectFolder, PROJECTS_FOLDER } from './paths'
import { explainStorageError } from './storageError'

const prepared = new WeakSet<Database>()

/** Holds only the project folders that are half made or half deleted. The folders are the list. */
export const catalogDatabase = async (): Promise<Database> => {
  const db = await databases.open('catalog.sqlite', { create: true })
  if (!prepared.has(db)) {
    await db.query(DISCARDS_SCHEMA)
    prepared.add(db)
  }
  return db
}

export const listProjectIds = async (): Promise<string[]> => {
  const catalog = await catalogDatabase()
  // Read on both sides, since a folder may be begun or its deletion ended in between.
  const before = await listDiscards(catalog)
  const entries = await files.list(PROJECTS_FOLDER)
  const unfinished = new Set([...before, ...(await listDiscards(catalog))])
  return entries
    .filter(({ name, isFolder }) => isFolder && isUuid(name))
    .map(({ name }) => name)
    .filter(id => !unfinished.has(projectFolder(id)))
}

/** The project appears only once `fill` has finished its folder. */
export const makeProjectFolder = async (
  projectId: string,
  fill: () => Promise<void>
): Promise<void> => {
  const catalog = await catalogDatabase()
  const folder = projectFolder(projectId)
  await writeOrDiscard(catalog, [folder], async () => {
    await fill()
    await catalog.batch([unmarkDiscard(folder)])
  }).catch(explainStorageError)
}
