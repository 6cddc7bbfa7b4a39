import type { FileRequest, JobFile, JobName, Jobs } from '/engine/jobs/types'

export interface JobOptions<Name extends JobName> {
  /** Ends the job's worker; the job rejects with `Cancelled`. */
  signal?: AbortSignal
  onProgress?: (fraction: number) => void
  onEvent?: (event: Jobs[Name]['event']) => void
  /** Gives the path of a file that the job asks for, or null. If it throws and the job then fails, this error is the job's. */
  provide?: (request: FileRequest) => Promise<string | null>
}

export interface Engine {
  /** Starts a worker ahead of the first job. */
  warmUp: () => void
  /** Jobs that overlap run in separate workers, so ending one spares the others. */
  run: <Name extends JobName>(
    name: Name,
    files: JobFile[],
    params: Jobs[Name]['params'],
    options?: JobOptions<Name>
  ) => Promise<Jobs[Name]['result']>
}
