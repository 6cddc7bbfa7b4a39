import { readBlob, writeBlob } from '/libs/files/webFiles'
import { checkPersistence } from '/libs/installation/browserState'
import { ownStorage } from '/libs/storageStatus/ownership'
import { entriesOf, folderAt, moveEntry, removeEntry } from '/workers/opfs'
import { isPoolFolder, mainFileOfPool } from '/workers/poolFolder'

import { type Backend, NO_WAL_MARK } from './backend'
import { createDatabaseStore } from './store'
import { callStorage, scanStorage } from './web/storageClient'

let persistence: Promise<void> | undefined

const exists: Backend['exists'] = async path => {
  await ownStorage()
  return isPoolFolder(path)
}

const connect: Backend['connect'] = async path => {
  // Asked with the first project, which is the first database in a folder, and not at start-up, since some browsers put the question to the user.
  if (!(await exists(path)) && path.includes('/'))
    persistence ??= checkPersistence('persist')
  await callStorage('open', path)
  return {
    run: (sql, params, before = []) =>
      callStorage('run', path, { sql, params }, before),
    runAll: statements => callStorage('runAll', path, statements),
    scan: (sql, params, options = {}) =>
      scanStorage(path, { sql, params }, options),
    close: () => callStorage('close', path)
  }
}

const toPlainFile: Backend['toPlainFile'] = async (path, filePath) => {
  const { offset, bytes } = NO_WAL_MARK
  const main = await mainFileOfPool(path)
  const parts = [
    main.slice(0, offset),
    bytes,
    main.slice(offset + bytes.length)
  ]
  await writeBlob(filePath, new Blob(parts))
}

const remove: Backend['remove'] = async path => {
  if (await exists(path)) return removeEntry(path)
  for (const { name, kind } of await entriesOf(await folderAt(path)))
    if (kind === 'directory') await remove(`${path}/${name}`)
}

export const databases = createDatabaseStore({
  connect,
  exists,
  move: moveEntry,
  copy: async (path, toPath) =>
    callStorage('fill', toPath, await mainFileOfPool(path)),
  fromPlainFile: async (filePath, path) =>
    callStorage('fill', path, await readBlob(filePath)),
  toPlainFile,
  remove
})
