import { copyFile, moveFile, readDir } from '@dr.pogodin/react-native-fs'
import { keepLocalCopy } from '@react-native-documents/picker'

import { UserError } from '/errors/UserError'
import { vacateNativePath } from '/libs/files/nativePath'
import { stagingPath } from '/libs/files/stagingPath'
import type { NamedFile } from '/libs/files/types'

/** A file that the system offers, by a `file:` or `content:` address. */
export interface OfferedFile {
  uri: string
  name: string
}

const pathOf = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''))

/** Takes over a temporary file of the app's own, which the system may otherwise delete. */
export const stageTemporaryFile = async ({
  uri,
  name
}: OfferedFile): Promise<NamedFile> => {
  const path = stagingPath(name)
  await moveFile(pathOf(uri), await vacateNativePath(path))
  return { name, path }
}

export const stageOfferedFile = async ({
  uri,
  name
}: OfferedFile): Promise<NamedFile> => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'offered' }],
    destination: 'cachesDirectory'
  })
  if (copy.status === 'error') {
    throw new UserError('device.fileUnreadable', {
      name,
      reason: copy.copyError
    })
  }
  return stageTemporaryFile({ uri: copy.localUri, name })
}

const copyTree = async (folder: string, name: string): Promise<NamedFile[]> => {
  const staged: NamedFile[] = []
  for (const entry of await readDir(folder)) {
    const file = {
      name: `${name}/${entry.name}`,
      path: stagingPath(entry.name)
    }
    if (entry.isDirectory()) {
      staged.push(...(await copyTree(entry.path, file.name)))
      continue
    }
    await copyFile(entry.path, await vacateNativePath(file.path))
    staged.push(file)
  }
  return staged
}

/** Copies every file under a `file:` address. */
export const stageFolder = (uri: string): Promise<NamedFile[]> => {
  const folder = pathOf(uri).replace(/\/$/, '')
  return copyTree(folder, folder.replace(/^.*\//, ''))
}
