import type { ByteStore } from '/engine/host/storeVfs'

const RUN_BYTES = 2 ** 20

export type BufferedStore = Required<ByteStore> & {
  /** Writes what is still held. */
  drain: () => void
}

/** Joins writes that follow one another. A page at a time, the browser takes eight times as long. */
export const writeBehind = (store: Required<ByteStore>): BufferedStore => {
  let run: Uint8Array | undefined
  let start = 0
  let end = 0

  const drain = (): void => {
    if (run && end > start) store.write(run.subarray(0, end - start), start)
    start = end = 0
  }

  return {
    drain,
    size: () => Math.max(store.size(), end),
    readInto: (target, offset) => {
      if (offset < end) drain()
      return store.readInto(target, offset)
    },
    write: (bytes, offset) => {
      if (offset + bytes.length <= start) return store.write(bytes, offset)
      if (offset !== end || end + bytes.length > start + RUN_BYTES) drain()
      if (bytes.length > RUN_BYTES) return store.write(bytes, offset)
      if (start === end) start = offset
      run ??= new Uint8Array(RUN_BYTES)
      run.set(bytes, offset - start)
      end = offset + bytes.length
    },
    truncate: size => {
      drain()
      store.truncate(size)
    }
  }
}
