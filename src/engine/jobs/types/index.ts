import type { DrawingJobs } from './drawing'
import type { ExchangeJobs } from './exchange'
import type { ExportJobs } from './exporting'
import type { ImportJobs } from './importing'
import type { OfflineJobs } from './offline'
import type { PluginJobs } from './plugins'
import type { RasterJobs } from './rasters'
import type { SceneJobs } from './scene'
import type { ServiceJobs } from './services'
import type { SqlJobs } from './sql'
import type { StoryJobs } from './stories'
import type { StylingJobs } from './styling'
import type { TableJobs } from './table'
import type { ToolJobs } from './tools'

/** A finished output in staging. The app moves or adopts it, or it is swept at the next start. */
export interface StagedFile {
  path: string
  size: number
}

export interface JobFile {
  name: string
  path: string
  /** Set for one of the app's databases. The engine reuses its copy while the stamp is the same. */
  databaseStamp?: string
}

/** What a running job asks the app for. The two agree on what keys mean. */
export interface FileRequest {
  key: string
  /** The answer then holds these bytes alone. A negative offset counts from the end. */
  range?: { offset: number; length: number }
}

/** Each job declares `params`, `result` and `event`, all of them plain JSON. */
export type Jobs = ImportJobs &
  ExportJobs &
  DrawingJobs &
  ExchangeJobs &
  OfflineJobs &
  StylingJobs &
  TableJobs &
  RasterJobs &
  ServiceJobs &
  SceneJobs &
  SqlJobs &
  ToolJobs &
  StoryJobs &
  PluginJobs
export type JobName = keyof Jobs
