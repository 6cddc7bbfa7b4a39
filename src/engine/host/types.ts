import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import type { FileRequest, StagedFile } from '/engine/jobs/types'

export interface ScratchDatabase {
  db: Database
  /** Closes it and hands it to the app, which adopts it as a database. */
  stageAsDatabase: () => Promise<StagedFile>
  /** Closes it and hands it to the app as a plain file, as for an export. */
  stageAsFile: () => Promise<StagedFile>
}

export interface ScratchFile {
  /** Appends, unless `offset` is given. */
  write: (bytes: Uint8Array, offset?: number) => void
  /** Closes it and hands it to the app. */
  stage: () => Promise<StagedFile>
}

export interface InputFile {
  name: string
  size: number
  /** A new array, short only at the end of the file. Each call has a fixed cost, so read large pieces. */
  read: (offset: number, length: number) => Uint8Array
  /** Opens the file with SQLite. Only a `writable` one is a private copy that can be staged. */
  openDatabase: (options?: { writable?: boolean }) => Promise<ScratchDatabase>
}

/** All that a job can reach. Scratch that it has not staged is deleted when it ends. */
export interface EngineHost<Event = never> {
  sqlite: Sqlite3Static
  createDatabase: () => Promise<ScratchDatabase>
  createFile: () => Promise<ScratchFile>
  /** A file from the caller's `provide`, or null if there is none. It is read in place on a phone too, however large. */
  requestFile: (request: FileRequest) => Promise<InputFile | null>
  /** From 0 to 1. Cheap to call often. */
  progress: (fraction: number) => void
  /** An early result, such as a first picture. */
  emit: (event: Event) => void
}
