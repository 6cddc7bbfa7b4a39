export type ServiceJobs = Record<never, never>
