import type { DatabaseStore } from '/libs/database/types'
import type { Engine } from '/libs/engine/types'
import type { FileStore } from '/libs/files/types'

export interface Adapters {
  databases: DatabaseStore
  engine: Engine
  files: FileStore
}

/** `observe` runs beside the adapters, in Jest or in a page, inside a folder of its own. */
export interface Clause {
  observe: (adapters: Adapters, folder: string) => Promise<unknown>
  expected: unknown
}

export type Contract = Record<string, Clause>

export const outcomeOf = (work: Promise<unknown>): Promise<string> =>
  work.then(
    () => 'done',
    (error: Error) => (error.name === 'Cancelled' ? 'cancelled' : 'failed')
  )

export const bytesOf = (text: string): Uint8Array =>
  Uint8Array.from(text, letter => letter.charCodeAt(0))

export const textOf = (bytes: Uint8Array): string =>
  String.fromCharCode(...bytes)
