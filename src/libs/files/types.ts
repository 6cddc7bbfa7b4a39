export interface FileEntry {
  name: string
  isFolder: boolean
}

/** A file that the app can read, under the name that people know it by. */
export interface NamedFile {
  name: string
  path: string
}

/** Paths use `/` and are relative to the app's data folder. Missing folders are made on the way. */
export interface FileStore {
  read: (
    path: string,
    range?: { offset: number; length: number }
  ) => Promise<Uint8Array>
  write: (path: string, bytes: Uint8Array) => Promise<void>
  /** In bytes, summed over a folder, databases included. Null when nothing is there. */
  size: (path: string) => Promise<number | null>
  /** Empty for a missing folder, and for a file. */
  list: (folder: string) => Promise<FileEntry[]>
  move: (path: string, toPath: string) => Promise<void>
  copy: (path: string, toPath: string) => Promise<void>
  /** Deletes a file or a whole folder. A missing one is no error. */
  remove: (path: string) => Promise<void>
  /** SHA-256, in hexadecimal. */
  hash: (path: string) => Promise<string>
  /** An address that `Image` can show. */
  uri: (path: string) => Promise<string>
  freeBytes: () => Promise<number>
}
