import { v4 as uuid } from 'uuid'

import { removeTree } from '/app/domain/storage/services/discards'
import { explainStorageError } from '/app/domain/storage/services/storageError'
import { STAGING_FOLDER } from '/libs/files/paths'

export const newStagingPath = (): string => `${STAGING_FOLDER}/${uuid()}`

/** Never fails: what resists is swept at the next start. */
export const clearStaging = (path: string): Promise<void> =>
  removeTree(path).catch(() => undefined)

export const inStagingFolder = async <Result>(
  work: (folder: string) => Promise<Result>
): Promise<Result> => {
  const folder = newStagingPath()
  try {
    return await work(folder).catch(explainStorageError)
  } finally {
    await clearStaging(folder)
  }
}
