// A database in the browser is a folder that holds one `opfs-sahpool` pool. This file is all that
// knows the pool's layout, which the contract tests check against the pinned SQLite.
import { entriesOf, folderAt } from './opfs'

const POOL_FILES = '.opaque'
/** Each file of a pool starts with its name. */
export const POOL_HEADER_BYTES = 4096
/** The database's name inside every pool, so that the folder can be renamed. */
export const NAME_IN_POOL = '/main'

export const isPoolFolder = async (path: string): Promise<boolean> =>
  (await folderAt(`${path}/${POOL_FILES}`)) !== null

/** Where to write a header and a database, for the folder at `path` to open as a pool. */
export const fileInPool = (path: string): string => `${path}/${POOL_FILES}/main`

const findMainFile = async (path: string): Promise<Blob> => {
  for (const entry of await entriesOf(
    await folderAt(`${path}/${POOL_FILES}`)
  )) {
    if (entry.kind !== 'file') continue
    const file = await entry.getFile()
    // A save may change the pool's other files under this read.
    const name = await file
      .slice(0, NAME_IN_POOL.length + 1)
      .text()
      .catch(() => '')
    if (name === `${NAME_IN_POOL}\0`) return file
  }
  throw new Error(`There is no database at ${path}`)
}

/** The main file as SQLite wrote it, with no copy. Reading it fails once the file has changed. */
export const mainFileOfPool = async (path: string): Promise<Blob> =>
  (await findMainFile(path)).slice(POOL_HEADER_BYTES)

/** It is the same in every pool. */
export const mainHeaderOfPool = async (path: string): Promise<Uint8Array> => {
  const header = (await findMainFile(path)).slice(0, POOL_HEADER_BYTES)
  return new Uint8Array(await header.arrayBuffer())
}
