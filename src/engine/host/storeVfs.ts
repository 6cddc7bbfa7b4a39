import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'

/** Bytes that can be reached synchronously. With no `write`, the database is read-only. */
export interface ByteStore {
  size: () => number
  /** Gives the number of bytes read, which is short only at the end. */
  readInto: (target: Uint8Array, offset: number) => number
  write?: (bytes: Uint8Array, offset: number) => void
  truncate?: (size: number) => void
}

const VFS_NAME = 'byte-store'
const storesByName = new Map<string, ByteStore>()
let opened = 0

/** Journals and temporary tables. */
export const memoryStore = (): ByteStore => {
  let bytes = new Uint8Array(0)
  let size = 0
  return {
    size: () => size,
    readInto: (target, offset) => {
      const part = bytes.subarray(
        offset,
        Math.min(size, offset + target.length)
      )
      target.set(part)
      return part.length
    },
    write: (part, offset) => {
      size = Math.max(size, offset + part.length)
      if (size > bytes.length) {
        const grown = new Uint8Array(size * 2)
        grown.set(bytes)
        bytes = grown
      }
      bytes.set(part, offset)
    },
    truncate: length => {
      size = Math.min(size, length)
    }
  }
}

const installVfs = ({ capi, wasm, vfs }: Sqlite3Static): void => {
  const { SQLITE_OK: OK } = capi
  const stores = new Map<number, ByteStore>()
  const heap = (pointer: number, length: number): Uint8Array =>
    wasm.heap8u().subarray(pointer, pointer + length)
  const answerNo = (pointer: number): typeof OK => {
    wasm.poke32(pointer, 0)
    return OK
  }

  const io = Object.assign(new capi.sqlite3_io_methods(), { $iVersion: 1 })
  const file = new capi.sqlite3_file()
  const struct = new capi.sqlite3_vfs()
  struct.$iVersion = 1
  struct.$szOsFile = file.structInfo.sizeof
  struct.$mxPathname = 64
  file.dispose()

  vfs.installVfs({
    io: {
      struct: io,
      methods: {
        xClose: handle => (stores.delete(handle), OK),
        xRead: (handle, pointer, length, offset) => {
          const target = heap(pointer, length)
          const count = stores.get(handle)!.readInto(target, Number(offset))
          if (count === length) return OK
          target.fill(0, count)
          return capi.SQLITE_IOERR_SHORT_READ
        },
        xWrite: (handle, pointer, length, offset) => {
          const { write } = stores.get(handle)!
          write?.(heap(pointer, length), Number(offset))
          return write ? OK : capi.SQLITE_READONLY
        },
        xTruncate: (handle, size) => (
          stores.get(handle)!.truncate?.(Number(size)),
          OK
        ),
        xFileSize: (handle, pointer) => (
          wasm.poke(pointer, stores.get(handle)!.size(), 'i64'),
          OK
        ),
        xSync: () => OK,
        xLock: () => OK,
        xUnlock: () => OK,
        xCheckReservedLock: (_, pointer) => answerNo(pointer),
        xFileControl: () => capi.SQLITE_NOTFOUND,
        xSectorSize: () => OK,
        xDeviceCharacteristics: () => OK
      }
    },
    vfs: {
      struct,
      name: VFS_NAME,
      methods: {
        xOpen: (_, name, handle, flags, outFlags) => {
          const store = name && storesByName.get(wasm.cstrToJs(name) ?? '')
          stores.set(handle, store || memoryStore())
          wasm.pokePtr(handle, io.pointer)
          if (outFlags) wasm.poke32(outFlags, flags)
          return OK
        },
        xDelete: () => OK,
        xAccess: (_vfs, _name, _flags, pointer) => answerNo(pointer),
        xFullPathname: (_, name, length, pointer) => (
          wasm.cstrncpy(pointer, name, length),
          OK
        ),
        xRandomness: (_, length, pointer) => (
          crypto.getRandomValues(
            heap(pointer, length) as Uint8Array<ArrayBuffer>
          ),
          OK
        ),
        xCurrentTime: (_, pointer) => (
          wasm.poke(pointer, 2440587.5 + Date.now() / 86400000, 'double'),
          OK
        )
      }
    }
  })
}

/** Opens a database that nobody else writes to. Its journal is in memory: it is only scratch. */
export const openOnStore = (
  sqlite: Sqlite3Static,
  store: ByteStore
): Database => {
  if (!sqlite.capi.sqlite3_vfs_find(VFS_NAME)) installVfs(sqlite)
  const name = `store${++opened}`
  storesByName.set(name, store)
  try {
    const db = new sqlite.oo1.DB({
      filename: `file:${name}${store.write ? '' : '?immutable=1'}`,
      flags: store.write ? 'c' : 'r',
      vfs: VFS_NAME
    })
    // With no shared memory, a file in WAL mode opens only under an exclusive lock.
    if (store.write && store.size() > 0) {
      db.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY')
    }
    // Until then another connection can attach it by its `filename`.
    db.onclose = { after: () => void storesByName.delete(name) }
    return db
  } catch (error) {
    storesByName.delete(name)
    throw error
  }
}
