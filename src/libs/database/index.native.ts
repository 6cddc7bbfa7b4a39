import { exists, write } from '@dr.pogodin/react-native-fs'
import { fromByteArray } from 'base64-js'

import { files } from '/libs/files'
import { makeNativeFolder, nativePath } from '/libs/files/nativePath'
import { folderOf } from '/libs/files/paths'

import { NO_WAL_MARK } from './backend'
import { openNativeDriver } from './nativeDriver'
import { createDatabaseStore } from './store'

const DATABASE_NAME = /\.(sqlite|gpkg)$/

const remove = async (path: string): Promise<void> => {
  if (DATABASE_NAME.test(path)) {
    // The side files go first: left behind, they would damage the next database of this name.
    for (const suffix of ['-wal', '-shm', '-journal', ''])
      await files.remove(path + suffix)
    return
  }
  for (const { name, isFolder } of await files.list(path))
    if (isFolder || DATABASE_NAME.test(name)) await remove(`${path}/${name}`)
}

export const databases = createDatabaseStore({
  connect: async path => {
    await makeNativeFolder(folderOf(path))
    return openNativeDriver(path)
  },
  exists: path => exists(nativePath(path)),
  move: files.move,
  copy: files.copy,
  fromPlainFile: files.copy,
  toPlainFile: async (path, filePath) => {
    await files.copy(path, filePath)
    const { bytes, offset } = NO_WAL_MARK
    await write(nativePath(filePath), fromByteArray(bytes), offset, 'base64')
  },
  remove
})
