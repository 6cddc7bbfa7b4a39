import type { EngineHost, InputFile } from '/engine/host/types'
import { drawingJobs } from '/engine/jobs/drawing'
import { exchangeJobs } from '/engine/jobs/exchange'
import { exportJobs } from '/engine/jobs/exporting'
import { importJobs } from '/engine/jobs/importing'
import { offlineJobs } from '/engine/jobs/offline'
import { pluginJobs } from '/engine/jobs/plugins'
import { rasterJobs } from '/engine/jobs/rasters'
import { sceneJobs } from '/engine/jobs/scene'
import { serviceJobs } from '/engine/jobs/services'
import { sqlJobs } from '/engine/jobs/sql'
import { storyJobs } from '/engine/jobs/stories'
import { stylingJobs } from '/engine/jobs/styling'
import { tableJobs } from '/engine/jobs/table'
import { toolJobs } from '/engine/jobs/tools'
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
  ...rasterJobs,
  ...serviceJobs,
  ...sceneJobs,
  ...sqlJobs,
  ...toolJobs,
  ...storyJobs,
  ...pluginJobs,
  ...tableJobs
}
