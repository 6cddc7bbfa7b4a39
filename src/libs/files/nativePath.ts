import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink
} from '@dr.pogodin/react-native-fs'

import { folderOf, pathParts } from './paths'

/** The absolute path on the phone, with no `file://`. */
export const nativePath = (path: string): string =>
  [DocumentDirectoryPath, 'data', ...pathParts(path)].join('/')

/** iOS would otherwise send the folder to iCloud with the phone's backup. */
export const makeNativeFolder = (folder: string): Promise<void> =>
  mkdir(nativePath(folder), { NSURLIsExcludedFromBackupKey: true })

export const removeNativePath = async (path: string): Promise<void> => {
  if (await exists(nativePath(path))) await unlink(nativePath(path))
}

/** Makes the folder and clears the name, since iOS neither moves nor copies onto a file. */
export const vacateNativePath = async (path: string): Promise<string> => {
  await makeNativeFolder(folderOf(path))
  await removeNativePath(path)
  return nativePath(path)
}
