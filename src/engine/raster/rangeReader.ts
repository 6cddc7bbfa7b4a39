import type { Files } from './types'

export type ReadRange = (offset: number, length: number) => Promise<Uint8Array>

/** A header is read in many small pieces, which then share requests. */
const PAGE_BYTES = 32 * 1024

/** The whole of a small file, or a range of one on a server. */
export const requestBytes = async (
  files: Files,
  request: Parameters<Files['requestFile']>[0]
): Promise<Uint8Array | undefined> => {
  const file = await files.requestFile(request)
  return file?.read(0, file.size)
}

const remoteReader = (files: Files, key: string): ReadRange => {
  const pages = new Map<number, Promise<Uint8Array>>()
  const fetchRange: ReadRange = async (offset, length) =>
    (await requestBytes(files, { key, range: { offset, length } })) ??
    new Uint8Array()
  const pageAt = (start: number): Promise<Uint8Array> => {
    if (!pages.has(start)) pages.set(start, fetchRange(start, PAGE_BYTES))
    return pages.get(start)!
  }

  return async (offset, length) => {
    if (length > PAGE_BYTES / 2) return fetchRange(offset, length)
    const within = offset % PAGE_BYTES
    const first = await pageAt(offset - within)
    const head = first.slice(within, within + length)
    if (head.length === length || first.length < PAGE_BYTES) return head
    const next = await pageAt(offset - within + PAGE_BYTES)
    return Uint8Array.of(...head, ...next.subarray(0, length - head.length))
  }
}

export const rangeReader = async (
  files: Files,
  key: string,
  isRemote: boolean
): Promise<ReadRange> => {
  if (isRemote) return remoteReader(files, key)
  const file = await files.requestFile({ key })
  if (!file) throw new Error(`No file for ${key}`)
  return async (offset, length) => file.read(offset, length)
}
