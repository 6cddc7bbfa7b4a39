import { copyFileSync, mkdirSync, mkdtempSync } from 'node:fs'
import { basename, join } from 'node:path'
import { pathToFileURL } from 'node:url'

import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs'

/** Pickers hand over a copy in the app's cache, by its address. */
export const temporaryCopy = (path: string, name = basename(path)): string => {
  mkdirSync(CachesDirectoryPath, { recursive: true })
  const copy = join(mkdtempSync(join(CachesDirectoryPath, 'picked-')), name)
  copyFileSync(path, copy)
  return pathToFileURL(copy).href
}
