import { removeTree } from '/app/domain/storage/services/discards'
import { explainStorageError } from '/app/domain/storage/services/storageError'
import { stagingPath } from '/libs/files/stagingPath'

/** Never fails: what resists is swept at the next start. */
export const clearStaging = (path: string): Promise<void> =>
  removeTree(path).catch(() => undefined)

export const inStagingFolder = async <Result>(
  work: (folder: string) => Promise<Result>
): Promise<Result> => {
  const folder = stagingPath()
  try {
    return await work(folder).catch(explainStorageError)
  } finally {
    await clearStaging(folder)
  }
}
