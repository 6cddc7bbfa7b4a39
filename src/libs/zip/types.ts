export interface ZipOptions {
  /** The work then rejects with `Cancelled`. */
  signal?: AbortSignal
  onProgress?: (fraction: number) => void
}

/** Both stream, off the UI thread, and leave nothing behind when they fail. Paths are the file store's. */
export interface Zip {
  /** Zips the plain files under `folder`, named from that folder down. */
  pack: (folder: string, zipPath: string, options?: ZipOptions) => Promise<void>
  /**
   * Unzips into a new folder and gives the files' names within it, such as `photos/a.jpg`.
   * Throws a `UserError` for a damaged, encrypted, oversized or unsafe archive.
   */
  unpack: (
    zipPath: string,
    folder: string,
    options?: ZipOptions
  ) => Promise<string[]>
}

export interface ZipEntry {
  path: string
  size: number
  isDirectory: boolean
  isEncrypted: boolean
}

/** What a platform supplies; `guardZip` adds the limits and the clean-up. */
export interface ZipCodec {
  list: (zipPath: string) => Promise<ZipEntry[]>
  pack: (folder: string, zipPath: string, options: ZipOptions) => Promise<void>
  unpack: (
    zipPath: string,
    folder: string,
    options: ZipOptions
  ) => Promise<void>
}
