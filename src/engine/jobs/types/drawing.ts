export type DrawingJobs = Record<never, never>
