export type OfflineJobs = Record<never, never>
