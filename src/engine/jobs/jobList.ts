import type { EngineHost, InputFile } from '/engine/host/types'
import { drawingJobs } from '/engine/jobs/drawing'
import { exchangeJobs } from '/engine/jobs/exchange'
import { exportJobs } from '/engine/jobs/exporting'
import { importJobs } from '/engine/jobs/importing'
import { offlineJobs } from '/engine/jobs/offline'
import { stylingJobs } from '/engine/jobs/styling'
import { tableJobs } from '/engine/jobs/table'
import type { JobName, Jobs } from '/engine/jobs/types'

export type Job<Name extends JobName> = (
  files: InputFile[],
  params: Jobs[Name]['params'],
  host: EngineHost<Jobs[Name]['event']>
) => Promise<Jobs[Name]['result']>

export const jobList: { [Name in JobName]: Job<Name> } = {
  ...importJobs,
  ...exportJobs,
  ...drawingJobs,
  ...exchangeJobs,
  ...offlineJobs,
  ...stylingJobs,
  ...tableJobs
}
