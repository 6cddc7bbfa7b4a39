// The browser's private file system, by path. For pages and workers alike.

const HANDLE_WAIT_MS = 100
const HANDLE_TRIES = 50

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

const locate = async (
  path: string,
  create = false
): Promise<[folder: FileSystemDirectoryHandle, name: string]> => {
  const names = path.split('/').filter(Boolean)
  let folder = await navigator.storage.getDirectory()
  for (const name of names.slice(0, -1))
    folder = await folder.getDirectoryHandle(name, { create })
  return [folder, names.at(-1) ?? '']
}

export const fileAt = async (
  path: string,
  create = false
): Promise<FileHandle> => {
  const [folder, name] = await locate(path, create)
  return (await folder.getFileHandle(name, { create })) as FileHandle
}

export const folderAt = (
  path: string
): Promise<FileSystemDirectoryHandle | null> =>
  orNull(
    locate(path).then(([parent, name]) =>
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

export const removeEntry = async (path: string): Promise<void> => {
  await orNull(
    locate(path).then(([folder, name]) =>
      onceUnlocked(() => folder.removeEntry(name, { recursive: true }))
    )
  )
}

/** Renames and copies nothing. Browsers move only files, so a folder goes file by file. */
export const moveEntry = async (
  path: string,
  toPath: string
): Promise<void> => {
  const folder = await folderAt(path)
  if (!folder) {
    const file = await fileAt(path)
    return file.move(...(await locate(toPath, true)))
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
