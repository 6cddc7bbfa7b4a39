import type { StagedFile } from '/engine/jobs/types'
import { ARRIVALS_FOLDER, type Source } from '/workers/engineProtocol'
import { moveEntry, writeEntry } from '/workers/opfs'

import type { Scratch, ScratchBytes, ScratchEntry } from './scratch'
import { fillStore } from './stores'

const request = async (url: string, init: RequestInit): Promise<Response> => {
  const response = await fetch(url, { ...init, cache: 'no-store' })
  if (!response.ok) throw new Error(`The app answered ${response.status}`)
  return response
}

/** Streams a file of the app into scratch. */
export const receive = async (
  scratch: Scratch,
  source: Source
): Promise<ScratchBytes> => {
  const bytes = await scratch.createBytes()
  try {
    const content =
      typeof source === 'string'
        ? (await request(source, { method: 'GET' })).body!
        : source.stream()
    await fillStore(bytes.store, content)
    return bytes
  } catch (error) {
    await bytes.discard()
    throw error
  }
}

/** From iOS 26.5 a file on disk is sent empty, with no error. A blob that wraps it is sent whole. */
const upload = async (url: string, content: Blob): Promise<void> => {
  await request(url, { method: 'PUT', body: new Blob([content]) })
  const { headers } = await request(url, { method: 'HEAD' })
  const size = Number(headers.get('content-length'))
  if (size !== content.size)
    throw new Error(`The app received ${size} of ${content.size} bytes`)
}

export type OutputKind = 'file' | 'database' | 'databaseAsFile'

/** Hands a finished output to the app: over the loopback on a phone, by renaming in the browser. */
export const deliver = async (
  entry: ScratchEntry,
  kind: OutputKind,
  dataUrl: string | null
): Promise<StagedFile> => {
  const extension = kind === 'database' ? '.gpkg' : ''
  const path = `${ARRIVALS_FOLDER}/${crypto.randomUUID()}${extension}`
  const content = await entry.close()

  if (dataUrl) await upload(dataUrl + path, content)
  else if (entry.path && kind !== 'databaseAsFile')
    await moveEntry(entry.path, path)
  else await writeEntry(path, content)
  return { path, size: content.size }
}
