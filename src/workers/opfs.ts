// The browser's private file system, by path. For pages and workers alike.

const HANDLE_WAIT_MS = 100
const HANDLE_TRIES = 50
const MOST_KNOWN_FOLDERS = 100

/** Standard in workers, but missing from TypeScript's library for pages. */
export interface SyncHandle {
  read: (into: Uint8Array, options: { at: number }) => number
  write: (bytes: Uint8Array, options: { at: number }) => number
  truncate: (size: number) => void
  getSize: () => number
  flush: () => void
  close: () => void
}

declare const FileReaderSync: new () => {
  readAsArrayBuffer: (blob: Blob) => ArrayBuffer
}

type FileHandle = FileSystemFileHandle & {
  move: (folder: FileSystemDirectoryHandle, name: string) => Promise<void>
  createSyncAccessHandle: () => Promise<SyncHandle>
}
export type Entry = FileHandle | FileSystemDirectoryHandle

const isNamed = (error: unknown, ...names: string[]): boolean =>
  error instanceof DOMException && names.includes(error.name)

const orNull = <Value>(search: Promise<Value>): Promise<Value | null> =>
  search.catch((error: unknown) => {
    if (isNamed(error, 'NotFoundError', 'TypeMismatchError')) return null
    throw error
  })

/** An ended worker keeps its files locked for up to two seconds. */
export const onceUnlocked = async <Result>(
  attempt: () => Promise<Result>
): Promise<Result> => {
  for (let tries = 1; ; tries++) {
    try {
      return await attempt()
    } catch (error) {
      const isLocked = isNamed(
        error,
        'NoModificationAllowedError',
        'InvalidModificationError',
        'InvalidStateError'
      )
      if (!isLocked || tries === HANDLE_TRIES) throw error
      await new Promise(resolve => setTimeout(resolve, HANDLE_WAIT_MS))
    }
  }
}

/** Each step of a path is a call to another process, which is most of the cost of a small file. */
const knownFolders = new Map<string, FileSystemDirectoryHandle>()

const namesOf = (path: string): string[] => path.split('/').filter(Boolean)

const walkTo = async (
  names: string[],
  create: boolean
): Promise<FileSystemDirectoryHandle> => {
  let folder = await navigator.storage.getDirectory()
  for (const name of names)
    folder = await folder.getDirectoryHandle(name, { create })
  if (knownFolders.size >= MOST_KNOWN_FOLDERS) knownFolders.clear()
  knownFolders.set(names.join('/'), folder)
  return folder
}

/** A handle stands for a path, so a known one is wrong only in that its folder may have to be made again. */
const inParent = async <Result>(
  path: string,
  create: boolean,
  act: (folder: FileSystemDirectoryHandle, name: string) => Promise<Result>
): Promise<Result> => {
  const names = namesOf(path)
  const name = names.pop() ?? ''
  const known = knownFolders.get(names.join('/'))
  try {
    if (known) return await act(known, name)
  } catch (error) {
    if (!create) throw error
  }
  return act(await walkTo(names, create), name)
}

export const fileAt = (path: string, create = false): Promise<FileHandle> =>
  inParent(
    path,
    create,
    (folder, name) =>
      folder.getFileHandle(name, { create }) as Promise<FileHandle>
  )

export const folderAt = (
  path: string
): Promise<FileSystemDirectoryHandle | null> =>
  orNull(
    inParent(path, false, async (parent, name) =>
      name ? parent.getDirectoryHandle(name) : parent
    )
  )

export const entryAt = async (path: string): Promise<Entry | null> =>
  (await folderAt(path)) ?? orNull(fileAt(path))

export const entriesOf = async (
  folder: FileSystemDirectoryHandle | null
): Promise<Entry[]> => {
  const entries: Entry[] = []
  for await (const entry of folder?.values() ?? [])
    // Chromium shows the draft of a file that is being written.
    if (!entry.name.endsWith('.crswap')) entries.push(entry as Entry)
  return entries
}

const forgetFolders = (path: string): void => {
  const start = `${namesOf(path).join('/')}/`
  for (const known of knownFolders.keys())
    if (`${known}/`.startsWith(start)) knownFolders.delete(known)
}

export const removeEntry = async (path: string): Promise<void> => {
  await orNull(
    inParent(path, false, (folder, name) =>
      onceUnlocked(() => folder.removeEntry(name, { recursive: true }))
    )
  ).finally(() => forgetFolders(path))
}

/** Renames and copies nothing. Browsers move only files, so a folder goes file by file. */
export const moveEntry = async (
  path: string,
  toPath: string
): Promise<void> => {
  const folder = await folderAt(path)
  if (!folder) {
    const file = await fileAt(path)
    return inParent(toPath, true, (parent, name) => file.move(parent, name))
  }
  for (const { name } of await entriesOf(folder))
    await moveEntry(`${path}/${name}`, `${toPath}/${name}`)
  await removeEntry(path)
}

/** The file changes only when all of `data` has arrived. */
export const writeEntry = async (
  path: string,
  data: Blob | ReadableStream<Uint8Array>
): Promise<void> => {
  const wasThere = (await entryAt(path)) !== null
  try {
    const target = await (await fileAt(path, true)).createWritable()
    await (data instanceof Blob ? data.stream() : data).pipeTo(target)
  } catch (error) {
    if (!wasThere) await removeEntry(path)
    throw error
  }
}

/** In workers only. */
export const readBlobSync = (blob: Blob): ArrayBuffer =>
  new FileReaderSync().readAsArrayBuffer(blob)
