import { ownStorage } from '/libs/storageStatus/ownership'
import {
  entriesOf,
  type Entry,
  entryAt,
  folderAt,
  moveEntry,
  removeEntry
} from '/workers/opfs'
import { isPoolFolder } from '/workers/poolFolder'

import { isWithin, pathParts } from './paths'
import type { FileStore } from './types'
import {
  readBlob,
  registeredWithin,
  unregisterWithin,
  writeBlob
} from './webFiles'

const addresses = new Map<string, string>()

const forgetAddresses = (folder: string): void => {
  for (const [path, address] of addresses)
    if (isWithin(path, folder)) {
      URL.revokeObjectURL(address)
      addresses.delete(path)
    }
}

const sum = (sizes: number[]): number => sizes.reduce((a, b) => a + b, 0)

const sizeOf = async (entry: Entry): Promise<number> =>
  entry.kind === 'file'
    ? (await entry.getFile()).size
    : sum(await Promise.all((await entriesOf(entry)).map(sizeOf)))

const size: FileStore['size'] = async path => {
  const sizes = registeredWithin(path).map(([, file]) => file.size)
  const entry = await entryAt(path)
  if (entry) sizes.push(await sizeOf(entry))
  return sizes.length > 0 ? sum(sizes) : null
}

const list: FileStore['list'] = async folder => {
  const isFolderByName = new Map<string, boolean>()
  for (const { name, kind } of await entriesOf(await folderAt(folder)))
    isFolderByName.set(
      name,
      kind === 'directory' && !(await isPoolFolder(`${folder}/${name}`))
    )
  for (const [path] of registeredWithin(folder)) {
    const [name, ...deeper] = pathParts(path.slice(folder.length))
    if (name) isFolderByName.set(name, deeper.length > 0)
  }
  return [...isFolderByName].map(([name, isFolder]) => ({ name, isFolder }))
}

const copy: FileStore['copy'] = async (path, toPath) => {
  forgetAddresses(toPath)
  const entries = await list(path)
  if (entries.length === 0 && !(await folderAt(path)))
    return writeBlob(toPath, await readBlob(path))
  for (const { name } of entries)
    await copy(`${path}/${name}`, `${toPath}/${name}`)
}

const remove: FileStore['remove'] = path => {
  forgetAddresses(path)
  unregisterWithin(path)
  return removeEntry(path)
}

const move: FileStore['move'] = async (path, toPath) => {
  if (path === toPath) return
  forgetAddresses(toPath)
  if (registeredWithin(path).length > 0) await copy(path, toPath)
  else await moveEntry(path, toPath)
  unregisterWithin(toPath)
  await remove(path)
}

const read: FileStore['read'] = async (path, range) => {
  const file = await readBlob(path)
  const part = range
    ? file.slice(range.offset, range.offset + range.length)
    : file
  return new Uint8Array(await part.arrayBuffer())
}

const write: FileStore['write'] = (path, bytes) => {
  forgetAddresses(path)
  return writeBlob(path, new Blob([bytes as BufferSource]))
}

const hash: FileStore['hash'] = async path => {
  const bytes = await (await readBlob(path)).arrayBuffer()
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))
  return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('')
}

const uri: FileStore['uri'] = async path => {
  const file = await readBlob(path)
  const address = addresses.get(path) ?? URL.createObjectURL(file)
  addresses.set(path, address)
  return address
}

const freeBytes: FileStore['freeBytes'] = async () => {
  const { quota = 0, usage = 0 } = await navigator.storage.estimate()
  return quota - usage
}

/** A second tab must not even sweep staging, so every call waits for ownership. */
const owned =
  <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
  async (...args: Args): Promise<Result> => {
    await ownStorage()
    return call(...args)
  }

export const files: FileStore = {
  read: owned(read),
  write: owned(write),
  size: owned(size),
  list: owned(list),
  move: owned(move),
  copy: owned(copy),
  remove: owned(remove),
  hash: owned(hash),
  uri: owned(uri),
  freeBytes
}
