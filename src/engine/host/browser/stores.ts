import { release } from '/engine/formats/release'
import type { ByteStore } from '/engine/host/storeVfs'
import type { Source } from '/workers/engineProtocol'
import { readBlobSync } from '/workers/opfs'

const PIECE_BYTES = 2 ** 20
const BLOCK_BYTES = 256 * 1024
const CACHED_BLOCKS = 32
const LONGEST_RUN = 16

type Readable = ByteStore & {
  /** For a store that makes a new array anyway, which then need not be copied. */
  readLarge?: (offset: number, length: number) => Uint8Array
}

/** Each slice is a trip to another process, so small reads share blocks. */
const slicedStore = (
  size: number,
  slice: (offset: number, length: number) => Uint8Array
): Readable => {
  const blocks = new Map<number, Uint8Array>()

  const keep = (start: number, block: Uint8Array): void => {
    blocks.delete(start)
    blocks.set(start, block)
    if (blocks.size <= CACHED_BLOCKS) return
    const [oldestStart, oldest] = blocks.entries().next().value!
    blocks.delete(oldestStart)
    if ([...blocks.values()].every(({ buffer }) => buffer !== oldest.buffer))
      release(oldest)
  }

  // While the blob is read in order, each trip fetches twice as much as the last.
  let run = { end: 0, blockCount: 1 }
  const fetchFrom = (start: number): Uint8Array => {
    const blockCount =
      start === run.end ? Math.min(2 * run.blockCount, LONGEST_RUN) : 1
    const bytes = slice(start, blockCount * BLOCK_BYTES)
    run = { end: start + bytes.length, blockCount }
    for (let at = BLOCK_BYTES; at < bytes.length; at += BLOCK_BYTES) {
      keep(start + at, bytes.subarray(at, at + BLOCK_BYTES))
    }
    return bytes.subarray(0, BLOCK_BYTES)
  }

  const read = (offset: number, length: number): Uint8Array => {
    const within = offset % BLOCK_BYTES
    const start = offset - within
    if (within + length > BLOCK_BYTES) return slice(offset, length)
    const block = blocks.get(start) ?? fetchFrom(start)
    keep(start, block)
    return block.subarray(within, within + length)
  }

  return {
    size: () => size,
    readLarge: slice,
    readInto: (target, offset) => {
      const bytes = read(offset, target.length)
      target.set(bytes)
      return bytes.length
    }
  }
}

/** Reads a blob in place. */
export const blobStore = (blob: Blob): Readable =>
  slicedStore(
    blob.size,
    (offset, length) =>
      new Uint8Array(readBlobSync(blob.slice(offset, offset + length)))
  )

/** Reads a file of the phone's by ranges. A worker may wait for a request, as SQLite needs it to. */
const loopbackStore = async (url: string): Promise<Readable> => {
  const { ok, status, headers } = await fetch(url, { method: 'HEAD' })
  if (!ok) throw new Error(`The app answered ${status}`)
  const size = Number(headers.get('content-length'))
  return slicedStore(size, (offset, length) => {
    const end = Math.min(size, offset + length)
    if (end <= offset) return new Uint8Array()
    const request = new XMLHttpRequest()
    request.open('GET', url, false)
    request.responseType = 'arraybuffer'
    request.setRequestHeader('Range', `bytes=${offset}-${end - 1}`)
    request.send()
    const bytes = new Uint8Array(request.response as ArrayBuffer)
    if (request.status >= 300 || bytes.length !== end - offset)
      throw new Error(`The app answered ${request.status}`)
    return bytes
  })
}

export const storeInPlace = async (source: Source): Promise<Readable> =>
  typeof source === 'string' ? loopbackStore(source) : blobStore(source)

export const readFrom = (
  store: Readable,
  offset: number,
  length: number
): Uint8Array => {
  if (store.readLarge && length > BLOCK_BYTES)
    return store.readLarge(offset, length)
  const bytes = new Uint8Array(
    Math.max(0, Math.min(length, store.size() - offset))
  )
  return bytes.subarray(0, store.readInto(bytes, offset))
}

export const streamOf = (store: ByteStore): ReadableStream<Uint8Array> => {
  let offset = 0
  return new ReadableStream({
    pull: controller => {
      const piece = readFrom(store, offset, PIECE_BYTES)
      offset += piece.length
      if (piece.length > 0) controller.enqueue(piece)
      else controller.close()
    }
  })
}

export const fillStore = async (
  store: Required<ByteStore>,
  content: ReadableStream<Uint8Array>
): Promise<void> => {
  const reader = content.getReader()
  for (let offset = 0; ;) {
    const { value } = await reader.read()
    if (!value) return
    store.write(value, offset)
    offset += value.length
  }
}
