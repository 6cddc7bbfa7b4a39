export type SqlJobs = Record<never, never>
