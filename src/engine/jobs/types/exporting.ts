export type ExportJobs = Record<never, never>
