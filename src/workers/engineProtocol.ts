import type { FileRequest, JobName } from '/engine/jobs/types'

/** Where finished outputs arrive, and the only folder that the engine may write to on a phone. */
export const ARRIVALS_FOLDER = 'staging/engine'
/** In the workers' own file system: the app's in the browser, the WebView's on a phone. */
export const SCRATCH_FOLDER = 'staging/scratch'

/** A file itself in the browser, and its loopback address on a phone. */
export type Source = Blob | string

/** The source is null where there is no such file. */
export type FileAnswer = { source: Source | null } | 'failed'

export interface WorkerSetup {
  id: string
  /** The address of the app's data folder, where the worker does not share its file system. */
  dataUrl: string | null
}

export interface JobRequest {
  name: JobName
  params: unknown
  inputs: ({ name: string } & ({ source: Source } | { copyKey: string }))[]
}

export type EngineMethods = {
  prepare: (setup: WorkerSetup) => Promise<void>
  /** Copies a frozen database into the worker's scratch, for this job and later ones. */
  keepCopy: (key: string, source: Source) => Promise<void>
  dropCopy: (key: string) => Promise<void>
  run: (
    request: JobRequest,
    onProgress: (fraction: number) => void,
    onEvent: (event: unknown) => void,
    onFileRequest: (id: number, request: FileRequest) => void
  ) => Promise<unknown>
  answer: (id: number, answer: FileAnswer) => Promise<void>
}

/** Between the app and the engine page, which only starts workers and passes their messages on. */
export type PageOrder =
  | { order: 'start' | 'end'; worker: string }
  | { order: 'post'; worker: string; data: unknown }

export type PageReport =
  | { report: 'ready' }
  | { report: 'died'; worker: string }
  | { report: 'message'; worker: string; data: unknown }
