export type RasterJobs = Record<never, never>
