import { UserError } from '/errors/UserError'
import { stagingPath } from '/libs/files/stagingPath'
import type { NamedFile } from '/libs/files/types'
import { writeBlob } from '/libs/files/webFiles'

import { handedFilesPath, HANDOVER_PREFIX } from './handover'

const read = async (path: string): Promise<ReadableStream<Uint8Array>> => {
  const response = await fetch(path).catch(() => null)
  if (!response?.ok || !response.body)
    throw new UserError('about.desktop.filesGone')
  return response.body
}

/** Copies into staging the files that the desktop command named in the page's address. */
export const takeHandedFiles = async (): Promise<NamedFile[]> => {
  if (!location.search.startsWith(HANDOVER_PREFIX)) return []
  const list = handedFilesPath(location.search.slice(HANDOVER_PREFIX.length))
  // A reload must not import them again.
  history.replaceState(history.state, '', location.pathname)

  const names = (await new Response(await read(list)).json()) as string[]
  const files = names.map(name => ({ name, path: stagingPath(name) }))
  for (const [index, { path }] of files.entries())
    await writeBlob(path, await read(list + index))
  return files
}
