import { moveFile } from '@dr.pogodin/react-native-fs'
import { keepLocalCopy } from '@react-native-documents/picker'

import { UserError } from '/errors/UserError'
import { vacateNativePath } from '/libs/files/nativePath'
import type { NamedFile } from '/libs/files/types'

import { stagingPath } from './stagingPath'

/** A file that the system offers, by a `file:` or `content:` address. */
export interface OfferedFile {
  uri: string
  name: string
}

/** Takes over a temporary file of the app's own, which the system may otherwise delete. */
export const stageTemporaryFile = async ({
  uri,
  name
}: OfferedFile): Promise<NamedFile> => {
  const path = stagingPath(name)
  await moveFile(
    decodeURIComponent(uri.replace(/^file:\/\//, '')),
    await vacateNativePath(path)
  )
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
