import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink
} from '@dr.pogodin/react-native-fs'
import mime from 'mime'
import Share from 'react-native-share'

import { nativePath } from '/libs/files/nativePath'

import { safeFileName } from './safeFileName'
import type { Sharing } from './types'

export const share: Sharing = {
  file: async ({ name, path }) => {
    // Android lets other apps read from the cache folder alone, and they read after the sheet closes.
    const folder = `${CachesDirectoryPath}/shared`
    const copy = `${folder}/${safeFileName(name)}`
    await mkdir(folder)
    if (await exists(copy)) await unlink(copy)
    await copyFile(nativePath(path), copy)

    const { success } = await Share.open({
      url: `file://${encodeURI(copy)}`,
      type: mime.getType(name) ?? 'application/octet-stream',
      failOnCancel: false
    })
    return success
  }
}
