import type { ByteStore } from '/engine/host/storeVfs'
import { readBlobSync } from '/workers/opfs'

const PIECE_BYTES = 2 ** 20
const BLOCK_BYTES = 256 * 1024
const CACHED_BLOCKS = 32

/** Reads a blob in place. Each read is a trip to another process, so small ones share blocks. */
export const blobStore = (blob: Blob): ByteStore => {
  const blocks = new Map<number, Uint8Array>()
  const slice = (offset: number, length: number): Uint8Array =>
    new Uint8Array(readBlobSync(blob.slice(offset, offset + length)))

  const blockAt = (start: number): Uint8Array => {
    const block = blocks.get(start) ?? slice(start, BLOCK_BYTES)
    blocks.delete(start)
    blocks.set(start, block)
    if (blocks.size > CACHED_BLOCKS) blocks.delete(blocks.keys().next().value!)
    return block
  }

  return {
    size: () => blob.size,
    readInto: (target, offset) => {
      const within = offset % BLOCK_BYTES
      const bytes =
        within + target.length <= BLOCK_BYTES
          ? blockAt(offset - within).subarray(within, within + target.length)
          : slice(offset, target.length)
      target.set(bytes)
      return bytes.length
    }
  }
}

export const readFrom = (
  store: ByteStore,
  offset: number,
  length: number
): Uint8Array => {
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
