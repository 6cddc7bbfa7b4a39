import * as fs from '@dr.pogodin/react-native-fs'
import { fromByteArray, toByteArray } from 'base64-js'

import { nativePath, removeNativePath, vacateNativePath } from './nativePath'
import type { FileStore } from './types'

/** Bytes cross the bridge as base64, so large files go in pieces that leave the UI its turn. */
const PIECE_BYTES = 768 * 1024

const read: FileStore['read'] = async (path, range) => {
  const file = nativePath(path)
  const { size } = await fs.stat(file)
  const start = range?.offset ?? 0
  // Android fails on a read that starts at the end of the file.
  const bytes = new Uint8Array(
    Math.max(0, Math.min(range?.length ?? size, size - start))
  )
  for (let done = 0; done < bytes.length; done += PIECE_BYTES) {
    const length = Math.min(PIECE_BYTES, bytes.length - done)
    const piece = await fs.read(file, length, start + done, 'base64')
    bytes.set(toByteArray(piece), done)
  }
  return bytes
}

const write: FileStore['write'] = async (path, bytes) => {
  const file = await vacateNativePath(path)
  const pieceAt = (offset: number): string =>
    fromByteArray(bytes.subarray(offset, offset + PIECE_BYTES))
  await fs.writeFile(file, pieceAt(0), 'base64')
  for (let done = PIECE_BYTES; done < bytes.length; done += PIECE_BYTES)
    await fs.appendFile(file, pieceAt(done), 'base64')
}

const folderSize = async (folder: string): Promise<number> => {
  let total = 0
  for (const entry of await fs.readDir(folder))
    total += entry.isDirectory() ? await folderSize(entry.path) : entry.size
  return total
}

const size: FileStore['size'] = async path => {
  const file = nativePath(path)
  if (!(await fs.exists(file))) return null
  const entry = await fs.stat(file)
  return entry.isDirectory() ? folderSize(file) : entry.size
}

const list: FileStore['list'] = async folder => {
  if (!(await fs.exists(nativePath(folder)))) return []
  if ((await fs.stat(nativePath(folder))).isFile()) return []
  const entries = await fs.readDir(nativePath(folder))
  return entries.map(entry => ({
    name: entry.name,
    isFolder: entry.isDirectory()
  }))
}

const move: FileStore['move'] = async (path, toPath) => {
  // A missing source must fail before the target is cleared.
  await fs.stat(nativePath(path))
  if (path !== toPath)
    await fs.moveFile(nativePath(path), await vacateNativePath(toPath))
}

const copy: FileStore['copy'] = async (path, toPath) => {
  const source = await fs.stat(nativePath(path))
  if (path === toPath) return
  if (source.isFile())
    return fs.copyFile(nativePath(path), await vacateNativePath(toPath))
  for (const { name } of await list(path))
    await copy(`${path}/${name}`, `${toPath}/${name}`)
}

export const files: FileStore = {
  read,
  write,
  size,
  list,
  move,
  copy,
  remove: removeNativePath,
  hash: path => fs.hash(nativePath(path), 'sha256'),
  uri: async path => `file://${encodeURI(nativePath(path))}`,
  freeBytes: async () => (await fs.getFSInfo()).freeSpace
}
