import { fileAt, writeEntry } from '/workers/opfs'

import { isWithin, pathParts } from './paths'

/** Picked files, read where they lie. They last as long as the page and only it sees them. */
const registered = new Map<string, File>()

/** Makes a browser `File` readable under `path`, with no copy. */
export const registerFile = (path: string, file: File): void => {
  registered.set(pathParts(path).join('/'), file)
}

export const registeredWithin = (folder: string): [string, File][] =>
  [...registered].filter(([path]) => isWithin(path, folder))

export const unregisterWithin = (folder: string): void => {
  for (const [path] of registeredWithin(folder)) registered.delete(path)
}

export const readBlob = async (path: string): Promise<File> =>
  registered.get(path) ?? (await fileAt(path)).getFile()

export const writeBlob = async (
  path: string,
  data: Blob | ReadableStream<Uint8Array>
): Promise<void> => {
  await writeEntry(path, data)
  registered.delete(path)
}
