import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip as zipFolder
} from 'react-native-zip-archive'

import { nativePath, vacateNativePath } from '/libs/files/nativePath'

import { guardZip } from './guardZip'
import type { ZipOptions } from './types'

/** The library runs one job at a time and has one stream of progress. */
const reporting = async (
  work: Promise<unknown>,
  onProgress: ZipOptions['onProgress']
): Promise<void> => {
  const reports = subscribe(({ progress }) => onProgress?.(progress))
  await work.finally(() => reports.remove())
}

export const zip = guardZip({
  list: zipPath => listContents(nativePath(zipPath)),
  pack: async (folder, zipPath, { signal, onProgress }) => {
    // Android's library would add to an archive that is already there.
    const target = await vacateNativePath(zipPath)
    await reporting(
      zipFolder(nativePath(folder), target, {
        signal,
        compressionLevel: BEST_SPEED
      }),
      onProgress
    )
  },
  unpack: (zipPath, folder, { signal, onProgress }) =>
    reporting(
      unzip(nativePath(zipPath), nativePath(folder), { signal }),
      onProgress
    )
})
