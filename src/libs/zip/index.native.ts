import { Platform } from 'react-native'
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

/** Some Windows tools put backslashes between folders. Android's library lists those, and unpacks to folders. */
const unpackedPath = (path: string): string =>
  Platform.OS === 'android' ? path.replaceAll('\\', '/') : path

/** The library runs one job at a time and has one stream of progress. */
const reporting = async (
  work: Promise<unknown>,
  onProgress: ZipOptions['onProgress']
): Promise<void> => {
  const reports = subscribe(({ progress }) => onProgress?.(progress))
  await work.finally(() => reports.remove())
}

export const zip = guardZip({
  list: async zipPath =>
    (await listContents(nativePath(zipPath))).map(entry => ({
      ...entry,
      path: unpackedPath(entry.path)
    })),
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
